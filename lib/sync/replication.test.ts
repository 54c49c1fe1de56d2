import { range } from 'es-toolkit';

import { flockCount } from '@/lib/birds/flock';
import { createMemoryNetwork, createSyncedPair } from '@/test/cloud/support/test-network';
import { makeBird } from '@/test/support/test-loft';

import { serializeRecord } from './documents';
import { PAGE_SIZE } from './download';
import { unreadableLedger } from './ledgers';
import { CATCH_UP_DELAY_MS } from './replicator';
import { REQUEST_TIMEOUT_MS } from './scheduler';
import { lastSyncSetting } from './state';

const makeBirds = (count) => range(count).map((index) => makeBird(`A ${index}`));
const countRequests = (device, method) => device.requestLog.filter((name) => name === method).length;

function recordProgress(device) {
  const reports = [];
  device.sync.state.subscribe(({ progress }) => progress && reports.push(progress));
  return reports;
}

describe('with sync off', () => {
  test('a new device sends no request', async () => {
    const { network } = createMemoryNetwork();
    const phone = await network.addDevice();
    await network.runUntilIdle(phone.saveRecords(makeBirds(1)));
    await network.reconnectDevices(phone);
    expect(phone.requestLog).toEqual([]);
  });

  test('an edit that was still waiting stays on the device', async () => {
    const { cloud, network, phone } = await createSyncedPair();
    await phone.saveRecords(makeBirds(1));
    await phone.sync.disable();
    phone.fireTimers();
    await network.runUntilIdle();
    expect(cloud.listDocuments()).toEqual([]);
    expect(phone.loft.all('bird')).toHaveLength(1);
  });

  test('edits reach the same account once sync is on again', async () => {
    const { network, phone, tablet } = await createSyncedPair();
    await phone.sync.disable();
    await phone.saveRecords(makeBirds(1));
    await network.runUntilIdle(phone.sync.enable());
    expect(tablet.loft.all('bird')).toHaveLength(1);
  });
});

describe('field cases', () => {
  test('the sync code returns all 10 birds on a new phone', async () => {
    const { tablet } = await createSyncedPair(makeBirds(10));
    expect(tablet.loft.all('bird')).toHaveLength(10);
  });

  test('5,000 birds, 4,800 of them greyed, arrive complete and count as a flock of 200', async () => {
    const { tablet } = await createSyncedPair(
      makeBirds(5000).map((bird, index) => ({ ...bird, greyed: index >= 200 })),
    );
    expect(tablet.loft.all('bird')).toHaveLength(5000);
    expect(flockCount(tablet.loft, '2026-06-01').total).toBe(200);
  });

  test('a device whose clock is 5 minutes fast receives a later edit', async () => {
    const bird = makeBird('A 1');
    const { network, phone, tablet } = await createSyncedPair([bird]);
    tablet.timeMs += 300_000;
    await network.runUntilIdle(tablet.editRecord(bird.id, { notes: 'first' }));
    await network.runUntilIdle(phone.editRecord(bird.id, { notes: 'second' }));
    expect(tablet.loft.get('bird', bird.id).notes).toBe('second');
  });

  test('an offline edit from yesterday reaches a device that synced today', async () => {
    const { cloud, network, phone, tablet } = await createSyncedPair();
    phone.isOnline = false;
    await phone.saveRecords(makeBirds(1));
    cloud.timeMs = phone.timeMs = tablet.timeMs += 86_400_000;
    await network.reconnectDevices(tablet, phone);
    expect(tablet.loft.all('bird')).toHaveLength(1);
  });
});

describe('upload', () => {
  test('an unsent edit survives a restart', async () => {
    const { network, phone, tablet } = await createSyncedPair();
    await phone.saveRecords(makeBirds(1));
    await network.runUntilIdle(phone.restart());
    expect(tablet.loft.all('bird')).toHaveLength(1);
  });

  test('reports its progress', async () => {
    const { network, phone } = await createSyncedPair();
    const reports = recordProgress(phone);
    await network.runUntilIdle(phone.saveRecords(makeBirds(600)));
    expect(reports).toContainEqual({ operation: 'upload', doneCount: 250, totalCount: 600 });
  });

  test('resumes with the batch that failed', async () => {
    const { cloud, network, phone } = await createSyncedPair();
    phone.failOnce('writeDocuments', 'offline', 3);
    await network.runUntilIdle(phone.saveRecords(makeBirds(1000)));
    await network.runUntilIdle(phone.restart());
    expect(cloud.listDocuments()).toHaveLength(1000);
    expect(countRequests(phone, 'writeDocuments')).toBe(5);
  });

  test('a refused record is sent again at the next catch-up', async () => {
    const { cloud, network, phone } = await createSyncedPair();
    cloud.isRefused = () => true;
    await network.runUntilIdle(phone.saveRecords(makeBirds(1)));
    expect(phone.state.rejectedCount).toBe(1);
    cloud.isRefused = () => false;
    phone.fireTimers();
    await network.runUntilIdle();
    expect(phone.state).toMatchObject({ rejectedCount: 0, unsentCount: 0 });
  });

  test('many refused records do not block a valid one behind them', async () => {
    const { cloud, network, phone, tablet } = await createSyncedPair();
    cloud.isRefused = ({ data }) => data.ringNumber !== 'A 49';
    await network.runUntilIdle(phone.saveRecords(makeBirds(50)));
    await network.reconnectDevices(phone, phone);
    expect(tablet.loft.all('bird')).toHaveLength(1);
  });
});

