import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp, setLogLevel } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createEmulatorClient, DEMO_OPTIONS } from '@/dev/emulator-client';
import { deriveCredentials, generateCode } from '@/lib/sync/code';

import { TestNetwork } from './test-network';

// The SDK logs every refusal, including the expected ones.
setLogLevel('silent');

export function connectToEmulators() {
  const auth = initializeAuth(initializeApp(DEMO_OPTIONS, randomUUID()));
  return { auth, client: createEmulatorClient(auth) };
}

export async function createEmulatorAccount() {
  const { auth, client } = connectToEmulators();
  const credentials = deriveCredentials(generateCode((count) => new Uint8Array(randomBytes(count))));
  await client.createAccount(credentials);
  const uid = auth.currentUser!.uid;
  return { auth, client, credentials, uid, remote: client.openStore(uid) };
}

export const createEmulatorNetwork = () => new TestNetwork(() => connectToEmulators().client);

export const disconnectFromEmulators = () => Promise.all(getApps().map(deleteApp));
