import { MIB, viewOf } from '@/base/bytes';
import { readBoardLayout } from '@/firmware/boardLayout';
import { bootSlot } from '@/firmware/otadata';
import { parsePartitionTable } from '@/firmware/partitions';
import {
  buildMerged,
  buildOtadata,
  buildPartitionTable,
  FACTORY_TABLE,
  OTA_TABLE,
  SAFEBOOT_TABLE,
  updatedFlash,
} from '@dev/images';

function layoutOf(parts, onRead = () => undefined) {
  const flash = buildMerged(parts);
  const read = async (offset, length) => {
    onRead(length);
    return flash.subarray(offset, offset + length);
  };
  return readBoardLayout(read, 'ESP32', 4 * MIB);
}

describe('readBoardLayout', () => {
  test('reads the table, each slot’s app and which one boots, in a few small reads', async () => {
    const lengths = [];
    expect(await layoutOf(updatedFlash('ESP32'), (length) => lengths.push(length))).toMatchObject({
      hasBootloader: true,
      tableOffset: 0x8000,
      partitions: OTA_TABLE,
      bootSlot: { label: 'app1' },
      apps: [
        { slot: { label: 'app1' }, projectName: 'weather-station', version: '2.4.1' },
        { slot: { label: 'app0' }, version: '2.3.0' },
      ],
    });
    expect(lengths).toHaveLength(6);
    expect(lengths.reduce((a, b) => a + b)).toBeLessThan(600);
  });

  test('the bootloader passes over an empty selected slot', async () => {
    const parts = updatedFlash('ESP32').filter(({ offset }) => offset !== 0x150000);
    expect(await layoutOf(parts)).toMatchObject({
      selectedSlot: { label: 'app1' },
      bootSlot: { label: 'app0' },
    });
  });

  test('reads the longest table there is, at a moved address', async () => {
    const partitions = Array.from({ length: 94 }, (_, i) => ({
      label: `p${i}`,
      type: 0x40,
      subtype: i,
      offset: 0x20000 + i * 0x1000,
      sizeBytes: 0x1000,
    }));
    expect(
      await layoutOf([{ offset: 0xd000, bytes: buildPartitionTable(partitions) }]),
    ).toMatchObject({ tableOffset: 0xd000, partitions });
  });

  test('a blank board has nothing', async () => {
    expect(await layoutOf([])).toMatchObject({
      hasBootloader: false,
      tableOffset: null,
      bootSlot: null,
    });
  });
});

test('a table that fails its MD5 is no table', () => {
  expect(parsePartitionTable(buildPartitionTable(FACTORY_TABLE).fill(1, 5, 6))).toBeNull();
});

describe('bootSlot', () => {
  const record = (sequence, state = 0xffffffff) => {
    const bytes = buildOtadata(sequence - 1).slice(0, 0x1000);
    viewOf(bytes).setUint32(24, state, true);
    return bytes;
  };
  const otadata = (...records) =>
    buildMerged(records.map((bytes, i) => ({ offset: i * 0x1000, bytes })));

  test('the first record has the CRC that Arduino’s boot_app0.bin has', () => {
    expect(viewOf(buildOtadata(0)).getUint32(28, true)).toBe(0x4743989a);
  });

  test.each([
    ['no record: the factory slot', SAFEBOOT_TABLE, buildOtadata(null), 'safeboot'],
    ['no record or factory slot: the first', OTA_TABLE, null, 'app0'],
    ['the higher sequence wins', OTA_TABLE, otadata(record(1), record(2)), 'app1'],
    ['sequences wrap round the slots', OTA_TABLE, otadata(record(7), record(6)), 'app0'],
    ['a rolled-back update is passed over', OTA_TABLE, otadata(record(1), record(2, 4)), 'app0'],
    ['so is a bad CRC', OTA_TABLE, otadata(record(2), record(3).fill(0, 28, 32)), 'app1'],
    ['a table with no OTA slot', FACTORY_TABLE, buildOtadata(1), 'factory'],
  ])('%s', (_, partitions, bytes, label) => {
    expect(bootSlot(partitions, bytes).label).toBe(label);
  });
});
