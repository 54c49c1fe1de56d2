import { initializePhoneAuth } from '@/services/firebase/phone-client';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';

import { createEmulatorClient, DEMO_OPTIONS } from './emulator-client';

export function createDevClient() {
  const app = initializeApp(DEMO_OPTIONS);
  return createEmulatorClient(
    Platform.OS === 'web'
      ? initializeAuth(app, { persistence: browserLocalPersistence })
      : initializePhoneAuth(app),
  );
}
