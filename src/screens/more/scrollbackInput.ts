import { SCROLLBACK_BOUNDS } from '@/storage/schemas';

/** Reads `5000`, `5,000`, `5.000` or `5 000`. Null unless it is a whole number within the bounds. */
export function parseScrollback(text: string): number | null {
  if (!/^\d+([,. ]\d{3})?$/.test(text.trim())) return null;
  const lines = Number(text.replace(/\D/g, ''));
  return lines >= SCROLLBACK_BOUNDS.min && lines <= SCROLLBACK_BOUNDS.max ? lines : null;
}
