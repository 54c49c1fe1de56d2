import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { CameraPermissionError } from '@/lib/photos/media';

import { camera } from './camera';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

describe('pickPhotos', () => {
  test('does not launch the camera without its permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(camera.pickPhotos('camera')).rejects.toThrow(CameraPermissionError);
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports the storage permission that Android 9 also requests', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await expect(camera.pickPhotos('camera')).rejects.toThrow(CameraPermissionError);
  });

  test('resolves to no photos when the user cancels', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await camera.pickPhotos('camera')).toEqual([]);
  });

  test('opens the library without requesting a permission', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await camera.pickPhotos('library');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reads the date of each photo from its EXIF data', async () => {
    const assets = [
      { uri: 'file:///a.heic', exif: { DateTimeOriginal: '2025:11:08 14:03:11' } },
      { uri: 'file:///b.png', exif: null },
    ];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
    expect(await camera.pickPhotos('library')).toEqual([
      { uri: 'file:///a.heic', takenAt: '2025-11-08' },
      { uri: 'file:///b.png' },
    ]);
  });
});

describe('scalePhoto', () => {
  let original;
  let scaled;
  let context;
  beforeEach(() => {
    original = { width: 3024, height: 4032, release: jest.fn() };
    scaled = { saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///scaled.jpg' }), release: jest.fn() };
    context = {
      renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(scaled),
      resize: jest.fn().mockReturnThis(),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
  });

  test('saves a JPEG with a long edge of 1600 pixels', async () => {
    expect(await camera.scalePhoto('file:///a.heic')).toBe('file:///scaled.jpg');
    expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
    expect(scaled.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('releases the native images when saving fails', async () => {
    scaled.saveAsync.mockRejectedValue(new Error('disk full'));
    await expect(camera.scalePhoto('file:///a.heic')).rejects.toThrow('disk full');
    for (const { release } of [original, scaled, context]) expect(release).toHaveBeenCalledTimes(1);
  });
});
