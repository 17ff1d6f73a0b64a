import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import { memoryFiles, memoryKeyValue, withAndroidLimits } from '@dev/stores';
import { nodeMd5 } from '@dev/stores/nodeMd5';

import { openStorage } from '../storage';

const clock = { now: () => Date.parse('2027-01-07T12:00:00Z'), schedule: () => () => {} };

/** A phone's storage, which outlives each launch of the app and can be made to fail. */
export class Phone {
  keyValue = memoryKeyValue();
  files = memoryFiles();
  /** Keys and paths whose reads fail. */
  unreadable = new Set();
  /** Runs before every write and removal; it may throw, or never settle. */
  beforeWrite: (what: string) => unknown = () => {};

  launch() {
    const { files } = this;
    const keyValue = withAndroidLimits(this.keyValue);
    const reading = (read) => async (name) => {
      if (this.unreadable.has(name)) throw new Error('I/O error');
      return read(name);
    };
    const writing =
      (what, write) =>
      async (...args) => {
        await this.beforeWrite(what);
        return write(...args);
      };
    return openStorage({
      keyValue: {
        getItem: reading(keyValue.getItem),
        multiSet: writing('multiSet', keyValue.multiSet),
      },
      files: {
        read: reading(files.read),
        readText: reading(files.readText),
        list: reading(files.list),
        write: writing('write', files.write),
        remove: writing('remove', files.remove),
      },
      md5: nodeMd5,
      clock,
    });
  }

  clone() {
    const twin = new Phone();
    twin.keyValue = memoryKeyValue(this.keyValue.values);
    twin.files = memoryFiles(this.files.contents);
    return twin;
  }

  pathsIn(folder) {
    return [...this.files.contents.keys()].filter((path) => path.startsWith(`${folder}/`)).sort();
  }

  editKey(key, edit) {
    const value = JSON.parse(this.keyValue.values.get(key));
    edit(value);
    this.keyValue.values.set(key, JSON.stringify(value));
    return JSON.stringify(value);
  }
}

const PARTS = ['settings', 'devices', 'library', 'layouts', 'profiles', 'history', 'logs'];

export const contentsOf = (storage) =>
  Object.fromEntries(PARTS.map((part) => [part, storage[part].store.getState()]));

export const noticesOf = (storage) => storage.notices.store.getState().map(({ text }) => text);

export const idsOf = (part) => part.store.getState().map(({ id }) => id);

export const file = (name, size = 64) => ({
  name,
  bytes: Uint8Array.from({ length: size }, (_, i) => name.charCodeAt(i % name.length) ^ 0x80),
});

export const layoutOf = (name, firmwareIds) => ({
  ...KEEP_OPTIONS,
  name,
  entries: firmwareIds.map((firmwareId, i) => ({ offset: i * 0x10000, firmwareId, enabled: true })),
});

export const profileOf = (name, source) => ({
  name,
  mode: source.layoutId ? 'studio' : 'quick',
  baud: 460_800,
  eraseAll: false,
  ...source,
});

export const record = (id, changes = {}) => ({
  id: String(id),
  deviceId: '24:0a:c4:00:00:01',
  deviceName: 'CP2102 USB to UART Bridge Controller',
  chipFamily: 'ESP32',
  mac: '24:0a:c4:00:00:01',
  startedAt: '2027-01-07T12:00:00.000Z',
  endedAt: '2027-01-07T12:00:07.500Z',
  result: 'success',
  baud: 921_600,
  eraseAll: false,
  options: KEEP_OPTIONS,
  bytesSkipped: 0,
  keptRanges: [],
  entries: ['bootloader.bin', 'partition-table.bin', 'app.bin'].map((firmwareName, i) => ({
    offset: [0x1000, 0x8000, 0x10000][i],
    firmwareName,
    sizeBytes: 3072,
    md5: String(i).repeat(31) + 'f',
    firmwareId: `firmware-id-${i}`,
  })),
  ...changes,
});

/** Newest first, with ids `count` down to 1. */
export const records = (count) => Array.from({ length: count }, (_, i) => record(count - i));

export const usb = {
  id: 'usb/001/002',
  vendorId: 0x10c4,
  productId: 0xea60,
  serialNumber: '0001',
  manufacturer: 'Silicon Labs',
  productName: 'CP2102',
  driver: 'cp210x',
  hasPermission: true,
};

export const chip = (mac, chipFamily = 'ESP32') => ({
  chipFamily,
  revision: 300,
  chipRevision: 'v3.0',
  mac,
  flashSizeBytes: 4 << 20,
  crystalMHz: 40,
  security: { secureBoot: false, flashEncryption: false, secureDownload: false },
});

/** A phone with one of everything, and enough history to have page files. */
export async function usedPhone() {
  const phone = new Phone();
  const storage = await phone.launch();
  const { firmware, layout } = await storage.addBundle({
    files: [file('bootloader.bin'), file('app.bin')],
    layout: (ids) => layoutOf('Sensor', ids),
    profile: ({ layoutId }) => profileOf('Sensor line', { layoutId }),
  });
  const [bootloader, app] = firmware;
  await storage.profiles.save(profileOf('App only', { firmwareId: app.id, address: 0x10000 }));
  await storage.history.putMany(records(400));
  await storage.devices.remember(usb, chip('24:0a:c4:00:00:01'));
  await storage.settings.update({ scrollbackLines: 900 });
  const log = await storage.logs.save({ ...record(1), text: 'température 21 °C\n' });
  return { phone, storage, bootloader, app, layout, log };
}
