import { KIB } from '@/base/bytes';
import { KEEP_OPTIONS } from '@/firmware/flashOptions';
import type { NewFirmware } from '@/storage/schemas';
import type { NewBundle } from '@/storage/storage';
import { buildApp, buildMerged, factoryFlash, noise } from '@dev/images';

const LONG_NAME = 'greenhouse-irrigation-controller_rev-C_with-LoRaWAN-and-display';

const PROJECTS = ['weather-station', 'door-sensor', 'led-strip', LONG_NAME, '温度計'];
const FAMILIES = ['ESP32', 'ESP32-C3', 'ESP32-S3', 'ESP32-C6'];
const TAG_SETS = [
  ['release'],
  ['debug', 'bench'],
  [],
  ['release', 'customer acceptance at the north warehouse', 'site 4', 'lora', 'signed off'],
  ['nightly'],
  [],
];

export function pick<T>(list: readonly T[], number: number): T {
  return list[number % list.length];
}

export function demoApp(number: number): NewFirmware {
  const project = pick(PROJECTS, number);
  const version = `2.${Math.floor(number / 20)}.${number % 20}`;
  const bytes = buildApp({
    family: pick(FAMILIES, number),
    projectName: project.slice(0, 31),
    version,
    seed: number + 1,
    sizeBytes: 4 * KIB,
  });
  return { name: `${project}-v${version}.bin`, bytes, tags: pick(TAG_SETS, number) };
}

export function demoBundles(): NewBundle[] {
  const parts = factoryFlash('ESP32');
  const names = ['bootloader.bin', 'partition-table.bin', 'factory-test.bin'];
  const factoryTest: NewBundle = {
    files: parts.map(({ bytes }, index) => ({ name: names[index], bytes, tags: ['factory'] })),
    layout: (ids) => ({
      ...KEEP_OPTIONS,
      name: 'Factory test',
      entries: parts.map(({ offset }, index) => ({
        offset,
        firmwareId: ids[index],
        enabled: true,
      })),
    }),
    profile: ({ layoutId }) => ({
      name: 'Production line',
      chipFamily: 'ESP32',
      mode: 'studio',
      layoutId,
      baud: 921_600,
      eraseAll: true,
    }),
  };
  const fieldUpdate: NewBundle = {
    files: [
      {
        name: `${LONG_NAME}-merged.bin`,
        bytes: buildMerged(factoryFlash('ESP32-C3')),
        notes: 'For revision C boards only. Unplug the valve driver before flashing.',
      },
      {
        name: 'backup-nvs.bin',
        bytes: noise(24 * KIB, 1),
        backup: { mac: '24:0a:c4:10:00:00', offset: 0x9000 },
      },
    ],
    profile: ({ firmwareIds: [firmwareId] }) => ({
      name: 'Irrigation controllers at the north warehouse, second visit',
      chipFamily: 'ESP32-C3',
      mode: 'quick',
      firmwareId,
      address: 0,
      baud: 460_800,
      eraseAll: false,
    }),
  };
  return [factoryTest, fieldUpdate];
}
