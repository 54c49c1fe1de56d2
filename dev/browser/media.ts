import { getPhotoFileName, PHOTO_DIRECTORY, type MediaStore } from '@/lib/photos/media';
import { randomUUID } from 'expo-crypto';
import { createStore, del, get, keys, set } from 'idb-keyval';

const database = createStore('pedigeon-photos', 'files');
const objectUrls = new Map<string, string>();

const readBlob = async (id: string) => get<Blob>(getPhotoFileName(id), database);
const writeBlob = async (id: string, blob: Blob) => set(getPhotoFileName(id), blob, database);

/** Keeps photos in IndexedDB and uploads nothing. */
export const media: MediaStore = {
  async save(uri) {
    const localUri = `${PHOTO_DIRECTORY}/${randomUUID()}.jpg`;
    const response = await fetch(uri);
    await writeBlob(localUri, await response.blob());
    return { localUri };
  },
  async get(id) {
    const blob = await readBlob(id);
    if (!blob) return undefined;
    if (!objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(blob));
    return objectUrls.get(id);
  },
  async remove(id) {
    await del(getPhotoFileName(id), database);
    URL.revokeObjectURL(objectUrls.get(id) ?? '');
    objectUrls.delete(id);
  },
  async readBytes(id) {
    const blob = await readBlob(id);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },
  writeBytes: (id, bytes) =>
    writeBlob(id, new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' })),
  listIds: async () => (await keys<string>(database)).map((name) => `${PHOTO_DIRECTORY}/${name}`),
};
