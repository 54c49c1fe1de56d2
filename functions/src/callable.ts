import type { Entitlement } from '@/lib/access/entitlement';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { handleVerifyEntitlement, type ReceiptVerifier } from './handler';

const app = initializeApp();

const saveEntitlement = (uid: string, entitlement: Entitlement) =>
  getFirestore(app)
    .doc(`users/${uid}/entitlement/current`)
    .set({ ...entitlement, checkedAt: new Date().toISOString() });

export const createVerifyEntitlement = (verifier?: ReceiptVerifier) =>
  onCall<unknown>({ maxInstances: 10 }, (request) =>
    handleVerifyEntitlement(request, { verifier, saveEntitlement }),
  );
