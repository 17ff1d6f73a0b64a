import { z } from 'zod';

import { FORMAT_VERSION, keptPathSchema } from '@/storage/schemas';

const pageRefSchema = z.object({ path: keptPathSchema, md5: z.string() });

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  pages: z.array(pageRefSchema),
  records: z.array(z.unknown()),
});

const newerSchema = z.object({ version: z.int().gt(FORMAT_VERSION) });

export type PageRef = z.infer<typeof pageRefSchema>;

export interface Opened<T> {
  records: T[];
  pages: PageRef[];
  problem: 'malformed' | 'badRecords' | 'newer' | null;
}

/** What a key or a page file holds. Takes records as JSON, since paging has to measure them. */
export function sealEnvelope(recordsJson: readonly string[], pages: readonly PageRef[]): string {
  const head = `"version":${FORMAT_VERSION},"pages":${JSON.stringify(pages)}`;
  return `{${head},"records":[${recordsJson.join(',')}]}`;
}

/** Gives every record that passes the schema, and says what stood in the way of the rest. */
export function openEnvelope<T>(text: string, schema: z.ZodType<T>): Opened<T> {
  const json = parseJson(text);
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) {
    const problem = newerSchema.safeParse(json).success ? 'newer' : 'malformed';
    return { records: [], pages: [], problem };
  }
  const records = envelope.records
    .map((record) => schema.safeParse(record).data)
    .filter((record) => record !== undefined);
  const problem = records.length < envelope.records.length ? 'badRecords' : null;
  return { records, pages: envelope.pages, problem };
}

/** For a page whose MD5 still matches: its records passed the schema when they were saved. */
export function openIntactEnvelope<T>(text: string): T[] {
  return (JSON.parse(text) as { records: T[] }).records;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
