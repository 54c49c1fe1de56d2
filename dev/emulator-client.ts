import {
  createFirebaseClient,
  initializeLiteFirestore,
  type FirebaseClient,
} from '@/services/firebase/client';
import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { DEMO_PROJECT_ID, EMULATORS } from './emulator-config';

export const DEMO_OPTIONS: FirebaseOptions = { apiKey: 'demo-api-key', projectId: DEMO_PROJECT_ID };

export function createEmulatorClient(auth: Auth): FirebaseClient {
  const { firestore, functions } = EMULATORS;
  const liteFirestore = initializeLiteFirestore(auth.app);
  connectAuthEmulator(auth, `http://${EMULATORS.auth.host}:${EMULATORS.auth.port}`, {
    disableWarnings: true,
  });
  connectLiteEmulator(liteFirestore, firestore.host, firestore.port);
  connectFirestoreEmulator(getFirestore(auth.app), firestore.host, firestore.port);
  connectFunctionsEmulator(getFunctions(auth.app), functions.host, functions.port);
  return createFirebaseClient(auth, liteFirestore);
}
