import type { Content, Files, Source } from '@/lib/transfer/files';
import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, entries, set } from 'idb-keyval';

const snapshots = createStore('pedigeon-snapshots', 'files');

const createSource = (name: string, blob: Blob): Source => ({
  name,
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

/** Creating a Blob is a blocking call to the browser process, so small chunks are buffered up to this size. */
const BLOB_PART_BYTES = 1024 * 1024;

async function createBlob(content: Content, type?: string): Promise<Blob> {
  const parts: Blob[] = [];
  const bufferedChunks: Uint8Array<ArrayBuffer>[] = [];
  let bufferedBytes = 0;
  await content((chunk) => {
    bufferedChunks.push(chunk as Uint8Array<ArrayBuffer>);
    bufferedBytes += chunk.length;
    if (bufferedBytes < BLOB_PART_BYTES) return;
    parts.push(new Blob(bufferedChunks.splice(0)));
    bufferedBytes = 0;
  });
  return new Blob([...parts, ...bufferedChunks], { type });
}

export const files: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && createSource(file.name, file);
  },
  async share(download, mimeType, content) {
    const href = URL.createObjectURL(await createBlob(content, mimeType));
    Object.assign(document.createElement('a'), { href, download }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
  snapshots: {
    list: async () =>
      (await entries<string, Blob>(snapshots)).map(([name, blob]) => createSource(name, blob)),
    write: async (name, content) => set(name, await createBlob(content), snapshots),
    remove: (name) => del(name, snapshots),
  },
};
