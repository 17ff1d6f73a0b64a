import '../../../modules/__tests__/installMocks';

import { getDocumentAsync } from 'expo-document-picker';

import { OutsideFilesNative as native } from '../../../modules/outside-files';
import { onIncomingFiles, pickFiles } from '../outsideFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const settle = () => new Promise((resolve) => setTimeout(resolve));

function pick(...uris: string[]) {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: uris.map((uri) => ({ uri })) });
  return pickFiles({ multiple: true });
}

beforeEach(() => {
  jest.clearAllMocks();
  native.takeIncoming.mockReturnValue([]);
  native.open.mockImplementation(async (uri: string) => {
    const tail = uri.replace('content://', '');
    if (tail.startsWith('ERR_')) throw Object.assign(new Error('Rejected'), { code: tail });
    return { handle: Number(tail), name: `${tail}.bin`, sizeBytes: 5e9 };
  });
});

it('gives a picked file its size unread, then reads ranges and releases it', async () => {
  const [file] = await pick('content://4');
  expect(file).toMatchObject({ name: '4.bin', sizeBytes: 5e9 });
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(native.read).not.toHaveBeenCalled();

  native.read.mockResolvedValueOnce(Uint8Array.of(9));
  expect(await file.read(4e9, 1)).toEqual(Uint8Array.of(9));
  expect(native.read).toHaveBeenCalledWith(4, 4e9, 1);
  file.release();
  expect(native.close).toHaveBeenCalledWith(4);
});

it('gives no files when the user backs out', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFiles({ multiple: false })).toEqual([]);
});

it('releases the others when one file cannot be opened', async () => {
  await expect(pick('content://1', 'content://ERR_FILE_TOO_LARGE')).rejects.toMatchObject({
    code: 'INPUT_REFUSED',
    message: expect.stringContaining('too large'),
  });
  expect(native.close.mock.calls).toEqual([[1]]);
});

it('names a file that fails partway', async () => {
  const [file] = await pick('content://2');
  native.read.mockRejectedValueOnce(new Error('EIO'));
  await expect(file.read(0, 8)).rejects.toThrow('2.bin could not be read');
});

it('delivers the files that launched the app, then later ones, until told to stop', async () => {
  const [names, codes] = [[], []];
  const share = (...uris: string[]) => {
    native.takeIncoming.mockReturnValue(uris);
    native.emit('incoming');
    return settle();
  };
  await share('content://1');
  const stop = onIncomingFiles(
    (files) => names.push(files.map((file) => file.name)),
    (error) => codes.push(error.code),
  );
  await share();
  await share('content://2', 'content://3');
  await share('content://ERR_UNEXPECTED');
  stop();
  await share('content://4');

  expect(names).toEqual([['1.bin'], ['2.bin', '3.bin']]);
  expect(codes).toEqual(['INPUT_REFUSED']);
});
