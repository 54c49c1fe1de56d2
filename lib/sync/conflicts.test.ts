import { createSyncedPair } from '@/test/cloud/support/test-network';
import { makeBird } from '@/test/support/test-loft';

import { restoreFields } from './conflicts';

const BIRD = makeBird('A 1');
const getBird = (device) => device.loft.get('bird', BIRD.id);

/** The phone edits offline, the tablet edits `tabletDelayMs` later, and then the phone reconnects. */
async function editConcurrently(phoneFields, tabletFields, tabletDelayMs = 1000) {
  const { network, phone, tablet } = await createSyncedPair([BIRD]);
  phone.isOnline = false;
  phone.timeMs += 60_000;
  tablet.timeMs = phone.timeMs + tabletDelayMs;
  await phone.editRecord(BIRD.id, phoneFields);
  await network.runUntilIdle(tablet.editRecord(BIRD.id, tabletFields));
  await network.reconnectDevices(phone);
  return { network, phone, tablet };
}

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
