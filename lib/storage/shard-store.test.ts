import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { toggleMark } from '@/lib/birds/actions';
import { make, makeBird, openTestLoft } from '@/test/support/test-loft';

import { MANIFEST_KEY } from './manifest';

// Long notes spread a few birds over several shards.
const BIRDS = range(12).map((index) => makeBird(`A ${index}`, { notes: 'x'.repeat(7000) }));

async function createShardedLoft(birds = BIRDS) {
  const testLoft = await openTestLoft();
  await testLoft.run(() => birds);
  return testLoft;
}

const listRecords = (loft) => sortBy(loft.everything(), ['id']);
const listShardKeys = (storage) => [...storage.values.keys()].filter((key) => key.startsWith('loft/bird/'));
const restartLoft = (storage) => openTestLoft({ storage: storage.restarted() });

test.each(['error', 'lostReply', 'crash'])(
  'a fault (%s) at any write leaves the state before or after the change',
  (fault) =>
    fc.assert(
      fc.asyncProperty(fc.subarray(BIRDS), fc.subarray(BIRDS), async (initialBirds, changedBirds) => {
        const changes = [
          ...changedBirds.map((bird) => ({ ...bird, marked: true })),
          make('nestBox', { code: '1' }),
        ];
        const reference = await createShardedLoft(initialBirds);
        const before = listRecords(reference.loft);
        const initialWriteCount = reference.storage.writes;
        await reference.run(() => changes);
        const after = listRecords(reference.loft);

        for (const writeIndex of range(reference.storage.writes - initialWriteCount)) {
          const { storage, run } = await createShardedLoft(initialBirds);
          storage.failAfter(writeIndex, fault);
          const saved = await run(() => changes).catch(() => undefined);
          const restarted = await restartLoft(storage);
          expect(saved ? [after] : [before, after]).toContainEqual(listRecords(restarted.loft));
          expect(restarted.store.state.getState().damage).toEqual([]);
        }
      }),
      { seed: 7, numRuns: 15 },
    ),
);

test('a failed save is reported and not published', async () => {
  const { loft, storage, run } = await createShardedLoft();
  storage.failAfter(0);
  await expect(run(toggleMark(BIRDS[0].id))).rejects.toThrow('storage.saveFailed');
  expect(loft.get('bird', BIRDS[0].id).marked).toBe(false);
});

test('the next save after a lost reply stores exactly the published state', async () => {
  const { loft, storage, run } = await createShardedLoft();
  storage.failAfter(1, 'lostReply');
  await expect(run(toggleMark(BIRDS[0].id))).rejects.toThrow('storage.saveFailed');
  await run(toggleMark(BIRDS[11].id));
  expect(listRecords((await restartLoft(storage)).loft)).toEqual(listRecords(loft));
});

test('one edit among 20,000 birds writes at most 64 KB', async () => {
  const birds = range(20_000).map((index) => makeBird(`A ${index}`));
  const { storage, run } = await createShardedLoft(birds);
  storage.bytesWritten = 0;
  await run(toggleMark(birds[12_345].id));
  expect(storage.bytesWritten).toBeLessThanOrEqual(64_000);
});

test('edits leave no outdated shards behind', async () => {
  const { storage, run } = await createShardedLoft();
  const shardCount = listShardKeys(storage).length;
  for (const { id } of BIRDS) await run(toggleMark(id));
  expect(listShardKeys(storage)).toHaveLength(shardCount);
});

describe('with a truncated shard', () => {
  async function openDamagedLoft() {
    const { storage } = await createShardedLoft();
    const [key] = listShardKeys(storage);
    const truncated = storage.values.get(key).slice(0, 500);
    storage.values.set(key, truncated);
    return { ...(await restartLoft(storage)), key, truncated };
  }

  test('the damage is reported and the other shards open', async () => {
    const { store, loft, key } = await openDamagedLoft();
    expect(store.state.getState().damage).toEqual([key]);
    expect(loft.all('bird')).toHaveLength(9);
  });

  test('later edits leave the shard as it is', async () => {
    const { loft, storage, run, addBird, key, truncated } = await openDamagedLoft();
    await addBird('B 1');
    for (const { id } of loft.all('bird')) await run(toggleMark(id));
    expect(storage.values.get(key)).toBe(truncated);
  });

  test('accepted damage is no longer reported after a restart', async () => {
    const { store, storage } = await openDamagedLoft();
    await store.acceptDamage();
    expect((await restartLoft(storage)).store.state.getState().damage).toEqual([]);
  });
});

test('a truncated manifest is reported and every record is recovered', async () => {
  const { loft, storage } = await createShardedLoft();
  storage.values.set(MANIFEST_KEY, '{"format":1,"tab');
  const restarted = await restartLoft(storage);
  expect(restarted.store.state.getState().damage).toHaveLength(1);
  expect(listRecords(restarted.loft)).toEqual(listRecords(loft));
});

test('a store of a newer format is rejected', async () => {
  const { storage } = await createShardedLoft();
  storage.values.set(MANIFEST_KEY, '{"format":999}');
  await expect(restartLoft(storage)).rejects.toThrow('storage.newerFormat');
});
