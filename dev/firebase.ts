import { createLazyServices } from '@/services/firebase/lazy-services';

export const createEmulatedFirebase = () =>
  createLazyServices(async () => {
    const client = (await import('./firebase-client')).createDevClient();
    return {
      ...client,
      // The local store dates its receipts by the device's clock, which a developer may move to play a season.
      checkReceipt: async (receipt) => ({
        ...(await client.checkReceipt(receipt)),
        serverTimeMs: Date.now(),
      }),
    };
  });
