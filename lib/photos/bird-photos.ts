import { Buffer } from 'buffer';

import type { Loft } from '@/lib/loft/loft';
import { photosOfBird } from '@/lib/loft/relations';
import type { Photo } from '@/lib/records';
import { compareText } from '@/lib/text/compare';

import type { MediaStore } from './media';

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
    const bytes = await media?.readBytes(localUri);
    if (bytes) return `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
  }
}
