import { portableMd5 } from '@dev/stores/portableHashes';

import { type BoardOptions, DEFAULT_FLASH_SIZE, identityOf } from './boardOptions';
import { brownOut, crash, flood } from './boot/mishaps';
import { startUp } from './boot/romBoot';
import { AddressSpace } from './chip/addressSpace';
import { Cpu, type Program } from './chip/cpu';
import { type BoardMode, halt, type Machine, type ResetCause } from './chip/machine';
import type { ChipModel, Identity } from './chip/model';
import { modelOf } from './chip/models';
import { NorFlash } from './chip/norFlash';
import { Watchdogs } from './chip/watchdogs';
import { Emitter } from './emitter';
import { Faults } from './faults';
import { Timeline } from './time/timeline';
import { BOARD_TIMING } from './time/timing';
import { DESCRIPTORS, type SimBridge, type UsbDescriptor } from './usb/descriptors';
import { type Lines, type ResetCircuit, resetCircuitFor } from './usb/resetCircuits';
import { Wire } from './usb/wire';

const ENABLE_RISE_MS = { usual: 3, slow: 300 };
const ENUMERATION_MS = 400;
const HAND_OVER_MS = 2;

interface BoardEvents {
  mode: BoardMode;
  /** A loader has taken up the command with this opcode. */
  command: number;
  /** Native USB has dropped off the bus, or come back. */
  usbPresent: boolean;
}

/** A development board: chip, flash, USB link, reset circuit and two buttons. */
export class SimBoard extends Emitter<BoardEvents> implements Machine {
  readonly model: ChipModel;
  readonly identity: Identity;
  readonly bridge: SimBridge;
  readonly faults = new Faults();
  readonly timeline: Timeline;
  readonly cpu: Cpu;
  readonly memory: AddressSpace;
  readonly flash: NorFlash;
  readonly wire: Wire;
  mode: BoardMode = 'off';

  private readonly watchdogs?: Watchdogs;
  private readonly circuit?: ResetCircuit;
  private lines: Lines = '00';
  private pins = { enableLow: false, bootLow: false };
  private bootHeld = false;
  /** The boot pin as it was at the last reset of the whole chip. A core reset goes by this. */
  private strappedForDownload = false;
  private inDownloadMode = false;
  private cancelRise?: () => void;
  private cancelEnumeration?: () => void;

  constructor(options: BoardOptions) {
    super();
    const { bridge = 'cp210x', autoReset = true, md5 = portableMd5 } = options;
    const { faults } = this;
    const timing = { ...BOARD_TIMING, ...options.timing };
    const timeline = new Timeline(options.clock);
    this.model = modelOf(options.family);
    this.identity = identityOf(this.model, options);
    this.bridge = bridge;
    this.timeline = timeline;
    this.cpu = new Cpu(timeline);
    this.wire = new Wire(bridge.startsWith('usb-'), timeline, timing, faults);
    this.wire.on('toBoard', (bytes) => this.cpu.receive(bytes));

    const { flashSizeBytes = DEFAULT_FLASH_SIZE, contents = [] } = options;
    this.flash = new NorFlash(flashSizeBytes, { timeline, timing, faults, md5 });
    for (const { offset, bytes } of contents) this.flash.bytes.set(bytes, offset);

    const bite = { reset: () => this.restart('watchdog'), freeze: () => this.halt() };
    this.watchdogs = this.model.watchdog && new Watchdogs(this.model.watchdog, timeline, bite);
    this.memory = new AddressSpace(this.model, this.identity, this.wire, this.watchdogs);
    if (autoReset)
      this.circuit = this.wireUp(ENABLE_RISE_MS[autoReset === 'slow' ? 'slow' : 'usual']);
  }

  get descriptor(): UsbDescriptor {
    const usual = DESCRIPTORS[this.bridge];
    if (this.bridge === 'usb-jtag')
      return { ...usual, serialNumber: this.identity.mac.toUpperCase() };
    if (this.bridge !== 'usb-otg' || !this.inDownloadMode) return usual;
    return { ...usual, productId: this.model.chipId ?? 0, productName: this.model.family };
  }

