import { strFromU8 } from 'fflate';

import { SECTOR_SIZE } from '@/base/bytes';
import type { Image } from '@/firmware/image';

import type { Program } from '../chip/cpu';
import type { Machine } from '../chip/machine';
import { DEFAULT_BAUD } from '../usb/wire';
import { bytesOf } from './images';
import type { LogLevel, Printer } from './printing';

const SAMPLE_PROJECT = 'bootpin-hello';
const GREETING = 'Hello from Bootpin on';
const COUNTS_PER_GREETING = 5;
const PROMPT = 'esp> ';
const LONGEST_INPUT = 256;

/** An ESP8266 image has no project name, so there the greeting gives the sample away. */
export function isSample(machine: Machine, image: Image): boolean {
  if (image.header.app) return image.header.app.projectName === SAMPLE_PROJECT;
  return strFromU8(bytesOf(machine, image).subarray(0, SECTOR_SIZE), true).includes(GREETING);
}

/** No machine code runs here: these print what the app in the flash would. */
export function* runApp(machine: Machine, out: Printer, image: Image): Program {
  machine.wire.setChipBaud(DEFAULT_BAUD);
  machine.enter('firmware');
  yield* isSample(machine, image) ? runSample(machine, out) : runSensorApp(machine, out, image);
}

function* runSample(machine: Machine, out: Printer): Program {
  yield 100;
  yield* out.lines('');
  for (let count = 1; ; count++) {
    if (count % COUNTS_PER_GREETING === 1) yield* out.lines(`${GREETING} ${machine.model.family}!`);
    yield* out.lines(`count ${count}`);
    yield 1000;
  }
}

function* runSensorApp(machine: Machine, out: Printer, image: Image): Program {
  const { projectName = 'app', version = '1' } = image.header.app ?? {};
  yield* out.log(
    'I',
    'app_init',
    `Project name:     ${projectName}`,
    `App version:      ${version}`,
  );
  yield* out.log('I', 'main_task', 'Calling app_main()');

  const shell = new Shell(machine);
  for (let second = 1; ; second++) {
    yield 1000;
    shell.leaveLine();
    yield* out.log(...reportAt(second));
  }
}

function reportAt(second: number): [LogLevel, string, string] {
  if (second % 15 === 0) return ['E', 'mqtt', 'Publish timed out, retrying'];
  if (second % 6 === 0) return ['W', 'wifi', `Weak signal: ${-78 - (second % 7)} dBm`];
  const celsius = (21 + Math.sin(second / 5)).toFixed(1);
  return ['I', 'sensor', `${celsius} °C, ${44 + (second % 4)} % RH`];
}

/** Echoes what is typed behind a prompt, and answers each line. */
class Shell {
  private typed: number[] = [];
  private showsPrompt = false;

  constructor(private readonly machine: Machine) {
    machine.cpu.onReceive((bytes) =>
      this.print(Array.from(bytes).flatMap((byte) => this.answer(byte))),
    );
    this.print(this.prompt());
  }

  leaveLine(): void {
    if (this.showsPrompt) this.print(ascii('\r\n'));
    this.showsPrompt = false;
  }

  private answer(byte: number): number[] {
    if (byte !== 0x0d && byte !== 0x0a) {
      if (this.typed.length < LONGEST_INPUT) this.typed.push(byte);
      return [...this.prompt(), byte];
    }
    if (this.typed.length === 0) return [];
    this.showsPrompt = false;
    return [
      ...ascii('\r\nYou said: '),
      ...this.typed.splice(0),
      ...ascii('\r\n'),
      ...this.prompt(),
    ];
  }

  private prompt(): number[] {
    if (this.showsPrompt) return [];
    this.showsPrompt = true;
    return ascii(PROMPT);
  }

  private print(bytes: number[]): void {
    this.machine.wire.sendToHost(Uint8Array.from(bytes));
  }
}

function ascii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}
