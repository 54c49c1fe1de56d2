import { removed } from '@/lib/loft/action';
import { conflictLedger } from '@/lib/sync/ledgers';
import { createDailySnapshot, DAILY_SNAPSHOT_COUNT } from '@/lib/transfer/snapshots';
import { openTransferDevice, restartDevice, restartWithDamagedTable } from '@/test/support/transfer-device';

import { DELETED_RETENTION_DAYS, ORPHAN_RETENTION_DAYS, removeUnusedPhotoFiles } from './cleanup';

let device;
let photo;
beforeEach(async () => {
  device = await openTransferDevice();
  photo = await device.addPhoto((await device.addBird('A 1')).id);
});

const deletePhotoRecord = () => device.run(() => [removed(photo)]);
const hasPhotoFile = (path = photo.localUri) => device.photoFiles.has(path);

/** Runs the cleanup now, and again after a restart `dayCount` days later. */
async function runCleanupOverDays(dayCount) {
  await removeUnusedPhotoFiles(device);
  device.advanceDays(dayCount);
  device = await restartDevice(device);
  await removeUnusedPhotoFiles(device);
}

test('keeps the file of a live photo', async () => {
  await runCleanupOverDays(365);
  expect(hasPhotoFile()).toBe(true);
});

test('keeps the file of a deleted photo during its retention', async () => {
  await deletePhotoRecord();
  await runCleanupOverDays(DELETED_RETENTION_DAYS - 1);
  expect(hasPhotoFile()).toBe(true);
});

test('removes the file of a deleted photo after its retention', async () => {
  await deletePhotoRecord();
  await runCleanupOverDays(DELETED_RETENTION_DAYS);
  expect(hasPhotoFile()).toBe(false);
});

test('keeps the file when the deletion is undone', async () => {
  const saved = await deletePhotoRecord();
  await removeUnusedPhotoFiles(device);
  await device.store.undo(saved);
  await runCleanupOverDays(365);
  expect(hasPhotoFile()).toBe(true);
});

test('keeps the file while a snapshot holds the photo', async () => {
  await createDailySnapshot(device);
  await deletePhotoRecord();
  await runCleanupOverDays(365);
  expect(hasPhotoFile()).toBe(true);
});

test('removes the file once the last snapshot with the photo is replaced', async () => {
  await createDailySnapshot(device);
  await deletePhotoRecord();
  for (let index = 0; index < DAILY_SNAPSHOT_COUNT; index++) {
    device.advanceDays(1);
    await device.addBird(`B ${index}`);
    await createDailySnapshot(device);
  }
  await runCleanupOverDays(DELETED_RETENTION_DAYS);
  expect(hasPhotoFile()).toBe(false);
});

test('keeps the file while a snapshot has no photo index', async () => {
  await createDailySnapshot(device);
  device.snapshotFiles.delete([...device.snapshotFiles.keys()].find((name) => name.endsWith('.photos')));
  await deletePhotoRecord();
  await runCleanupOverDays(365);
  expect(hasPhotoFile()).toBe(true);
});

test('keeps a file that a second, live record refers to', async () => {
  await device.add('photo', { birdId: photo.birdId, localUri: photo.localUri, takenAt: photo.takenAt });
  await deletePhotoRecord();
  await runCleanupOverDays(365);
  expect(hasPhotoFile()).toBe(true);
});

test('removes nothing while the store is damaged', async () => {
  device = await restartWithDamagedTable(device, 'photo');
  await runCleanupOverDays(365);
  expect(hasPhotoFile()).toBe(true);
});

test.each([
  [ORPHAN_RETENTION_DAYS - 1, true],
  [ORPHAN_RETENTION_DAYS, false],
])('after %i days, a file without any record exists: %s', async (dayCount, expected) => {
  device.photoFiles.set('photos/orphan.jpg', Uint8Array.of(1));
  await runCleanupOverDays(dayCount);
  expect(hasPhotoFile('photos/orphan.jpg')).toBe(expected);
});

test('keeps the file while a sync conflict is open', async () => {
  await deletePhotoRecord();
  const conflict = { id: photo.id, losingVersion: photo, fields: ['deleted'] };
  await device.store.receive(() => ({ ledgers: [conflictLedger.put(conflict)] }));
  await runCleanupOverDays(365);
  expect(hasPhotoFile()).toBe(true);
});
