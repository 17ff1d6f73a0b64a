import { z } from 'zod';

import type { StorageBackends } from './backends';
import type { Collection } from './database/collection';
import { Database } from './database/database';
import type { Identified } from './database/records';
import * as schemas from './schemas';

/** The open collections, and what the modules that guard their rules work with. */
export interface Tables extends StorageBackends {
  database: Database;
  devices: Collection<schemas.Device>;
  firmware: Collection<schemas.Firmware>;
  layouts: Collection<schemas.Layout>;
  layoutEntries: Collection<schemas.LayoutEntry>;
  profiles: Collection<schemas.Profile>;
  history: Collection<schemas.FlashRecord>;
  logs: Collection<schemas.ConsoleLog>;
  settings: Collection<schemas.Settings & Identified>;
  dismissedNotices: Collection<Identified>;
}

export async function openTables(backends: StorageBackends): Promise<Tables> {
  const database = new Database(backends);
  const open = <T extends Identified>(
    name: string,
    label: string,
    schema: z.ZodType<T>,
  ): Promise<Collection<T>> => database.open({ name, label, schema });
  const id = z.string();

  const tables: Tables = {
    ...backends,
    database,
    devices: await open('devices', 'remembered boards', schemas.deviceSchema),
    firmware: await open('firmware', 'Library items', schemas.firmwareSchema),
    layouts: await open('layouts', 'layouts', schemas.layoutSchema),
    layoutEntries: await open('layoutEntries', 'layout entries', schemas.layoutEntrySchema),
    profiles: await open('profiles', 'profiles', schemas.profileSchema),
    history: await open('history', 'History records', schemas.flashRecordSchema),
    logs: await open('logs', 'console logs', schemas.consoleLogSchema),
    settings: await open('settings', 'settings', schemas.settingsSchema.extend({ id })),
    dismissedNotices: await open('dismissedNotices', 'dismissed notices', z.object({ id })),
  };
  await database.recover();
  return tables;
}