describe('download', () => {
  test('resumes after the last saved page, with progress', async () => {
    const { cloud, network, phone } = await createSyncedPair(makeBirds(1200));
    cloud.timeMs += CATCH_UP_DELAY_MS;
    const newPhone = await network.addDevice();
    newPhone.failOnce('readPage', 'offline', 1);
    await network.runUntilIdle(newPhone.sync.joinAccount(await phone.readCode()));
    await newPhone.restart();
    const reports = recordProgress(newPhone);
    await network.runUntilIdle();
    expect(reports[0]).toEqual({ operation: 'download', doneCount: PAGE_SIZE, totalCount: 1200 - PAGE_SIZE });
    expect(newPhone.loft.all('bird')).toHaveLength(1200);
  });

  test('the delayed catch-up finds a batch that was committed after a later one', async () => {
    const { cloud, network, phone, tablet } = await createSyncedPair([makeBird('A 1')]);
    cloud.getCommitDelayMs = () => 30_000;
    await network.runUntilIdle(phone.saveRecords([makeBird('A 2')]));
    tablet.fireTimers();
    await network.runUntilIdle();
    expect(tablet.loft.all('bird')).toHaveLength(2);
  });

  test('a restart of a settled loft reads at most 5 documents', async () => {
    const { cloud, network, phone } = await createSyncedPair(makeBirds(600));
    cloud.timeMs += CATCH_UP_DELAY_MS;
    phone.fireTimers();
    await network.runUntilIdle();
    cloud.readCount = 0;
    await network.runUntilIdle(phone.restart());
    expect(cloud.readCount).toBeGreaterThan(0);
    expect(cloud.readCount).toBeLessThanOrEqual(5);
  });

  test('an unreadable document is counted and does not block the others', async () => {
    const { cloud, network, phone } = await createSyncedPair();
    const birds = [{ ...makeBird('A 1'), sex: 'newValue' }, makeBird('A 2')];
    await cloud
      .openStore('user-0')
      .writeDocuments(birds.map((bird) => serializeRecord(bird, { writeId: 'other' })));
    await network.runUntilIdle();
    expect(phone.loft.all('bird')).toEqual([birds[1]]);
    expect(phone.state.unreadableCount).toBe(1);
  });

  test('a document that an earlier app version could not read is merged at start', async () => {
    const { network, phone } = await createSyncedPair();
    const bird = makeBird('A 1');
    await phone.store.receive(() => ({ ledgers: [unreadableLedger.put(serializeRecord(bird, {}))] }));
    await network.runUntilIdle(phone.restart());
    expect(phone.loft.all('bird')).toEqual([bird]);
    expect(phone.state.unreadableCount).toBe(0);
  });

  test('the repair of a damaged store downloads the lost records again', async () => {
    const { cloud, network, phone } = await createSyncedPair(makeBirds(3));
    cloud.timeMs += CATCH_UP_DELAY_MS;
    await network.reconnectDevices(phone);
    const birdShardKey = [...phone.storage.values.keys()].find((key) => key.startsWith('loft/bird/'));
    phone.storage.values.set(birdShardKey, '[{"id":');
    await network.runUntilIdle(phone.restart());
    expect(phone.loft.all('bird')).toEqual([]);
    await network.runUntilIdle(phone.store.acceptDamage());
    expect(phone.loft.all('bird')).toHaveLength(3);
  });
});

describe('failures', () => {
  test.each(['offline', 'timeout', 'refused', 'quota'])(
    '%s is reported with the waiting count and the last sync time',
    async (kind) => {
      const { network, phone } = await createSyncedPair();
      phone.timeMs += 1000;
      phone.selectFault = () => kind;
      await network.runUntilIdle(phone.saveRecords(makeBirds(2)));
      expect(phone.state).toMatchObject({ mode: 'on', failure: kind, unsentCount: 2 });
      expect(phone.settings.get(lastSyncSetting)).toBe('2026-06-01T12:00:00.000Z');
    },
  );

  test.each([
    ['offline', [2, 4, 8, 16, 32, 60, 60]],
    ['quota', [2, 4, 8, 16, 32, 64, 128, 256, 512, 900, 900]],
  ])('retries after %s back off exponentially', async (kind, expectedSeconds) => {
    const { network, phone } = await createSyncedPair();
    phone.selectFault = () => kind;
    await network.reconnectDevices(phone);
    for (const seconds of expectedSeconds) {
      expect([...phone.timers].map(({ delayMs }) => delayMs)).toEqual([seconds * 1000]);
      phone.fireTimers();
      await network.runUntilIdle();
    }
  });

  test('a request without a reply times out', async () => {
    const { network, phone } = await createSyncedPair();
    phone.sync.syncNow();
    await network.waitForDevices();
    phone.fireTimers(REQUEST_TIMEOUT_MS);
    await network.waitForDevices();
    expect(phone.state.failure).toBe('timeout');
  });
});

describe('undo of an import', () => {
  const importRecords = (device, records) => device.store.commit(() => records, { imported: 'asFiled' });

  test('deletes the records that only this import uploaded', async () => {
    const { network, phone, tablet } = await createSyncedPair();
    const saved = await network.runUntilIdle(importRecords(phone, makeBirds(1)));
    expect(tablet.loft.all('bird')).toHaveLength(1);
    await network.runUntilIdle(phone.store.undo(saved));
    expect(tablet.loft.all('bird')).toEqual([]);
  });

  test('keeps the records that another device uploaded first', async () => {
    const { network, phone, tablet } = await createSyncedPair();
    const birds = makeBirds(1);
    phone.isOnline = false;
    await network.runUntilIdle(importRecords(tablet, birds));
    phone.isOnline = true;
    const saved = await network.runUntilIdle(importRecords(phone, birds));
    await network.runUntilIdle(phone.store.undo(saved));
    expect(tablet.loft.all('bird')).toHaveLength(1);
  });
});
