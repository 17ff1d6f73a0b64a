import type { Storage } from '@/storage/storage';

import { demoApp, demoBundles, pick } from './firmware';
import { demoRecord } from './records';

export interface DemoCounts {
  firmwares: number;
  records: number;
}

const SIZES = {
  few: { firmwares: 10, records: 12 },
  full: { firmwares: 1000, records: 10_000 },
} satisfies Record<string, DemoCounts>;

/** Adds made-up firmware, a layout, two profiles and history, with long names among them. */
export async function fillWithDemoData(
  storage: Storage,
  size: keyof typeof SIZES | DemoCounts,
): Promise<void> {
  const counts = typeof size === 'string' ? SIZES[size] : size;
  const bundles = demoBundles();
  const appCount = counts.firmwares - bundles.flatMap((bundle) => bundle.files).length;
  const apps = await storage.addBundle({
    files: Array.from({ length: appCount }, (_, number) => demoApp(number)),
  });
  const factory = await storage.addBundle(bundles[0]);
  const field = await storage.addBundle(bundles[1]);

  const [bootloader, table] = factory.firmware;
  const now = Date.now();
  await storage.history.putMany(
    Array.from({ length: counts.records }, (_, number) => {
      const update = [bootloader, table, pick(apps.firmware, number)];
      const files = pick([factory.firmware, field.firmware.slice(0, 1), update, update], number);
      return demoRecord(number, files, now);
    }),
  );
}
