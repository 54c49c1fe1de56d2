import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Metro resolves `firebase/auth` to its React Native build, whose export the default typings omit.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
