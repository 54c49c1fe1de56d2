import { z } from 'zod';

import { FORMAT_VERSION } from '@/lib/records/fields';
import { Refusal } from '@/lib/text/message';

import { parseStored, type KeyValueStore } from './key-value-store';

export const MANIFEST_KEY = 'loft/manifest';
const SHARD_KEY = /^loft\/(\w+)\/(\d+)$/;

export const shardKey = (table: string, serial: number) => `loft/${table}/${serial}`;

const versioned = z.object({ format: z.int() });
const manifestSchema = versioned.extend({
  /** The serial numbers of each table's current shards. */
  tables: z.record(z.string(), z.array(z.int())),
  /** Copies of manifests that could not be read. */
  kept: z.array(z.string()),
  /** Damaged keys that the user has dealt with. */
  accepted: z.array(z.string()),
});

/** Names the shards that make up the loft. Writing it is what makes a change real. */
export type Manifest = z.infer<typeof manifestSchema>;

export const writeManifest = (storage: KeyValueStore, manifest: Manifest) =>
  storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));

export async function readManifest(storage: KeyValueStore) {
  const [keys, text] = await Promise.all([storage.getAllKeys(), storage.getItem(MANIFEST_KEY)]);
  const json = parseStored(text);
  if ((versioned.safeParse(json).data?.format ?? 0) > FORMAT_VERSION)
    throw new Refusal('storage.newerFormat');

  const present = keys.flatMap((key) => {
    const [, table, serial] = SHARD_KEY.exec(key) ?? [];
    return table ? [{ key, table, serial: Number(serial) }] : [];
  });
  const stored = manifestSchema.safeParse(json).data;
  const serials = [...present.map(({ serial }) => serial), ...Object.values(stored?.tables ?? {}).flat()];
  const nextSerial = serials.reduce((highest, serial) => Math.max(highest, serial), 0) + 1;

  // Without a manifest every shard counts, and the one written last wins for each row.
  const manifest: Manifest = stored ?? { format: FORMAT_VERSION, tables: {}, kept: [], accepted: [] };
  const isLost = !stored && (text !== null || present.length > 0);
  const copyKey = `loft/manifest-before-${nextSerial}`;
  if (isLost) {
    for (const { table, serial } of present) (manifest.tables[table] ??= []).push(serial);
    manifest.kept.push(copyKey);
  }

  return {
    manifest,
    nextSerial,
    presentKeys: present.map(({ key }) => key),
    /** Has to precede the first shard, so that half a change is never taken for a lost manifest. */
    async anchor() {
      if (isLost) await storage.setItem(copyKey, text ?? '');
      if (!stored) await writeManifest(storage, manifest);
    },
  };
}

export const keysOf = (manifest: Manifest): string[] =>
  Object.entries(manifest.tables).flatMap(([table, serials]) =>
    serials.map((serial) => shardKey(table, serial)),
  );
