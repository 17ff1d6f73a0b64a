import { MIB } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import { isNativeUsb } from '@/usb/bridges';

import { changeBaud } from './baud';
import { type BootPrompt, enterDownloadMode, REATTACH_MS } from './downloadMode';
import { restartBoard, restoreRomBaud } from './farewell';
import { type ChipInfo, type Identity, identify, isSecured, type Peer } from './identify';
import type { Loader } from './loaders/loader';
import { RomLoader } from './loaders/romLoader';
import { StubLoader } from './loaders/stubLoader';
import { type FaultScene, Recovery } from './recovery';
import { attachFlash } from './spiFlash';
import { startStub } from './stubUpload';
import { quietWatchdogs } from './watchdogs';
import { hasCode } from './wire/faults';
import { type Link, ROM_BAUD } from './wire/link';
import { Registers } from './wire/registers';
import { type Responder, sync } from './wire/sync';

/** As far as 24-bit flash addresses go. */
const SMALL_FLASH_LIMIT = 16 * MIB;

export interface ConnectionOptions {
  /** The rate to start at, which may depend on who the board turns out to be. */
  baudFor(chip: ChipInfo): number;
  /** Use the ROM alone, on every chip whose ROM can do the work. */
  preferRom: boolean;
  bootPrompt: BootPrompt;
}

/** A chip that is ready for work. After a fault there is a new one. */
export interface Board {
  info: ChipInfo;
  loader: Loader;
  /** Beyond this address the loader would wrap round to 0. */
  addressLimit: number;
  /** Next to nothing on native USB, which has no UART. */
  wireMsPerByte: number;
}

/** Brings one board up, and up again after every fault that can be healed. */
export class Connection {
  readonly recovery: Recovery;

  private board: Board | null = null;
  /** Who answered first. Nobody else may answer later. */
  private identity: Identity | null = null;
  private responder: Responder | null = null;
  private enteredByHand = false;
  private largeFlash = false;
  /** A fault during a baud change can leave the chip at any of these. */
  private readonly baudsUsed = new Set([ROM_BAUD]);

  constructor(
    readonly link: Link,
    private readonly options: ConnectionOptions,
  ) {
    this.recovery = new Recovery(link.clock);
  }

  /** Null until a board has answered. */
  get chip(): ChipInfo | null {
    return this.identity?.info ?? null;
  }

  /**
   * Runs `work` on the board, and again from its start after each fault, so it must trust nothing
   * from an earlier go. With `mayReattach`, a native-USB board may also leave the bus and return.
   */
  async run<T>(work: (board: Board) => Promise<T>, { mayReattach = true } = {}): Promise<T> {
    for (;;) {
      try {
        this.board ??= await this.bringUp();
        const result = await work(this.board);
        this.recovery.noteHeadway();
        return result;
      } catch (thrown) {
        if (!(thrown instanceof BootpinError)) throw thrown;
        const detached = thrown.code === 'USB_DETACHED';
        if (detached && !mayReattach) throw thrown;
        if (!this.recovery.shouldRetry(thrown.code, this.scene)) throw thrown;
        this.board = null;
        if (detached) await this.link.reattach(REATTACH_MS);
      }
    }
  }

  /** Leaves the board running its firmware, or else waiting in its loader. Never rejects. */
  async close({ restart }: { restart: boolean }): Promise<void> {
    const { link, peer } = this;
    link.ignoreCancel();
    if (peer) await restoreRomBaud(link, peer);
    if (restart) await restartBoard(link, peer, this.enteredByHand);
    link.close();
  }

  private get peer(): Peer | null {
    const { identity, responder } = this;
    return identity && responder && { ...identity, responder };
  }

  private get scene(): FaultScene {
    const rom = this.responder === 'rom' ? this.identity?.chip : undefined;
    return { baud: this.link.baud, safePayload: rom?.romSafePayload };
  }

