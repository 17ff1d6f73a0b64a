import { type ByteRange, endOf, overlaps, SECTOR_SIZE } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import { formatAddress } from '@/base/format';
import type { Board } from '@/esp/connection';
import { linkFault } from '@/esp/wire/faults';

/**
 * Addresses and sizes travel with no checksum, so a damaged command can change flash outside the
 * job. That cannot be undone, but it must not pass for a success.
 */
export class StrayWatch {
  private readonly neighbours = new Map<number, string>();
  private missed: ByteRange | null = null;

  constructor(private readonly target: readonly ByteRange[]) {}

  /** Hashes the sector after each region, which a command that reaches too far meets first. */
  async begin(board: Board): Promise<void> {
    const flashEnd = Math.min(board.info.flashSizeBytes ?? 0, board.addressLimit);
    for (const offset of this.target.map(endOf)) {
      const isOutside = !this.target.some((region) => overlaps(region, sectorAt(offset)));
      if (isOutside && offset < flashEnd) this.neighbours.set(offset, await sureMd5(board, offset));
    }
  }

  /** The chip accepted a change, yet it did not happen here. */
  noteMissed(range: ByteRange): void {
    this.missed ??= range;
  }

  /** Call once the job's own ranges are right. */
  async check(board: Board): Promise<void> {
    if (this.missed) {
      throw strayed(
        `what was meant for ${formatAddress(this.missed.offset)} seems to have gone elsewhere first`,
      );
    }
    for (const [offset, before] of this.neighbours) {
      if ((await sureMd5(board, offset, before)) !== before) {
        throw strayed(
          `the flash at ${formatAddress(offset)}, which is not part of the job, changed too`,
        );
      }
    }
  }
}

function sectorAt(offset: number): ByteRange {
  return { offset, sizeBytes: SECTOR_SIZE };
}

/** A digest has no checksum either, so one that is news is asked for twice. */
async function sureMd5({ loader }: Board, offset: number, expected?: string): Promise<string> {
  const digest = await loader.md5(sectorAt(offset));
  if (digest === expected || digest === (await loader.md5(sectorAt(offset)))) return digest;
  throw linkFault('An MD5 was damaged on the wire.');
}

function strayed(what: string): BootpinError {
  return new BootpinError('WRITE_STRAYED', `The files are written and verified, but ${what}.`);
}
