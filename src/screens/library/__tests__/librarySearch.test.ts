import { searchLibrary } from '../librarySearch';
import { allTags, parseTags } from '../tags';

const item = (name, more) => ({
  name,
  md5: '0',
  notes: '',
  tags: [],
  facts: { kind: 'data' },
  ...more,
});
const library = [
  item('Door.bin', { chipFamily: 'ESP32-C3', tags: ['beta', 'release'], notes: 'For the Café' }),
  item('app.bin', {
    tags: ['release'],
    facts: { kind: 'app', projectName: 'door', version: '2.4' },
  }),
  item('nvs.bin', { md5: '9fc3a1b2', backup: { mac: '24:0a:c4:00:00:c3', offset: 0x9000 } }),
];

test.each([
  ['  ', undefined, ['Door.bin', 'app.bin', 'nvs.bin']],
  ['DOOR', undefined, ['Door.bin', 'app.bin']],
  [' 2.4  door ', undefined, ['app.bin']],
  ['door', 'beta', ['Door.bin']],
  ['café', undefined, ['Door.bin']],
  ['backup', undefined, ['nvs.bin']],
  ['c3', undefined, ['Door.bin']],
  ['9FC3A', undefined, ['nvs.bin']],
  ['.*', undefined, []],
])('searching for %j under the tag %s', (query, tag, names) => {
  expect(searchLibrary(library, query, tag).map(({ name }) => name)).toEqual(names);
});

test('tags are listed by use, and typed ones are tidied', () => {
  expect(allTags(library)).toEqual(['release', 'beta']);
  expect(parseTags(' Release,, Site  4 ,site 4,', allTags(library))).toEqual(['release', 'Site 4']);
});
