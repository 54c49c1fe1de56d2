import type { Photo } from '@/lib/records';
import type { Day } from '@/lib/time/day';

/** Relative to the document directory, and the same inside a backup. */
export const PHOTO_DIRECTORY = 'photos';
const PHOTO_PATH = /^photos\/([A-Za-z0-9][\w-]{0,79}\.[A-Za-z]{3,4})$/;

/** Stores photo files. An `id` is the `localUri` that `save` returned, such as `photos/<uuid>.jpg`. */
export interface MediaStore {
  /** Copies the JPEG at the temporary `uri` into the store. */
  save(uri: string): Promise<Pick<Photo, 'localUri' | 'cloudAssetId'>>;
  /** Resolves to a URI for an image view, or to `undefined` if this device does not have the file. */
  get(id: string): Promise<string | undefined>;
  /** Does nothing if the file is missing. */
  remove(id: string): Promise<void>;
  /** Resolves to the JPEG's bytes, or to `undefined` if this device does not have the file. */
  readBytes(id: string): Promise<Uint8Array | undefined>;
  /** Stores a file from a backup under its original `id`, atomically. */
  writeBytes(id: string, bytes: Uint8Array): Promise<void>;
  listIds(): Promise<string[]>;
}

export type PhotoOrigin = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary file at full resolution. */
  uri: string;
  /** From the image's EXIF data, if it has any. */
  takenAt?: Day;
}

export interface Camera {
  /** Resolves to `[]` if the user cancels. Rejects with `CameraPermissionError` if access is denied. */
  pickPhotos(origin: PhotoOrigin): Promise<PickedPhoto[]>;
  /** Resolves to the temporary URI of a scaled-down JPEG copy of the image at `uri`. */
  scalePhoto(uri: string): Promise<string>;
  openSystemSettings(): Promise<void>;
}

export class CameraPermissionError extends Error {}

/**
 * Whether `localUri` names a file directly in the photo directory. A record from a file or the cloud can hold
 * any path: one that fails this test is never passed to a `MediaStore`, and its photo counts as absent.
 */
export const isPhotoPath = (localUri: string): boolean => PHOTO_PATH.test(localUri);

/** Returns the file name in `id`. Throws for any path outside the photo directory. */
export function getPhotoFileName(id: string): string {
  const fileName = PHOTO_PATH.exec(id)?.[1];
  if (!fileName) throw new Error(`id must name a file directly in ${PHOTO_DIRECTORY}/, got "${id}"`);
  return fileName;
}
