import { deleteBird } from '@/lib/birds/actions';
import { deleteBrood } from '@/lib/breeding/broods';
import { youngOfBrood } from '@/lib/loft/relations';
import { saveDeparture } from '@/lib/movements/actions';
import { deleteShow } from '@/lib/shows/actions';
import { createSyncedPair } from '@/test/cloud/support/test-network';
import { makeBrood, makePairInBox } from '@/test/support/breeding-loft';
import { createLinkedResult } from '@/test/support/entry-records';
import { make, makeBird } from '@/test/support/test-loft';

import { restoreFields } from './conflicts';

const BIRD = makeBird('A 1');
const getBird = (device) => device.loft.get('bird', BIRD.id);

const patchRecord = (id, fields) => (loft) => [{ ...loft.stored(id), ...fields }];
const commitWithConsent = (device, action) => device.store.commit(action, { agreed: () => true });

/** The phone commits offline, the tablet commits `tabletDelayMs` later, and then the phone reconnects. */
async function commitConcurrently(records, phoneAction, tabletAction, tabletDelayMs = 1000) {
  const { network, phone, tablet } = await createSyncedPair(records);
  phone.isOnline = false;
  phone.timeMs += 60_000;
  tablet.timeMs = phone.timeMs + tabletDelayMs;
  await commitWithConsent(phone, phoneAction);
  await network.runUntilIdle(commitWithConsent(tablet, tabletAction));
  await network.reconnectDevices(phone);
  return { network, phone, tablet, conflict: phone.state.conflicts[0] };
}

const editConcurrently = (phoneFields, tabletFields, tabletDelayMs = 1000) =>
  commitConcurrently(
    [BIRD],
    patchRecord(BIRD.id, phoneFields),
    patchRecord(BIRD.id, tabletFields),
    tabletDelayMs,
  );

test.each([
  ['earlier', 1000, 'tablet', 'phone'],
  ['later', -1000, 'phone', 'tablet'],
  ['simultaneous', 0, 'tablet', 'phone'],
])(
  'an offline edit that is %s ends the same on both devices, and the loser is kept',
  async (_name, delayMs, winner, loser) => {
    const { phone, tablet } = await editConcurrently({ notes: 'phone' }, { notes: 'tablet' }, delayMs);
    expect([getBird(phone).notes, getBird(tablet).notes]).toEqual([winner, winner]);
    expect(phone.state.conflicts).toMatchObject([{ losingVersion: { notes: loser } }]);
  },
);

test('an upload that races with another device keeps the overwritten version', async () => {
  const { network, phone, tablet } = await createSyncedPair([BIRD]);
  tablet.timeMs += 1000;
  await phone.editRecord(BIRD.id, { notes: 'phone' });
  await tablet.editRecord(BIRD.id, { marked: true });
  await network.runUntilIdle();
  expect(tablet.state.conflicts).toMatchObject([{ losingVersion: { notes: 'phone' } }]);
});

test('restoring overwritten notes keeps the mark from the other device', async () => {
  const { network, phone, tablet } = await editConcurrently({ notes: 'Limps' }, { marked: true });
  await network.runUntilIdle(phone.store.commit(restoreFields(phone.state.conflicts[0], ['notes'])));
  expect(getBird(tablet)).toMatchObject({ notes: 'Limps', marked: true });
});

test('an edit that lost to a deletion can be restored', async () => {
  const { network, phone, tablet } = await editConcurrently({ notes: 'Limps' }, { deleted: true });
  await network.runUntilIdle(phone.store.commit(restoreFields(phone.state.conflicts[0], ['deleted'])));
  expect(getBird(tablet).notes).toBe('Limps');
});

test('an old backup restored on a new phone does not overwrite later edits when it joins', async () => {
  const { network, phone } = await createSyncedPair([BIRD]);
  const backedUpBird = getBird(phone);
  await network.runUntilIdle(phone.editRecord(BIRD.id, { notes: 'Limps' }));
  const newPhone = await network.addDevice();
  newPhone.timeMs += 60_000;
  await newPhone.store.commit(() => [backedUpBird], { imported: 'stamped' });
  await network.runUntilIdle(newPhone.sync.joinAccount(await phone.readCode()));
  expect(getBird(phone).notes).toBe('Limps');
});

test('coupled fields are offered as one group', async () => {
  const { phone } = await editConcurrently({ greyed: true, greyedAt: '2026-05-01' }, { marked: true });
  expect(phone.listProblems()[0].edit.groups).toEqual([['marked'], ['greyed', 'greyedAt']]);
});

test('a conflict survives a restart', async () => {
  const { phone } = await editConcurrently({ notes: 'Limps' }, { marked: true });
  await phone.restart();
  expect(phone.listProblems()).toHaveLength(1);
});

