/** @jest-environment ./test/support/time-zone-environment.js */
import { moveToFosters } from '@/lib/breeding/broods';
import { removed } from '@/lib/loft/action';
import { savePreferences } from '@/lib/loft/owner';
import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { makeBrood, makePairInBox, openBreedingLoft } from '@/test/support/breeding-loft';
import { make, makeBird } from '@/test/support/test-loft';

import { findEntry, getEntryId, listEntries, listEntryDays, summarizeDay } from './entries';
import { formatEntryDetail, formatEntryTitle } from './labels';

const listAllEntries = (loft) => listEntryDays(loft, '1900-01-01').flatMap((day) => listEntries(loft, day));
const listTitles = (loft, language = 'en') =>
  listAllEntries(loft).map((entry) => `${entry.date} ${formatEntryTitle(loft, entry, wordingIn(language))}`);

describe('a brood', () => {
  test('has an expected hatch and a ringing day 7 days later', async () => {
    const { loft } = await openBreedingLoft();
    expect(listTitles(loft)).toEqual(['2026-05-19 Expected hatch: Box 1', '2026-05-26 Ringing day: Box 1']);
  });

  test('is titled in the requested language', async () => {
    const { loft } = await openBreedingLoft();
    expect(listTitles(loft, 'de')).toEqual([
      '2026-05-19 Schlupf erwartet: Zelle 1',
      '2026-05-26 Beringungstag: Zelle 1',
    ]);
  });

  test.each(['Europe/Berlin', 'America/Los_Angeles'])(
    'laid on 2026-10-10 hatches on 28 October in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const { pair, records } = makePairInBox('1');
      const loft = loftOf([...records, makeBrood(pair, '2026-10-10')]);
      expect(listTitles(loft)).toEqual(['2026-10-28 Expected hatch: Box 1', '2026-11-04 Ringing day: Box 1']);
    },
  );

  test('moves both entries to the actual hatch date', async () => {
    const { loft } = await openBreedingLoft({ hatched: 2, hatchedOn: '2026-05-21' });
    expect(listTitles(loft)).toEqual(['2026-05-21 Hatched: Box 1', '2026-05-28 Ringing day: Box 1']);
  });

  test('follows the ringing day preference', async () => {
    const { loft, run } = await openBreedingLoft();
    await run(savePreferences({ ringingDay: 13 }));
    expect(listTitles(loft)[1]).toBe('2026-06-01 Ringing day: Box 1');
  });

  test('has no entries once all eggs are lost', async () => {
    const { loft } = await openBreedingLoft({ lostEggs: ['clear', 'broken'] });
    expect(listTitles(loft)).toEqual([]);
  });

  test('has no ringing day once all chicks have died', async () => {
    const { loft } = await openBreedingLoft({ hatched: 2, died: 2 });
    expect(listTitles(loft)).toEqual(['2026-05-19 Hatched: Box 1']);
  });

  test('names the foster box and the true parents', async () => {
    const { loft, run, brood } = await openBreedingLoft();
    const fosters = makePairInBox('9');
    await run(() => fosters.records);
    await run(moveToFosters(brood.id, fosters.pair.id));
    expect(listTitles(loft)[0]).toBe('2026-05-19 Expected hatch: Box 9');
    expect(formatEntryDetail(loft, listAllEntries(loft)[0], wordingIn('en'))).toBe(
      '2 eggs · C 1 × H 1 · with fosters',
    );
  });

  test('is still listed when its pair is missing', async () => {
    const { loft, run, pair } = await openBreedingLoft();
    await run(() => [removed(pair)]);
    expect(listTitles(loft)[0]).toBe('2026-05-19 Expected hatch: Pair unknown (deleted)');
  });
});

test('a day lists ringing before hatching, each in nest-box order', () => {
  const [box10, box9] = [makePairInBox('10'), makePairInBox('9')];
  const broods = [
    makeBrood(box10.pair, '2026-05-08'),
    makeBrood(box9.pair, '2026-05-08'),
    makeBrood(box10.pair, '2026-05-01'),
  ];
  const loft = loftOf([...box10.records, ...box9.records, ...broods]);
  expect(
    listEntries(loft, '2026-05-26').map((entry) => formatEntryTitle(loft, entry, wordingIn('en'))),
  ).toEqual(['Ringing day: Box 10', 'Expected hatch: Box 9', 'Expected hatch: Box 10']);
});

test('a day summary counts the entries and names each kind once', () => {
  const date = '2026-11-14';
  const loft = loftOf([
    make('calendarEvent', { date, title: 'A' }),
    make('calendarEvent', { date, title: 'B' }),
    make('show', { date, name: 'Club show' }),
  ]);
  expect(summarizeDay(loft, date)).toEqual({ date, kinds: ['show', 'event'], entryCount: 3 });
});

describe('a show', () => {
  const makeResult = (showId) =>
    make('showResult', { birdId: makeBird('A 1').id, showId, showName: 'Club show', date: '2026-11-14' });

  test('is one entry however many results it has', () => {
    const show = make('show', { name: 'Club show', date: '2026-11-14' });
    const loft = loftOf([show, makeResult(show.id), makeResult(show.id), makeResult(undefined)]);
    expect(listTitles(loft)).toEqual(['2026-11-14 Club show']);
  });

  test('is derived from results that have no show record', () => {
    expect(listTitles(loftOf([makeResult(undefined), makeResult(undefined)]))).toEqual([
      '2026-11-14 Club show',
    ]);
  });
});

test('a stored copy of a brood entry is not listed beside the derived one', async () => {
  const { loft, add, brood } = await openBreedingLoft();
  await add('calendarEvent', { date: '2026-05-19', title: 'Hatch', source: 'brood', refId: brood.id });
  expect(listEntries(loft, '2026-05-19')).toHaveLength(1);
});

test('every entry is found again by its id', async () => {
  const { loft, add, cock } = await openBreedingLoft();
  await add('show', { name: 'Club show', date: '2026-11-14' });
  await add('showResult', { birdId: cock.id, showName: 'Süd-Schau', date: '2026-12-05' });
  await add('calendarEvent', { title: 'Order rings', date: '2026-11-15' });
  const entries = listAllEntries(loft);
  expect(entries).toHaveLength(5);
  expect(entries.map((entry) => findEntry(loft, getEntryId(entry)))).toEqual(entries);
});
