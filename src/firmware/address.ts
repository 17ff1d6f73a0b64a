import { alignDown, SECTOR_SIZE } from '@/base/bytes';
import { formatAddress } from '@/base/format';

const HIGHEST_ADDRESS = 0xffffffff;

/** Reads a typed flash address: hex, with or without `0x`, on a sector border. */
export function parseAddress(text: string): { address: number } | { problem: string } {
  const digits = text.trim().replace(/^0x/i, '');
  if (digits === '') return { problem: 'Enter an address in hex, such as 0x10000.' };
  if (!/^[0-9a-f]+$/i.test(digits)) return { problem: 'Use hex digits only, such as 0x10000.' };

  const address = parseInt(digits, 16);
  if (address > HIGHEST_ADDRESS) return { problem: 'That address is beyond any flash chip.' };
  if (address % SECTOR_SIZE !== 0) {
    const below = formatAddress(alignDown(address, SECTOR_SIZE));
    return { problem: `The address must be 4 KiB aligned, such as ${below}.` };
  }
  return { address };
}
