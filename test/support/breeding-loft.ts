import { expectedHatchFor } from '@/lib/breeding/nest';
import type { FieldsOf, Pair } from '@/lib/records';

import { make, makeBird, openTestLoft } from './test-loft';

/** Cock `C <code>` and hen `H <code>`, paired for 2026 in box `code`. */
export function makePairInBox(code: string) {
  const cock = makeBird(`C ${code}`, { sex: 'cock', breedId: 'show-homer' });
  const hen = makeBird(`H ${code}`, { sex: 'hen', breedId: 'show-homer' });
  const box = make('nestBox', { code });
  const pair = make('pair', {
    cockId: cock.id,
    henId: hen.id,
    nestBoxId: box.id,
    season: 2026,
    startedOn: '2026-02-01',
  });
  return { cock, hen, box, pair, records: [cock, hen, box, pair] };
}

export const makeBrood = (pair: Pair, layDate: string, fields: Partial<FieldsOf<'brood'>> = {}) =>
  make('brood', {
    pairId: pair.id,
    season: pair.season,
    layDate,
    expectedHatch: expectedHatchFor(layDate),
    eggs: 2,
    ...fields,
  });

/** A test loft with one pair in box 1 and its brood of 2026-05-01. */
export async function openBreedingLoft(broodFields: Partial<FieldsOf<'brood'>> = {}) {
  const testLoft = await openTestLoft();
  const { records, ...pairInBox } = makePairInBox('1');
  const brood = makeBrood(pairInBox.pair, '2026-05-01', broodFields);
  await testLoft.run(() => [...records, brood]);
  return { ...testLoft, ...pairInBox, brood };
}
