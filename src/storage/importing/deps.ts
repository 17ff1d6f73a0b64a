import type { Md5 } from '@/base/bytes';
import type { SourceFile } from '@/base/sourceFile';
import type { Storage } from '@/storage/storage';

import type { Dialogue } from './dialogue';

export interface ImportDeps {
  storage: Storage;
  dialogue: Dialogue;
  md5: Md5;
  pickFiles(options: { multiple: boolean }): Promise<SourceFile[]>;
}

export function releasing<Result>(
  files: readonly SourceFile[],
  work: () => Promise<Result>,
): Promise<Result> {
  return work().finally(() => files.forEach((file) => file.release()));
}
