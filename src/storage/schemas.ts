import { z } from 'zod';

import type { FirmwareFacts } from '@/firmware/describe';
import { FLASH_FREQS, FLASH_MODES, FLASH_SIZES } from '@/firmware/flashOptions';
import { AUTO_BAUD } from '@/flashing/job';

/** Raise it for any change but a new optional field: see docs/storage.md. */
export const FORMAT_VERSION = 1;

export const SCROLLBACK_BOUNDS = { min: 100, max: 50_000 } as const;
const LINE_ENDINGS = ['none', 'lf', 'crlf'] as const;
export const FLASH_RESULTS = ['success', 'failed', 'cancelled'] as const;

const id = z.string().min(1);
const count = z.int().nonnegative();
const instant = z.iso.datetime();
const optionalText = z.string().optional();

export const keptPathSchema = z.templateLiteral(['documents/', z.string()]);

const flashOptions = z.object({
  flashMode: z.enum(FLASH_MODES),
  flashFreq: z.enum(FLASH_FREQS),
  flashSize: z.enum(FLASH_SIZES),
});

// Loose, so that teaching the image reader a new kind or fact needs no new format version.
const shownFacts = z.looseObject({
  kind: z.string(),
  chipFamily: optionalText,
  projectName: optionalText,
  version: optionalText,
});

export const deviceSchema = z.object({
  id,
  vendorId: count,
  productId: count,
  serialNumber: optionalText,
  manufacturer: optionalText,
  productName: optionalText,
  chipFamily: optionalText,
  chipRevision: optionalText,
  mac: optionalText,
  flashSizeBytes: count.optional(),
  crystalMHz: count.optional(),
  /** The flash baud that last worked for this board. */
  heldBaud: count.optional(),
  lastSeenAt: instant,
});

export const firmwareSchema = z.object({
  id,
  name: z.string(),
  fileUri: keptPathSchema,
  sizeBytes: count,
  md5: z.string(),
  chipFamily: optionalText,
  tags: z.array(z.string()),
  notes: z.string(),
  isSample: z.boolean(),
  importedAt: instant,
  facts: z.custom<FirmwareFacts>((facts) => shownFacts.safeParse(facts).success),
  /** Set on a copy of a board's flash, which may hold passwords and keys. */
  backup: z.object({ mac: z.string().nullish(), offset: count }).optional(),
});

export const layoutSchema = flashOptions.extend({
  id,
  name: z.string(),
  createdAt: instant,
  updatedAt: instant,
});

export const layoutEntrySchema = z.object({
  id,
  layoutId: id,
  offset: count,
  firmwareId: id,
  enabled: z.boolean(),
  order: count,
});

export const profileSchema = z.object({
  id,
  name: z.string(),
  chipFamily: optionalText,
  mode: z.enum(['quick', 'studio']),
  firmwareId: id.optional(),
  /** Absent: chosen from the file and the board at each flash. */
  address: count.optional(),
  layoutId: id.optional(),
  baud: count,
  eraseAll: z.boolean(),
});

export const flashRecordSchema = z.object({
  id,
  deviceId: z.string(),
  deviceName: z.string(),
  chipFamily: z.string(),
  mac: optionalText,
  startedAt: instant,
  endedAt: instant,
  result: z.enum(FLASH_RESULTS),
  errorCode: optionalText,
  /** What was particular to this failure, as it was shown at the time. */
  errorMessage: optionalText,
  baud: count,
  eraseAll: z.boolean(),
  options: flashOptions,
  /** Bytes that the board already held, and that were therefore not written again. */
  bytesSkipped: count,
  keptRanges: z.array(z.object({ label: z.string(), offset: count, sizeBytes: count })),
  entries: z.array(
    z.object({
      offset: count,
      /** The user left the address to Bootpin. */
      isAutomatic: z.boolean().optional(),
      firmwareName: z.string(),
      sizeBytes: count,
      md5: z.string(),
      firmwareId: id.optional(),
    }),
  ),
});

export const consoleLogSchema = z.object({
  id,
  deviceId: z.string(),
  deviceName: z.string(),
  startedAt: instant,
  savedAt: instant,
  fileUri: keptPathSchema,
  sizeBytes: count,
});

export const settingsSchema = z.object({
  defaultBaud: count.default(AUTO_BAUD),
  consoleBaud: z.int().positive().default(115_200),
  lineEnding: z.enum(LINE_ENDINGS).default('crlf'),
  showTimestamps: z.boolean().default(true),
  scrollbackLines: z.int().min(SCROLLBACK_BOUNDS.min).max(SCROLLBACK_BOUNDS.max).default(5000),
  tipsSeen: z.boolean().default(false),
});

export type Device = z.infer<typeof deviceSchema>;
export type Firmware = z.infer<typeof firmwareSchema>;
export type Layout = z.infer<typeof layoutSchema>;
export type LayoutEntry = z.infer<typeof layoutEntrySchema>;
export type Profile = z.infer<typeof profileSchema>;
export type FlashRecord = z.infer<typeof flashRecordSchema>;
export type ConsoleLog = z.infer<typeof consoleLogSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type FlashResult = FlashRecord['result'];
export type RecordEntry = FlashRecord['entries'][number];
export type LineEnding = Settings['lineEnding'];

export interface SavedLayout extends Layout {
  entries: LayoutEntry[];
}

export interface LayoutInput extends Omit<Layout, 'id' | 'createdAt' | 'updatedAt'> {
  id?: string;
  entries: readonly Pick<LayoutEntry, 'offset' | 'firmwareId' | 'enabled'>[];
}

export interface ProfileInput extends Omit<Profile, 'id'> {
  id?: string;
}

export interface NewFirmware extends Partial<
  Pick<Firmware, 'md5' | 'chipFamily' | 'tags' | 'notes' | 'isSample' | 'backup'>
> {
  name: string;
  bytes: Uint8Array;
}
