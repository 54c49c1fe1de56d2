import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { getScaledSize, JPEG_QUALITY, parseExifDay } from '@/lib/photos/image';
import { CameraPermissionError, type Camera } from '@/lib/photos/media';

const MAX_SELECTION_COUNT = 20;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };

async function launchCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError('The camera permission is not granted');
  return launchCameraAsync(PICKER_OPTIONS).catch((error: { code?: string }) => {
    // Before Android 10 the picker also requests the storage permission, and rejects if that is denied.
    if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    throw new CameraPermissionError('The storage permission is not granted');
  });
}

/** The system's photo picker needs no permission on iOS or Android. */
const launchLibrary = () =>
  launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: true,
    selectionLimit: MAX_SELECTION_COUNT,
  });

export const camera: Camera = {
  async pickPhotos(origin) {
    const { assets } = await (origin === 'camera' ? launchCamera() : launchLibrary());
    return (assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: parseExifDay(exif?.DateTimeOriginal) }));
  },
  async scalePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    try {
      // The picker may report a size of 0, so the size is read from the decoded, upright image.
      const original = await context.renderAsync();
      const size = getScaledSize(original);
      original.release();
      const scaled = await context.resize(size).renderAsync();
      const saved = await scaled
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => scaled.release());
      return saved.uri;
    } finally {
      context.release();
    }
  },
  openSystemSettings: () => Linking.openSettings(),
};
