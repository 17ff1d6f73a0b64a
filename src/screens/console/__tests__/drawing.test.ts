import { PLAIN } from '@/console/ansi';

import { ansiLook } from '../ansiLook';
import { stretchesOf } from '../stretches';

test('tabs reach the same stops across a change of colour', () => {
  const red = { ...PLAIN, color: 1 };
  expect(stretchesOf({ text: 'a\tbc\td', runs: [{ start: 3, style: red }] })).toEqual([
    { text: 'a       b', style: PLAIN },
    { text: 'c      d', style: red },
  ]);
});

test.each([
  ['a palette colour as it is', { color: 208 }, { color: 'rgb(255, 135, 0)' }],
  ['black on black as grey', { color: 0 }, { color: 'rgb(128, 128, 128)' }],
  [
    'white on white as black',
    { color: 15, background: 15 },
    { color: '#000000', backgroundColor: 'rgb(255, 255, 255)' },
  ],
  [
    'inverse text',
    { inverse: true },
    { color: 'rgb(0, 0, 0)', backgroundColor: 'rgb(208, 213, 223)' },
  ],
])('draws %s', (_, style, look) => {
  expect(ansiLook({ ...PLAIN, ...style })).toEqual(look);
});
