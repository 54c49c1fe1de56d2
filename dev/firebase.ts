import { createLazyServices } from '@/services/firebase/lazy-services';

export const createEmulatedFirebase = () =>
  createLazyServices(async () => (await import('./firebase-client')).createDevClient());
