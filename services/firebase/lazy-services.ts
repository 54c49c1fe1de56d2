import type { Services } from '@/context/services';

import type { FirebaseClient } from './client';

export type FirebaseServices = Pick<Services, 'cloud' | 'receiptCheck'>;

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
