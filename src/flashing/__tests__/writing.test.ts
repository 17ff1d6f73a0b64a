import fc from 'fast-check';

import { concatBytes, erasedBytes, KIB, MIB, SECTOR_SIZE } from '@/base/bytes';
import { codeLike, noise } from '@dev/images';

import { plugIn } from './rig';

describe('only what differs is written', () => {
  const offset = 0x100000;
  const old = codeLike(512 * KIB);
  const flip = (...places) => old.map((byte, at) => (places.includes(at) ? ~byte : byte));

  async function flashOver(before, bytes) {
    const rig = await plugIn({ contents: [{ offset, bytes: before }] });
    const record = await rig.flash([{ offset, bytes }]);
    expect(record.result).toBe('success');
    rig.expectFlashToHold([{ offset, bytes }]);
    return { ...rig.board.flash.totals, skipped: record.bytesSkipped };
  }

  it('writes nothing over the same file, and hashes it once', async () => {
    const { hashed, ...totals } = await flashOver(old, old);
    expect(totals).toEqual({ erased: 0, programmed: 0, skipped: old.length });
    expect(hashed / old.length).toBeGreaterThanOrEqual(1);
    expect(hashed / old.length).toBeLessThan(1.02);
  });

  it('writes one sector for one changed byte', async () => {
    expect(await flashOver(old, flip(300_000))).toMatchObject({
      erased: SECTOR_SIZE,
      programmed: SECTOR_SIZE,
      skipped: old.length - SECTOR_SIZE,
    });
  });

  it('only samples a file that is new throughout, before it writes and verifies it', async () => {
    const { hashed, skipped } = await flashOver(old, codeLike(old.length, 2));
    expect(skipped).toBe(0);
    const nextSectorThrice = 3 * 4 * KIB;
    expect((hashed - nextSectorThrice) / old.length).toBeLessThan(1.05);
  });

  it('erases filler instead of programming it', async () => {
    const mostlyEmpty = concatBytes([noise(64 * KIB), erasedBytes(448 * KIB)]);
    expect(await flashOver(old, mostlyEmpty)).toMatchObject({ programmed: 64 * KIB });
  });

  it('blanks the rest of the last sector, even where the file itself matches', async () => {
    expect(await flashOver(old, old.subarray(0, 5000))).toMatchObject({ erased: SECTOR_SIZE });
  });

  it('writes megabytes that deflate to almost nothing without a fault', async () => {
    const { programmed } = await flashOver(old, new Uint8Array(2 * MIB));
    expect(programmed).toBe(2 * MIB);
  });
});

it('leaves any old flash, under any layout, exactly as a plain full write would', async () => {
  const flashSizeBytes = MIB;
  const code = codeLike(flashSizeBytes);
  const sources = [code, noise(flashSizeBytes), erasedBytes(flashSizeBytes), new Uint8Array(MIB)];
  const length = fc.oneof(
    fc.integer({ min: 1, max: 10 }),
    fc.integer({ min: 1, max: 300_000 }),
    fc.integer({ min: 1, max: 70 }).map((sectors) => sectors * SECTOR_SIZE),
  );
  const sector = fc.nat(flashSizeBytes / SECTOR_SIZE - 1).map((index) => index * SECTOR_SIZE);
  const strokes = fc.array(fc.tuple(fc.oneof(sector, fc.nat(MIB)), length, fc.nat(3)));
  const paint = (canvas, list) => {
    const painted = canvas.slice();
    for (const [at, size, source] of list) painted.set(sources[source].subarray(at, at + size), at);
    return painted;
  };
  const layout = fc.uniqueArray(fc.tuple(sector, length), {
    minLength: 1,
    maxLength: 5,
    selector: ([offset]) => offset,
  });

  await fc.assert(
    fc.asyncProperty(strokes, strokes, layout, fc.boolean(), async (past, edits, spans, noStub) => {
      const old = paint(code, past);
      const wanted = paint(old, edits);
      const files = [...spans]
        .sort(([a], [b]) => a - b)
        .map(([offset, size], index, all) => ({
          offset,
          bytes: wanted.slice(offset, Math.min(offset + size, all[index + 1]?.[0] ?? Infinity)),
        }))
        .reverse();
      const rig = await plugIn({ flashSizeBytes, contents: [{ offset: 0, bytes: old }] });
      rig.confirmEverything();

      expect(await rig.flash(files, { noStub })).toMatchObject({ result: 'success' });
      rig.expectFlashToHold(files);
      // Healing would hide a plan that was wrong the first time.
      expect(rig.commands.filter((name) => name === 'SPI_SET_PARAMS')).toHaveLength(1);
      expect(rig.now().bytesWritten).toBe(rig.now().totalBytes);
    }),
    { seed: 5, numRuns: 60 },
  );
});
