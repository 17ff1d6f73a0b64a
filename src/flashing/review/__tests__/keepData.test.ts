import { erasedBytes, KIB, MIB } from '@/base/bytes';
import {
  buildFilesystem,
  buildMerged,
  noise,
  OTA_TABLE,
  SAFEBOOT_TABLE,
  updatedFlash,
} from '@dev/images';

import { app, at, auto, base, reviewOn } from './reviewOn';

const updated = { contents: updatedFlash('ESP32') };
const NVS = { label: 'nvs', offset: 0x9000, sizeBytes: 0x5000 };
const FILES = { label: 'spiffs', offset: 0x290000, sizeBytes: 0x160000 };

const factoryImage = (partitions, end, ...extras) =>
  buildMerged([at(0, erasedBytes(end)), ...base(partitions), at(0x10000, app()), ...extras]);
const fullImage = factoryImage(OTA_TABLE, 4 * MIB);

describe('filler over the user’s data asks, with Keep as the default', () => {
  test.each([
    ['settings and files', fullImage, [NVS, FILES]],
    ['not what lies past the image', factoryImage(OTA_TABLE, 0), [NVS]],
    [
      'the part that the image reaches',
      factoryImage(OTA_TABLE, 0x2a0000),
      [NVS, { ...FILES, sizeBytes: 0x10000 }],
    ],
    [
      'not what the image fills itself',
      factoryImage(OTA_TABLE, 4 * MIB, at(0x3e0000, buildFilesystem(8 * KIB))),
      [NVS],
    ],
    ['not where the tables disagree', factoryImage(SAFEBOOT_TABLE, 4 * MIB), [NVS]],
  ])('%s', async (_, image, keptRanges) => {
    const outcome = await reviewOn(updated, [auto(image)]);
    expect(outcome.verdicts).toEqual(['confirm DATA_WOULD_BE_WIPED']);
    expect(outcome.findings[0].fix.isDefault).toBe(true);
    expect(outcome.job.keptRanges).toEqual([]);

    const kept = outcome.fix();
    expect(kept.job.keptRanges).toEqual(keptRanges);
    expect(kept.verdicts).toEqual(['note DATA_KEPT']);
  });

  test('data at the far end of a partition counts', async () => {
    const board = { contents: [...base(OTA_TABLE), at(0x3ef000, noise(16))] };
    expect((await reviewOn(board, [auto(fullImage)])).fix().job.keptRanges).toEqual([FILES]);
  });

  test('once other fixes have brought the image over it', async () => {
    const outcome = await reviewOn(updated, [at(0x10000, factoryImage(OTA_TABLE, 0))], {
      eraseAll: true,
    });
    expect(outcome.verdicts).toEqual(['block ERASE_WITHOUT_BOOTLOADER']);
    expect(outcome.fix().verdicts).toEqual(['confirm WRONG_ADDRESS']);
    expect(outcome.fix().fix().verdicts).toEqual(['confirm DATA_WOULD_BE_WIPED']);
  });
});

describe('there is no question', () => {
  test('when the board has nothing saved', async () => {
    expect((await reviewOn({ contents: base(OTA_TABLE) }, [auto(fullImage)])).verdicts).toEqual([]);
  });

  test('when the user asked to erase everything', async () => {
    expect((await reviewOn(updated, [auto(fullImage)], { eraseAll: true })).verdicts).toEqual([]);
  });

  test.each([
    ['a board with no settings yet', at(0, fullImage)],
    ['a blank board', at(0, erasedBytes(4 * MIB))],
    ['an idle slot with half an update in it', at(0x10000, app().fill(0xff, 9000))],
  ])('when restoring the backup of %s', async (_, entry) => {
    const { verdicts, job } = await reviewOn(updated, [{ ...entry, isBackup: true }]);
    expect([verdicts, job.keptRanges]).toEqual([[], []]);
  });
});
