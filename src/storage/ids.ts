/** Unique on this phone and safe in a file name. Not a secret, so Math.random will do. */
export function newId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 12)}`;
}
