import { range } from 'es-toolkit';
import fc from 'fast-check';

import { descendsFrom } from '@/lib/birds/rules';
import { loftOf } from '@/lib/loft/tables';
import { createSyncedPair } from '@/test/cloud/support/test-network';
import { makeBird } from '@/test/support/test-loft';

import { findAncestryLoops, listLoopLinks, removeParentLink } from './ancestry-loops';
import { mergeDuplicates, repairDanglingReferences } from './duplicates';

async function createMutualFathers() {
  const [a, b] = ['A', 'B'].map((ring) => makeBird(ring, { sex: 'cock' }));
  const { network, phone, tablet } = await createSyncedPair([a, b]);
  await phone.editRecord(b.id, { fatherId: a.id });
  await tablet.editRecord(a.id, { fatherId: b.id });
  await network.reconnectDevices(phone, tablet, phone);
  return { network, phone, tablet };
}

test('both devices name the birds of a loop that a merge created', async () => {
  const { phone, tablet } = await createMutualFathers();
  for (const device of [phone, tablet]) {
    const rings = device.listProblems().map(({ links }) => links.map(({ child }) => child.ringNumber).sort());
    expect(rings).toEqual([['A', 'B']]);
  }
});

test('removing one link resolves the loop on the other device', async () => {
  const { network, phone, tablet } = await createMutualFathers();
  await network.runUntilIdle(phone.store.commit(removeParentLink(phone.listProblems()[0].links[0])));
  expect(tablet.listProblems()).toEqual([]);
});

test('a ring entered on two devices is listed as a duplicate', async () => {
  const { network, phone, tablet } = await createSyncedPair();
  await phone.saveRecords([makeBird('DE QA 17')]);
  await tablet.saveRecords([makeBird('de-qa-17')]);
  await network.reconnectDevices(tablet, phone);
  expect(phone.listProblems()).toMatchObject([{ kind: 'duplicate' }]);
});

test('a youngster that was given a duplicate as its father during the merge can be moved', async () => {
  const { network, phone, tablet } = await createSyncedPair();
  for (const device of [phone, tablet]) await device.saveRecords([makeBird('A 1', { sex: 'cock' })]);
  await network.reconnectDevices(phone, tablet, phone);
  const { pair } = phone.listProblems()[0];
  const youngster = makeBird('B 1', { fatherId: pair.duplicate.id });
  await phone.store.commit(mergeDuplicates([pair]));
  await tablet.saveRecords([youngster]);
  await network.reconnectDevices(phone, tablet);

  await tablet.store.commit(repairDanglingReferences(tablet.listProblems()[0].references));
  expect(tablet.loft.get('bird', youngster.id).fatherId).toBe(pair.original.id);
});

test('a loop is reported exactly when a bird descends from itself, and every reported loop exists', async () => {
  const parentId = fc.nat(20).map((index) => `bird-${index}`);
  const pedigree = fc.array(fc.record({ fatherId: parentId, motherId: parentId }), { maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(pedigree, async (parents) => {
      const birds = parents.map((fields, index) => ({
        ...makeBird(`A ${index}`, fields),
        id: `bird-${index}`,
      }));
      const loft = loftOf(birds);
      const loops = await findAncestryLoops(loft);
      expect(loops.length > 0).toBe(birds.some((bird) => descendsFrom(loft, bird, bird.id)));
      for (const loop of loops) expect(listLoopLinks(loft, loop)).toHaveLength(loop.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a line of 20,000 generations does not overflow the stack', async () => {
  const template = makeBird('A 1');
  const birds = range(20_000).map((index) => ({
    ...template,
    id: `bird-${index}`,
    fatherId: `bird-${index + 1}`,
  }));
  expect(await findAncestryLoops(loftOf(birds))).toEqual([]);
});
