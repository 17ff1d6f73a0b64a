/** The steps of a Windows path, POSIX path or URL, with `.` and `..` worked out. */
export function segmentsOf(path: string): string[] {
  const segments: string[] = [];
  for (const segment of path.split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments;
}

export function baseName(path: string): string {
  return segmentsOf(path).pop() ?? path;
}

export function folderOf(path: string): string {
  return segmentsOf(path).slice(0, -1).join('/');
}

/** `a/blink.ino.bin` gives `blink`. */
export function stemOf(path: string): string {
  return baseName(path).replace(/(.)(\.ino)?\.[a-z]\w{0,6}$/i, '$1');
}

/** Equal for two spellings of one path. macOS stores accents apart from their letters. */
export function pathKey(path: string): string {
  const key = segmentsOf(path).join('/').toLowerCase();
  return /^[ -~]*$/.test(key) ? key : key.normalize();
}

export function nameKey(path: string): string {
  return pathKey(baseName(path));
}
