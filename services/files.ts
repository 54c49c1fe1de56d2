import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Content, Files, Source } from '@/lib/transfer/files';

const sourceOf = (file: File, name = file.name): Source => ({
  name,
  size: file.size,
  async read(offset, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(Math.min(length, file.size - offset));
    } finally {
      handle.close();
    }
  },
});

function folder(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

async function written(file: File, content: Content): Promise<File> {
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await content((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
  return file;
}

/** The receiving app may read a shared file late, so it is cleared away only before the next one. */
export function outgoingFile(name: string): File {
  const outgoing = folder(Paths.cache, 'outgoing');
  for (const earlier of outgoing.list()) earlier.delete();
  return new File(outgoing, name);
}

const snapshotFolder = () => folder(Paths.document, 'snapshots');

export const files: Files = {
  async pick() {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return picked && sourceOf(new File(picked.uri), picked.name);
  },
  async share(name, mimeType, content) {
    await shareAsync((await written(outgoingFile(name), content)).uri, { mimeType, dialogTitle: name });
  },
  snapshots: {
    list: async () =>
      snapshotFolder()
        .list()
        .flatMap((entry) => (entry instanceof File ? [sourceOf(entry)] : [])),
    async write(name, content) {
      const draft = await written(new File(Paths.cache, name), content);
      await draft.move(new File(snapshotFolder(), name), { overwrite: true });
    },
    remove: async (name) => new File(snapshotFolder(), name).delete(),
  },
};
