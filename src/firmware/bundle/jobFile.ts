import { z } from 'zod';

import { emptyRecipe, MAX_PARTS, type Recipe } from '@/firmware/command/recipe';
import { FLASH_FREQS, FLASH_MODES, FLASH_SIZES } from '@/firmware/flashOptions';

export const JOB_FILE = { name: 'bootpin.json', format: 'bootpin-job', version: 1 } as const;

const count = z.int().nonnegative();

const heading = z.object({ format: z.literal(JOB_FILE.format), version: count });

const jobFileSchema = heading.extend({
  name: z.string(),
  options: z.object({
    flashMode: z.enum(FLASH_MODES),
    flashFreq: z.enum(FLASH_FREQS),
    flashSize: z.enum(FLASH_SIZES),
  }),
  entries: z
    .array(
      z.object({
        offset: count,
        path: z.string(),
        name: z.string(),
        md5: z.hash('md5'),
        enabled: z.boolean(),
        backup: z.object({ mac: z.string().nullish(), offset: count }).optional(),
      }),
    )
    .min(1)
    .max(MAX_PARTS),
  profile: z
    .object({
      name: z.string(),
      mode: z.enum(['quick', 'studio']),
      chipFamily: z.string().optional(),
      /** Of a quick profile. Without one it is chosen at each flash, whatever the entry says. */
      address: count.optional(),
      baud: count,
      eraseAll: z.boolean(),
    })
    .optional(),
});

/** What an exported ZIP says about itself. */
export type JobFile = z.infer<typeof jobFileSchema>;

export interface JobRecipe extends Recipe {
  job?: JobFile;
}

/** Null if this JSON is something else. */
export function readJobFile(json: unknown): JobRecipe | null {
  const version = heading.safeParse(json).data?.version;
  if (version === undefined) return null;
  if (version > JOB_FILE.version) {
    return {
      ...emptyRecipe(),
      problem: 'A newer Bootpin exported it. Update this app to open it.',
    };
  }
  const job = jobFileSchema.safeParse(json).data;
  if (!job) return { ...emptyRecipe(), problem: 'It has been altered. Export it again.' };
  return {
    job,
    name: job.profile?.name ?? job.name,
    chipFamily: job.profile?.chipFamily,
    options: job.options,
    eraseAll: job.profile?.eraseAll ?? false,
    parts: job.entries,
    warnings: [],
  };
}
