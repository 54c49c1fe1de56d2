import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import { parseStored } from '@/lib/storage/key-value-store';

import type { Content, Files, Source } from './files';

/** `incomplete` is a snapshot taken before an import into a damaged store. */
const snapshotKindSchema = z.enum(['daily', 'import', 'incomplete']);
export type SnapshotKind = z.infer<typeof snapshotKindSchema>;

interface SnapshotMetadata {
  /** Orders snapshots regardless of the device clock. */
  sequence: number;
  kind: SnapshotKind;
  createdAt: Date;
  birdCount: number;
  /** Differs whenever the records do. */
  fingerprint: string;
}

export interface Snapshot extends SnapshotMetadata {
  /** A JSON export. */
  source: Source;
  /** A JSON array with the paths of the snapshot's live photos. */
  photoIndex: Source | undefined;
}

/** The metadata is in the file name, so that listing snapshots reads no file. */
const SNAPSHOT_NAME = /^(\d+)_([a-z]+)_(\d{1,15})_(\d+)_([\w-]+)\.json$/;

const formatSnapshotName = ({ sequence, kind, createdAt, birdCount, fingerprint }: SnapshotMetadata) =>
  `${sequence}_${kind}_${createdAt.getTime()}_${birdCount}_${fingerprint}.json`;

const getPhotoIndexName = (snapshotName: string) => `${snapshotName}.photos`;

function parseSnapshotName(name: string): SnapshotMetadata | undefined {
  const [, sequence, kindText, timestamp, birdCount, fingerprint] = SNAPSHOT_NAME.exec(name) ?? [];
  const kind = snapshotKindSchema.safeParse(kindText).data;
  if (!kind || !fingerprint) return undefined;
  const createdAt = new Date(Number(timestamp));
  return { sequence: Number(sequence), kind, createdAt, birdCount: Number(birdCount), fingerprint };
}

/** Resolves to the snapshots on this device, newest first. */
export async function listSnapshots(files: Files): Promise<Snapshot[]> {
  const sources = await files.snapshots.list();
  const snapshots = sources.flatMap((source) => {
    const metadata = parseSnapshotName(source.name);
    const photoIndex = sources.find(({ name }) => name === getPhotoIndexName(source.name));
    return metadata ? [{ ...metadata, source, photoIndex }] : [];
  });
  return orderBy(snapshots, ['sequence'], ['desc']);
}

export async function writeSnapshot(
  files: Files,
  metadata: SnapshotMetadata,
  content: Content,
  photoPaths: readonly string[],
): Promise<void> {
  const name = formatSnapshotName(metadata);
  await files.snapshots.write(name, content);
  await files.snapshots.write(getPhotoIndexName(name), async (write) =>
    write(new TextEncoder().encode(JSON.stringify(photoPaths))),
  );
}

export async function removeSnapshot(files: Files, { source, photoIndex }: Snapshot): Promise<void> {
  if (photoIndex) await files.snapshots.remove(photoIndex.name);
  await files.snapshots.remove(source.name);
}

/** Resolves to `undefined` if the index is missing or damaged, so the snapshot may refer to any photo. */
export async function readSnapshotPhotoPaths({ photoIndex }: Snapshot): Promise<string[] | undefined> {
  if (!photoIndex) return undefined;
  const text = new TextDecoder().decode(await photoIndex.read(0, photoIndex.size));
  return z.array(z.string()).safeParse(parseStored(text)).data;
}
