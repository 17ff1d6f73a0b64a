import { KIB, MIB } from './bytes';

/** `0xE0000` */
export function formatAddress(address: number): string {
  return `0x${address.toString(16).toUpperCase()}`;
}

/** `512 B`, `128 KiB`, `2.4 MiB` */
export function formatSize(sizeBytes: number): string {
  if (sizeBytes < KIB) return `${Math.round(sizeBytes)} B`;
  const [unit, name] = sizeBytes < MIB ? [KIB, 'KiB'] : [MIB, 'MiB'];
  const amount = sizeBytes / unit;
  return `${Number(amount.toFixed(amount < 100 ? 1 : 0))} ${name}`;
}

/** `4.2 s`, `37 s`, `2 min 5 s` */
export function formatDuration(durationMs: number): string {
  if (durationMs < 9950) return `${(durationMs / 1000).toFixed(1)} s`;
  const seconds = Math.round(durationMs / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

/** `2027-01-07 22:07`, in local time. Built by hand because Intl is slow in long lists on Hermes. */
export function formatDateTime(iso: string): string {
  const date = new Date(iso);
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return local.toISOString().slice(0, 16).replace('T', ' ');
}

/** `1 file`, `3 files` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
