/** Words that say what a file is for, as opposed to which project or board it belongs to. */
const ROLE_WORDS = new Set(
  `app app0 application bin bins boot bootloader build data factory fat fatfs filesystem firmware
  flash fs full fw image img init initial ino littlefs merged nvs ota otadata partition partitions
  phy spiffs storage table update`.split(/\s+/),
);

/** `littlefs-tbeam-2.5` gives `2`, `5` and `tbeam`. */
export function projectWords(name: string): string[] {
  const words = name.toLowerCase().split(/[\s._()+-]+/);
  return [...new Set(words)].filter((word) => word !== '' && !ROLE_WORDS.has(word)).sort();
}
