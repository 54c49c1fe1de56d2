import { CameraPermissionError, type Camera } from '@/lib/photos/media';
import { Refusal } from '@/lib/text/message';
import { camera as phoneCamera } from '@/services/camera';

/** The picker and the manipulator work in a browser, but there the picker ignores the camera permission. */
export const camera: Camera = {
  ...phoneCamera,
  async pickPhotos(origin) {
    if (origin === 'camera') {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state === 'denied') throw new CameraPermissionError('The camera permission is denied');
    }
    return phoneCamera.pickPhotos(origin);
  },
  openSystemSettings: () => Promise.reject(new Refusal('common.notAvailable')),
};
