import { signInAnonymously } from 'firebase/auth';
import { doc, getDoc, getFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { DEV_MARKER, receiptFor } from '@/dev/receipt';

import { connectToEmulators, createEmulatorAccount, disconnectFromEmulators } from './support/emulator';

const ACTIVE = { status: 'active', expiresAt: '2099-01-01T00:00:00.000Z' } as const;

const callFunction = (auth, data) => httpsCallable(getFunctions(auth.app), 'verifyEntitlement')(data);
const readEntitlement = async (auth) =>
  (await getDoc(doc(getFirestore(auth.app), `users/${auth.currentUser.uid}/entitlement/current`))).data();

afterEach(disconnectFromEmulators);

test('the receipt check signs in anonymously and returns the verdict', async () => {
  const { auth, client } = connectToEmulators();
  expect(await client.checkReceipt(receiptFor(ACTIVE))).toEqual({
    ...ACTIVE,
    serverTimeMs: expect.any(Number),
  });
  expect(auth.currentUser.isAnonymous).toBe(true);
});

test('the receipt check keeps the sync account signed in', async () => {
  const { auth, client, uid } = await createEmulatorAccount();
  await client.checkReceipt(receiptFor(ACTIVE));
  expect(auth.currentUser.uid).toBe(uid);
});

test('the function stores status and dates, and no receipt', async () => {
  const { auth, client } = connectToEmulators();
  await client.checkReceipt(receiptFor(ACTIVE));
  expect(await readEntitlement(auth)).toEqual({ ...ACTIVE, checkedAt: expect.any(String) });
});

test.each([
  [
    'a lapsed subscription',
    receiptFor({ status: 'expired', expiresAt: '2020-01-01T00:00:00.000Z' }),
    'expired',
  ],
  ['a legacy purchase', receiptFor({ status: 'legacy' }), 'legacy'],
  ['an unknown receipt', 'unknown', 'none'],
])('%s gets the expected status', async (_name, receipt, expectedStatus) => {
  expect((await connectToEmulators().client.checkReceipt(receipt)).status).toBe(expectedStatus);
});

test('a signed-out caller is refused', async () => {
  const call = callFunction(connectToEmulators().auth, { receipt: receiptFor(ACTIVE) });
  await expect(call).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

test('invalid input is refused and writes nothing', async () => {
  const { auth } = connectToEmulators();
  await signInAnonymously(auth);
  await expect(callFunction(auth, { status: 'legacy' })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
  expect(await readEntitlement(auth)).toBeUndefined();
});

test('a verifier error leaves the stored entitlement unchanged', async () => {
  const { auth, client } = connectToEmulators();
  await client.checkReceipt(receiptFor(ACTIVE));
  await expect(client.checkReceipt(`${DEV_MARKER}{`)).rejects.toMatchObject({ code: 'functions/internal' });
  expect(await readEntitlement(auth)).toMatchObject(ACTIVE);
});
