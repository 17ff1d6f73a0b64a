import { formatAddress } from '@/base/format';
import type { FlashOptions } from '@/firmware/flashOptions';

export interface CommandEntry {
  offset: number;
  name: string;
  /** Tells two files with one name apart. Without it, they count as different. */
  md5?: string;
  /** Where the file is, if that is already settled. */
  path?: string;
}

export interface CommandJob {
  chipFamily?: string;
  /** 0 leaves the choice to esptool. */
  baud: number;
  eraseAll: boolean;
  options: FlashOptions;
  entries: readonly CommandEntry[];
}

/** The folder that tells a file from others of the same name. */
export function folderForMd5(md5: string): string {
  return md5.slice(0, 8);
}

/** A Library name as one path segment. */
export function fileNameOf(name: string): string {
  return name.replace(/[/\\\p{Cc}\p{Zl}\p{Zp}]/gu, '_').replace(/^\.{0,2}$/, '_');
}

/** Where a command looks for each entry's file. Different files never share a path. */
export function pathsFor(entries: readonly CommandEntry[]): string[] {
  const names = entries.map((entry) => fileNameOf(entry.name));
  const folders = entries.map(({ md5, offset }) =>
    md5 ? folderForMd5(md5) : formatAddress(offset),
  );
  return names.map((name, index) => {
    // Windows and macOS ignore case.
    const clashes = names.some(
      (other, at) => other.toLowerCase() === name.toLowerCase() && folders[at] !== folders[index],
    );
    return entries[index].path ?? (clashes ? `${folders[index]}/${name}` : name);
  });
}

/** Quoted for a POSIX shell, whose rules esptool also applies to an argument file. */
function fileArgument(path: string): string {
  // Quotes do not stop esptool from reading `-x` as an option or `@x` as an argument file.
  // A name such as `0x1000` would look like an address to a reader.
  const literal = /^([-@]|0x[0-9a-f]+$)/i.test(path) ? `./${path}` : path;
  return /^[\w./+-]+$/.test(literal) ? literal : `'${literal.replace(/'/g, `'"'"'`)}'`;
}

function writeFlashOptions({ options, eraseAll }: CommandJob): string[] {
  const settings = [
    ['--flash-mode', options.flashMode],
    ['--flash-freq', options.flashFreq],
    ['--flash-size', options.flashSize],
  ];
  return [
    ...settings.filter(([, value]) => value !== 'keep').flat(),
    ...(eraseAll ? ['--erase-all'] : []),
  ];
}

function addressFilePairs({ entries }: CommandJob): string[] {
  return pathsFor(entries).map(
    (path, index) => `${formatAddress(entries[index].offset)} ${fileArgument(path)}`,
  );
}

/** The esptool 5 command that does the same as the job. */
export function esptoolCommand(job: CommandJob): string {
  return [
    'esptool',
    ...(job.chipFamily ? ['--chip', job.chipFamily.toLowerCase().replace(/-/g, '')] : []),
    ...(job.baud > 0 ? ['--baud', job.baud] : []),
    'write-flash',
    ...writeFlashOptions(job),
    ...addressFilePairs(job),
  ].join(' ');
}

/** The text of a file for `esptool write-flash @flash_args`. */
export function flashArgsFile(job: CommandJob): string {
  const lines = [writeFlashOptions(job).join(' '), ...addressFilePairs(job)];
  return `${lines.filter(Boolean).join('\n')}\n`;
}
