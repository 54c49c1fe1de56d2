import { createLazyServices, type FirebaseServices } from './lazy-services';

/** Returns no services if the build has no Firebase project: see docs/sync.md. */
export function createConfiguredFirebase(): FirebaseServices {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return {};
  return createLazyServices(async () =>
    (await import('./phone-client')).createPhoneClient({ apiKey, projectId }),
  );
}
