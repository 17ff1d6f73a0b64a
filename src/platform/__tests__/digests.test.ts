import { md5, sha256 } from '../digests';

jest.mock('expo-crypto/build/ExpoCrypto', () => jest.requireActual('./nativeCrypto'));

const abc = new TextEncoder().encode('--abc--').subarray(2, 5);

it('hashes a part of a buffer to lower-case hex, leading zeros kept', async () => {
  expect(await md5(abc)).toBe('900150983cd24fb0d6963f7d28e17f72');
  expect(await sha256(abc)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
