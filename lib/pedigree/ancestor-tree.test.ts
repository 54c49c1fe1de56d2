import { loftOf } from '@/lib/loft/tables';
import { makePedigree } from '@/test/support/test-pedigree';

import { buildAncestorTree } from './ancestor-tree';

function buildTree(birds) {
  const loft = loftOf(birds);
  return buildAncestorTree(loft, loft.get('bird', 'X'));
}

test('has a slot for each of 30 ancestors, known or not', () => {
  expect(buildTree(makePedigree('X')).generations.map((slots) => slots.length)).toEqual([2, 4, 8, 16]);
});

test('puts a shared father into both grandfather slots, with one marker', () => {
  const [, grandparents] = buildTree(makePedigree('X=S+d S=G+b d=G+c')).generations;
  expect(grandparents.map(({ id, marker }) => `${id}${marker ?? ''}`)).toEqual(['GA', 'b', 'GA', 'c']);
});

test('keeps the id of a deleted parent', () => {
  const birds = makePedigree('X=S+d').map((bird) => ({ ...bird, deleted: bird.id === 'S' }));
  expect(buildTree(birds).generations[0][0]).toEqual({ id: 'S', sex: 'cock' });
});

test('shows a cycle as repeated ancestors', () => {
  expect(buildTree(makePedigree('X=S+? S=X+?')).repeated).toEqual([
    { id: 'S', count: 2, marker: 'A' },
    { id: 'X', count: 2, marker: 'B' },
  ]);
});
