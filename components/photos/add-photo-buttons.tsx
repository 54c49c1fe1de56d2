import CameraIcon from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';

import { useEdit } from '@/components/editing/use-edit';
import { Banner } from '@/components/ui/banner';
import { Button, ButtonRow } from '@/components/ui/button';
import { withProgress } from '@/components/ui/progress-sheet';
import { usePress } from '@/components/ui/use-press';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { addPhotos } from '@/lib/photos/actions';
import {
  CameraPermissionError,
  type MediaStore,
  type PhotoOrigin,
  type PickedPhoto,
} from '@/lib/photos/media';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';

export function AddPhotoButtons({ birdId, media }: { birdId: string; media: MediaStore }) {
  const { t } = useWording();
  const { camera } = useApp();
  const { commit, gated } = useEdit();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function handlePickerError(error: unknown) {
    if (!(error instanceof CameraPermissionError)) return rethrowAsRefusal('photos.errors.pickFailed')(error);
    setIsCameraDenied(true);
    return [];
  }

  function savePhotos(pickedPhotos: PickedPhoto[]) {
    const count = pickedPhotos.length;
    const done = t('photos.added', { count });
    return withProgress(t('photos.saving', { count }), (onProgress) =>
      addPhotos(birdId, pickedPhotos, {
        camera,
        media,
        onProgress,
        commit: (action) => commit(action, { done }),
      }),
    );
  }

  async function addPhotosFrom(origin: PhotoOrigin) {
    setIsCameraDenied(false);
    const pickedPhotos = await camera.pickPhotos(origin).catch(handlePickerError);
    // Access may have ended while the picker was open, and the paywall must not open under the progress sheet.
    if (pickedPhotos.length) gated(() => savePhotos(pickedPhotos));
  }

  // `gated` returns at once, so `usePress` here keeps a double press from opening the picker twice.
  const { press: takePhoto } = usePress(() => addPhotosFrom('camera'));
  const { press: choosePhotos } = usePress(() => addPhotosFrom('library'));

  return (
    <>
      {isCameraDenied && (
        <Banner tint="danger" text={t('photos.errors.cameraDenied')}>
          <Button
            variant="banner"
            label={t('common.openSystemSettings')}
            onPress={camera.openSystemSettings}
          />
        </Banner>
      )}
      <ButtonRow>
        <Button icon={CameraIcon} label={t('photos.take')} onPress={() => gated(takePhoto)} />
        <Button variant="soft" icon={Images} label={t('photos.choose')} onPress={() => gated(choosePhotos)} />
      </ButtonRow>
    </>
  );
}
