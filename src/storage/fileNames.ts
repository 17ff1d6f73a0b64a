/** With four bytes a character and an extension, this stays under Android's 255 bytes. */
const MAX_STEM_LENGTH = 60;

/** A name that is one harmless file name on any system, in a URI and in a shell. */
export function safeFileName(name: string): string {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '_')
    .replace(/^[._-]+/, '');
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('');
  return (shortStem.replace(/[._]+$/, '') || 'file') + extension;
}

/** A Library item can be renamed to anything, but flashing tools expect a `.bin`. */
export function withBinExtension(name: string): string {
  return `${name.replace(/\.bin$/i, '')}.bin`;
}
