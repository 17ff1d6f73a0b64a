import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/base/clock';

import { SimBoard } from './board';
import type { BoardOptions } from './boardOptions';
import type { BoardMode } from './chip/machine';
import { NO_SERIAL_PRESET, presetOptions } from './presets';
import { SimGadget } from './usb/descriptors';
import { type Pluggable, SimUsbHost } from './usb/host';

const WEAK_CABLE_BAUD = 230400;

/** Faults that last until they are switched off. They follow whichever board is plugged in. */
const NO_SWITCHES = {
  denyPermission: false,
  holdBoot: false,
  weakCable: false,
  writeProtect: false,
  stubHangs: false,
};

export type Switches = typeof NO_SWITCHES;

export interface WorkbenchState extends Switches {
  /** The preset that is, or was last, plugged in. */
  preset: string | null;
  plugged: boolean;
  mac: string | null;
  mode: BoardMode;
  /** The names of mishaps that have yet to strike. */
  armed: readonly string[];
}

/** One USB socket and the boards that go into it: what the dev panel and Chromium tests drive. */
export class Workbench {
  readonly usb: SimUsbHost;
  readonly store = createStore<WorkbenchState>(() => ({
    ...NO_SWITCHES,
    preset: null,
    plugged: false,
    mac: null,
    mode: 'off',
    armed: [],
  }));

  private device: Pluggable | null = null;
  private boardsMade = 0;

  constructor(private readonly clock: Clock) {
    this.usb = new SimUsbHost(clock);
  }

  /** The board that is, or was last, plugged in. */
  get board(): SimBoard {
    if (!(this.device instanceof SimBoard)) throw new Error('No board has been plugged in.');
    return this.device;
  }

  /** Swaps in a new board. The first has the MAC 24:6f:28:b0:07:01, the next ends in 02. */
  plug(preset = 'ESP32', overrides: Partial<BoardOptions> = {}): string {
    const device =
      preset === NO_SERIAL_PRESET ? new SimGadget() : this.makeBoard(preset, overrides);
    this.unplug();
    this.device = device;
    this.store.setState({
      preset,
      armed: [],
      mac: device instanceof SimBoard ? device.identity.mac : null,
    });
    const { holdBoot, weakCable, writeProtect, stubHangs } = this.store.getState();
    this.set({ holdBoot, weakCable, writeProtect, stubHangs });
    return this.replug();
  }

  /** Plugs the same board back in, with its flash as it was left. */
  replug(): string {
    if (!this.device) throw new Error('No board has been plugged in.');
    this.store.setState({ plugged: true });
    return this.usb.plug(this.device);
  }

  unplug(): void {
    if (this.device) this.usb.unplug(this.device);
    this.store.setState({ plugged: false });
  }

  set(switches: Partial<Switches>): void {
    this.store.setState(switches);
    const { denyPermission, holdBoot, weakCable, writeProtect, stubHangs } = switches;
    if (denyPermission !== undefined)
      this.usb.permissionAnswer = denyPermission ? 'denied' : 'granted';
    if (!(this.device instanceof SimBoard)) return;
    const { faults } = this.device;
    if (holdBoot !== undefined) this.device.holdBoot(holdBoot);
    if (weakCable !== undefined) faults.maxBaud = weakCable ? WEAK_CABLE_BAUD : Infinity;
    faults.writeProtected = writeProtect ?? faults.writeProtected;
    faults.stubHangs = stubHangs ?? faults.stubHangs;
  }

  /** Holds BOOT, taps RESET and lets go. */
  enterBootloader(): void {
    this.set({ holdBoot: true });
    this.board.pressReset();
    this.set({ holdBoot: false });
  }

  /** Runs `mishap` once this many more bytes have gone into this board's flash. */
  arm(name: string, bytesWritten: number, mishap: () => void): void {
    this.store.setState(({ armed }) => ({ armed: [...armed, name] }));
    this.board.faults.after(bytesWritten, 'bytesWritten', () => {
      if (!this.store.getState().armed.includes(name)) return;
      this.disarm(name);
      mishap();
    });
  }

  disarm(name: string): void {
    this.store.setState(({ armed }) => ({ armed: armed.filter((other) => other !== name) }));
  }

  unplugAfter(bytesWritten: number): void {
    this.arm('unplug', bytesWritten, () => this.unplug());
  }

  private makeBoard(preset: string, overrides: Partial<BoardOptions>): SimBoard {
    const mac = `24:6f:28:b0:07:${(++this.boardsMade % 256).toString(16).padStart(2, '0')}`;
    const board = new SimBoard({ ...presetOptions(preset), clock: this.clock, mac, ...overrides });
    board.on('mode', (mode) => this.store.setState({ mode }));
    return board;
  }
}
