import { createLazyServices } from '@/services/firebase';

export const createEmulatedFirebase = () =>
  createLazyServices(async () => (await import('./firebase-client')).createDevClient());
