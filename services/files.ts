import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Content, Files, Source } from '@/lib/transfer/files';

function createSource(file: File, name = file.name): Source {
  const { size } = file;
  return {
    name,
    size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      } finally {
        handle.close();
      }
    },
  };
}

export function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

/** Deletes the partial file on failure, since a full disk is the usual cause. */
async function writeFile(file: File, content: Content): Promise<void> {
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await content((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
}

/** Writes a temporary file and then moves it, so that `destination` is never partial. */
export async function writeFileAtomically(destination: File, content: Content): Promise<void> {
  const temporaryFile = new File(Paths.cache, destination.name);
  await writeFile(temporaryFile, content);
  await temporaryFile.move(destination, { overwrite: true });
}

/** The receiving app may read a shared file late, so it is deleted only before the next one. */
export function outgoingFile(name: string): File {
  const outgoing = ensureDirectory(Paths.cache, 'outgoing');
  for (const previous of outgoing.list()) previous.delete();
  return new File(outgoing, name);
}

const getSnapshotDirectory = () => ensureDirectory(Paths.document, 'snapshots');

/** The picker copies each file to the cache, and a backup can have several gigabytes. */
let lastPickedCopy: File | undefined;

export const files: Files = {
  async pick() {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return undefined;
    if (lastPickedCopy?.exists) lastPickedCopy.delete();
    lastPickedCopy = new File(picked.uri);
    return createSource(lastPickedCopy, picked.name);
  },
  async share(name, mimeType, content) {
    const file = outgoingFile(name);
    await writeFile(file, content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  snapshots: {
    list: async () =>
      getSnapshotDirectory()
        .list()
        .flatMap((entry) => (entry instanceof File ? [createSource(entry)] : [])),
    write: async (name, content) => writeFileAtomically(new File(getSnapshotDirectory(), name), content),
    async remove(name) {
      const file = new File(getSnapshotDirectory(), name);
      if (file.exists) file.delete();
    },
  },
};
