import { changed, removed } from '@/lib/loft/action';
import { makeBird } from '@/test/support/test-loft';
import {
  createExportSource,
  getRefusalText,
  openTransferDevice,
  restartDevice,
  restartWithDamagedTable,
  english,
} from '@/test/support/transfer-device';

import { MAINTENANCE_DELAY_MS, snapshotFailedSetting, startStorageMaintenance } from './maintenance';
import { readImportFile } from './read-import-file';
import { repairStore } from './repair';
import { listSnapshots } from './snapshot-files';
import { createDailySnapshot } from './snapshots';

let device;
let bird;
beforeEach(async () => {
  device = await openTransferDevice();
  bird = await device.addBird('A 1');
});

/** Resolves to the kind and bird count of each snapshot, newest first. */
const describeSnapshots = async () =>
  (await listSnapshots(device.files)).map(({ kind, birdCount }) => `${kind} ${birdCount}`);

async function addBirdAndSnapshot(dayOffset) {
  device.advanceDays(dayOffset);
  await device.addBird(`B ${device.loft.all('bird').length}`);
  await createDailySnapshot(device);
}

describe('daily snapshots', () => {
  test('at most one is created a day', async () => {
    await createDailySnapshot(device);
    await addBirdAndSnapshot(0);
    expect(await describeSnapshots()).toEqual(['daily 1']);
  });

  test('the latest three are kept', async () => {
    for (const dayOffset of [1, 1, 1, 1]) await addBirdAndSnapshot(dayOffset);
    expect(await describeSnapshots()).toEqual(['daily 5', 'daily 4', 'daily 3']);
  });

  test('a new one is kept after the clock was set back', async () => {
    for (const dayOffset of [400, 1, 1, -402]) await addBirdAndSnapshot(dayOffset);
    expect(await describeSnapshots()).toEqual(['daily 5', 'daily 4', 'daily 3']);
  });

  test('an unchanged loft gets no new one', async () => {
    await createDailySnapshot(device);
    device.advanceDays(1);
    await createDailySnapshot(await restartDevice(device));
    expect(await describeSnapshots()).toEqual(['daily 1']);
  });

  test('an empty loft gets none', async () => {
    device = await openTransferDevice();
    await createDailySnapshot(device);
    expect(await describeSnapshots()).toEqual([]);
  });

  test('restoring one brings back a deleted bird', async () => {
    await createDailySnapshot(device);
    await device.run(() => [removed(bird)]);
    const [snapshot] = await listSnapshots(device.files);
    await device.importFile(snapshot.source, 'restore');
    expect(device.loft.get('bird', bird.id)?.ringNumber).toBe('A 1');
  });

  test('imports keep two snapshots of their own and displace no daily one', async () => {
    await createDailySnapshot(device);
    for (const ring of ['B', 'C', 'D']) await device.importFile(createExportSource([makeBird(ring)]));
    expect(await describeSnapshots()).toEqual(['import 3', 'import 2', 'daily 1']);
  });
});

describe('maintenance', () => {
  let stopMaintenance;
  beforeEach(() => {
    jest.useFakeTimers();
    ({ stopMaintenance } = startStorageMaintenance(device));
  });
  afterEach(() => {
    stopMaintenance();
    jest.useRealTimers();
  });
  const runMaintenance = () => jest.advanceTimersByTimeAsync(MAINTENANCE_DELAY_MS);

  test('creates a snapshot after the start', async () => {
    await runMaintenance();
    expect(await describeSnapshots()).toEqual(['daily 1']);
  });

  test('creates the next one after an edit on a later day, without a restart', async () => {
    await runMaintenance();
    device.advanceDays(1);
    await device.addBird('B 2');
    await runMaintenance();
    expect(await describeSnapshots()).toEqual(['daily 2', 'daily 1']);
  });

  test('records a failed snapshot for Settings', async () => {
    device.files.snapshots.write = () => Promise.reject(new Error('disk full'));
    await runMaintenance();
    expect(device.device.get(snapshotFailedSetting)).toBe(true);
  });
});

describe('a damaged store', () => {
  let nestBox;
  beforeEach(async () => {
    nestBox = await device.add('nestBox', { code: '1' });
    await createDailySnapshot(device);
    await device.run(() => [changed(nestBox, { note: 'edited after the snapshot' })]);
    device = await restartWithDamagedTable(device, 'bird');
  });

  async function repairFromSnapshot() {
    const [snapshot] = await listSnapshots(device.files);
    return repairStore(device, await readImportFile(snapshot.source, english));
  }

  test('gets no daily snapshot', async () => {
    await addBirdAndSnapshot(1);
    expect(await describeSnapshots()).toEqual(['daily 1']);
  });

  test('loses no snapshot to imports', async () => {
    for (const ring of ['B', 'C', 'D']) await device.importFile(createExportSource([makeBird(ring)]));
    expect(await describeSnapshots()).toEqual(['incomplete 2', 'incomplete 1', 'incomplete 0', 'daily 1']);
  });

  test('marks an export as incomplete, in its name and its header', async () => {
    const { name, bytes } = await device.createExport();
    expect(name).toBe('Pedigeon-export-2026-06-01-incomplete.json');
    expect(JSON.parse(bytes.toString()).incomplete).toBe(true);
  });

  test('is repaired from a snapshot without Full Access', async () => {
    device.world.canEdit = false;
    expect(await repairFromSnapshot()).toBe(1);
    expect((await restartDevice(device)).loft.all('bird')).toEqual([bird]);
  });

  test('reports no damage after the repair and a restart', async () => {
    await repairFromSnapshot();
    expect((await restartDevice(device)).store.state.getState().damage).toEqual([]);
  });

  test('keeps edits that are newer than the snapshot', async () => {
    await repairFromSnapshot();
    expect(device.loft.get('nestBox', nestBox.id).note).toBe('edited after the snapshot');
  });

  test('still reports the damage after a failed repair', async () => {
    device.storage.failAfter(0);
    await getRefusalText(repairFromSnapshot());
    expect((await restartDevice(device)).store.state.getState().damage).toHaveLength(1);
  });

  test('refuses a second repair, which would be an import without Full Access', async () => {
    await repairFromSnapshot();
    expect(await getRefusalText(repairFromSnapshot())).toMatch(/already been repaired/);
  });
});
