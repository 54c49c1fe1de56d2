import { removed } from '@/lib/loft/action';
import { HOME_CALENDAR } from '@/test/support/fake-device-calendar';
import { BROOD_EVENTS, openLinkedLoft, openUnlinkedLoft } from '@/test/support/linked-calendar';

const getProblem = (link) => link.state.getState().problem;

describe('linking', () => {
  test('needs no Full Access', async () => {
    const { link, world, deviceCalendar } = await openUnlinkedLoft();
    world.canEdit = false;
    await link.linkCalendar(HOME_CALENDAR);
    expect(deviceCalendar.listSummaries()).toEqual(BROOD_EVENTS);
  });

  test('changes only the device store, so nothing of it is exported or synced', async () => {
    const { link, storage } = await openUnlinkedLoft();
    const valuesBefore = new Map(storage.values);
    await link.linkCalendar(HOME_CALENDAR);
    const changedKeys = [...storage.values.keys()].filter(
      (key) => storage.values.get(key) !== valuesBefore.get(key),
    );
    expect(changedKeys).toEqual(['device/calendarLink']);
  });

  test('twice at once creates no duplicates', async () => {
    const { link, deviceCalendar } = await openUnlinkedLoft();
    await Promise.all([link.linkCalendar(HOME_CALENDAR), link.linkCalendar(HOME_CALENDAR)]);
    expect(deviceCalendar.writeCount).toBe(2);
  });

  test('again adopts the events that were kept on unlinking', async () => {
    const { link, deviceCalendar } = await openLinkedLoft();
    await link.unlinkCalendar({ shouldRemoveEvents: false });
    await link.linkCalendar(HOME_CALENDAR);
    expect(deviceCalendar.writeCount).toBe(2);
  });

  test('resumes without duplicates after a crash right after an event was created', async () => {
    const { link, restartLink, deviceCalendar } = await openUnlinkedLoft();
    deviceCalendar.loseReplyAfter(0);
    await link.linkCalendar(HOME_CALENDAR);
    expect(deviceCalendar.events).toHaveLength(1);
    await (await restartLink()).refreshLink();
    expect(deviceCalendar.listSummaries()).toEqual(BROOD_EVENTS);
  });

  test('reports progress after each event', async () => {
    const { link } = await openUnlinkedLoft();
    const onProgress = jest.fn();
    await link.linkCalendar(HOME_CALENDAR, onProgress);
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

describe('problems', () => {
  test('a refused permission yields no calendars', async () => {
    const { link, deviceCalendar } = await openUnlinkedLoft();
    deviceCalendar.isGranted = false;
    expect(await link.requestCalendars()).toEqual([]);
    expect(getProblem(link)).toBe('permissionDenied');
  });

  test('a refusal is cleared once the permission is granted in the system settings', async () => {
    const { link, deviceCalendar } = await openUnlinkedLoft();
    deviceCalendar.isGranted = false;
    await link.requestCalendars();
    deviceCalendar.isGranted = true;
    await link.refreshLink();
    expect(getProblem(link)).toBeUndefined();
  });

  test('a permission revoked after linking is reported', async () => {
    const { link, deviceCalendar } = await openLinkedLoft();
    deviceCalendar.isGranted = false;
    await link.refreshLink();
    expect(getProblem(link)).toBe('permissionDenied');
  });

  test('a device without a writable calendar is reported', async () => {
    const { link, deviceCalendar } = await openUnlinkedLoft();
    deviceCalendar.calendars = [];
    await link.requestCalendars();
    expect(getProblem(link)).toBe('noWritableCalendar');
  });

  test('a calendar deleted outside the app is reported and not written to', async () => {
    const { link, deviceCalendar } = await openLinkedLoft();
    Object.assign(deviceCalendar, { calendars: [], events: [] });
    await link.refreshLink();
    expect([getProblem(link), deviceCalendar.events]).toEqual(['calendarMissing', []]);
  });

  test('another calendar that has the linked id on a new phone is not written to', async () => {
    const { link, deviceCalendar } = await openLinkedLoft();
    Object.assign(deviceCalendar, { calendars: [{ ...HOME_CALENDAR, title: 'Work' }], events: [] });
    await link.refreshLink();
    expect([getProblem(link), deviceCalendar.events]).toEqual(['calendarMissing', []]);
  });

  test('a failed write is reported until a refresh succeeds', async () => {
    const { link, deviceCalendar } = await openUnlinkedLoft();
    deviceCalendar.loseReplyAfter(1);
    await link.linkCalendar(HOME_CALENDAR);
    expect(getProblem(link)).toBe('updateFailed');
    await link.refreshLink();
    expect(getProblem(link)).toBeUndefined();
  });

  test('no event is removed while the store is damaged', async () => {
    const { link, store, run, brood, deviceCalendar } = await openLinkedLoft();
    await run(() => [removed(brood)]);
    store.state.setState({ damage: ['unreadable shard'] });
    await link.refreshLink();
    expect(deviceCalendar.listSummaries()).toEqual(BROOD_EVENTS);
  });
});

describe('unlinking', () => {
  test('with removal deletes the exported events of all years and no others', async () => {
    const { link, add, world, deviceCalendar } = await openLinkedLoft();
    await add('show', { date: '2033-11-14', name: 'European show' });
    await link.refreshLink();
    deviceCalendar.events.push({
      id: 'private',
      date: '2026-05-19',
      title: 'Dentist',
      location: '',
      notes: '',
    });
    world.now = new Date('2030-06-01T12:00:00');
    await link.unlinkCalendar({ shouldRemoveEvents: true });
    expect(deviceCalendar.listSummaries()).toEqual(['2026-05-19 Dentist']);
  });

  test('without removal leaves the events and stops updating them', async () => {
    const { link, run, brood, deviceCalendar } = await openLinkedLoft();
    await link.unlinkCalendar({ shouldRemoveEvents: false });
    await run(() => [removed(brood)]);
    await link.refreshLink();
    expect(deviceCalendar.listSummaries()).toEqual(BROOD_EVENTS);
  });

  test('keeps the link if the events cannot be removed', async () => {
    const { link, storage, deviceCalendar } = await openLinkedLoft();
    deviceCalendar.isGranted = false;
    await expect(link.unlinkCalendar({ shouldRemoveEvents: true })).rejects.toThrow(
      'calendar.link.cannotRemove',
    );
    expect(storage.values.has('device/calendarLink')).toBe(true);
  });

  test('succeeds if the calendar no longer exists', async () => {
    const { link, storage, deviceCalendar } = await openLinkedLoft();
    deviceCalendar.calendars = [];
    await link.unlinkCalendar({ shouldRemoveEvents: true });
    expect(storage.values.has('device/calendarLink')).toBe(false);
  });
});
