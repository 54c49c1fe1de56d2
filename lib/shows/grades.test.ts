import { wordingIn } from '@/lib/text/wording';
import { createResult } from '@/test/support/entry-records';
import { makeBird } from '@/test/support/test-loft';

import { suggestClassName } from './classes';
import { parseGermanScore } from './german-scale';
import { formatGradeWithAward, selectBestResult } from './grades';
import { summariseResults } from './results';

const bird = makeBird('AB 1', { sex: 'hen', ringYear: 2025 });
const createResults = (...fieldSets) => fieldSets.map((fields) => createResult(bird, fields));

test.each([
  ['v', undefined, { grade: 'v', points: 97 }],
  ['HV96', undefined, { grade: 'hv', points: 96 }],
  ['Sehr gut', 94, { grade: 'sg', points: 94 }],
  ['sg', undefined, { grade: 'sg', points: undefined }],
  ['', 91, { grade: 'g', points: 91 }],
  ['90', undefined, { grade: 'b', points: 90 }],
  ['o. b.', undefined, { grade: 'o.B.', points: 0 }],
  ['', 0, undefined],
  ['', 95.5, undefined],
  ['U', 97, undefined],
  ['sg 95', 94, undefined],
  ['1st', undefined, undefined],
  ['Champion', 96, undefined],
])('the grade %j with %s points is the German score %j', (grade, points, expected) => {
  expect(parseGermanScore(grade, points)).toEqual(expected);
});

test.each([
  [{ grade: 'hv' }, { grade: 'sg', points: 95, award: 'E' }],
  [{ grade: 'sg' }, { points: 92 }],
  [{ points: 94 }, { grade: 'sg' }],
  [{ points: 96, award: 'E' }, { points: 96 }],
  [{ grade: '2nd' }, { grade: '10th' }],
  [{ grade: 'HS' }, { grade: 'G' }],
  [{ grade: 'Commended' }, { grade: 'u', points: 0 }],
  [{ points: 95, date: '2025-12-01' }, { points: 95 }],
])('%j ranks above %j', (betterFields, worseFields) => {
  const [better, worse] = createResults(betterFields, worseFields);
  expect(selectBestResult([worse, better])).toBe(better);
  expect(selectBestResult([better, worse])).toBe(better);
});

test('a bird that is only entered has no best result', () => {
  expect(selectBestResult(createResults({}))).toBeUndefined();
});

test.each([
  [{ grade: 'HV', award: 'E' }, 'hv 96 E'],
  [{ grade: 'hv 96', points: 96 }, 'hv 96'],
  [{ grade: 'u', points: 0 }, 'u'],
  [{ points: 0 }, '0'],
  [{ grade: 'ZG', points: 93.5 }, 'ZG 93,5'],
  [{ award: 'Best in Show' }, 'Best in Show'],
])('%j reads %j in German', (fields, expected) => {
  expect(formatGradeWithAward(createResult(bird, fields), wordingIn('de'))).toBe(expected);
});

test('the mean excludes results with 0 or unknown points', () => {
  const results = createResults(
    { grade: 'hv' },
    { points: 93 },
    { grade: 'u', points: 0 },
    { grade: 'sg' },
    {},
  );
  expect(summariseResults(results).meanPoints).toBe(94.5);
});

test.each([
  ['2025-11-08', '0,1 jung'],
  ['2026-01-10', '0,1 jung'],
  ['2026-10-17', '0,1 alt'],
])('at a show on %s a hen of 2025 is in the class %s', (date, expected) => {
  expect(suggestClassName(bird, date, wordingIn('de'))).toBe(expected);
});
