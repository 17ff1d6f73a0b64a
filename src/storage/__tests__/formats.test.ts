import { readFileSync } from 'node:fs';

import { FORMAT_VERSION } from '../schemas';
import { contentsOf, noticesOf, Phone, record } from './phone';

const versions = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

// A fixture is what a release left on a phone. Never edit one: add the next.
test.each(versions)(
  'format version %i opens whole, and stays whole after a save',
  async (version) => {
    const path = `${__dirname}/../../../test/fixtures/storage-v${version}.json`;
    const { keys, filesInBase64, opensAs } = JSON.parse(readFileSync(path, 'utf8'));
    const phone = new Phone();
    await phone.keyValue.multiSet(Object.entries(keys));
    for (const [name, base64] of Object.entries(filesInBase64)) {
      await phone.files.write(name, Buffer.from(base64, 'base64'));
    }

    const storage = await phone.launch();
    expect(noticesOf(storage)).toEqual([]);
    expect(contentsOf(storage)).toMatchObject(opensAs);
    for (const { id, sizeBytes } of opensAs.library) {
      expect(await storage.library.read(id)).toHaveLength(sizeBytes);
    }
    expect(await storage.logs.read(opensAs.logs[0].id)).toBe('température 21 °C\n');

    await storage.history.put(record('later'));
    const { history } = contentsOf(await phone.launch());
    expect(history).toMatchObject([record('later'), ...opensAs.history]);
  },
);
