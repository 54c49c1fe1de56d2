import fc from 'fast-check';

import { deleteBird, saveBird, setSex, toggleGreyed, toggleMark } from '@/lib/birds/actions';
import { findBirds } from '@/lib/birds/roster';
import {
  addYoung,
  deleteBrood,
  nestlingOf,
  recordChickDeath,
  recordEggLoss,
  recordHatch,
  saveBrood,
} from '@/lib/breeding/broods';
import { deletePair, savePair } from '@/lib/breeding/pairs';
import { Refusal } from '@/lib/text/message';
import { openBreedingLoft } from '@/test/support/breeding-loft';
import { findRuleViolations } from '@/test/support/invariants';
import { openTestLoft } from '@/test/support/test-loft';

import { childrenOf } from './relations';
import { contentOf } from './stamp';

const OPTIONS = { seed: 20260601, numRuns: 200 };

/** Selects a live record by a generated index. Yields an id that does not exist if the table is empty. */
function selectRecord(loft, type, index) {
  const records = loft.all(type);
  return records[index % records.length] ?? { id: 'missing' };
}

const ACTION_FACTORIES = {
  addBird: ({ birdFields }) => saveBird(undefined, birdFields),
  editBird: ({ bird, birdFields }) => saveBird(bird.id, birdFields),
  setParents: ({ bird, birdFields, cock, hen }) =>
    saveBird(bird.id, { ...birdFields, ...bird, fatherId: cock.id, motherId: hen.id }),
  setSex: ({ bird, birdFields }) => setSex(bird.id, birdFields.sex),
  toggleMark: ({ bird }) => toggleMark(bird.id),
  toggleGreyed: ({ bird }) => toggleGreyed(bird.id),
  deleteBird: ({ bird }) => deleteBird(bird.id),
  addPair: ({ pairFields }) => savePair(undefined, pairFields),
  editPair: ({ pair, pairFields }) => savePair(pair.cockId && pair.id, pairFields),
  deletePair: ({ pair }) => deletePair(pair.id),
  addBrood: ({ broodFields }) => saveBrood(undefined, broodFields),
  editBrood: ({ brood, broodFields }) => saveBrood(brood.pairId && brood.id, broodFields),
  deleteBrood: ({ brood }) => deleteBrood(brood.id),
  recordHatch: ({ brood }) => recordHatch(brood.id, 1),
  recordEggLoss: ({ brood }) => recordEggLoss(brood.id, 'clear'),
  recordChickDeath: ({ brood }) => recordChickDeath(brood.id),
  addYoung: ({ loft, brood, birdFields }) =>
    addYoung(brood.id, [{ ...birdFields, ...nestlingOf(loft, brood, '2026-06-01') }]),
};

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(ACTION_FACTORIES)),
  indexes: fc.tuple(fc.nat(20), fc.nat(20), fc.nat(20)),
  birdFields: fc.record({
    ringNumber: fc.constantFrom('a 1', ' A-1', 'a 2', 'B 1', 'b2', 'B 3', 'd 4'),
    ringYear: fc.constantFrom(2024, 2026),
    sex: fc.constantFrom('cock', 'hen', 'unknown'),
    hatchDate: fc.constantFrom(undefined, '2024-04-01', '2025-04-01', '2026-05-25'),
  }),
  counts: fc.record({ eggs: fc.integer({ min: 1, max: 3 }), hatched: fc.nat(3) }),
  undoIndex: fc.option(fc.nat(40), { freq: 2 }),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 60 });

function buildAction(loft, { kind, indexes, birdFields, counts }) {
  const [bird, cock, hen] = indexes.map((index) => selectRecord(loft, 'bird', index));
  const pair = selectRecord(loft, 'pair', indexes[0]);
  const brood = selectRecord(loft, 'brood', indexes[1]);
  const pairFields = { cockId: cock.id, henId: hen.id, season: 2026, startedOn: '2026-02-01' };
  const broodFields = { ...counts, pairId: pair.id, layDate: '2026-05-01', expectedHatch: '2026-05-19' };
  return ACTION_FACTORIES[kind]({ loft, bird, cock, hen, pair, brood, birdFields, pairFields, broodFields });
}

function ignoreRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

const serializeLiveRecords = (loft) =>
  loft
    .everything()
    .filter((record) => !record.deleted)
    .map(contentOf)
    .sort();

/** Runs the steps, each optionally followed by the undo of any earlier change. */
async function runSteps(steps, afterChange = (_loft) => {}) {
  const testLoft = await openBreedingLoft();
  const history = [];
  for (const step of steps) {
    const saved = await testLoft.run(buildAction(testLoft.loft, step)).catch(ignoreRefusal);
    if (saved) history.push(saved);
    afterChange(testLoft.loft);
    if (step.undoIndex === null || history.length === 0) continue;
    await testLoft.store.undo(history[step.undoIndex % history.length]).catch(ignoreRefusal);
    afterChange(testLoft.loft);
  }
  return testLoft;
}

test('no sequence of actions and undos breaks a rule', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await runSteps(steps, (loft) => expect(findRuleViolations(loft)).toEqual([]));
    }),
    OPTIONS,
  ));

test('undo restores the previous content', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { store, loft, run } = await openBreedingLoft();
      for (const step of steps) {
        const expected = serializeLiveRecords(loft);
        const action = buildAction(loft, step);
        const saved = await run(action).catch(ignoreRefusal);
        if (saved) await store.undo(saved);
        expect(serializeLiveRecords(loft)).toEqual(expected);
        if (saved) await run(action);
      }
    }),
    { ...OPTIONS, numRuns: 80 },
  ));

test('incrementally updated indexes equal those rebuilt after a restart', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const queryIndexes = (loft) =>
        findBirds(loft, () => true).map((bird) => [
          bird,
          childrenOf(loft, bird.id)
            .map(({ id }) => id)
            .sort(),
        ]);
      const { loft, storage } = await runSteps(steps, queryIndexes);
      const restarted = await openTestLoft({ storage: storage.restarted() });
      expect(queryIndexes(loft)).toEqual(queryIndexes(restarted.loft));
    }),
    { ...OPTIONS, numRuns: 50 },
  ));
