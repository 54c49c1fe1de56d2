import type { Content, Files, Source } from '@/lib/transfer/files';
import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, entries, set } from 'idb-keyval';

const snapshots = createStore('pedigeon-snapshots', 'files');

const sourceOf = (name: string, blob: Blob): Source => ({
  name,
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

async function blobOf(content: Content, type?: string): Promise<Blob> {
  const parts: Blob[] = [];
  await content((bytes) => parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
  return new Blob(parts, { type });
}

export const files: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && sourceOf(file.name, file);
  },
  async share(download, mimeType, content) {
    const href = URL.createObjectURL(await blobOf(content, mimeType));
    Object.assign(document.createElement('a'), { href, download }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
  snapshots: {
    list: async () => (await entries<string, Blob>(snapshots)).map(([name, blob]) => sourceOf(name, blob)),
    write: async (name, content) => set(name, await blobOf(content), snapshots),
    remove: (name) => del(name, snapshots),
  },
};
