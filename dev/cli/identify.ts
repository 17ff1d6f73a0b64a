import { identifyBoard } from '@/flashing/boardTools';

import { type Command, depsFor, usageError } from './command';

export const identify: Command = async (args, signal) => {
  if (args.length !== 1) throw usageError();
  const [address] = args;
  // Nothing resets a board on TCP, so a stub would stay behind for the next command to meet.
  const { chip } = await identifyBoard(await depsFor(address), address, {
    signal,
    preferRom: true,
  });
  const { chipFamily, chipRevision, mac, flashSizeBytes, crystalMHz, security } = chip;
  const locks = Object.entries(security).flatMap(([name, isOn]) => (isOn ? [name] : []));
  if (locks.length > 0) console.error(`This chip is locked: ${locks.join(', ')}.`);
  return { ok: true, json: { chipFamily, chipRevision, mac, flashSizeBytes, crystalMHz } };
};
