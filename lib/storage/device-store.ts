import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { Refusal } from '@/lib/text/message';

import { parseStored, type KeyValueStore } from './key-value-store';

const PREFIX = 'device/';

/** A value that belongs to this phone alone: never gated, exported or synced. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initial: Value;
}

export const defineSetting = <Value>(
  name: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): Setting<Value> => ({
  key: PREFIX + name,
  schema,
  initial,
});

export async function openDeviceStore(storage: KeyValueStore) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const texts = new Map(keys.length ? await storage.multiGet(keys) : []);
  const values = new Map<string, unknown>();
  const changes = createStore(() => 0);

  function get<Value>({ key, schema, initial }: Setting<Value>): Value {
    if (!values.has(key)) {
      const stored = schema.safeParse(parseStored(texts.get(key)));
      values.set(key, texts.has(key) && stored.success ? stored.data : initial);
    }
    return values.get(key) as Value;
  }

  function show(key: string, value: unknown) {
    values.set(key, value);
    changes.setState((count) => count + 1);
  }

  return {
    get,
    /** Takes effect at once, and is taken back with a `Refusal` if it cannot be saved. */
    async set<Value>(setting: Setting<Value>, value: NoInfer<Value>): Promise<void> {
      const previous = get(setting);
      show(setting.key, value);
      try {
        if (value === undefined) await storage.multiRemove([setting.key]);
        else await storage.setItem(setting.key, JSON.stringify(value));
      } catch {
        if (get(setting) === value) show(setting.key, previous);
        throw new Refusal('storage.saveFailed');
      }
    },
    subscribe: (listener: () => void) => changes.subscribe(listener),
  };
}

export type DeviceStore = Awaited<ReturnType<typeof openDeviceStore>>;
