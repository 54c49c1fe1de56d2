import { changed, deleteRecord, existing, newRecord, type Action } from '@/lib/loft/action';
import type { Saved } from '@/lib/loft/undo';
import { photoSchema, type Photo } from '@/lib/records';
import { message, Refusal } from '@/lib/text/message';
import type { Day } from '@/lib/time/day';
import type { OnProgress } from '@/lib/time/slices';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';

import type { Camera, MediaStore, PickedPhoto } from './media';
import { discardPhotoFiles } from './photo-files';

type StoredPhotoFile = Pick<Photo, 'localUri' | 'cloudAssetId'> & Pick<PickedPhoto, 'takenAt'>;

const createPhotoRecords =
  (birdId: string, files: readonly StoredPhotoFile[]): Action =>
  (loft, { today, newId }) => {
    existing(loft, 'bird', birdId);
    return files.map(({ takenAt = today, ...file }) =>
      // A camera with a wrong clock can write a future date.
      newRecord('photo', newId(), { ...file, birdId, takenAt: takenAt > today ? today : takenAt }),
    );
  };

interface AddPhotosOptions {
  camera: Camera;
  media: MediaStore;
  /** Resolves to `undefined` or rejects when nothing was saved. */
  commit(action: Action): Promise<Saved | undefined>;
  onProgress?: OnProgress;
}

/** Scales and stores `pickedPhotos` and adds them to the bird, all or nothing, as one undo step. */
export async function addPhotos(
  birdId: string,
  pickedPhotos: readonly PickedPhoto[],
  { camera, media, commit, onProgress }: AddPhotosOptions,
): Promise<Saved | undefined> {
  const files: StoredPhotoFile[] = [];
  let saved: Saved | undefined;
  try {
    for (const { uri, takenAt } of pickedPhotos) {
      const scaledUri = await camera.scalePhoto(uri).catch(rethrowAsRefusal('photos.errors.unreadable'));
      const file = await media.save(scaledUri).catch(rethrowAsRefusal('photos.errors.saveFailed'));
      files.push({ ...file, takenAt });
      onProgress?.(files.length / pickedPhotos.length);
    }
    saved = await commit(createPhotoRecords(birdId, files));
    return saved;
  } finally {
    const paths = files.map(({ localUri }) => localUri);
    if (!saved) await discardPhotoFiles(media, paths);
  }
}

export const photoDateFormSchema = photoSchema.pick({ takenAt: true });

export const setPhotoDate =
  (id: string, takenAt: Day): Action =>
  (loft, { today }) => {
    if (takenAt > today) throw new Refusal('invalid.future', {}, 'takenAt');
    return [changed(existing(loft, 'photo', id), { takenAt })];
  };

export const deletePhoto = (id: string): Action => deleteRecord('photo', id, message('photos.confirmDelete'));
