import fc from 'fast-check';

import { changed, removed } from '@/lib/loft/action';
import { plusDays } from '@/lib/time/day';
import { HOME_CALENDAR } from '@/test/support/fake-device-calendar';
import { BROOD_EVENTS, openLinkedLoft, openUnlinkedLoft } from '@/test/support/linked-calendar';
import { make } from '@/test/support/test-loft';

test('linking exports the entries from the first day of the previous month on', async () => {
  const { link, add, deviceCalendar } = await openUnlinkedLoft();
  await add('calendarEvent', { date: '2026-04-30', title: 'Too early' });
  await add('calendarEvent', { date: '2026-05-01', title: 'First day' });
  await add('show', { date: '2031-11-14', name: 'European show' });
  await link.linkCalendar(HOME_CALENDAR);
  expect(deviceCalendar.listSummaries()).toEqual([
    '2026-05-01 First day',
    ...BROOD_EVENTS,
    '2031-11-14 European show',
  ]);
});

test('user text reaches the device calendar unchanged', async () => {
  const { link, add, deviceCalendar } = await openLinkedLoft();
  await add('show', { date: '2026-11-14', name: '=A & B <Süd> {{x}}', place: 'Halle "3"; $t(x)' });
  await link.refreshLink();
  expect(deviceCalendar.events.at(-1)).toMatchObject({
    title: '=A & B <Süd> {{x}}',
    location: 'Halle "3"; $t(x)',
  });
});

test('a refresh without changes writes neither events nor storage', async () => {
  const { link, add, cock, deviceCalendar, storage } = await openLinkedLoft();
  await add('showResult', { birdId: cock.id, date: '2026-11-14', showName: 'Выставка 100 %' });
  await link.refreshLink();
  const storageWriteCount = storage.writes;
  await link.refreshLink();
  expect([deviceCalendar.writeCount, storage.writes]).toEqual([3, storageWriteCount]);
});

test('a changed hatch date moves the existing events', async () => {
  const { link, run, brood, deviceCalendar } = await openLinkedLoft();
  await run(() => [changed(brood, { expectedHatch: '2027-01-02' })]);
  await link.refreshLink();
  expect(deviceCalendar.events).toMatchObject([
    { id: 'event-0', date: '2027-01-02' },
    { id: 'event-1', date: '2027-01-09' },
  ]);
});

test('a change of language retitles the events', async () => {
  const { restartLink, deviceCalendar } = await openLinkedLoft();
  await (await restartLink('de')).refreshLink();
  expect(deviceCalendar.listSummaries()).toEqual([
    '2026-05-19 Schlupf erwartet: Zelle 1',
    '2026-05-26 Beringungstag: Zelle 1',
  ]);
});

test('an update keeps the notes that the user added to an event', async () => {
  const { link, run, brood, deviceCalendar } = await openLinkedLoft();
  deviceCalendar.events[0].notes = `Check twice<br>${deviceCalendar.events[0].notes}<br>`;
  await run(() => [changed(brood, { expectedHatch: '2026-05-20' })]);
  await link.refreshLink();
  expect(deviceCalendar.events[0]).toMatchObject({
    date: '2026-05-20',
    notes: expect.stringContaining('Check twice'),
  });
});

test('a brood deleted years after its export takes its events with it', async () => {
  const { link, run, brood, world, deviceCalendar } = await openLinkedLoft();
  world.now = new Date('2030-06-01T12:00:00');
  await link.refreshLink();
  await run(() => [removed(brood)]);
  await link.refreshLink();
  expect(deviceCalendar.events).toEqual([]);
});

test('past years without changes are not searched', async () => {
  const { link, world, deviceCalendar } = await openLinkedLoft();
  world.now = new Date('2030-06-01T12:00:00');
  deviceCalendar.listedYears = [];
  await link.refreshLink();
  expect(deviceCalendar.listedYears).toEqual([2030]);
});

test('an undone import removes its events although it leaves no tombstones', async () => {
  const { link, store, deviceCalendar } = await openLinkedLoft();
  const event = make('calendarEvent', { date: '2026-07-01', title: 'Imported' });
  const saved = await store.commit(() => [event], { imported: 'stamped' });
  await link.refreshLink();
  expect(deviceCalendar.events).toHaveLength(3);
  await store.undo(saved);
  await link.refreshLink();
  expect(deviceCalendar.listSummaries()).toEqual(BROOD_EVENTS);
});

test('an event created just before a crash is removed if its record then vanishes', async () => {
  const { link, restartLink, store, deviceCalendar } = await openLinkedLoft();
  const event = make('calendarEvent', { date: '2026-07-01', title: 'Imported' });
  const saved = await store.commit(() => [event], { imported: 'stamped' });
  deviceCalendar.loseReplyAfter(0);
  await link.refreshLink();
  await store.undo(saved);
  await (await restartLink()).refreshLink();
  expect(deviceCalendar.listSummaries()).toEqual(BROOD_EVENTS);
});

test('an event deleted outside the app is created again', async () => {
  const { link, deviceCalendar } = await openLinkedLoft();
  deviceCalendar.events.pop();
  await link.refreshLink();
  expect(deviceCalendar.listSummaries()).toEqual(BROOD_EVENTS);
});

test('a duplicate that a second phone wrote concurrently is removed', async () => {
  const { link, deviceCalendar } = await openLinkedLoft();
  deviceCalendar.events.push({ ...deviceCalendar.events[0], id: 'from-second-phone' });
  await link.refreshLink();
  expect(deviceCalendar.listSummaries()).toEqual(BROOD_EVENTS);
});

test('the events of another loft in a shared calendar are kept', async () => {
  const { link, deviceCalendar } = await openLinkedLoft();
  await openLinkedLoft(deviceCalendar);
  await link.refreshLink();
  expect(deviceCalendar.events).toHaveLength(4);
});

test('after any edits and interrupted updates, one refresh makes the calendar equal to the loft', async () => {
  const step = fc.record({
    eventId: fc.constantFrom('a', 'b', 'c'),
    date: fc.nat(1200).map((offset) => plusDays('2026-05-01', offset)),
    deleted: fc.boolean(),
    fault: fc.constantFrom('none', 'noRefresh', 'calendar', 'storage'),
    successfulWriteCount: fc.nat(1),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 10 }), async (steps) => {
    const { restartLink, run, loft, storage, deviceCalendar } = await openLinkedLoft();
    for (const { eventId, date, deleted, fault, successfulWriteCount } of steps) {
      await run(() => [{ ...make('calendarEvent', { date, title: eventId }, eventId), deleted }]);
      if (fault === 'calendar') deviceCalendar.loseReplyAfter(successfulWriteCount);
      if (fault === 'storage') storage.failAfter(successfulWriteCount, 'crash');
      if (fault !== 'noRefresh') await (await restartLink()).refreshLink();
      deviceCalendar.loseReplyAfter(Infinity);
      storage.failAfter(Infinity);
    }
    await (await restartLink()).refreshLink();
    const userEvents = loft.all('calendarEvent').map(({ date, title }) => `${date} ${title}`);
    expect(deviceCalendar.listSummaries()).toEqual([...BROOD_EVENTS, ...userEvents].sort());
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
