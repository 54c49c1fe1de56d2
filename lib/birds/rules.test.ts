import { makeBird, openTestLoft } from '@/test/support/test-loft';

import { saveBird, toggleMark } from './actions';

async function createFamily() {
  const testLoft = await openTestLoft();
  const father = await testLoft.addBird('F 1', { sex: 'cock', hatchDate: '2023-04-01' });
  const mother = await testLoft.addBird('M 1', { sex: 'hen' });
  const child = await testLoft.addBird('C 1', {
    sex: 'cock',
    hatchDate: '2024-04-01',
    fatherId: father.id,
    motherId: mother.id,
  });
  const updateBird = (bird, fields) => testLoft.run(saveBird(bird.id, { ...bird, ...fields }));
  return { ...testLoft, father, mother, child, updateBird };
}

test('renaming a bird to a ring of the same year is rejected and saves nothing', async () => {
  const { loft, child, updateBird } = await createFamily();
  await expect(updateBird(child, { ringNumber: 'f-1' })).rejects.toMatchObject({
    key: 'birds.errors.duplicateRing',
    field: 'ringNumber',
  });
  expect(loft.get('bird', child.id)).toBe(child);
});

test('the same ring is accepted in another year', async () => {
  const { loft, child, updateBird } = await createFamily();
  await updateBird(child, { ringNumber: 'f 1', ringYear: 2025 });
  expect(loft.get('bird', child.id).ringNumber).toBe('F 1');
});

test('a bird cannot be its own parent', async () => {
  const { father, updateBird } = await createFamily();
  await expect(updateBird(father, { fatherId: father.id })).rejects.toThrow('birds.errors.ownParent');
});

test('a hen cannot be a father', async () => {
  const { mother, child, updateBird } = await createFamily();
  await expect(updateBird(child, { fatherId: mother.id })).rejects.toThrow('birds.errors.parentNot.cock');
});

test('a descendant cannot become a parent', async () => {
  const { mother, child, updateBird } = await createFamily();
  await expect(updateBird(mother, { fatherId: child.id })).rejects.toThrow('birds.errors.loop');
});

test('a child cannot hatch on the same day as its parent', async () => {
  const { father, child, updateBird } = await createFamily();
  await expect(updateBird(child, { hatchDate: father.hatchDate })).rejects.toThrow(
    'birds.errors.parentTooYoung',
  );
});

test.each([
  [{ sex: 'hen' }, 'birds.errors.hasYoungAs.cock'],
  [{ hatchDate: '2024-05-01' }, 'birds.errors.childTooOld'],
])('changing a father to %j is rejected, naming the child', async (fields, key) => {
  const { father, updateBird } = await createFamily();
  await expect(updateBird(father, fields)).rejects.toMatchObject({ key, params: { ring: 'C 1 (2024)' } });
});

describe('with a duplicate ring and an ancestry cycle received from sync', () => {
  async function createConflict() {
    const testLoft = await openTestLoft();
    const [first, second] = [makeBird('A 1', { sex: 'cock' }), makeBird('A 1', { sex: 'cock' })];
    const records = [
      { ...first, fatherId: second.id },
      { ...second, fatherId: first.id },
    ];
    await testLoft.store.receive(() => ({ records }));
    return { ...testLoft, bird: records[0] };
  }

  test('an unrelated edit is accepted', async () => {
    const { loft, run, bird } = await createConflict();
    await run(toggleMark(bird.id));
    expect(loft.get('bird', bird.id).marked).toBe(true);
  });

  test('the cycle can be repaired', async () => {
    const { loft, run, bird } = await createConflict();
    await run(saveBird(bird.id, { ...bird, fatherId: undefined }));
    expect(loft.get('bird', bird.id).fatherId).toBeUndefined();
  });
});
