import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { makeBird } from '@/test/support/test-loft';

import { topBirds } from './top-birds';

const listGroupPaths = (birds) =>
  topBirds(loftOf(birds), '2026-06-01', wordingIn('en')).flatMap((breed) =>
    breed.ages.flatMap((age) =>
      age.sexes.flatMap((sex) =>
        sex.birds.map((bird) => [breed.title, age.title, sex.title, bird.ringNumber]),
      ),
    ),
  );

test('groups by breed, then adults before youngsters, then cocks before hens', () => {
  const homer = { marked: true, breedId: 'show-homer' };
  expect(
    listGroupPaths([
      makeBird('A 1', { marked: true }),
      makeBird('A 2', { ...homer, sex: 'cock', hatchDate: '2026-04-01' }),
      makeBird('A 3', { ...homer, sex: 'hen' }),
      makeBird('A 4', { ...homer, sex: 'cock' }),
    ]),
  ).toEqual([
    ['Show Homer', 'Adults', 'Cocks', 'A 4'],
    ['Show Homer', 'Adults', 'Hens', 'A 3'],
    ['Show Homer', 'Youngsters', 'Cocks', 'A 2'],
    ['No breed', 'Adults', 'Not sexed', 'A 1'],
  ]);
});

test('excludes unmarked and greyed birds', () => {
  expect(listGroupPaths([makeBird('A 1'), makeBird('A 2', { marked: true, greyed: true })])).toEqual([]);
});
