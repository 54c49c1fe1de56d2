import { Mutex } from 'es-toolkit';
import type { FirebaseApp } from 'firebase/app';
import {
  deleteUser,
  EmailAuthProvider,
  linkWithCredential,
  signInAnonymously,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { initializeFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { entitlementSchema, type ReceiptCheck } from '@/lib/access/entitlement';
import { CloudError, type CloudClient, type Credentials } from '@/lib/sync/cloud';

import { subscribeToChanges } from './change-listener';
import { translateErrors } from './errors';
import { createRemoteStore } from './remote-store';

export interface FirebaseClient extends CloudClient {
  checkReceipt: ReceiptCheck;
}

/** A cleared optional field is `undefined`, which Firestore rejects by default. */
export const initializeLiteFirestore = (app: FirebaseApp): Firestore =>
  initializeFirestore(app, { ignoreUndefinedProperties: true });

export function createFirebaseClient(auth: Auth, liteFirestore: Firestore): FirebaseClient {
  const authLock = new Mutex();

  /** Serialises changes of the current user, so that the receipt check's sign-in cannot replace sync's. */
  async function runWithAuthLock<Result>(operation: () => Promise<Result>): Promise<Result> {
    await authLock.acquire();
    try {
      await auth.authStateReady();
      return await translateErrors(operation);
    } finally {
      authLock.release();
    }
  }

  const signInUser = async ({ email, password }: Credentials) =>
    (await signInWithEmailAndPassword(auth, email, password)).user;

  // The issue time of a fresh ID token costs no Firestore write. The refresh fails once it is revoked.
  const getServerTime = () =>
    translateErrors(async () => {
      if (!auth.currentUser) throw new CloudError('refused');
      return Date.parse((await auth.currentUser.getIdTokenResult(true)).issuedAtTime);
    });

  return {
    createAccount: ({ email, password }) =>
      runWithAuthLock(async () => {
        // Returns the current user if that is anonymous.
        const { user } = await signInAnonymously(auth);
        await linkWithCredential(user, EmailAuthProvider.credential(email, password));
      }),
    signIn: (credentials) => runWithAuthLock(async () => (await signInUser(credentials)).uid),
    // Both operations require a recent sign-in.
    changePassword: (credentials, newPassword) =>
      runWithAuthLock(async () => updatePassword(await signInUser(credentials), newPassword)),
    deleteAccount: (credentials) => runWithAuthLock(async () => deleteUser(await signInUser(credentials))),
    getServerTime,
    openStore: (uid) => ({
      ...createRemoteStore(liteFirestore, uid),
      subscribe: (listener) => subscribeToChanges(getFirestore(auth.app), uid, listener),
    }),
    async checkReceipt(receipt) {
      await runWithAuthLock(async () => auth.currentUser ?? signInAnonymously(auth));
      const { data } = await httpsCallable(getFunctions(auth.app), 'verifyEntitlement')({ receipt });
      return { ...entitlementSchema.parse(data), serverTimeMs: await getServerTime() };
    },
  };
}
