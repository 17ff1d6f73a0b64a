import { ERASED, KIB, MIB, SECTOR_SIZE } from '@/base/bytes';
import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { AUTO_BAUD, type FlashJob } from '@/flashing/job';
import {
  buildApp,
  buildEsp8266Image,
  codeLike,
  factoryFlash,
  type FlashPart,
  noise,
} from '@dev/images';
import { type BoardOptions, SIM_FAMILIES, type SimBridge } from '@dev/sim';
import { nodeMd5 } from '@dev/stores/nodeMd5';

import { Dice } from './dice';

const UART_BRIDGES: readonly SimBridge[] = ['cp210x', 'ch34x', 'ftdi'];
const USB_JTAG_FAMILIES = ['S3', 'C3', 'C5', 'C6', 'C61', 'H2', 'P4'];
const USB_OTG_FAMILIES = ['S2', 'S3', 'P4'];
const DATA_OFFSET = 0x100000;

export type LinkKind = 'uart' | 'native';

/** A board and a small job for it. */
export interface Setup {
  board: Omit<BoardOptions, 'clock'>;
  files: FlashPart[];
  job: FlashJob;
  summary: string;
}

function chooseHardware(dice: Dice, link: LinkKind): Omit<BoardOptions, 'clock'> {
  if (link === 'uart') {
    const autoReset = dice.oneIn(5) ? dice.pick([false, 'slow'] as const) : true;
    return { family: dice.pick(SIM_FAMILIES), bridge: dice.pick(UART_BRIDGES), autoReset };
  }
  return dice.oneIn(3)
    ? { family: `ESP32-${dice.pick(USB_OTG_FAMILIES)}`, bridge: 'usb-otg' }
    : { family: `ESP32-${dice.pick(USB_JTAG_FAMILIES)}`, bridge: 'usb-jtag' };
}

/** A new version of `old` in which stretches are kept, blanked or replaced. */
function revise(dice: Dice, old: Uint8Array): Uint8Array {
  const bytes = old.slice(0, old.length - dice.below(SECTOR_SIZE));
  for (let edits = 1 + dice.below(3); edits > 0; edits--) {
    const stretch = bytes.subarray(dice.below(bytes.length)).subarray(0, dice.magnitude(24) * KIB);
    if (dice.oneIn(3)) stretch.fill(ERASED);
    else stretch.set(dice.pick([codeLike, noise])(stretch.length, dice.below(1e6)));
  }
  return bytes;
}

export async function makeSetup(seed: number, link: LinkKind): Promise<Setup> {
  const dice = new Dice(-seed - 2);
  const hardware = chooseHardware(dice, link);
  const { family, bridge, autoReset = true } = hardware;
  const noStub = family !== 'ESP8266' && dice.oneIn(3);
  const eraseAll = dice.oneIn(10);

  const factory = factoryFlash(family);
  const build = { family, seed, sizeBytes: (12 + dice.below(48)) * KIB };
  const app =
    family === 'ESP8266'
      ? { offset: 0, bytes: buildEsp8266Image(build) }
      : { offset: 0x10000, bytes: buildApp(build) };
  const data = {
    offset: DATA_OFFSET + dice.below(16) * SECTOR_SIZE,
    bytes: codeLike((8 + dice.below(140)) * KIB, seed),
  };
  const files = [
    ...(eraseAll || dice.oneIn(3) ? factory.slice(0, -1) : []),
    app,
    ...(dice.oneIn(2) ? [{ ...data, bytes: revise(dice, data.bytes) }] : []),
  ];

  const entries = await Promise.all(
    files.map(async (file, index) => ({
      ...file,
      name: `${index}.bin`,
      md5: await nodeMd5(file.bytes),
    })),
  );
  return {
    board: { ...hardware, flashSizeBytes: 2 * MIB, contents: [...factory, data], md5: nodeMd5 },
    files,
    job: { entries, options: KEEP_OPTIONS, baud: AUTO_BAUD, eraseAll, noStub },
    summary: [
      `${family} on ${bridge}`,
      autoReset !== true && `auto-reset ${autoReset}`,
      noStub && 'ROM only',
      eraseAll && 'erase all',
    ]
      .filter(Boolean)
      .join(', '),
  };
}
