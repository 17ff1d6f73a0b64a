import type { Watchdogs } from './chips/chip';
import { WATCHDOG_KEY } from './chips/common';
import type { Registers } from './wire/registers';

/** Enabled, with a first stage that resets the whole system. */
const RESET_SYSTEM = 0xd0000102;
const TIMEOUT_TICKS = 2000;
const RESTART_MS = 500;

/** A reset over native USB leaves the firmware's watchdogs running, to fire in mid-flash. */
export async function quietWatchdogs(registers: Registers, watchdogs: Watchdogs): Promise<void> {
  const { rtc, super: superDog } = watchdogs;
  await unlocked(registers, rtc.lock, WATCHDOG_KEY, () => registers.write(rtc.config, 0));
  await unlocked(registers, superDog.lock, superDog.key, () =>
    registers.writeBits(superDog.autoFeed, 1),
  );
}

/** Unlike a reset over native USB, this makes the chip look at its BOOT pin again. */
export async function restartByWatchdog(registers: Registers, { rtc }: Watchdogs): Promise<void> {
  await unlocked(registers, rtc.lock, WATCHDOG_KEY, async () => {
    await registers.write(rtc.config + 4, TIMEOUT_TICKS);
    await registers.write(rtc.config, RESET_SYSTEM);
  });
  await registers.settle(RESTART_MS);
}

async function unlocked(
  registers: Registers,
  lock: number,
  key: number,
  change: () => Promise<void>,
): Promise<void> {
  await registers.write(lock, key);
  await change();
  await registers.write(lock, 0);
}
