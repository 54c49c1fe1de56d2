import { setImmediate as flushPromises } from 'node:timers/promises';

import { mapValues, noop, omit, sumBy } from 'es-toolkit';

import type { StoredRecord } from '@/lib/records';
import { CloudError, type CloudClient, type RemoteStore } from '@/lib/sync/cloud';

import { MemoryCloud } from './memory-cloud';
import { TestDevice } from './test-device';

/** Includes the debounce timers, and excludes retries, timeouts and the delayed catch-up. */
export const SHORT_TIMER_MS = 1000;
const CLIENT_METHODS = ['createAccount', 'signIn', 'changePassword', 'deleteAccount', 'getServerTime'];

/** Holds every request, reply and notification in a queue, so that a test decides when each arrives. */
export class TestNetwork {
  readonly devices: TestDevice[] = [];
  readonly messages: (() => unknown)[] = [];

  constructor(private readonly createClient: () => CloudClient) {}

  private interceptRequest(device: TestDevice, method: string, execute) {
    return (...parameters) =>
      new Promise((resolve, reject) => {
        device.requestLog.push(method);
        this.messages.push(async () => {
          const fault = device.isOnline ? device.selectFault(method) : 'offline';
          if (fault && fault !== 'lostReply') return reject(new CloudError(fault));
          const reply = execute(...parameters);
          await reply.catch(noop);
          this.messages.push(() =>
            fault || !device.isOnline ? reject(new CloudError('offline')) : resolve(reply),
          );
        });
      });
  }

  private interceptStore(device: TestDevice, remote: RemoteStore) {
    return {
      ...mapValues(omit(remote, ['subscribe']), (execute, method) =>
        this.interceptRequest(device, method, execute),
      ),
      subscribe: ({ onChange, onError }) =>
        remote.subscribe({
          onError,
          onChange: (writeId) => this.messages.push(() => device.isOnline && onChange(writeId)),
        }),
    };
  }

  async addDevice() {
    const device = new TestDevice();
    const client = this.createClient();
    device.client = { openStore: (uid) => this.interceptStore(device, client.openStore(uid)) } as CloudClient;
    for (const method of CLIENT_METHODS) {
      device.client[method] = this.interceptRequest(device, method, client[method].bind(client));
    }
    await device.restart();
    this.devices.push(device);
    return device;
  }

  /** The first device uploads `records` to a new account, and the others join it. */
  async addSyncedDevices(deviceCount: number, records: StoredRecord[] = []) {
    const firstDevice = await this.addDevice();
    await firstDevice.saveRecords(records);
    await this.runUntilIdle(firstDevice.sync.enable());
    const devices = [firstDevice];
    while (devices.length < deviceCount)
      devices.push(await this.addJoinedDevice(await firstDevice.readCode()));
    return devices;
  }

  async addJoinedDevice(code: string) {
    const device = await this.addDevice();
    await this.runUntilIdle(device.sync.joinAccount(code));
    return device;
  }

  async deliverMessage(index = 0) {
    const [deliver] = this.messages.splice(index, 1);
    await deliver?.();
    await this.waitForDevices();
  }

  /** Waits until every device has saved what it received. */
  async waitForDevices() {
    await flushPromises();
    await Promise.all(this.devices.map(({ store }) => store.whenOpen()));
  }

  /** Delivers messages in order and fires short timers until `command` has finished and nothing is pending. */
  async runUntilIdle<Result>(command?: Promise<Result>) {
    let isCommandPending = true;
    void Promise.allSettled([command]).then(() => (isCommandPending = false));
    const isBusy = () =>
      isCommandPending || this.messages.length > 0 || this.devices.some(({ state }) => state.isRunning);
    do await this.deliverMessage();
    while (isBusy() || sumBy(this.devices, (device) => device.fireTimers(SHORT_TIMER_MS)) > 0);
    return command;
  }

  /** Brings the devices online and syncs them, one after another. */
  async reconnectDevices(...devices: TestDevice[]) {
    for (const device of devices) {
      device.isOnline = true;
      device.sync.syncNow();
      await this.runUntilIdle();
    }
  }
}

export function createMemoryNetwork() {
  const cloud = new MemoryCloud();
  return { cloud, network: new TestNetwork(() => cloud) };
}

/** A phone and a tablet that have both synced `records`. */
export async function createSyncedPair(records: StoredRecord[] = []) {
  const { cloud, network } = createMemoryNetwork();
  const [phone, tablet] = await network.addSyncedDevices(2, records);
  return { cloud, network, phone: phone!, tablet: tablet! };
}
