import { loftOf } from '@/lib/loft/tables';
import { makePedigree } from '@/test/support/test-pedigree';

import { getPedigree } from './pedigree';
import { findRelationship } from './relationship';
import { runTaskSync } from './task';

test.each([
  ['parent', 'X=A+y', 1 / 4],
  ['child', 'y=X+b', 1 / 4],
  ['fullSibling', 'X=A+b y=A+b', 1 / 4],
  ['halfSibling', 'X=A+? y=A+?', 1 / 8],
  ['grandparent', 'X=A+? A=B+y', 1 / 8],
  ['grandchild', 'y=A+? A=X+b', 1 / 8],
  ['parentSibling', 'X=A+? A=G+h y=G+h', 1 / 8],
  ['siblingChild', 'y=A+? A=G+h X=G+h', 1 / 8],
  ['doubleCousin', 'X=A+b y=C+d A=G+h C=G+h b=K+l d=K+l', 1 / 8],
  ['greatGrandparent', 'X=A+? A=B+? B=C+y', 1 / 16],
  ['greatGrandchild', 'y=A+? A=B+? B=X+c', 1 / 16],
  ['parentHalfSibling', 'X=A+? A=G+h y=G+k', 1 / 16],
  ['halfSiblingChild', 'y=A+? A=G+h X=G+k', 1 / 16],
  ['cousin', 'X=A+? y=B+? A=G+h B=G+h', 1 / 16],
  ['halfCousin', 'X=A+? y=B+? A=G+h B=G+k', 1 / 32],
  ['parentCousin', 'X=C+? C=A+? y=B+? A=G+h B=G+h', 1 / 32],
  ['cousinChild', 'y=C+? C=A+? X=B+? A=G+h B=G+h', 1 / 32],
  ['secondCousin', 'X=C+? y=D+? C=A+? D=B+? A=G+h B=G+h', 1 / 64],
  ['distant', 'X=C+? y=D+? C=A+? D=B+? A=G+h B=G+k', 1 / 128],
  ['none', 'X=A+b y=C+d', 0],
])('finds the relationship %s in %s', (relationship, notation, kinship) => {
  const loft = loftOf(makePedigree(notation));
  const { coefficient } = runTaskSync(getPedigree(loft).analyzeMating({ fatherId: 'X', motherId: 'y' }));
  expect([findRelationship(loft, 'X', 'y', coefficient), coefficient]).toEqual([relationship, kinship]);
});
