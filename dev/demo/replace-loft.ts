import type { StoredRecord } from '@/lib/records';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import { openShardStore } from '@/lib/storage/shard-store';
import type { OnProgress } from '@/lib/time/slices';

/** Writes straight to storage, past the gate. The app has to be restarted afterwards. */
export async function replaceLoft(
  storage: KeyValueStore,
  records: readonly StoredRecord[],
  onProgress?: OnProgress,
) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('loft/'));
  if (keys.length) await storage.multiRemove(keys);
  const shards = await openShardStore(storage);
  await shards.write(
    records.map((row) => ({ table: row.recordType, id: row.id, row })),
    onProgress,
  );
}
