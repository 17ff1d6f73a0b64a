import type { Connection } from '@/esp/connection';
import type { ChipInfo } from '@/esp/identify';
import { isNativeUsb } from '@/usb/bridges';

import type { FlashDeps } from './deps';
import type { Progress } from './progress';
import { meetBoard, withConnection } from './withConnection';

/** Firmware that has no USB of its own never comes back, so this wait is kept short. */
const RETURN_WAIT_MS = 3000;

export interface ToolHooks {
  signal: AbortSignal;
  onBootPrompt?(needed: boolean): void;
  onProgress?(progress: Progress): void;
  /** Leave the stub out where the ROM can do the work. */
  preferRom?: boolean;
}

export interface ToolResult {
  /** Where to find the board now: on native USB, a reset can bring it back under a new id. */
  deviceId: string;
}

/** Borrows the port for `tool`, then restarts the board and gives the port back to the console. */
export async function runTool<T extends object>(
  deps: FlashDeps,
  deviceId: string,
  activity: string,
  hooks: ToolHooks,
  tool: (connection: Connection, chip: ChipInfo) => Promise<T>,
): Promise<T & ToolResult> {
  const otherIds = attachedIds(deps).filter((id) => id !== deviceId);
  const { result, lease } = await withConnection(
    deps,
    { ...hooks, deviceId, activity, afterwards: 'restore' },
    async (connection) => ({
      result: await tool(connection, await meetBoard(deps, connection)),
      lease: connection.link.lease,
    }),
  );
  const hasDropped = !lease.attached && isNativeUsb(lease.bridge);
  const returnedId = hasDropped ? await newcomerId(deps, otherIds) : undefined;
  return { ...result, deviceId: returnedId ?? lease.device.id };
}

function attachedIds({ port }: FlashDeps): string[] {
  return port.store.getState().devices.map(({ id }) => id);
}

function newcomerId(deps: FlashDeps, otherIds: readonly string[]): Promise<string | undefined> {
  const find = (): string | undefined => attachedIds(deps).find((id) => !otherIds.includes(id));
  return new Promise((resolve) => {
    const finish = (): void => {
      stopWaiting.forEach((stop) => stop());
      resolve(find());
    };
    const stopWaiting = [
      deps.clock.schedule(RETURN_WAIT_MS, finish),
      deps.port.store.subscribe(() => find() && finish()),
    ];
    if (find()) finish();
  });
}
