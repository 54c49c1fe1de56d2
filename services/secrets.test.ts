import { readCodes, removeCodes } from '@/lib/sync/account';

import { secrets } from './secrets';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

const CODES = { code: '0'.repeat(28) };

beforeEach(() => secrets.set('syncCode', JSON.stringify(CODES)));

test('a stored sync code is read back', async () => {
  expect(await readCodes(secrets)).toEqual(CODES);
});

test('a removed sync code is absent', async () => {
  await removeCodes(secrets);
  expect(await readCodes(secrets)).toBeUndefined();
});
