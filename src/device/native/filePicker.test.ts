import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  getCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function arrangeLibraryPhoto(size) {
  const image = { ...size, release: jest.fn(), saveAsync: async () => ({ uri: 'file:///a.jpg' }) };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image };
  ImageManipulator.manipulate = () => context;
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  return context;
}

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a photo of %j is saved at %j', async (size, expected) => {
  const context = arrangeLibraryPhoto(size);
  await filePicker.pickPhoto('library');
  expect(context.resize).toHaveBeenCalledWith(expected);
});

test('a HEIC photo is returned as a JPEG', async () => {
  arrangeLibraryPhoto({ width: 800, height: 600 });
  expect(await filePicker.pickPhoto('library')).toEqual({
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1234,
  });
});

test('a cancelled picker returns null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickPhoto('library')).toBeNull();
});

test('the camera is denied without its permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(filePicker.pickPhoto('camera')).rejects.toMatchObject({ reason: 'denied' });
});

test('a document without metadata gets its size from the file', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.pdf', name: 'Rules.pdf' }] });
  expect(await filePicker.pickDocument(['application/pdf'])).toEqual({
    uri: 'file:///a.pdf',
    name: 'Rules.pdf',
    mimeType: 'application/octet-stream',
    sizeBytes: 1234,
  });
});
