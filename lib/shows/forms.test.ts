import { wordingIn } from '@/lib/text/wording';

import { createResultInput, resultFormSchema } from './forms';
import { completeScore } from './score-input';

const EMPTY_SCORE = { grade: '', points: '' };

/** Replaces the text of `field` one character at a time. */
function typeInto(initialScore, field, text) {
  let score = initialScore;
  for (let length = 1; length <= text.length; length++) {
    score = completeScore(score, { ...score, [field]: text.slice(0, length) });
  }
  return score;
}

const parseForm = (fields) =>
  resultFormSchema.safeParse({
    birdId: 'bird',
    showId: 'show',
    isGermanScale: true,
    ...EMPTY_SCORE,
    ...fields,
  });

test.each([
  ['hv', '96'],
  ['V', '97'],
  ['sg', ''],
  ['sg 94', '94'],
  ['hv 96 E', '96'],
  ['Best of breed', ''],
])('typing the grade %j leaves the points %j', (text, expected) => {
  expect(typeInto(EMPTY_SCORE, 'grade', text).points).toBe(expected);
});

test.each([
  ['97', 'v'],
  ['93', 'sg'],
  ['95,5', ''],
  ['80', ''],
])('typing the points %j leaves the grade %j', (text, expected) => {
  expect(typeInto(EMPTY_SCORE, 'points', text).grade).toBe(expected);
});

test('new points replace a German grade', () => {
  expect(typeInto({ grade: 'hv', points: '96' }, 'points', '94').grade).toBe('sg');
});

test('points do not replace a free-text grade', () => {
  expect(typeInto({ grade: 'Champion', points: '' }, 'points', '96').grade).toBe('Champion');
});

test('a grade keeps points that are within its range', () => {
  expect(typeInto({ grade: '', points: '95' }, 'grade', 'sg').points).toBe('95');
});

test('a result typed as on the card is saved as grade, points and award', () => {
  expect(parseForm({ grade: 'HV 96 E' }).data).toMatchObject({ grade: 'hv', points: 96, award: 'E' });
});

test('another scale is saved as typed', () => {
  expect(parseForm({ isGermanScale: false, grade: 'U', points: '96,5' }).data).toMatchObject({
    grade: 'U',
    points: 96.5,
  });
});

test.each([
  [{ grade: 'sg', points: '80' }, 'shows.errors.gradeMismatch'],
  [{ grade: 'hv 94' }, 'shows.errors.gradeMismatch'],
  [{ points: 'many' }, 'shows.errors.points'],
  [{ points: '-1' }, 'shows.errors.points'],
])('%j is refused with %s', (fields, key) => {
  expect(parseForm(fields).error.issues).toMatchObject([{ path: ['points'], params: { reason: { key } } }]);
});

test('a result on another scale opens with the German scale off', () => {
  expect(createResultInput({ grade: 'U', points: 97 }, true, wordingIn('en')).isGermanScale).toBe(false);
});
