import { range } from 'es-toolkit';

import { deleteBird, saveBird, setSex, toggleMark } from '@/lib/birds/actions';
import { flockCount } from '@/lib/birds/flock';
import { findBirds } from '@/lib/birds/roster';
import { makeBrood, makePairInBox } from '@/test/support/breeding-loft';
import { makeBird, openTestLoft } from '@/test/support/test-loft';

import { NeedsFullAccess } from './action';

describe('without Full Access', () => {
  test('a commit is rejected and writes nothing', async () => {
    const { storage, world, addBird } = await openTestLoft();
    world.canEdit = false;
    await expect(addBird('A 1')).rejects.toBeInstanceOf(NeedsFullAccess);
    expect(storage.writes).toBe(0);
  });

  test('an undo is rejected', async () => {
    const { store, world, run } = await openTestLoft();
    const saved = await run(() => [makeBird('A 1')]);
    world.canEdit = false;
    await expect(store.undo(saved)).rejects.toBeInstanceOf(NeedsFullAccess);
  });

  test('records from sync are accepted', async () => {
    const { store, loft, world } = await openTestLoft();
    world.canEdit = false;
    await store.receive(() => ({ records: [makeBird('A 1')] }));
    expect(loft.all('bird')).toHaveLength(1);
  });
});

test('an edit is later than the version it changes, even after the clock is set back', async () => {
  const { loft, world, run, addBird } = await openTestLoft();
  const bird = await addBird('A 1');
  world.now = new Date('2020-01-01');
  await run(toggleMark(bird.id));
  expect(loft.get('bird', bird.id).updatedAt > bird.updatedAt).toBe(true);
});

test('saving an unchanged record writes nothing', async () => {
  const { storage, run, addBird } = await openTestLoft();
  const bird = await addBird('A 1');
  const writeCount = storage.writes;
  await run(saveBird(bird.id, bird));
  expect(storage.writes).toBe(writeCount);
});

test('concurrent commits to one record are both applied', async () => {
  const { loft, run, addBird } = await openTestLoft();
  const { id } = await addBird('A 1');
  await Promise.all([run(toggleMark(id)), run(setSex(id, 'hen'))]);
  expect(loft.get('bird', id)).toMatchObject({ marked: true, sex: 'hen' });
});

test('undo skips a record that has changed since', async () => {
  const { store, loft, run, addBird } = await openTestLoft();
  const { id } = await addBird('A 1');
  const saved = await run(toggleMark(id));
  await run(setSex(id, 'hen'));
  expect(await store.undo(saved)).toBe(1);
  expect(loft.get('bird', id)).toMatchObject({ marked: true, sex: 'hen' });
});

test('undo restores a deleted bird whose ring was a duplicate already', async () => {
  const { store, loft, run } = await openTestLoft();
  const birds = [makeBird('A 1'), makeBird('A 1')];
  await store.receive(() => ({ records: birds }));
  await store.undo(await run(deleteBird(birds[0].id)));
  expect(loft.all('bird')).toHaveLength(2);
});

test('undo of a deletion is rejected once another bird has taken the ring', async () => {
  const { store, run, addBird } = await openTestLoft();
  const saved = await run(deleteBird((await addBird('A 1')).id));
  await addBird('A 1');
  await expect(store.undo(saved)).rejects.toThrow('birds.errors.duplicateRing');
});

describe('after a restart', () => {
  const restartLoft = async (storage) => (await openTestLoft({ storage: storage.restarted() })).loft;

  test('an unknown field has survived an edit', async () => {
    const { storage, run } = await openTestLoft();
    const bird = { ...makeBird('A 1'), eyeColour: 'pearl' };
    await run(() => [bird]);
    await run(saveBird(bird.id, { ringNumber: 'A 2', ringYear: 2024 }));
    expect((await restartLoft(storage)).get('bird', bird.id)).toMatchObject({
      ringNumber: 'A 2',
      eyeColour: 'pearl',
    });
  });

  test('a record of an unknown type is unchanged', async () => {
    const { store, storage } = await openTestLoft();
    const record = { ...makeBird('A 1'), recordType: 'feedPlan' };
    await store.receive(() => ({ records: [record] }));
    expect((await restartLoft(storage)).everything()).toEqual([record]);
  });

  test('a brood whose pair is missing is still there', async () => {
    const { storage, run } = await openTestLoft();
    await run(() => [makeBrood(makePairInBox('1').pair, '2026-05-01')]);
    expect((await restartLoft(storage)).all('brood')).toHaveLength(1);
  });

  test('5,000 birds, 4,800 of them greyed, are all listed and count as a flock of 200', async () => {
    const { storage, run } = await openTestLoft();
    const notes = 'ü'.repeat(300);
    await run(() => range(5000).map((index) => makeBird(`A ${index}`, { greyed: index >= 200, notes })));
    const loft = await restartLoft(storage);
    expect(findBirds(loft, () => true)).toHaveLength(5000);
    expect(flockCount(loft, '2026-06-01').total).toBe(200);
  });
});
