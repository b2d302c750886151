import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { CameraDeniedError } from '@/platform/files';
import { createFilePicker } from '@/platform/native/createFilePicker';

import { testFileStorage } from '../support/testFiles';

const mockResize = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///resized.jpg' }), release: jest.fn() };
  const manipulate = () => ({
    resize: mockResize,
    renderAsync: async () => image,
    release: jest.fn(),
  });
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const filePicker = createFilePicker(testFileStorage);

test('a 48-megapixel photo is reduced to 8 megapixels', async () => {
  await filePicker.resizePhoto({ uri: 'file:///photo.heic', width: 6000, height: 8000 });
  expect(mockResize).toHaveBeenCalledWith({ width: 2449 });
});

test('a long, narrow screenshot keeps its resolution', async () => {
  await filePicker.resizePhoto({ uri: 'file:///receipt.png', width: 1170, height: 6000 });
  expect(mockResize).not.toHaveBeenCalled();
});

test('canceling the picker gives no files', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFiles('library', 1)).toEqual([]);
});

test('a denied camera permission is reported', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await expect(filePicker.pickFiles('camera', 1)).rejects.toThrow(CameraDeniedError);
});
