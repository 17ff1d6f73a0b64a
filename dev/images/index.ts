// Seeded firmware files for tests, benchmarks and simulated boards. They hold no runnable code.
export { otadataSelecting as buildOtadata } from '@/firmware/otadata';

export { buildFilesystem, factoryFlash, updatedFlash } from './boards';
export { buildApp, buildBootloader, buildEsp8266Image } from './executables';
export type { AppOptions, ImageOptions } from './executables';
export { codeLike, noise } from './filler';
export { buildMerged, type FlashPart } from './merged';
export { buildPartitionTable, FACTORY_TABLE, OTA_TABLE, SAFEBOOT_TABLE } from './tables';
