import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker, LocalFile } from '../files';
import { requirePermission, runDeviceOperation } from './access';
import { JPEG_QUALITY, limitPhotoSize } from './photoSize';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  // On iOS, launching the camera does not prompt for access.
  await requirePermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  );
  return ImagePicker.launchCameraAsync(PHOTO_OPTIONS);
}

/** Encoding again also converts HEIC and drops the EXIF data. */
async function convertToJpeg(sourceUri: string): Promise<LocalFile> {
  // The picker's own dimensions can be 0, so the size comes from the decoded image.
  const original = await ImageManipulator.manipulate(sourceUri).renderAsync();
  const resized = await ImageManipulator.manipulate(original)
    .resize(limitPhotoSize(original))
    .renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  original.release();
  resized.release();
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: new File(uri).size };
}

export const filePicker: FilePicker = {
  pickPhoto: (source) =>
    runDeviceOperation(async () => {
      const { assets } = await (source === 'camera'
        ? launchCamera()
        : ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS));
      return assets?.[0] ? convertToJpeg(assets[0].uri) : null;
    }),
  pickDocument: (mimeTypes) =>
    runDeviceOperation(async () => {
      const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
      if (!assets?.[0]) return null;
      const { uri, name, mimeType = 'application/octet-stream' } = assets[0];
      return { uri, name, mimeType, sizeBytes: new File(uri).size };
    }),
};
