import type { Services } from '@/context/services';

import type { FirebaseClient } from './client';

type FirebaseServices = Pick<Services, 'cloud' | 'receiptCheck'>;

/** Calls `loadClient` on first use, and again only if it failed. */
export function createLazyServices(loadClient: () => Promise<FirebaseClient>): FirebaseServices {
  let clientPromise: Promise<FirebaseClient> | undefined;
  const getClient = () =>
    (clientPromise ??= loadClient().catch((error: unknown) => {
      clientPromise = undefined;
      throw error;
    }));
  return { cloud: getClient, receiptCheck: async (receipt) => (await getClient()).checkReceipt(receipt) };
}

/** Returns no services if the build has no Firebase project: see docs/sync.md. */
export function createConfiguredFirebase(): FirebaseServices {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return {};
  return createLazyServices(async () =>
    (await import('./phone-client')).createPhoneClient({ apiKey, projectId }),
  );
}
