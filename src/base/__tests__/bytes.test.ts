import { erasedBytes, isErased } from '../bytes';

test('one cleared bit is seen at any place and alignment', () => {
  for (let start = 0; start < 5; start++) {
    const view = erasedBytes(19).subarray(start);
    expect(isErased(view)).toBe(true);
    for (let at = 0; at < view.length; at++) {
      view[at] = 0xfe;
      expect(isErased(view)).toBe(false);
      view[at] = 0xff;
    }
  }
});
