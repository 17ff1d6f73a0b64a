import { refuse } from '@/firmware/bundle/limits';
import type { Member } from '@/firmware/bundle/member';
import { baseName } from '@/firmware/command/paths';
import type { Firmware } from '@/storage/schemas';

import type { ImportDeps } from './deps';
import { messageOf } from './dialogue';
import { checkTotalSize, loadFile, type LoadedFile } from './loadFile';
import { mendMissing } from './save';

export interface AddedFiles {
  kind: 'files';
  /** Includes the existing items that the user chose over their duplicates. */
  firmware: Firmware[];
  addedCount: number;
  /** Why each of the other files was left out. */
  refusals: string[];
}

/** Adds unrelated files to the Library. One that is refused does not cost the others. */
export async function addPlainFiles(
  members: readonly Member[],
  deps: ImportDeps,
): Promise<AddedFiles> {
  const { dialogue, storage } = deps;
  const { files, refusals } = await loadEach(members, deps);
  if (files.length === 0) refuse(refusals.join('\n\n'));

  const originalOf = (file: LoadedFile): Firmware | LoadedFile =>
    storage.library.findDuplicate(file.md5) ?? files.find(({ md5 }) => md5 === file.md5) ?? file;
  const duplicates = files
    .filter((file) => originalOf(file) !== file)
    .map((file) => ({ name: file.name, existingName: originalOf(file).name }));
  const keepAll =
    duplicates.length === 0 ||
    (await dialogue.ask<boolean>((answer) => ({ kind: 'duplicate', duplicates, answer })));
  const kept = keepAll ? files : [...new Set(files.map(originalOf))];

  const { firmware } = await dialogue.save(async () => {
    const toSave = [];
    for (const file of kept) {
      const item = 'id' in file ? file : ((await mendMissing(file, storage)) ?? file);
      toSave.push('id' in item ? { existingId: item.id } : item);
    }
    return storage.addBundle({ files: toSave });
  });
  return {
    kind: 'files',
    firmware,
    addedCount: kept.filter((file) => !('id' in file)).length,
    refusals,
  };
}

async function loadEach(
  members: readonly Member[],
  { dialogue, md5 }: ImportDeps,
): Promise<{ files: LoadedFile[]; refusals: string[] }> {
  checkTotalSize(members);
  const files: LoadedFile[] = [];
  const refusals: string[] = [];
  for (const member of members) {
    await dialogue.pause();
    dialogue.busy(`Reading ${baseName(member.path)}`);
    try {
      files.push(await loadFile(member, md5));
    } catch (thrown) {
      refusals.push(messageOf(thrown));
    }
  }
  return { files, refusals };
}