  /** TinyUSB firmware sends nothing without DTR. */
  get withholdsOutput(): boolean {
    return this.bridge === 'usb-otg' && !this.inDownloadMode && this.lines[0] === '0';
  }

  powerOn(): void {
    this.powerOff();
    this.strappedForDownload = this.bootHeld;
    this.boot('power', this.bootHeld);
  }

  powerOff(): void {
    this.stop('off');
    this.cancelEnumeration?.();
    this.flash.cutPower();
    this.wire.disconnect();
    this.memory.downloadForced = false;
    this.lines = '00';
    this.pins = { enableLow: false, bootLow: false };
  }

  holdBoot(held: boolean): void {
    this.bootHeld = held;
  }

  pressReset(): void {
    this.restart('power');
  }

  /** Sends output as the firmware would, at the chip's present baud. */
  print(output: string | Uint8Array): void {
    this.wire.sendToHost(output);
  }

  /** Stops whatever runs, so that the board is silent until its next reset. */
  halt(): void {
    this.runInstead(halt(this));
  }

  crash(): void {
    this.runInstead(crash(this));
  }

  brownOut(): void {
    this.runInstead(brownOut(this));
  }

  /** Switches the UART to `baud` and fills it with numbered lines. */
  flood(baud = 2_000_000, lineCount = Infinity): void {
    this.runInstead(flood(this, baud, lineCount));
  }

  setLines(dtr: boolean, rts: boolean): void {
    const from = this.lines;
    this.lines = `${dtr ? 1 : 0}${rts ? 1 : 0}`;
    if (this.lines !== from) this.circuit?.linesChanged(from, this.lines);
  }

  setHostBaud(baud: number): void {
    this.wire.hostBaud = baud;
    this.circuit?.baudChanged?.(baud);
  }

  enter(mode: BoardMode): void {
    this.mode = mode;
    this.emit('mode', mode);
  }

  noteCommand(opcode: number): void {
    this.emit('command', opcode);
    this.faults.count('commands', 1);
  }

  restart(cause: ResetCause, askedForDownload = false): void {
    if (this.mode === 'off' || this.pins.enableLow) return;
    const wholeChip = cause !== 'software' && cause !== 'usb';
    if (wholeChip) {
      this.strappedForDownload = this.bootHeld || this.pins.bootLow;
      this.memory.downloadForced = false;
    }
    const download = askedForDownload || this.strappedForDownload || this.memory.downloadForced;
    const changesUsbStack = this.bridge === 'usb-otg' && !(download && this.inDownloadMode);
    this.boot(cause, download);
    if (cause === 'usb' && download) this.watchdogs?.leaveRunning();
    if (this.wire.isNativeUsb && (wholeChip || changesUsbStack)) this.reEnumerate();
  }

  private wireUp(enableRiseMs: number): ResetCircuit {
    return resetCircuitFor(this.bridge, {
      drivePins: (pins) => {
        const released = this.pins.enableLow && !pins.enableLow;
        this.pins = pins;
        if (pins.enableLow) this.stop('in reset');
        if (released) this.cancelRise = this.timeline.after(enableRiseMs, () => this.pressReset());
      },
      holdCore: () => this.stop('in reset'),
      restartCore: (download) => this.restart('usb', download),
      forceDownload: () => {
        this.memory.downloadForced = this.model.forcedDownload !== undefined;
        this.timeline.after(HAND_OVER_MS, () => this.restart('usb', true));
      },
      inDownloadMode: () => this.inDownloadMode,
    });
  }

  private runInstead(program: Program): void {
    if (this.mode !== 'off' && this.mode !== 'in reset') this.cpu.start(program);
  }

  private stop(mode: BoardMode): void {
    this.cpu.stop();
    this.watchdogs?.stop();
    this.cancelRise?.();
    this.enter(mode);
  }

  private boot(cause: ResetCause, download: boolean): void {
    this.inDownloadMode = download;
    this.stop('booting');
    this.memory.reset();
    this.cpu.start(startUp(this, cause, download));
  }

  private reEnumerate(): void {
    this.wire.disconnect();
    this.cancelEnumeration?.();
    this.cancelEnumeration = this.timeline.after(ENUMERATION_MS, () =>
      this.emit('usbPresent', true),
    );
    this.emit('usbPresent', false);
  }
}
