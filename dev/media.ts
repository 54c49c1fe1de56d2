import { getPhotoFileName, PHOTO_DIRECTORY, type MediaStore } from '@/lib/photos/media';
import { ensureDirectory, writeFileAtomically } from '@/services/files';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

const getPhotoDirectory = () => ensureDirectory(Paths.document, PHOTO_DIRECTORY);
const getPhotoFile = (id: string) => new File(getPhotoDirectory(), getPhotoFileName(id));

/** Keeps photos in the app's document directory and uploads nothing. */
export const media: MediaStore = {
  async save(uri) {
    const localUri = `${PHOTO_DIRECTORY}/${randomUUID()}.jpg`;
    await new File(uri).copy(getPhotoFile(localUri));
    return { localUri };
  },
  async get(id) {
    const file = getPhotoFile(id);
    return file.exists ? file.uri : undefined;
  },
  async remove(id) {
    const file = getPhotoFile(id);
    if (file.exists) file.delete();
  },
  async readBytes(id) {
    const file = getPhotoFile(id);
    return file.exists ? file.bytes() : undefined;
  },
  writeBytes: async (id, bytes) => writeFileAtomically(getPhotoFile(id), async (write) => write(bytes)),
  listIds: async () =>
    getPhotoDirectory()
      .list()
      .map(({ name }) => `${PHOTO_DIRECTORY}/${name}`),
};
