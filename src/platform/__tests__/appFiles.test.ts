import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files, readAsset, shareFile } from '../appFiles';

// The file system is Expo's own in-memory mock.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const bytes = (text: string) => Uint8Array.from(new TextEncoder().encode(text));

afterEach(() => jest.restoreAllMocks());

it('writes into new folders, replaces, lists and removes', async () => {
  await files.write('documents/firmware/a.bin', bytes('a longer first version'));
  await files.write('documents/firmware/a.bin', bytes('zwölf'));
  expect([...(await files.read('documents/firmware/a.bin'))]).toEqual([...bytes('zwölf')]);
  expect(await files.readText('documents/firmware/a.bin')).toBe('zwölf');
  expect(await files.list('documents/firmware')).toEqual(['a.bin']);
  expect(await files.list('cache/firmware')).toEqual([]);

  await files.remove('documents/firmware/a.bin');
  await files.remove('documents/firmware/a.bin');
  await expect(files.read('documents/firmware/a.bin')).rejects.toThrow();
  await expect(files.readText('documents/firmware/a.bin')).rejects.toThrow();
});

it('keeps writes that overlap apart', async () => {
  const names = ['one', 'two', 'three'];
  await Promise.all(names.map((name) => files.write(`cache/many/${name}`, bytes(name))));
  expect(await Promise.all(names.map((name) => files.readText(`cache/many/${name}`)))).toEqual(
    names,
  );
});

it('keeps the old file and leaves no draft when the disk fills', async () => {
  await files.write('documents/logs/1.txt', bytes('old'));
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (content) {
    write.call(this, content.subarray(0, 2));
  });

  await expect(files.write('documents/logs/1.txt', bytes('newer'))).rejects.toThrow('out of space');
  expect(await files.readText('documents/logs/1.txt')).toBe('old');
  expect(await files.list('documents/.drafts')).toEqual([]);
});

it('shares by a file URI that Java accepts', async () => {
  await shareFile('cache/exports/lamp [v2] 100%.zip', 'application/zip');
  expect(shareAsync).toHaveBeenCalledWith(
    `${Paths.cache.uri}exports/lamp%20%5Bv2%5D%20100%25.zip`,
    {
      mimeType: 'application/zip',
    },
  );
});

it('reads a bundled asset from its local copy', async () => {
  await files.write('cache/sample.bin', bytes('hello'));
  const downloadAsync = async () => ({ localUri: `${Paths.cache.uri}sample.bin` });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync });
  expect([...(await readAsset(7))]).toEqual([...bytes('hello')]);
});
