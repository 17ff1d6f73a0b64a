import { strToU8, zipSync } from 'fflate';

import {
  buildApp,
  buildBootloader,
  buildOtadata,
  buildPartitionTable,
  FACTORY_TABLE,
  OTA_TABLE,
} from '@dev/images';

const bytesOf = (content) => (typeof content === 'string' ? strToU8(content) : content);

export function zipOf(files, options = {}) {
  const entries = Object.entries(files).map(([path, content]) => [path, bytesOf(content)]);
  return zipSync(Object.fromEntries(entries), options);
}

/** A picked file that counts what is done to it. */
export function picked(name, content, sizeBytes = undefined) {
  const bytes = bytesOf(content);
  const file = {
    name,
    sizeBytes: sizeBytes ?? bytes.length,
    bytesRead: 0,
    releases: 0,
    async read(offset, length) {
      file.bytesRead += length;
      return bytes.slice(offset, offset + length);
    },
    release: () => void file.releases++,
  };
  return file;
}

export const pickedAll = (files) =>
  Object.entries(files).map(([name, content]) => picked(name, content));

export const inFolder = (folder, files) =>
  Object.fromEntries(
    Object.entries(files).map(([path, content]) => [`${folder}/${path}`, content]),
  );

export const without = (files, ...paths) =>
  Object.fromEntries(Object.entries(files).filter(([path]) => !paths.includes(path)));

export function idfBuild({ family = 'ESP32', seed = 1, encrypted = 'false' } = {}) {
  const bootloader = family === 'ESP32' ? '0x1000' : '0x0';
  const options = '--flash_mode dio --flash_freq 40m --flash_size 4MB';
  return {
    'flasher_args.json': JSON.stringify(
      {
        write_flash_args: options.split(' '),
        flash_settings: { flash_mode: 'dio', flash_size: '4MB', flash_freq: '40m' },
        flash_files: {
          [bootloader]: 'bootloader/bootloader.bin',
          '0x10000': 'sensor.bin',
          '0x8000': 'partition_table/partition-table.bin',
        },
        app: { offset: '0x10000', file: 'sensor.bin', encrypted },
        extra_esptool_args: { chip: family.toLowerCase().replace('-', ''), stub: true },
      },
      null,
      2,
    ),
    flash_args: `${options}\n${bootloader} bootloader/bootloader.bin\n0x10000 sensor.bin\n0x8000 partition_table/partition-table.bin\n`,
    flash_app_args: `${options}\n0x10000 sensor.bin\n`,
    'bootloader/bootloader.bin': buildBootloader({ family, seed }),
    'partition_table/partition-table.bin': buildPartitionTable(FACTORY_TABLE),
    'sensor.bin': buildApp({ family, seed, projectName: 'sensor' }),
  };
}

export function arduinoBuild({ family = 'ESP32', sketch = 'blink', seed = 1 } = {}) {
  return {
    [`${sketch}.ino.bin`]: buildApp({ family, seed }),
    [`${sketch}.ino.bootloader.bin`]: buildBootloader({ family, seed }),
    [`${sketch}.ino.partitions.bin`]: buildPartitionTable(OTA_TABLE),
    'boot_app0.bin': buildOtadata(0),
  };
}
