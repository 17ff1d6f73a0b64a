import { MIB } from '@/base/bytes';
import { EMPTY_STUDIO } from '@/flashing/drafts';

import { planStudio } from '../studioPlan';

const library = [{ id: 'f', name: 'files.bin', sizeBytes: MIB, md5: '' }];

function plan({ offset, flashSize = 'keep', detected = null, missing = [] }) {
  const entries = [{ id: 'e', firmwareId: 'f', enabled: true, offset }];
  const draft = { ...EMPTY_STUDIO, options: { ...EMPTY_STUDIO.options, flashSize }, entries };
  return planStudio(draft, library, new Set(missing), detected);
}

test('choosing a larger flash than the board has does not hide an overrun', () => {
  expect(plan({ offset: 4 * MIB, flashSize: '16MB', detected: 4 * MIB })).toMatchObject({
    request: null,
    problems: [{ code: 'overrun' }],
  });
});

test('with no size to go by, nothing is blocked and the map grows to fit', () => {
  expect(plan({ offset: 9 * MIB })).toMatchObject({ problems: [], mapSizeBytes: 16 * MIB });
});

test('a missing file blocks the flash', () => {
  expect(plan({ offset: 0, missing: ['f'] })).toMatchObject({
    request: null,
    summary: 'A file is missing',
  });
});
