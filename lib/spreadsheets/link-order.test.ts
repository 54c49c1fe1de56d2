import { planFile } from '@/test/support/spreadsheets';

import { sortOldestFirst } from './link-order';
import { createParentIndex } from './parent-index';

test('birds of one year are sorted with parents before their young', async () => {
  const { plan } = await planFile([
    'Ring;Year;Father',
    'C 1;2024;B 1',
    'A 1;2024;',
    'B 1;2024;A 1',
    'Z 1;2020;',
  ]);
  const index = createParentIndex();
  plan.newBirds.forEach(index.add);
  const drafts = await sortOldestFirst(plan.newBirds, index);
  expect(drafts.map(({ bird }) => bird.ringNumber)).toEqual(['Z 1', 'A 1', 'B 1', 'C 1']);
});
