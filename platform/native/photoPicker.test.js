import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickPhotos } from './photoPicker';

// These mocks check the adapter's cleanup and error mapping. They do not exercise the native modules.
const mockDeleteFile = jest.fn();
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return { bytes: () => Promise.reject(new Error('read failed')), delete: () => mockDeleteFile(uri) };
  },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

const ENCODING = { mimeType: 'image/jpeg', quality: 0.85, getOutputSize: () => ({ width: 4, height: 3 }) };

async function pickPhoto(uri) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileSize: 1 }] });
  return (await pickPhotos(1))[0];
}

beforeEach(() => jest.resetAllMocks());

test('a failed read still deletes the output file and releases the bitmaps', async () => {
  const release = jest.fn();
  const image = {
    width: 8,
    height: 6,
    release,
    saveAsync: async () => ({ uri: 'file:///cache/output.jpg' }),
  };
  const manipulator = { release, resize: () => manipulator, renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(manipulator);
  const photo = await pickPhoto('file:///cache/copy.heic');
  await expect(photo.encode(ENCODING)).rejects.toThrow('read failed');
  await photo.dispose();
  expect(mockDeleteFile.mock.calls.flat()).toEqual(['file:///cache/output.jpg', 'file:///cache/copy.heic']);
  expect(release).toHaveBeenCalledTimes(3);
});

test('an undecodable original encodes to null and is not deleted', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    release() {},
    renderAsync: () => Promise.reject(new Error('Loading bitmap failed')),
  });
  const photo = await pickPhoto('content://documents/1');
  expect(await photo.encode(ENCODING)).toBeNull();
  await photo.dispose();
  expect(mockDeleteFile).not.toHaveBeenCalled();
});

test('only a permission error is reported as a denial', async () => {
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('User rejected permissions'));
  expect(await pickPhotos(1)).toBe('denied');
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to write a file'));
  await expect(pickPhotos(1)).rejects.toThrow('Failed to write a file');
});
