import { toBootpinError } from '@/base/errors';

import type { FileStore, StorageBackends, StoredPath } from './backends';
import { Devices } from './devices';
import { safeFileName } from './fileNames';
import { History } from './history';
import { Layouts, putLayout } from './layouts';
import { Library, prepareFirmware } from './library';
import { Logs } from './logs';
import { Notices } from './notices';
import { Profiles, putProfile } from './profiles';
import type {
  Firmware,
  LayoutInput,
  NewFirmware,
  Profile,
  ProfileInput,
  SavedLayout,
} from './schemas';
import { SettingsKeeper } from './settings';
import { openTables, type Tables } from './tables';

const EXPORTS_FOLDER = 'cache/exports';

export interface NewBundle {
  files: readonly (NewFirmware | { existingId: string })[];
  /** `firmwareIds` follow the order of `files`. */
  layout?: (firmwareIds: string[]) => LayoutInput;
  profile?: (ids: { firmwareIds: string[]; layoutId?: string }) => ProfileInput;
}

export interface SavedBundle {
  firmware: Firmware[];
  layout?: SavedLayout;
  profile?: Profile;
}

/** Everything that Bootpin keeps. A change that rejects has changed nothing. */
export interface Storage {
  notices: Notices;
  settings: SettingsKeeper;
  devices: Devices;
  library: Library;
  layouts: Layouts;
  profiles: Profiles;
  history: History;
  logs: Logs;
  /** Saves files with their layout and profile, all or nothing. */
  addBundle(bundle: NewBundle): Promise<SavedBundle>;
  /** Puts a file where the share sheet can take it. It stays until the next launch. */
  stageExport(fileName: string, bytes: Uint8Array): Promise<StoredPath>;
}

/** Never rejects: whatever cannot be opened is reported in `notices`. */
export async function openStorage(backends: StorageBackends): Promise<Storage> {
  const tables = await openTables(backends);
  const library = new Library(tables);
  await Promise.allSettled([library.findMissingFiles(), clearExports(backends.files)]);
  return {
    notices: new Notices(tables),
    settings: new SettingsKeeper(tables),
    devices: new Devices(tables),
    library,
    layouts: new Layouts(tables),
    profiles: new Profiles(tables),
    history: new History(tables),
    logs: new Logs(tables),
    addBundle: (bundle) => addBundle(tables, bundle),
    stageExport: (fileName, bytes) => stageExport(backends.files, fileName, bytes),
  };
}

async function addBundle(tables: Tables, bundle: NewBundle): Promise<SavedBundle> {
  const files = await Promise.all(
    bundle.files.map((file) => ('existingId' in file ? file : prepareFirmware(tables, file))),
  );
  return tables.database.transact((change) => {
    const firmware = files.map((file) =>
      'existingId' in file
        ? change.get(tables.firmware, file.existingId, 'One of the files')
        : file(change),
    );
    const firmwareIds = firmware.map(({ id }) => id);
    const layout = bundle.layout && putLayout(tables, change, bundle.layout(firmwareIds));
    const profile = bundle.profile?.({ firmwareIds, layoutId: layout?.id });
    return { firmware, layout, profile: profile && putProfile(tables, change, profile) };
  });
}

async function stageExport(
  files: FileStore,
  fileName: string,
  bytes: Uint8Array,
): Promise<StoredPath> {
  const path: StoredPath = `${EXPORTS_FOLDER}/${safeFileName(fileName)}`;
  try {
    await files.write(path, bytes);
    return path;
  } catch (error) {
    throw toBootpinError(error, 'STORAGE_FAILED');
  }
}

async function clearExports(files: FileStore): Promise<void> {
  const names = await files.list(EXPORTS_FOLDER);
  await Promise.all(names.map((name) => files.remove(`${EXPORTS_FOLDER}/${name}`)));
}