test('a dismissed conflict does not return after a restart', async () => {
  const { network, phone } = await editConcurrently({ notes: 'Limps' }, { marked: true });
  await phone.sync.dismissConflicts([phone.state.conflicts[0].id]);
  await network.runUntilIdle(phone.restart());
  expect(phone.listProblems()).toEqual([]);
});

describe('keeping a record that the other device deleted', () => {
  const photo = make('photo', { birdId: BIRD.id, localUri: 'photos/1.jpg', takenAt: '2026-05-01' });
  const editNotes = patchRecord(BIRD.id, { notes: 'Limps' });

  test.each([
    ['won', 1000, ['deleted']],
    ['lost', -1000, []],
  ])('restores the photos of a bird if the deletion %s', async (_name, delayMs, fields) => {
    const { phone, conflict } = await commitConcurrently(
      [BIRD, photo],
      editNotes,
      deleteBird(BIRD.id),
      delayMs,
    );
    await phone.store.commit(restoreFields(conflict, fields));
    expect(phone.loft.all('photo')).toHaveLength(1);
  });

  test('does not restore a photo that was deleted earlier', async () => {
    const records = [BIRD, { ...photo, deleted: true }];
    const { phone, conflict } = await commitConcurrently(records, editNotes, deleteBird(BIRD.id));
    await phone.store.commit(restoreFields(conflict, ['deleted']));
    expect(phone.loft.all('photo')).toEqual([]);
  });

  test('restores a brood with its young', async () => {
    const brood = makeBrood(makePairInBox('1').pair, '2026-05-01', { hatched: 1 });
    const records = [brood, { ...BIRD, broodId: brood.id }];
    const editBrood = patchRecord(brood.id, { notes: 'Strong chick' });
    const { phone, conflict } = await commitConcurrently(records, editBrood, deleteBrood(brood.id));
    await phone.store.commit(restoreFields(conflict, ['deleted']));
    expect(youngOfBrood(phone.loft, brood.id)).toHaveLength(1);
  });

  test('restores the results of a show', async () => {
    const show = make('show', { name: 'Club show', date: '2025-11-08' });
    const records = [BIRD, show, createLinkedResult(BIRD, show)];
    const editPlace = patchRecord(show.id, { place: 'Leipzig' });
    const { phone, conflict } = await commitConcurrently(records, editPlace, deleteShow(show.id));
    await phone.store.commit(restoreFields(conflict, ['deleted']));
    expect(phone.loft.all('showResult')).toHaveLength(1);
  });
});

describe('a sale that was booked on both devices', () => {
  const sellBird = (amountCents) =>
    saveDeparture(BIRD.id, { reason: 'sold', date: '2026-05-01', price: { amountCents, currency: 'EUR' } });
  const sellConcurrently = () => commitConcurrently([BIRD], sellBird(2500), sellBird(3000));

  test.each([
    ['current', [], 3000],
    ['overwritten', ['saleEntryId'], 2500],
  ])('counts once after the %s version is chosen', async (_name, fields, amountCents) => {
    const { phone, conflict } = await sellConcurrently();
    await commitWithConsent(phone, restoreFields(conflict, fields));
    expect(phone.loft.all('financeEntry')).toMatchObject([{ amountCents }]);
  });

  test('can keep both finance entries', async () => {
    const { phone, conflict } = await sellConcurrently();
    const { question } = await phone.store.commit(restoreFields(conflict, [])).catch((error) => error);
    await phone.store.commit(question.instead.action);
    expect(phone.loft.all('financeEntry')).toHaveLength(2);
  });

  test('cannot be settled by dismissing it', async () => {
    const { phone } = await sellConcurrently();
    expect(phone.listProblems()[0].edit.hasDependents).toBe(true);
  });
});

describe('there is no conflict', () => {
  test('between identical edits', async () => {
    const { phone } = await editConcurrently({ marked: true }, { marked: true });
    expect(phone.state.conflicts).toEqual([]);
  });

  test('with an own write whose reply was lost', async () => {
    const { network, phone } = await createSyncedPair([BIRD]);
    phone.failOnce('writeDocuments', 'lostReply');
    await network.runUntilIdle(phone.editRecord(BIRD.id, { notes: 'first' }));
    await phone.editRecord(BIRD.id, { notes: 'second' });
    await network.runUntilIdle(phone.restart());
    expect(phone.state).toMatchObject({ conflicts: [], unsentCount: 0 });
  });

  test('with an unedited version from an old export', async () => {
    const { network, phone } = await createSyncedPair([BIRD]);
    const newPhone = await network.addDevice();
    await newPhone.store.commit(() => [getBird(phone)], { imported: 'asFiled' });
    await network.runUntilIdle(phone.editRecord(BIRD.id, { marked: true }));
    await network.runUntilIdle(newPhone.sync.joinAccount(await phone.readCode()));
    expect(newPhone.state.conflicts).toEqual([]);
  });
});
