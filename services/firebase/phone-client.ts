import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';

import { createFirebaseClient, initializeLiteFirestore, type FirebaseClient } from './client';

/** Without explicit persistence, React Native loses the signed-in user at every restart. */
export const initializePhoneAuth = (app: FirebaseApp): Auth =>
  initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });

export function createPhoneClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  return createFirebaseClient(initializePhoneAuth(app), initializeLiteFirestore(app));
}
