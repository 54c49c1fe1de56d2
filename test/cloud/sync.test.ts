import { range, sortBy } from 'es-toolkit';

import { demoLoft } from '@/dev/demo';
import { createRandom } from '@/dev/demo/random';
import { recordSchemas } from '@/lib/records';
import { deriveCredentials } from '@/lib/sync/code';
import { serializeRecord } from '@/lib/sync/documents';
import { make, makeBird } from '@/test/support/test-loft';

import {
  connectToEmulators,
  createEmulatorAccount,
  createEmulatorNetwork,
  disconnectFromEmulators,
} from './support/emulator';
import { runSimulation } from './support/simulation';

const listRecords = (device) => sortBy(device.loft.everything(), ['id']);
const createDocument = () => serializeRecord(makeBird('A 1'), { writeId: 'write-1', baseUpdatedAt: null });

let network;
beforeEach(() => {
  network = createEmulatorNetwork();
});
afterEach(async () => {
  for (const device of network.devices) device.stop();
  await disconnectFromEmulators();
});

async function openRemoteStore(code) {
  const { client } = connectToEmulators();
  return client.openStore(await client.signIn(deriveCredentials(code)));
}

test.each([1, 2, 3, 4, 5])('simulation run %i converges on the emulators', async (seed) => {
  await runSimulation(network, createRandom(seed));
  const remote = await openRemoteStore(await network.devices[0].readCode());
  expect(await remote.countDocuments(undefined)).toBe(listRecords(network.devices[0]).length);
});

test('a record of every type, and one with fields of a newer version, reaches a second device unchanged', async () => {
  const candidates = [
    ...demoLoft({ birds: 60, seed: 1, today: '2026-06-01' }),
    make('photo', { birdId: 'bird-1', localUri: 'photos/1.jpg', takenAt: '2026-05-01' }),
    make('breed', { name: 'Süddeutsche Schildtaube' }),
    make('colourVariety', { name: 'blau-gehämmert', genotype: { pattern: ['C', '+'] } }),
    make('breeder', {}),
    make('preferences', {}),
  ];
  const records = Object.keys(recordSchemas).map((type) =>
    candidates.find(({ recordType }) => recordType === type),
  );
  const newerRecord = {
    ...make('preferences', {}),

    type: 'winter',
    rations: [{ grams: 30 }],
  };
  expect(records).not.toContain(undefined);

  const [phone, tablet] = await network.addSyncedDevices(2, [...records, newerRecord]);
  expect(listRecords(tablet)).toEqual(listRecords(phone));
});

test('pages that split one batch neither skip nor repeat a document', async () => {
  const { remote } = await createEmulatorAccount();
  const documents = range(3).map(createDocument);
  await remote.writeDocuments(documents);
  const firstPage = await remote.readPage(undefined, 2);
  const secondPage = await remote.readPage(firstPage.endCursor, 2);
  expect([...firstPage.documents, ...secondPage.documents]).toEqual(sortBy(documents, ['id']));
});

test('a cleared optional field is cleared on the other device', async () => {
  const bird = makeBird('A 1', { hatchDate: '2024-05-01' });
  const [phone, tablet] = await network.addSyncedDevices(2, [bird]);
  await phone.editRecord(bird.id, { hatchDate: undefined });
  await network.reconnectDevices(phone, tablet);
  expect(tablet.loft.get('bird', bird.id)).not.toHaveProperty('hatchDate');
});

test.each([
  ['the SDK', { matrix: [[1]] }],
  ['the rules', { role: 'admin' }],
])('a record refused by %s does not block the others', async (_refuser, fields) => {
  const birds = [{ ...makeBird('BAD 1'), ...fields }, ...range(7).map((index) => makeBird(`A ${index}`))];
  const [phone, tablet] = await network.addSyncedDevices(2, birds);
  expect(tablet.loft.all('bird')).toHaveLength(7);
  expect(phone.state).toMatchObject({ unsentCount: 1, rejectedCount: 1 });
});

test('after a replacement, only the new code opens the loft', async () => {
  const [phone] = await network.addSyncedDevices(1, [makeBird('A 1')]);
  const oldCode = await phone.readCode();
  await network.runUntilIdle(phone.sync.replaceCode());
  await expect(network.addJoinedDevice(oldCode)).rejects.toMatchObject({
    key: 'sync.errors.invalidCredentials',
  });
  expect(listRecords(await network.addJoinedDevice(await phone.readCode()))).toEqual(listRecords(phone));
});

describe('after the cloud data is deleted', () => {
  let code, signedInRemote;
  beforeEach(async () => {
    const [phone] = await network.addSyncedDevices(1, [makeBird('A 1'), makeBird('A 2')]);
    code = await phone.readCode();
    signedInRemote = await openRemoteStore(code);
    await network.runUntilIdle(phone.sync.deleteCloudData());
  });

  test('no record is left', async () => {
    expect(await signedInRemote.countDocuments(undefined)).toBe(0);
  });

  test('the account no longer exists', async () => {
    await expect(openRemoteStore(code)).rejects.toMatchObject({ cause: { code: 'auth/user-not-found' } });
  });

  test('a device with an unexpired token cannot write a record', async () => {
    await expect(signedInRemote.writeDocuments([createDocument()])).rejects.toMatchObject({
      kind: 'refused',
    });
  });
});

test('a subscription reports the writeId of a new write', async () => {
  const { remote } = await createEmulatorAccount();
  let unsubscribe;
  const notification = new Promise((resolve, reject) => {
    unsubscribe = remote.subscribe({ onChange: (writeId) => writeId && resolve(writeId), onError: reject });
  });
  await remote.writeDocuments([createDocument()]);
  expect(await notification.finally(unsubscribe)).toBe('write-1');
});

test('a cursor without an id skips exactly the documents up to its time', async () => {
  const { remote } = await createEmulatorAccount();
  await remote.writeDocuments([createDocument(), createDocument()]);
  const { syncedAtMicros } = (await remote.readPage(undefined, 1)).endCursor;
  expect(await remote.countDocuments({ syncedAtMicros })).toBe(0);
  expect(await remote.countDocuments({ syncedAtMicros: syncedAtMicros - 1 })).toBe(2);
});
