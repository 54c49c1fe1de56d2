import { openTestLoft } from '@/test/support/test-loft';

import { breedName } from '.';
import { deleteVariety, renameVariety } from './actions';

async function createCustomBreed() {
  const testLoft = await openTestLoft();
  const breed = await testLoft.add('breed', { name: 'Show Hommer' });
  const bird = await testLoft.addBird('A 1', { breedId: breed.id });
  return { ...testLoft, breed, getBreedId: () => testLoft.loft.get('bird', bird.id).breedId };
}

test('renaming a breed renames it for its birds', async () => {
  const { loft, run, breed, getBreedId } = await createCustomBreed();
  await run(renameVariety('breed', breed.id, 'Village Homer'));
  expect(breedName(loft, getBreedId(), 'de')).toBe('Village Homer');
});

test('renaming a breed to an existing name merges it into that breed', async () => {
  const { loft, run, breed, getBreedId } = await createCustomBreed();
  await run(renameVariety('breed', breed.id, 'show homer'));
  expect(getBreedId()).toBe('show-homer');
  expect(loft.all('breed')).toEqual([]);
});

test('deleting a breed keeps its birds', async () => {
  const { run, breed, getBreedId } = await createCustomBreed();
  await run(deleteVariety('breed', breed.id));
  expect(getBreedId()).toBeUndefined();
});
