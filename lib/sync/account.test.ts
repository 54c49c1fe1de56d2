import { range } from 'es-toolkit';

import { createMemoryNetwork, createSyncedPair } from '@/test/cloud/support/test-network';
import { makeBird } from '@/test/support/test-loft';

describe('enabling sync', () => {
  test('leaves it off, with the error, if sign-in is refused', async () => {
    const { network } = createMemoryNetwork();
    const phone = await network.addDevice();
    phone.failOnce('createAccount', 'refused');
    await network.runUntilIdle(phone.sync.enable());
    expect(phone.state).toMatchObject({ mode: 'off', failure: 'refused' });
    expect(phone.timers.size).toBe(0);
  });

  test('retries if the device is offline', async () => {
    const { network } = createMemoryNetwork();
    const phone = await network.addDevice();
    phone.failOnce('createAccount', 'offline');
    await network.runUntilIdle(phone.sync.enable());
    phone.fireTimers();
    await network.runUntilIdle();
    expect(phone.state).toMatchObject({ mode: 'on', failure: undefined });
  });

  test('keeps the code out of the ordinary storage', async () => {
    const { phone } = await createSyncedPair();
    expect([...phone.storage.values.values()].join()).not.toContain((await phone.readCode()).slice(8));
  });
});

describe('joining', () => {
  test('with a wrong code keeps the current account syncing', async () => {
    const { network, phone, tablet } = await createSyncedPair();
    const joining = network.runUntilIdle(phone.sync.joinAccount('0'.repeat(28)));
    await expect(joining).rejects.toMatchObject({ key: 'sync.errors.invalidCredentials' });
    await network.runUntilIdle(phone.saveRecords([makeBird('A 1')]));
    expect(tablet.loft.all('bird')).toHaveLength(1);
  });

  test('another account merges both lofts on both devices', async () => {
    const { network } = createMemoryNetwork();
    const [phone] = await network.addSyncedDevices(1, [makeBird('A 1')]);
    const [tablet] = await network.addSyncedDevices(1, [makeBird('B 1')]);
    await network.runUntilIdle(tablet.sync.joinAccount(await phone.readCode()));
    expect([phone, tablet].map(({ loft }) => loft.all('bird').length)).toEqual([2, 2]);
  });
});

test('a device that has lost its code asks for it and creates no new account', async () => {
  const { cloud, network, phone } = await createSyncedPair();
  phone.secrets.clear();
  await network.runUntilIdle(phone.restart());
  expect(phone.state.mode).toBe('signedOut');
  expect(cloud.accounts.size).toBe(1);
});

describe('replacing the code', () => {
  test('signs the other device out, which keeps its records', async () => {
    const { network, phone, tablet } = await createSyncedPair([makeBird('A 1')]);
    await network.runUntilIdle(phone.sync.replaceCode());
    await network.runUntilIdle(tablet.restart());
    expect(tablet.state.mode).toBe('signedOut');
    expect(tablet.loft.all('bird')).toHaveLength(1);
  });

  test('lets the other device upload its waiting edits with the new code', async () => {
    const { network, phone, tablet } = await createSyncedPair();
    await network.runUntilIdle(phone.sync.replaceCode());
    await network.runUntilIdle(tablet.restart());
    await tablet.saveRecords([makeBird('A 1')]);
    await network.runUntilIdle(tablet.sync.joinAccount(await phone.readCode()));
    expect(phone.loft.all('bird')).toHaveLength(1);
  });

  test.each(['lostReply', 'offline'])(
    'leaves the device with the valid code after the fault %s',
    async (fault) => {
      const { network, phone } = await createSyncedPair([makeBird('A 1')]);
      phone.failOnce('changePassword', fault);
      await expect(network.runUntilIdle(phone.sync.replaceCode())).rejects.toMatchObject({
        key: 'sync.errors.offline',
      });
      expect(phone.state.mode).toBe('on');
      const newPhone = await network.addJoinedDevice(await phone.readCode());
      expect(newPhone.loft.all('bird')).toHaveLength(1);
    },
  );
});

describe('deleting the cloud data', () => {
  const birds = range(300).map((index) => makeBird(`A ${index}`));

  test('keeps the records on every device', async () => {
    const { network, phone, tablet } = await createSyncedPair(birds);
    await network.runUntilIdle(phone.sync.deleteCloudData());
    expect([phone, tablet].map(({ loft, state }) => [state.mode, loft.all('bird').length])).toEqual([
      ['off', 300],
      ['signedOut', 300],
    ]);
  });

  test.each([
    ['writeDeletionMarker', 'lostReply', 0],
    ['deleteDocuments', 'offline', 1],
    ['deleteAccount', 'offline', 0],
    ['deleteAccount', 'lostReply', 0],
  ])('resumes at the next start if %s fails with %s', async (method, fault, skipCount) => {
    const { cloud, network } = createMemoryNetwork();
    const [phone] = await network.addSyncedDevices(1, birds);
    phone.failOnce(method, fault, skipCount);
    await network.runUntilIdle(phone.sync.deleteCloudData());
    expect(phone.state.failure).toBe('offline');
    await network.runUntilIdle(phone.restart());
    expect([cloud.listDocuments().length, cloud.accounts.size, phone.secrets.size]).toEqual([0, 0, 0]);
    expect(phone.state).toMatchObject({ mode: 'off', isDeletionComplete: true });
  });

  test('is completed by another device, which uploads nothing', async () => {
    const { cloud, network, phone, tablet } = await createSyncedPair(birds);
    phone.failOnce('deleteDocuments', 'offline');
    await network.runUntilIdle(phone.sync.deleteCloudData());
    await network.runUntilIdle(tablet.saveRecords([makeBird('B 1')]));
    await network.reconnectDevices(tablet);
    expect([cloud.listDocuments().length, cloud.accounts.size]).toEqual([0, 0]);
  });

  test('lets a new account receive every record', async () => {
    const { cloud, network, phone } = await createSyncedPair(birds);
    await network.runUntilIdle(phone.sync.deleteCloudData());
    await network.runUntilIdle(phone.sync.enable());
    expect(cloud.listDocuments()).toHaveLength(300);
  });
});
