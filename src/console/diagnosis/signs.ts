import type { Fault } from './faults';

export interface Sign {
  pattern: RegExp;
  fault: Fault;
  /**
   * `proof` names the fault by itself. A `clue` also shows in logs that end well, so it counts
   * only once the boot has failed. A `failure` says that it has, and yields to a clue.
   */
  weight: 'proof' | 'clue' | 'failure';
  /** How often it must come, with no bootloader started in between. */
  times?: number;
}

/** An ESP-IDF error under one of `tags`, so that firmware quoting the words does not match. */
function idfError(tags: string, message: string): RegExp {
  return new RegExp(`^E \\([\\d:.]+\\) (?:${tags}): .*(?:${message})`);
}

const BOOTLOADER = 'boot[\\w.]*|esp_image';

const SIGNS: readonly Sign[] = [
  {
    pattern: /^wait(?:ing for| usb| uart\d?| spi) download\s*$/,
    fault: 'downloadMode',
    weight: 'proof',
  },
  {
    pattern: /^rst:.*,boot:0x\w+ \((?:DOWNLOAD|UART\d?_BOOT|USB_BOOT)/,
    fault: 'downloadMode',
    weight: 'proof',
  },
  { pattern: /rst cause:\d, boot mode:\(1,/, fault: 'downloadMode', weight: 'proof' },
  { pattern: /^invalid header: 0xf{8}/, fault: 'noBootloader', weight: 'proof', times: 2 },
  {
    pattern: /^invalid header: 0x(?:0a0a0a0a|4f44213c|6f64213c)/,
    fault: 'webPage',
    weight: 'proof',
    times: 2,
  },
  { pattern: /^invalid header: 0x[\da-f]{8}\s*$/, fault: 'wrongFile', weight: 'proof', times: 2 },
  // A healthy ESP32 prints this once at power-on if its flash wakes more slowly than it does.
  { pattern: /^flash read err, 1000/, fault: 'unreadableFlash', weight: 'proof', times: 3 },
  { pattern: /^Invalid image block/, fault: 'appAtBootAddress', weight: 'proof' },
  // Sensor drivers say "Invalid chip id" too.
  { pattern: /^Invalid chip id\. Expected \d+ read \d/, fault: 'wrongChip', weight: 'proof' },
  { pattern: /^mode:Q(?:IO|OUT)/, fault: 'needsDio', weight: 'clue' },
  {
    pattern: /^(?:ets_loader\.c|csum err|ets_main\.c\s*$)/,
    fault: 'damagedImage',
    weight: 'failure',
  },
  { pattern: idfError(BOOTLOADER, 'mismatch chip ID'), fault: 'wrongChip', weight: 'clue' },
  {
    pattern: idfError(BOOTLOADER, 'requires chip rev|chip revision check failed'),
    fault: 'wrongRevision',
    weight: 'clue',
  },
  {
    pattern: idfError(BOOTLOADER, "doesn't fit in partition length"),
    fault: 'appTooBig',
    weight: 'clue',
  },
  { pattern: idfError(BOOTLOADER, 'invalid magic byte'), fault: 'noApp', weight: 'clue' },
  {
    pattern: idfError(BOOTLOADER, 'No bootable app partitions'),
    fault: 'noApp',
    weight: 'failure',
  },
  {
    pattern: idfError(BOOTLOADER, 'Failed to verify partition table'),
    fault: 'badPartitionTable',
    weight: 'proof',
  },
  {
    pattern: idfError('\\w*flash\\w*', 'smaller than the size in the binary image header'),
    fault: 'flashTooSmall',
    weight: 'proof',
  },
  // Many builds look for PSRAM, say this, and go on without it.
  {
    pattern: idfError('\\w*(?:psram|spiram)', 'PSRAM ID read error|PSRAM chip is not connected'),
    fault: 'wrongPsram',
    weight: 'clue',
  },
  { pattern: /Brownout detector was triggered\s*$/, fault: 'brownout', weight: 'proof' },
  { pattern: /Guru Meditation Error(?::| of type)/, fault: 'crash', weight: 'failure' },
  {
    pattern:
      /^(?:abort\(\) was called at PC|Fatal exception[ (]+\d|Exception \(\d+\):|assert failed: |\*{3}ERROR\*{3} A stack overflow|(?:Soft WDT|wdt) reset\s*$)/,
    fault: 'crash',
    weight: 'failure',
  },
];

const sources = SIGNS.map(({ pattern }) => pattern.source);
const AT_LINE_START = new RegExp(`^(?:${sources.filter((source) => source[0] === '^').join('|')})`);
const ANYWHERE = new RegExp(sources.filter((source) => source[0] !== '^').join('|'));

export function signIn(text: string): Sign | undefined {
  // Two tests in place of twenty for the ordinary line.
  if (!AT_LINE_START.test(text) && !ANYWHERE.test(text)) return undefined;
  return SIGNS.find(({ pattern }) => pattern.test(text));
}
