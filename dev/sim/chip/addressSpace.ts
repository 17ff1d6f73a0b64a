import { viewOf } from '@/base/bytes';

import { type ChipModel, type Identity, inRange, type Words } from './model';
import type { Watchdogs } from './watchdogs';

const MAGIC_ADDRESS = 0x40001000;
const SPI_SIZE = 0x100;
const SPI_RUN_USER_COMMAND = 1 << 18;
const SPI_COMMAND_AND_READ_PHASES = 0x9;
const SPI_READ_ID = 0x7000009f;
const ID_BITS = 24;

interface RamSegment {
  address: number;
  bytes: Uint8Array;
}

/** What READ_REG and WRITE_REG reach. Registers that are not modelled read as 0. */
export class AddressSpace {
  /** Outlives every reset but that of the whole chip. */
  downloadForced = false;
  uartClockMHz = 0;
  private readonly readOnly: Words;
  private spiWords: Words = {};
  private ram: RamSegment[] = [];

  constructor(
    private readonly model: ChipModel,
    private readonly identity: Identity,
    private readonly uart: { readonly chipBaud: number },
    private readonly watchdogs: Watchdogs | undefined,
  ) {
    this.readOnly = { ...model.fuses(identity), [MAGIC_ADDRESS]: model.magic };
  }

  reset(): void {
    const { spi } = this.model;
    this.spiWords = { [spi.user]: spi.userAtReset, [spi.user2]: spi.user2AtReset };
    this.uartClockMHz = this.identity.crystalMHz;
    this.ram = [];
  }

  isMapped(address: number): boolean {
    return this.model.mapped.some((range) => inRange(address, range));
  }

  load(address: number, bytes: Uint8Array): void {
    this.ram.push({ address, bytes: bytes.slice() });
  }

  holdsCodeAt(address: number): boolean {
    return inRange(address, this.model.instructionRam) && this.segmentAt(address) !== undefined;
  }

  read(address: number): number {
    const { spi, uartDivider, forcedDownload } = this.model;
    if (address === uartDivider?.address) {
      return uartDivider.value(this.uartClockMHz * 1e6, this.uart.chipBaud);
    }
    if (address === forcedDownload?.address) return this.downloadForced ? forcedDownload.mask : 0;
    const segment = this.segmentAt(address);
    if (segment) return viewOf(segment.bytes).getUint32(address - segment.address, true);
    return (this.readOnly[address] ?? this.spiWords[address - spi.base] ?? 0) >>> 0;
  }

  write(address: number, bits: number, mask: number): void {
    const { spi, forcedDownload } = this.model;
    const value = ((bits & mask) | (this.read(address) & ~mask)) >>> 0;
    if (address === spi.base) {
      if (value & SPI_RUN_USER_COMMAND) this.runFlashCommand();
    } else if (inRange(address, [spi.base, spi.base + SPI_SIZE])) {
      this.spiWords[address - spi.base] = value;
    } else if (address === forcedDownload?.address) {
      this.downloadForced = (value & forcedDownload.mask) !== 0;
    } else {
      this.watchdogs?.write(address, value);
    }
  }

  private segmentAt(wordAddress: number): RamSegment | undefined {
    return this.ram.find(({ address, bytes }) =>
      inRange(wordAddress, [address, address + bytes.length - 3]),
    );
  }

  private runFlashCommand(): void {
    const { user, user2, readLength, data } = this.model.spi;
    const words = this.spiWords;
    const readsId =
      words[user] >>> 28 === SPI_COMMAND_AND_READ_PHASES &&
      words[user2] === SPI_READ_ID &&
      words[readLength.offset] >>> readLength.shift === ID_BITS - 1;
    words[data] = readsId ? this.identity.flashId : 0;
  }
}
