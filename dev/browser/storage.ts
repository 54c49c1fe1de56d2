import type { KeyValueStore } from '@/lib/storage/key-value-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const OUTGROWN = 'dev/outgrown';
/** Browsers give AsyncStorage 5 MB; the rest is left to settings and the sign-in. In characters; the benchmark overrides it. */
const getLocalStorageLimit = () => Number(localStorage.getItem('dev/localStorageLimit') ?? 3_000_000);
const database = createStore('pedigeon-storage', 'values');

const roomy: KeyValueStore = {
  getAllKeys: () => keys<string>(database),
  getItem: async (key) => (await getMany<string>([key], database))[0] ?? null,
  async multiGet(wanted) {
    const values = await getMany<string>(wanted, database);
    return wanted.map((key, place) => [key, values[place] ?? null]);
  },
  setItem: (key, value) => setMany([[key, value]], database),
  multiSet: (pairs) => setMany(pairs, database),
  multiRemove: (unwanted) => delMany(unwanted, database),
};

const current = (): KeyValueStore => (localStorage.getItem(OUTGROWN) ? roomy : AsyncStorage);
const charsOf = (pairs: [string, string][]) => pairs.reduce((sum, [, value]) => sum + value.length, 0);

async function makeRoomFor(pairs: [string, string][]) {
  if (current() === roomy) return;
  const stored = Object.entries<string>(localStorage).filter(([key]) => /^(loft|device)\//.test(key));
  if (charsOf(stored) + charsOf(pairs) < getLocalStorageLimit()) return;
  await roomy.multiSet(stored);
  localStorage.setItem(OUTGROWN, 'yes');
  await AsyncStorage.multiRemove(stored.map(([key]) => key));
}

/** The real AsyncStorage until a loft outgrows it, and IndexedDB from then on. */
export const storage: KeyValueStore = {
  getAllKeys: () => current().getAllKeys(),
  getItem: (key) => current().getItem(key),
  multiGet: (wanted) => current().multiGet(wanted),
  setItem: (key, value) => current().setItem(key, value),
  multiSet: (pairs) => makeRoomFor(pairs).then(() => current().multiSet(pairs)),
  multiRemove: (unwanted) => current().multiRemove(unwanted),
};
