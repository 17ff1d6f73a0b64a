export const FIRMWARE_KINDS = [
  'app',
  'merged',
  'bootloader',
  'partition-table',
  'otadata',
  'esp8266',
  'esp8266-user',
  'direct-boot',
  'littlefs',
  'fat',
  'spiffs',
  'nvs',
  'data',
] as const;

export type FirmwareKind = (typeof FIRMWARE_KINDS)[number];

const LABELS: Record<FirmwareKind, string> = {
  app: 'App',
  merged: 'Merged image',
  bootloader: 'Bootloader',
  'partition-table': 'Partition table',
  otadata: 'OTA data',
  esp8266: 'ESP8266 image',
  'esp8266-user': 'ESP8266 SDK app',
  'direct-boot': 'Direct-boot image',
  littlefs: 'LittleFS image',
  fat: 'FAT image',
  spiffs: 'SPIFFS image',
  nvs: 'NVS settings',
  data: 'Data',
};

/** Takes any string, as a stored kind may come from a later release. */
export function kindLabel(kind: string): string {
  return LABELS[FIRMWARE_KINDS.find((known) => known === kind) ?? 'data'];
}
