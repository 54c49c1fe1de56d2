import AsyncStorage from '@react-native-async-storage/async-storage';
import { FirebaseError } from 'firebase/app';
import { initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';

import { createPhoneClient } from './phone-client';

// The calls themselves are tested against the emulators, in test/cloud.
jest.mock('firebase/app', () => ({
  initializeApp: (options) => ({ options }),
  FirebaseError: class extends Error {},
}));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: (storage) => ({ storage }),
  initializeAuth: jest.fn(() => ({ authStateReady: async () => {} })),
  signInWithEmailAndPassword: jest.fn(),
}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/firestore/lite', () => ({ initializeFirestore: () => ({}) }));
jest.mock('firebase/functions', () => ({}));

const OPTIONS = { apiKey: 'key', projectId: 'demo-project' };

test('the signed-in user is persisted in AsyncStorage', () => {
  createPhoneClient(OPTIONS);
  expect(initializeAuth).toHaveBeenCalledWith(
    { options: OPTIONS },
    { persistence: { storage: AsyncStorage } },
  );
});

test.each([
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/network-request-failed', 'offline'],
  ['auth/too-many-requests', 'quota'],
  ['resource-exhausted', 'quota'],
  ['auth/operation-not-allowed', 'refused'],
  ['auth/user-token-expired', 'refused'],
])('the error code %s is reported as %s', async (code, kind) => {
  signInWithEmailAndPassword.mockRejectedValueOnce(Object.assign(new FirebaseError(), { code }));
  await expect(createPhoneClient(OPTIONS).signIn({})).rejects.toMatchObject({ kind });
});
