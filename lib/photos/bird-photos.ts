import { Buffer } from 'buffer';

import { ageOn } from '@/lib/birds/age';
import type { Loft } from '@/lib/loft/loft';
import { photosOfBird } from '@/lib/loft/relations';
import type { Bird, Photo } from '@/lib/records';
import { compareText } from '@/lib/text/compare';
import type { Wording } from '@/lib/text/wording';

import { isPhotoPath, type MediaStore } from './media';

const getSortKey = ({ takenAt, createdAt, id }: Photo) => takenAt + createdAt + id;

/** Returns the bird's photos, newest first. */
export const listBirdPhotos = (loft: Loft, birdId: string): Photo[] =>
  [...photosOfBird(loft, birdId)].sort((a, b) => compareText(getSortKey(b), getSortKey(a)));

/** Resolves to the bird's newest photo that has a file on this device, as a `data:` URI for a printout. */
export async function readNewestPhotoDataUri(
  media: MediaStore | undefined,
  loft: Loft,
  birdId: string,
): Promise<string | undefined> {
  for (const { localUri } of listBirdPhotos(loft, birdId)) {
    const bytes = isPhotoPath(localUri) && (await media?.readBytes(localUri));
    if (bytes) return `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
  }
}

/** Returns the bird's age on the day of the photo, or `undefined` if the hatch date is unknown or later. */
export function formatAgeInPhoto(bird: Bird, photo: Photo, { t, say }: Wording): string | undefined {
  const age = ageOn(bird.hatchDate, photo.takenAt);
  return age && t('photos.age', { age: say(age) });
}
