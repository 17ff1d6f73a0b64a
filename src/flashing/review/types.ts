import type { ByteRange } from '@/base/bytes';
import type { ChipInfo } from '@/esp/identify';
import type { BoardLayout } from '@/firmware/boardLayout';
import type { Damage, DamageTools } from '@/firmware/damage';
import type { ReadFlash } from '@/firmware/flashWalk';
import type { Partition } from '@/firmware/partitions';
import type { PlacedJob } from '@/flashing/job';

export interface Fix {
  label: string;
  apply(job: PlacedJob): PlacedJob;
  /** Taken unless the user says otherwise. */
  isDefault?: boolean;
}

export interface Finding {
  code: string;
  severity: 'note' | 'confirm' | 'block';
  title: string;
  text: string;
  fix?: Fix;
  /** What going on without the fix means, where "flash anyway" would not say it. */
  proceedLabel?: string;
}

export interface BoardProbe extends DamageTools {
  chip: ChipInfo;
  flashSizeBytes: number;
  read: ReadFlash;
  isBlank(range: ByteRange): Promise<boolean>;
}

/** An image on the board that an entry may cut into, leaving its header standing. */
export interface ResidentImage extends ByteRange {
  /** The header that stops counting if it does. */
  headOffset: number;
}

/** The user's data, where a file has only filler. */
export interface DataAtRisk extends ByteRange {
  partition: Partition;
}

export interface FileSurvey {
  damage: Damage | null;
  dataAtRisk: readonly DataAtRisk[];
}

/** All that is slow to find out, so that a job can be changed and reviewed again at once. */
export interface BoardSurvey {
  chip: ChipInfo;
  layout: BoardLayout;
  /** What was read from the board, by address. */
  reads: ReadonlyMap<number, Uint8Array>;
  residents: readonly ResidentImage[];
  /** By each entry's bytes, which no fix changes. */
  files: ReadonlyMap<Uint8Array, FileSurvey>;
}
