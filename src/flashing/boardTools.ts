import { type ByteRange, endOf, erasedBytes } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import type { Connection } from '@/esp/connection';
import { type ChipInfo, isSecured } from '@/esp/identify';
import { blankRegion, rangeBetween, type Region } from '@/esp/region';
import { hasCode } from '@/esp/wire/faults';
import { type BoardLayout, readBoardLayout } from '@/firmware/boardLayout';

import type { FlashDeps } from './deps';
import { requireUsableFlash, requireWithinReach } from './guards';
import { holdsByMd5 } from './holds';
import { type Progress, ProgressMeter } from './progress';
import { copyFlashInto, flashReader } from './readFlash';
import { meetBoard, withConnection } from './withConnection';
import { updateFlash } from './write/updateFlash';

export interface ToolHooks {
  signal: AbortSignal;
  onBootPrompt?(needed: boolean): void;
  onProgress?(progress: Progress): void;
  /** Leave the stub out where the ROM can do the work. */
  preferRom?: boolean;
}

export interface IdentifiedBoard {
  chip: ChipInfo;
  /** Null if the chip is locked or its flash cannot be read. */
  layout: BoardLayout | null;
}

export interface Backup {
  chip: ChipInfo;
  offset: number;
  bytes: Uint8Array;
  md5: string;
}

export function identifyBoard(
  deps: FlashDeps,
  deviceId: string,
  hooks: ToolHooks,
): Promise<IdentifiedBoard> {
  return runTool(deps, deviceId, 'Identifying a board', hooks, async (connection, chip) => ({
    chip,
    layout: await readLayout(deps, connection, chip),
  }));
}

/** With no range, the whole flash. */
export function backUpFlash(
  deps: FlashDeps,
  deviceId: string,
  range: ByteRange | null,
  hooks: ToolHooks,
): Promise<Backup> {
  const { md5, clock } = deps;
  return runTool(deps, deviceId, 'Backing up a board', hooks, async (connection, chip) => {
    const flashSizeBytes = requireUsableFlash(chip);
    const wanted = range ?? rangeBetween(0, flashSizeBytes);
    if (endOf(wanted) > flashSizeBytes) {
      throw new BootpinError(
        'INPUT_REFUSED',
        'That range runs past the end of this board’s flash.',
      );
    }

    const { offset } = wanted;
    const bytes = erasedBytes(wanted.sizeBytes);
    const meter = new ProgressMeter(clock, bytes.length, hooks.onProgress);
    await connection.run(async (board) => {
      requireWithinReach(board, [wanted]);
      await copyFlashInto(bytes, { loader: board.loader, md5, offset }, (doneBytes) => {
        if (meter.advanceTo(doneBytes)) connection.recovery.noteHeadway();
      });
    });
    return { chip, offset, bytes, md5: await md5(bytes) };
  });
}

export function eraseBoard(deps: FlashDeps, deviceId: string, hooks: ToolHooks): Promise<void> {
  return runTool(deps, deviceId, 'Erasing a board', hooks, async (connection, chip) => {
    const everything = blankRegion(rangeBetween(0, requireUsableFlash(chip)));
    const meter = new ProgressMeter(deps.clock, everything.sizeBytes, hooks.onProgress);
    await connection.run(
      async (board) => {
        requireWithinReach(board, [everything]);
        let doneBytes = 0;
        const count = ({ sizeBytes }: Region): void => {
          if (meter.advanceTo((doneBytes += sizeBytes))) connection.recovery.noteHeadway();
        };
        const holds = holdsByMd5(board.loader, deps.md5);
        await updateFlash(board, holds, [everything], { onMatched: count, onChanged: count });
      },
      { mayReattach: false },
    );
  });
}

/** Borrows the port for `tool`, then restarts the board and gives the port back to the console. */
function runTool<T>(
  deps: FlashDeps,
  deviceId: string,
  activity: string,
  hooks: ToolHooks,
  tool: (connection: Connection, chip: ChipInfo) => Promise<T>,
): Promise<T> {
  return withConnection(
    deps,
    { ...hooks, deviceId, activity, afterwards: 'restore' },
    async (connection) => tool(connection, await meetBoard(deps, connection)),
  );
}

async function readLayout(
  { md5 }: FlashDeps,
  connection: Connection,
  chip: ChipInfo,
): Promise<BoardLayout | null> {
  const { chipFamily, flashSizeBytes } = chip;
  if (isSecured(chip) || flashSizeBytes === null) return null;
  try {
    return await connection.run(({ loader }) =>
      readBoardLayout(flashReader(loader, md5), chipFamily, flashSizeBytes),
    );
  } catch (thrown) {
    if (hasCode(thrown, 'FLASH_FAILED')) return null;
    throw thrown;
  }
}
