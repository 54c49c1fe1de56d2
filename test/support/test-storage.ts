import type { KeyValueStore } from '@/lib/storage/key-value-store';

const ANDROID_VALUE_BYTES = 2_000_000;

/**
 * `error`: one write fails. `lostReply`: it arrives but reports failure. `crash`: it and all later
 * ones fail, as for an app that was killed.
 */
export type Fault = 'error' | 'lostReply' | 'crash';

/** AsyncStorage at its worst: Android's limit per value, and a `multiSet` that can stop halfway as on iOS. */
export class TestStorage implements KeyValueStore {
  writes = 0;
  bytesWritten = 0;
  private fault?: { kind: Fault; at: number };

  constructor(readonly values = new Map<string, string>()) {}

  /** Lets `count` more values be written or removed, and fails the next. */
  failAfter(count: number, kind: Fault = 'error') {
    this.fault = { kind, at: this.writes + count };
  }

  /** What the next start of the app finds. */
  restarted() {
    return new TestStorage(new Map(this.values));
  }

  private change(apply: () => void) {
    const turn = this.writes++;
    const { kind, at = Infinity } = this.fault ?? {};
    const fails = turn === at || (kind === 'crash' && turn > at);
    if (!fails || kind === 'lostReply') apply();
    if (fails) throw new Error('database or disk is full');
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    const value = this.values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_VALUE_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  multiGet(keys: string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async setItem(key: string, value: string) {
    this.change(() => this.values.set(key, value));
    this.bytesWritten += Buffer.byteLength(value);
  }

  async multiSet(pairs: [string, string][]) {
    for (const [key, value] of pairs) await this.setItem(key, value);
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) this.change(() => this.values.delete(key));
  }
}
