import type { JobRequest } from '@/flashing/loadJob';

export interface Readiness {
  /** Null while the form cannot be flashed. */
  request: JobRequest | null;
  /** What would be flashed, or what is still needed. */
  summary: string;
}

export function notReady(summary: string): Readiness {
  return { request: null, summary };
}
