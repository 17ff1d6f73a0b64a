import type { Chip } from './chip';
import { esp32 } from './esp32';
import { esp32c2 } from './esp32c2';
import { esp32c3 } from './esp32c3';
import { esp32c5 } from './esp32c5';
import { esp32c6 } from './esp32c6';
import { esp32c61 } from './esp32c61';
import { esp32h2 } from './esp32h2';
import { esp32p4 } from './esp32p4';
import { esp32s2 } from './esp32s2';
import { esp32s3 } from './esp32s3';
import { esp8266 } from './esp8266';

export type { Chip } from './chip';

export const CHIPS: readonly Chip[] = [
  esp8266,
  esp32,
  esp32s2,
  esp32s3,
  esp32c2,
  esp32c3,
  esp32c5,
  esp32c6,
  esp32c61,
  esp32h2,
  esp32p4,
];

export const CHIP_FAMILIES: readonly string[] = CHIPS.map((chip) => chip.family);

export function chipByFamily(family: string): Chip | undefined {
  return CHIPS.find((chip) => chip.family === family);
}

export function chipByImageId(id: number): Chip | undefined {
  return CHIPS.find((chip) => chip.imageId === id);
}

export function chipByMagic(magic: number): Chip | undefined {
  return CHIPS.find((chip) => chip.magic === magic);
}
