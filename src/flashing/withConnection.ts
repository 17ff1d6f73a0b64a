import { Connection } from '@/esp/connection';
import type { ChipInfo } from '@/esp/identify';
import { Link } from '@/esp/wire/link';
import { deviceRecordId } from '@/storage/devices';
import type { PortLease } from '@/usb/lease';

import type { FlashDeps } from './deps';
import { AUTO_BAUD } from './job';

/** Long enough to find the buttons, but a forgotten prompt must not keep the phone awake. */
const BOOT_PROMPT_MS = 5 * 60_000;

export interface ConnectionRequest {
  deviceId: string;
  /** For Android's notification. */
  activity: string;
  afterwards: 'restore' | 'close';
  signal: AbortSignal;
  baud?: number;
  preferRom?: boolean;
  onBootPrompt?(needed: boolean): void;
  /** Asked at the end. Without it, the board is always restarted. */
  shouldRestart?(): boolean;
}

/** Takes the port and the wake lock for `work`, and gives both back however it ends. */
export function withConnection<T>(
  deps: FlashDeps,
  request: ConnectionRequest,
  work: (connection: Connection) => Promise<T>,
): Promise<T> {
  const { baud = AUTO_BAUD, preferRom = false } = request;
  return deps.port.withLease(request.deviceId, request.afterwards, async (lease) => {
    const letSleep = deps.stayAwake(request.activity);
    const connection = new Connection(new Link(lease, deps.clock, request.signal), {
      baudFor: (chip) => (baud === AUTO_BAUD ? automaticBaud(deps, lease, chip) : baud),
      preferRom,
      bootPrompt: { limitMs: deps.bootPromptMs ?? BOOT_PROMPT_MS, onChange: request.onBootPrompt },
    });
    try {
      const result = await work(connection);
      await rememberBaud(deps, connection);
      return result;
    } finally {
      await connection.close({ restart: request.shouldRestart?.() ?? true });
      letSleep();
    }
  });
}

/** Brings the board up and saves its device record, whose loss is no reason to stop a job. */
export async function meetBoard({ storage }: FlashDeps, connection: Connection): Promise<ChipInfo> {
  const chip = await connection.run(async ({ info }) => info);
  await storage.devices.remember(connection.link.lease.device, chip).catch(() => {});
  return chip;
}

function heldBaud({ storage }: FlashDeps, deviceId: string): number | undefined {
  return storage.devices.store.getState().find(({ id }) => id === deviceId)?.heldBaud;
}

function automaticBaud(deps: FlashDeps, { bridge, device }: PortLease, chip: ChipInfo): number {
  return Math.min(bridge.safeBaud, heldBaud(deps, deviceRecordId(device, chip)) ?? Infinity);
}

/** A step down lowers the board's rate, and a higher rate that was chosen and held raises it. */
async function rememberBaud(deps: FlashDeps, { link, recovery, chip }: Connection): Promise<void> {
  const deviceId = deviceRecordId(link.lease.device, chip);
  if (recovery.steppedDown || recovery.baud > (heldBaud(deps, deviceId) ?? Infinity)) {
    await deps.storage.devices.rememberBaud(deviceId, recovery.baud).catch(() => {});
  }
}
