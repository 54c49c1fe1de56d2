import { chunk, difference, noop } from 'es-toolkit';
import type { z } from 'zod';

import { Refusal } from '@/lib/text/message';
import { inSlices, type OnProgress } from '@/lib/time/slices';

import { parseStored, type KeyValueStore } from './key-value-store';
import { keysOf, readManifest, shardKey, writeManifest, type Manifest } from './manifest';
import { pack } from './packing';

export interface Row {
  id: string;
}

/** Without `row`, the id is taken out of the table. */
export interface RowWrite {
  table: string;
  id: string;
  row?: Row;
}

interface Shard {
  table: string;
  serial: number;
  rows: Row[];
}

interface Placement {
  shardOf: Map<string, Shard>;
  /** Where new rows go. */
  roomiest: Shard;
}

const KEYS_PER_CALL = 64;
const UNSAVED = 0;

/**
 * Tables of rows, kept in small shards. A shard is never overwritten: a change writes new shards
 * under new keys and then the manifest, so a crash at any point leaves the state before or after it.
 */
export async function openShardStore(storage: KeyValueStore) {
  const found = await readManifest(storage);
  let { manifest, nextSerial } = found;
  let isAnchored = false;
  /** Keys that may be in storage and that no manifest written from here on will name. */
  const leftovers = new Set(difference(found.presentKeys, keysOf(manifest)));
  const damaged = [...manifest.kept];
  const placements = new Map<string, Placement>();

  function placementOf(table: string): Placement {
    let placement = placements.get(table);
    if (!placement) {
      placement = { shardOf: new Map(), roomiest: { table, serial: UNSAVED, rows: [] } };
      placements.set(table, placement);
    }
    return placement;
  }

  function place(shard: Shard) {
    const placement = placementOf(shard.table);
    for (const { id } of shard.rows) {
      // Only after damage can a row stand in two shards. The later one holds it.
      const earlier = placement.shardOf.get(id);
      if (earlier && earlier !== shard) earlier.rows = earlier.rows.filter((row) => row.id !== id);
      placement.shardOf.set(id, shard);
    }
    const { roomiest } = placement;
    if (roomiest.serial === UNSAVED || shard.rows.length < roomiest.rows.length) placement.roomiest = shard;
  }

  function retire(shard: Shard) {
    const placement = placementOf(shard.table);
    for (const { id } of shard.rows) placement.shardOf.delete(id);
    if (placement.roomiest === shard) placement.roomiest = { ...shard, serial: UNSAVED, rows: [] };
    if (shard.serial !== UNSAVED) leftovers.add(shardKey(shard.table, shard.serial));
  }

  /** On Android one unreadable value fails the whole call, so the values are then read singly. */
  const readValues = (keys: string[]) =>
    storage
      .multiGet(keys)
      .catch(() =>
        Promise.all(keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const)),
      );

  async function read<Parsed extends Row>(table: string, schema: z.ZodType<Parsed>): Promise<Parsed[]> {
    const serials = [...(manifest.tables[table] ?? [])].sort((a, b) => a - b);
    const batches = chunk(serials, KEYS_PER_CALL).map((batch) => ({
      batch,
      reading: readValues(batch.map((serial) => shardKey(table, serial))),
    }));
    const all: Parsed[] = [];
    for (const { batch, reading } of batches) {
      const texts = new Map(await reading);
      await inSlices(batch, (serial) => {
        const json = parseStored(texts.get(shardKey(table, serial)));
        const items: unknown[] = Array.isArray(json) ? json : [undefined];
        const rows = items.map((item) => schema.safeParse(item).data).filter((row) => row !== undefined);
        all.push(...rows);
        // A damaged shard is not placed, so edits of its sound rows go elsewhere and it stays as it is.
        if (rows.length === items.length) place({ table, serial, rows });
        else damaged.push(shardKey(table, serial));
      });
    }
    return all;
  }

  function rowsAfter(writes: readonly RowWrite[]): Map<Shard, Map<string, Row>> {
    const touched = new Map<Shard, Map<string, Row>>();
    for (const { table, id, row } of writes) {
      const { shardOf, roomiest } = placementOf(table);
      const shard = shardOf.get(id) ?? roomiest;
      let rows = touched.get(shard);
      if (!rows) touched.set(shard, (rows = new Map(shard.rows.map((each) => [each.id, each]))));
      if (row) rows.set(id, row);
      else rows.delete(id);
    }
    return touched;
  }

  async function switchTo(next: Manifest, values: [string, string][], onProgress?: OnProgress) {
    try {
      if (!isAnchored) await found.anchor();
      isAnchored = true;
      for (const [done, batch] of chunk(values, KEYS_PER_CALL).entries()) {
        onProgress?.((done * KEYS_PER_CALL) / values.length);
        await storage.multiSet(batch);
      }
    } catch {
      // No manifest names these, and a full phone needs the room back.
      await storage.multiRemove(values.map(([key]) => key)).catch(noop);
      throw new Refusal('storage.saveFailed');
    }
    try {
      await writeManifest(storage, next);
    } catch {
      // It may have arrived all the same, so its shards stay until another manifest has replaced it.
      for (const [key] of values) leftovers.add(key);
      throw new Refusal('storage.saveFailed');
    }
    manifest = next;
  }

  async function write(writes: readonly RowWrite[], onProgress?: OnProgress): Promise<void> {
    const touched = rowsAfter(writes);
    const tables = new Map(Object.entries(manifest.tables));
    const fresh: Shard[] = [];
    const values: [string, string][] = [];
    for (const [{ table, serial: outdated }, content] of touched) {
      const serials = (tables.get(table) ?? []).filter((serial) => serial !== outdated);
      for (const { rows, text } of await pack([...content.values()])) {
        const serial = nextSerial++;
        serials.push(serial);
        fresh.push({ table, serial, rows });
        values.push([shardKey(table, serial), text]);
      }
      tables.set(table, serials);
    }
    await switchTo({ ...manifest, tables: Object.fromEntries(tables) }, values, onProgress);

    for (const shard of touched.keys()) retire(shard);
    fresh.forEach(place);
    // The change is safe already. What cannot be removed now is found again at the next start.
    if (leftovers.size) storage.multiRemove([...leftovers]).catch(noop);
    leftovers.clear();
  }

  return {
    /** Each has to be read before the first write. */
    tables: Object.keys(manifest.tables),
    read,
    write,
    damage: () => difference(damaged, manifest.accepted),
    acceptDamage: () => switchTo({ ...manifest, accepted: [...damaged] }, []),
  };
}

export type ShardStore = Awaited<ReturnType<typeof openShardStore>>;