  private async bringUp(): Promise<Board> {
    const { link, recovery } = this;
    let peer = await this.meet((await this.resume()) ?? (await this.reset()));
    const startsStub = peer.responder === 'rom' && this.wantsStub(peer);
    const mayBeErasing = peer.responder === 'stub';

    if (peer.responder === 'rom') await prepareRom(link, peer);
    if (startsStub) peer = await this.startStub(peer);
    await changeBaud(link, peer, recovery.baud);

    const flashSizeBytes = await attachFlash(link, peer, { mayBeErasing });
    this.largeFlash = (flashSizeBytes ?? 0) > SMALL_FLASH_LIMIT;
    // Only now is it known whether the stub can cope with this flash.
    if (startsStub && !this.wantsStub(peer)) return this.bringUp();

    const onStub = peer.responder === 'stub';
    return {
      info: { ...peer.info, flashSizeBytes },
      loader: onStub
        ? new StubLoader(link)
        : new RomLoader(link, peer.chip, recovery.romPayloadLimit),
      addressLimit: onStub && peer.chip.stubReachesLargeFlash ? Infinity : SMALL_FLASH_LIMIT,
      wireMsPerByte: isNativeUsb(link.lease.bridge) ? 0 : link.wireMs(1),
    };
  }

  /** Finds the loader where a fault left it. That spares a reset, which not every board can do. */
  private async resume(): Promise<Responder | null> {
    const { link, identity } = this;
    if (!identity) return null;

    for (const baud of new Set([link.baud, ...this.baudsUsed])) {
      await link.setBaud(baud);
      const responder = await sync(link);
      if (responder) return (await this.carryOnWith({ ...identity, responder })) ? responder : null;
    }
    return null;
  }

  /** False if only a reset can get the chip out of the state that it is in. */
  private async carryOnWith(peer: Peer): Promise<boolean> {
    const { link } = this;
    const { baud } = this.recovery;
    if (peer.responder === 'stub' && !this.wantsStub(peer)) return false;
    if (link.baud === ROM_BAUD) return true;
    if (peer.chip.stubChangesBaudOnce) return peer.responder === 'stub' && link.baud === baud;

    this.baudsUsed.add(baud);
    try {
      await changeBaud(link, peer, baud);
      return true;
    } catch (thrown) {
      // The order to slow down has to cross the very link that is failing.
      if (hasCode(thrown, 'LINK_UNSTABLE')) return false;
      throw thrown;
    }
  }

  private async reset(): Promise<Responder> {
    this.responder = null;
    const { responder, enteredByHand } = await enterDownloadMode(
      this.link,
      this.options.bootPrompt,
    );
    this.enteredByHand ||= enteredByHand;
    return responder;
  }

  private async meet(responder: Responder): Promise<Peer> {
    const found = await identify(this.link, responder);
    if (!this.identity) {
      this.identity = found;
      const hasBaud = !isNativeUsb(this.link.lease.bridge) && !isSecured(found.info);
      if (hasBaud) this.recovery.baud = this.options.baudFor(found.info);
    } else if (found.chip !== this.identity.chip || found.info.mac !== this.identity.info.mac) {
      throw new BootpinError('BOARD_CHANGED');
    }
    this.responder = responder;
    this.baudsUsed.add(this.recovery.baud);
    return { ...this.identity, responder };
  }

  private wantsStub({ chip, info }: Identity): boolean {
    if (chip.romCannotFlash) return true;
    if (this.options.preferRom || isSecured(info) || !this.recovery.trustsStub) return false;
    return !chip.stubFails?.({
      revision: info.revision ?? 0,
      usbJtag: this.link.lease.bridge.link === 'usb-jtag',
      largeFlash: this.largeFlash,
    });
  }

  private async startStub(rom: Peer): Promise<Peer> {
    const baud = this.recovery.beginStubUpload({ canHurry: !rom.chip.romCannotFlash });
    await startStub(this.link, rom, { baud, payloadLimit: this.recovery.romPayloadLimit });
    this.recovery.noteStubStarted();
    this.responder = 'stub';
    return { ...rom, responder: 'stub' };
  }
}

async function prepareRom(link: Link, { chip, info }: Peer): Promise<void> {
  if (info.security.secureDownload) return;
  const registers = new Registers(link);
  if (chip.watchdogs && isNativeUsb(link.lease.bridge)) {
    await quietWatchdogs(registers, chip.watchdogs);
  }
  await chip.powerFlash?.(registers, info.revision ?? 0);
}
