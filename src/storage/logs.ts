import type { StoreApi } from 'zustand/vanilla';

import { isoNow } from '@/base/clock';
import { BootpinError } from '@/base/errors';

import { newId } from './ids';
import type { ConsoleLog } from './schemas';
import type { Tables } from './tables';

export interface NewLog extends Pick<ConsoleLog, 'deviceId' | 'deviceName' | 'startedAt'> {
  text: string;
}

export class Logs {
  readonly store: StoreApi<readonly ConsoleLog[]>;
  private readonly tables: Tables;

  constructor(tables: Tables) {
    this.tables = tables;
    this.store = tables.logs.store;
  }

  save({ text, ...source }: NewLog): Promise<ConsoleLog> {
    const { database, logs, clock } = this.tables;
    return database.transact((change) => {
      const id = newId();
      const bytes = new TextEncoder().encode(text);
      const fileUri = `documents/logs/${id}.txt` as const;
      change.addFile(fileUri, bytes);
      const savedAt = isoNow(clock);
      return change.put(logs, { ...source, id, fileUri, savedAt, sizeBytes: bytes.length });
    });
  }

  async read(id: string): Promise<string> {
    const log = this.store.getState().find((saved) => saved.id === id);
    const text = log && (await this.tables.files.readText(log.fileUri).catch(() => undefined));
    if (text !== undefined) return text;
    throw new BootpinError('FILE_MISSING', 'This log’s file can no longer be read.');
  }

  remove(id: string): Promise<void> {
    const { database, logs } = this.tables;
    return database.transact((change) => {
      const log = change.find(logs, id);
      if (!log) return;
      change.remove(logs, id);
      change.removeFile(log.fileUri);
    });
  }
}
