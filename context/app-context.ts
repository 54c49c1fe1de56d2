import { getRandomValues, randomUUID } from 'expo-crypto';
import { createContext, use } from 'react';

import type { Services } from '@/context/services';
import { createAccess } from '@/lib/access/access';
import { createLoftStore } from '@/lib/loft/store';
import { openDeviceStore } from '@/lib/storage/device-store';
import { createSync } from '@/lib/sync/sync';

export async function startApp(services: Services) {
  const basics = { ...services, clock: () => new Date(), newId: randomUUID };
  const device = await openDeviceStore(services.storage);
  const access = createAccess({ ...basics, device });
  const store = createLoftStore({ ...basics, canEdit: access.canEdit });
  // expo-crypto's own getRandomBytes can fall back to Math.random; getRandomValues cannot.
  const getRandomBytes = (count: number) => getRandomValues(new Uint8Array(count));
  const sync = createSync({ ...basics, device, store, getRandomBytes });
  return { ...basics, device, access, store, sync };
}

/** The services, and the stores that run on them. */
export type App = Awaited<ReturnType<typeof startApp>>;

export const AppContext = createContext<App | undefined>(undefined);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}
