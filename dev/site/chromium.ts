import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  String(process.env.PATH)
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((path) => existsSync(path));

/** Chromium from CHROMIUM_PATH or the PATH, else the installed Google Chrome. */
export const chromiumOptions: LaunchOptions = executablePath
  ? { executablePath }
  : { channel: 'chrome' };
