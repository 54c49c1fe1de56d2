import { randomUUID } from 'node:crypto';

import type { MediaStore } from '@/lib/photos/media';
import type { StoredRecord } from '@/lib/records';
import { openDeviceStore } from '@/lib/storage/device-store';
import { Refusal } from '@/lib/text/message';
import { wordingIn } from '@/lib/text/wording';
import { applyImport, type ImportMode } from '@/lib/transfer/apply-import';
import type { Content, Files, Source } from '@/lib/transfer/files';
import { previewImport } from '@/lib/transfer/import-preview';
import { shareBackup, shareExport } from '@/lib/transfer/share';

import { openTestLoft } from './test-loft';
import { TestStorage } from './test-storage';

export const english = wordingIn('en');

export function createSource(content: Uint8Array | string, name = 'file'): Source & { bytes: Buffer } {
  const bytes = Buffer.from(content);
  const read = async (offset: number, length: number) =>
    new Uint8Array(bytes.subarray(offset, offset + length));
  return { name, bytes, size: bytes.length, read };
}

export const createExportSource = (records: unknown[], header = {}) =>
  createSource(
    JSON.stringify({
      app: 'pedigeon',
      formatVersion: 1,
      exportedAt: '2026-05-01T08:00:00.000Z',
      records,
      ...header,
    }),
  );

export const sortById = (records: readonly StoredRecord[]) =>
  [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Resolves to the English text of the `Refusal` that `promise` must reject with. */
export async function getRefusalText(promise: Promise<unknown>): Promise<string> {
  try {
    await promise;
  } catch (error) {
    if (error instanceof Refusal) return english.say(error);
    throw error;
  }
  throw new Error('Expected the promise to reject with a Refusal');
}

async function collectContent(name: string, content: Content) {
  const chunks: Uint8Array[] = [];
  await content((chunk) => chunks.push(chunk));
  return createSource(Buffer.concat(chunks), name);
}

/** The real stores and transfer code, with in-memory `Files` and `MediaStore`. */
export async function openTransferDevice({
  storage = new TestStorage(),
  photoFiles = new Map<string, Uint8Array>(),
  snapshotFiles = new Map<string, Source>(),
  now = '2026-06-01T12:00:00',
} = {}) {
  const testLoft = await openTestLoft({ storage, now });
  const { store, world } = testLoft;
  const sharedFiles: ReturnType<typeof createSource>[] = [];
  const files: Files = {
    pick: async () => undefined,
    share: async (name, _mimeType, content) => void sharedFiles.push(await collectContent(name, content)),
    snapshots: {
      list: async () => [...snapshotFiles.values()],
      write: async (name, content) => void snapshotFiles.set(name, await collectContent(name, content)),
      remove: async (name) => void snapshotFiles.delete(name),
    },
  };
  const media: MediaStore = {
    async save(uri) {
      const localUri = `photos/${randomUUID()}.jpg`;
      photoFiles.set(localUri, Buffer.from(uri));
      return { localUri };
    },
    get: async (id) => (photoFiles.has(id) ? `file:///${id}` : undefined),
    remove: async (id) => void photoFiles.delete(id),
    readBytes: async (id) => photoFiles.get(id),
    writeBytes: async (id, bytes) => void photoFiles.set(id, bytes),
    listIds: async () => [...photoFiles.keys()],
  };
  const dependencies = {
    store,
    files,
    media,
    clock: () => world.now,
    device: await openDeviceStore(storage),
  };

  return {
    ...testLoft,
    ...dependencies,
    photoFiles,
    snapshotFiles,
    advanceDays: (dayCount: number) => (world.now = new Date(world.now.getTime() + dayCount * 86_400_000)),
    addPhoto(birdId: string, bytes: Uint8Array = Uint8Array.of(1, 2, 3)) {
      const localUri = `photos/${randomUUID()}.jpg`;
      photoFiles.set(localUri, new Uint8Array(bytes));
      return testLoft.add('photo', { birdId, localUri, takenAt: '2026-05-01' });
    },
    createExport: () => shareExport(dependencies, english).then(() => sharedFiles.pop()!),
    createBackup: () => shareBackup(dependencies, english).then(() => sharedFiles.pop()!),
    async importFile(source: Source, mode: ImportMode = 'merge') {
      const preview = await previewImport(dependencies, source, english);
      return (await applyImport(dependencies, preview, { mode, commit: store.commit }))!;
    },
  };
}

export type TransferDevice = Awaited<ReturnType<typeof openTransferDevice>>;

export const restartDevice = ({ storage, photoFiles, snapshotFiles, world }: TransferDevice) =>
  openTransferDevice({
    storage: storage.restarted(),
    photoFiles,
    snapshotFiles,
    now: world.now.toISOString(),
  });

/** Truncates every shard of `table` and restarts the device. */
export function restartWithDamagedTable(device: TransferDevice, table: string) {
  const { values } = device.storage;
  for (const [key, value] of values)
    if (key.startsWith(`loft/${table}/`)) values.set(key, value.slice(0, 40));
  return restartDevice(device);
}
