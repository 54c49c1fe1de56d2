import { randomBytes, randomUUID } from 'node:crypto';

import { createLoftStore, type LoftStore } from '@/lib/loft/store';
import type { StoredRecord } from '@/lib/records';
import { openDeviceStore, type DeviceStore } from '@/lib/storage/device-store';
import type { CloudClient, CloudErrorKind } from '@/lib/sync/cloud';
import { listProblems } from '@/lib/sync/problems';
import { modeSetting } from '@/lib/sync/state';
import { createSync, type Sync } from '@/lib/sync/sync';
import { TestStorage } from '@/test/support/test-storage';

/** `lostReply`: the server executes the request, but the device sees a network error. */
export type Fault = CloudErrorKind | 'lostReply';

/** The real store and sync engine, with a manual clock and manual timers. */
export class TestDevice {
  storage = new TestStorage();
  secrets = new Map<string, string>();
  timers = new Set<{ callback(): void; delayMs: number }>();
  timeMs = Date.parse('2026-06-01T12:00:00Z');
  isOnline = true;
  /** The names of the cloud methods called so far. */
  requestLog: string[] = [];
  selectFault = (_method: string): Fault | undefined => undefined;
  client!: CloudClient;
  store!: LoftStore;
  settings!: DeviceStore;
  sync!: Sync;
  stop = () => {};

  get loft() {
    return this.store.state.getState().loft;
  }

  get state() {
    return { ...this.sync.state.getState(), mode: this.settings.get(modeSetting) };
  }

  /** Kills the app and starts it again. The old instance keeps only detached copies of the storage. */
  async restart() {
    this.stop();
    const storage = (this.storage = this.storage.restarted());
    const secrets = (this.secrets = new Map(this.secrets));
    const timers = (this.timers = new Set());
    const basics = { clock: () => new Date(this.timeMs), newId: randomUUID };
    this.store = createLoftStore({ ...basics, storage, canEdit: () => true });
    this.settings = await openDeviceStore(storage);
    await this.store.whenOpen();
    this.sync = createSync({
      ...basics,
      store: this.store,
      device: this.settings,
      cloud: async () => this.client,
      getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
      secrets: {
        get: async (key) => secrets.get(key) ?? null,
        set: async (key, value) => void secrets.set(key, value),
        remove: async (key) => void secrets.delete(key),
      },
      startTimer(callback, delayMs) {
        const timer = { callback, delayMs };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    });
    this.stop = this.sync.start();
  }

  /** Lets `skipCount` calls of `method` succeed and fails the next one. */
  failOnce(method: string, fault: Fault, skipCount = 0) {
    let callCount = 0;
    this.selectFault = (name) => (name === method && callCount++ === skipCount ? fault : undefined);
  }

  /** Returns the number of timers fired. */
  fireTimers(maxDelayMs = Infinity) {
    const dueTimers = [...this.timers].filter(({ delayMs }) => delayMs <= maxDelayMs);
    for (const timer of dueTimers) if (this.timers.delete(timer)) timer.callback();
    return dueTimers.length;
  }

  saveRecords(records: StoredRecord[]) {
    return this.store.commit(() => records);
  }

  editRecord(id: string, fields: object) {
    return this.store.commit((loft) => [{ ...loft.stored(id)!, ...fields }]);
  }

  listProblems() {
    return listProblems(this.loft, this.sync.integrity.getState(), this.state.conflicts);
  }

  async readCode() {
    return (await this.sync.readCodes())!.code;
  }
}
