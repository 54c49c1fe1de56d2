/** @jest-environment ./test/support/time-zone-environment.js */
import { range } from 'es-toolkit';

import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { dayOf, plusDays } from '@/lib/time/day';
import { makeBrood, makePairInBox } from '@/test/support/breeding-loft';

import { planReminders } from './reminders';

const IOS_PENDING_LIMIT = 64;

function makeNest(code, layDate, fields) {
  const { pair, records } = makePairInBox(code);
  return [...records, makeBrood(pair, layDate, fields)];
}

const planAtEight = (records, now, language = 'en') =>
  planReminders(loftOf(records), new Date(now), 8, wordingIn(language));
const findBody = (reminders, day) => reminders.find(({ triggerAt }) => dayOf(triggerAt) === day)?.body;

beforeAll(() => setTimeZone('Europe/Berlin'));

test('the first reminder of a new brood is on its candling day', async () => {
  const [first] = await planAtEight(makeNest('4', '2026-05-01'), '2026-05-01T12:00');
  expect(first).toEqual({
    id: 'tasks-2026-05-08',
    triggerAt: new Date('2026-05-08T08:00'),
    title: 'Today in the loft',
    body: 'Candle 2 eggs: Box 4',
  });
});

test('a reminder lists ringing first, in the requested language', async () => {
  const records = [...makeNest('2', '2026-05-19'), ...makeNest('4', '2026-05-01', { hatched: 2 })];
  const reminders = await planAtEight(records, '2026-05-20T12:00', 'de');
  expect(findBody(reminders, '2026-05-26')).toBe('2 Küken beringen: Zelle 4\n2 Eier schieren: Zelle 2');
});

test('the ringing day is announced even if the hatch was never recorded', async () => {
  const reminders = await planAtEight(makeNest('4', '2026-05-01'), '2026-05-01T12:00');
  expect(findBody(reminders, '2026-05-26')).toContain('Ringing day, if the chicks have hatched: Box 4');
});

test('a line names the first four boxes in order and counts all eggs', async () => {
  const records = ['10', '9', '3', '2', '1'].flatMap((code) => makeNest(code, '2026-05-01'));
  const [first] = await planAtEight(records, '2026-05-01T12:00');
  expect(first.body).toBe('Candle 10 eggs: Box 1, Box 2, Box 3, Box 9 …');
});

test.each([
  ['2026-05-08T07:59', '2026-05-08'],
  ['2026-05-08T08:00', '2026-05-09'],
])('at %s the next reminder is on %s', async (now, expectedDay) => {
  const [first] = await planAtEight(makeNest('4', '2026-05-01'), now);
  expect(dayOf(first.triggerAt)).toBe(expectedDay);
});

test('reminders stay at 8:00 local time across the autumn clock change', async () => {
  const reminders = await planAtEight(makeNest('4', '2026-10-10'), '2026-10-23T12:00');
  expect(reminders.slice(0, 2).map(({ triggerAt }) => triggerAt.toISOString())).toEqual([
    '2026-10-24T06:00:00.000Z',
    '2026-10-25T07:00:00.000Z',
  ]);
});

test('a weaned brood causes no reminder', async () => {
  const records = makeNest('4', '2026-05-01', { hatched: 2, weanedOn: '2026-06-12' });
  expect(await planAtEight(records, '2026-06-12T12:00')).toEqual([]);
});

test('a loft with work on more than 64 consecutive days stays within the iOS limit', async () => {
  const records = range(-30, 40, 5).flatMap((offset) =>
    makeNest(String(offset), plusDays('2026-05-01', offset), { hatched: 2 }),
  );
  const reminders = await planAtEight(records, '2026-05-01T06:00');
  expect(reminders.length).toBeGreaterThan(50);
  expect(reminders.length).toBeLessThanOrEqual(IOS_PENDING_LIMIT);
});
