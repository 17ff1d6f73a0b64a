import { bytesToHex } from '@noble/hashes/utils.js';

import { viewOf } from '@/base/bytes';
import { BootpinError } from '@/base/errors';
import { formatAddress } from '@/base/format';

import { type Chip, chipByImageId, chipByMagic } from './chips';
import type { Security } from './chips/chip';
import { esp32s2 } from './chips/esp32s2';
import { linkFault } from './wire/faults';
import type { Link } from './wire/link';
import { type Reply, type Request, request } from './wire/protocol';
import { confirmed, hasOddParity, Registers } from './wire/registers';
import type { Responder } from './wire/sync';

/** What a board says of itself. Null where the chip cannot or will not tell. */
export interface ChipInfo {
  chipFamily: string;
  /** major × 100 + minor */
  revision: number | null;
  /** `v3.0` */
  chipRevision: string | null;
  mac: string | null;
  flashSizeBytes: number | null;
  crystalMHz: number | null;
  security: Security;
}

export interface Identity {
  chip: Chip;
  /** Still without the flash size, which needs the flash attached. */
  info: ChipInfo;
  /** What a baud must be multiplied by for this ROM to arrive at it. */
  romBaudFactor: number;
}

/** The program at the other end of a link, and the chip that it runs on. */
export interface Peer extends Identity {
  responder: Responder;
}

interface SecurityInfo {
  chipId: number | null;
  security: Security;
}

/** The one address that is safe to read on every chip. */
const MAGIC_ADDRESS = 0x40001000;
const SECURE_BOOT_FLAG = 1 << 0;
const SECURE_DOWNLOAD_FLAG = 1 << 2;
/** A ROM may repeat a refusal eight times. */
const REFUSAL_ECHO_MS = 200;

export function isSecured({ security }: ChipInfo): boolean {
  return security.secureBoot || security.flashEncryption || security.secureDownload;
}

export async function identify(link: Link, responder: Responder): Promise<Identity> {
  const { readBits } = new Registers(link);
  const magic = (await askTwice(link, request('READ_REG', MAGIC_ADDRESS)))?.value;
  const oldChip = magic === undefined ? undefined : chipByMagic(magic);
  const { chipId, security } = oldChip?.security
    ? { chipId: null, security: await oldChip.security(readBits) }
    : await readSecurityInfo(link, magic);
  const chip = oldChip ?? (chipId === null ? undefined : chipByImageId(chipId));
  if (!chip) throw unknownChip(`id ${chipId}`);

  const info: ChipInfo = {
    chipFamily: chip.family,
    revision: null,
    chipRevision: null,
    mac: null,
    flashSizeBytes: null,
    crystalMHz: typeof chip.crystalMHz === 'number' ? chip.crystalMHz : null,
    security,
  };
  // In secure download mode no register can be read.
  if (security.secureDownload) return { chip, info, romBaudFactor: 1 };

  info.mac = formatMac(await chip.mac(readBits));
  if (chip.revision) {
    info.revision = await chip.revision(readBits);
    info.chipRevision = `v${Math.floor(info.revision / 100)}.${info.revision % 100}`;
  }
  if (typeof chip.crystalMHz === 'function') {
    const uart = { baud: link.baud, stubRunning: responder === 'stub' };
    info.crystalMHz = await chip.crystalMHz(readBits, uart);
  }
  // A factor of 0 comes from a chip that was never calibrated.
  const factor = info.crystalMHz && (await chip.romBaudFactor?.(readBits, info.crystalMHz));
  return { chip, info, romBaudFactor: factor || 1 };
}

async function readSecurityInfo(link: Link, magic: number | undefined): Promise<SecurityInfo> {
  const reply = await askTwice(link, request('SECURITY_INFO'));
  if (!reply && magic !== undefined) throw unknownChip(`ROM word ${formatAddress(magic)}`);
  if (!reply || reply.data.length < 12) throw linkFault('The chip would not say what it is.');

  const view = viewOf(reply.data);
  const flags = view.getUint32(0, true);
  return {
    // Only the ESP32-S2 stops before the id.
    chipId: reply.data.length >= 16 ? view.getUint32(12, true) : esp32s2.imageId,
    security: {
      secureBoot: (flags & SECURE_BOOT_FLAG) !== 0,
      flashEncryption: hasOddParity(view.getUint8(4)),
      secureDownload: (flags & SECURE_DOWNLOAD_FLAG) !== 0,
    },
  };
}

/** The confirmed reply, or null if the chip refuses the command. */
function askTwice(link: Link, question: Request): Promise<Reply | null> {
  const ask = async (): Promise<Reply | null> => {
    const reply = await link.ask(question);
    if (reply.refusal === null) return reply;
    await link.drain(REFUSAL_ECHO_MS);
    return null;
  };
  return confirmed(ask, (reply) => reply && (bytesToHex(reply.data) || reply.value));
}

function unknownChip(clue: string): BootpinError {
  const message = `The chip answered with ${clue}, which Bootpin does not know. Nothing was changed.`;
  return new BootpinError('UNKNOWN_CHIP', message);
}

function formatMac(mac: number): string {
  return mac
    .toString(16)
    .padStart(12, '0')
    .replace(/..(?!$)/g, '$&:');
}
