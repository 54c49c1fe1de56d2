import { collection, limit, onSnapshot, orderBy, query, type Firestore } from 'firebase/firestore';

import type { ChangeListener } from '@/lib/sync/cloud';

/** Listens to the newest document only: a reconnect costs one read, and the SDK caches no second loft. */
export function subscribeToChanges(firestore: Firestore, uid: string, listener: ChangeListener): () => void {
  const newestRecord = query(
    collection(firestore, 'users', uid, 'records'),
    orderBy('syncedAt', 'desc'),
    limit(1),
  );
  let hasConnected = false;
  let wasOffline = false;
  return onSnapshot(
    newestRecord,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      hasConnected ||= !metadata.fromCache;
      if (!hasConnected) return;
      const writeId: unknown = docs[0]?.get('writeId');
      const hasConnectionChanged = metadata.fromCache !== wasOffline;
      wasOffline = metadata.fromCache;
      listener.onChange(typeof writeId === 'string' && !hasConnectionChanged ? writeId : undefined);
    },
    listener.onError,
  );
}
