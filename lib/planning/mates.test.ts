import { range } from 'es-toolkit';

import { loftOf } from '@/lib/loft/tables';
import { runTaskSync } from '@/lib/pedigree/task';
import { make } from '@/test/support/test-loft';
import { makePedigree } from '@/test/support/test-pedigree';

import { findColourPairings, MAX_LISTED_PAIRINGS } from './colour-search';
import { rankMates } from './mates';
import { getCoupleKey } from './pairing';

const TODAY = '2026-06-01';
const QUERY = { order: 'inbreeding', sameBreedOnly: true, unpairedOnly: false };
const BLUE = { colourId: 'blue-bar' };
const SILVER = { colourId: 'silver-bar' };

function rankFor(birdId, records, query = {}) {
  const loft = loftOf(records);
  return runTaskSync(rankMates(loft, loft.get('bird', birdId), { ...QUERY, ...query }, TODAY)).pairings;
}
const rankHenIds = (records, query) => rankFor('A', records, query).map(({ hen }) => hen.id);
const searchFlock = (records, colour) =>
  runTaskSync(findColourPairings(loftOf(records), { ...QUERY, order: 'colour', ...colour }, TODAY));

describe('rankMates', () => {
  test('puts the least related first and an ancestry cycle last', () => {
    expect(rankHenIds(makePedigree('A=F+m c=?+c s=F+m h=F+? u', { m: { greyed: true } }))).toEqual([
      'u',
      'h',
      's',
      'c',
    ]);
  });

  test('prefers the more complete pedigree at equal inbreeding', () => {
    const greyed = { greyed: true };
    expect(rankHenIds(makePedigree('A=F+m x y=G+n', { m: greyed, n: greyed }))).toEqual(['y', 'x']);
  });

  test('ranks cocks for a hen', () => {
    expect(rankFor('x', makePedigree('x=A+? B')).map(({ cock }) => cock.id)).toEqual(['B', 'A']);
  });

  test('lists only adults in the flock', () => {
    expect(
      rankHenIds(makePedigree('A x y z', { y: { greyed: true }, z: { hatchDate: '2026-04-01' } })),
    ).toEqual(['x']);
  });

  test('filters by breed', () => {
    expect(rankHenIds(makePedigree('A x y', { A: { breedId: 'lahore' }, x: { breedId: 'king' } }))).toEqual([
      'y',
    ]);
  });

  test('filters out paired birds on request', () => {
    const pair = make('pair', { cockId: 'B', henId: 'x', season: 2026, startedOn: TODAY });
    expect(rankHenIds([...makePedigree('A B x y'), pair], { unpairedOnly: true })).toEqual(['y']);
  });

  test('ranks by best grade, with birds that were never judged last', () => {
    const makeResult = (birdId, points) =>
      make('showResult', { birdId, points, showName: 'Club show', date: TODAY });
    const records = [
      ...makePedigree('A x y z'),
      makeResult('y', 94),
      makeResult('z', 92),
      makeResult('z', 96),
    ];
    expect(rankHenIds(records, { order: 'grade' })).toEqual(['z', 'y', 'x']);
  });

  test('ranks by the chance of a colour, with unpredictable mates last', () => {
    const pairings = rankFor('A', makePedigree('A x y z', { A: SILVER, y: BLUE, z: SILVER }), {
      order: 'colour',
      ...SILVER,
    });
    expect(pairings.map(({ hen, colourChance }) => [hen.id, colourChance?.overall])).toEqual([
      ['z', expect.closeTo(1)],
      ['y', expect.closeTo(0.5)],
      ['x', undefined],
    ]);
  });
});

describe('findColourPairings', () => {
  test('finds a cock that carries the colour from his mother, and omits one that does not', () => {
    const records = makePedigree('A=?+m B x', { A: BLUE, B: BLUE, x: BLUE, m: { ...SILVER, greyed: true } });
    const { pairings } = searchFlock(records, SILVER);
    expect(pairings.map((pairing) => [getCoupleKey(pairing), pairing.colourChance.overall])).toEqual([
      ['A x', expect.closeTo(0.25)],
    ]);
  });

  test('truncates the list and counts all pairings', () => {
    const ids = range(15).flatMap((index) => [`C${index}`, `h${index}`]);
    const { pairings, totalCount } = searchFlock(
      makePedigree(ids.join(' ')).map((bird) => ({ ...bird, ...BLUE })),
      BLUE,
    );
    expect([pairings.length, totalCount]).toEqual([MAX_LISTED_PAIRINGS, 225]);
  });
});
