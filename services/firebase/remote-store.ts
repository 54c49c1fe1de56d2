import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  writeBatch,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import type { CloudDocument, Cursor, RemoteStore } from '@/lib/sync/cloud';

import { translateErrors } from './errors';

const MICROS_PER_SECOND = 1_000_000;

function extractDocument(snapshot: QueryDocumentSnapshot): CloudDocument {
  const { syncedAt, ...data } = snapshot.data();
  return { id: snapshot.id, data };
}

function extractCursor(snapshot: QueryDocumentSnapshot): Cursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('syncedAt');
  return { syncedAtMicros: seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / 1000), id: snapshot.id };
}

function buildStartConstraint({ syncedAtMicros, id }: Cursor) {
  const seconds = Math.floor(syncedAtMicros / MICROS_PER_SECOND);
  const syncedAt = new Timestamp(seconds, (syncedAtMicros % MICROS_PER_SECOND) * 1000);
  return id === undefined ? startAfter(syncedAt) : startAfter(syncedAt, id);
}

/**
 * Uses Firestore Lite. The full SDK would answer offline reads from its cache, and would queue offline
 * writes and send them after sync has been turned off.
 */
export function createRemoteStore(firestore: Firestore, uid: string): Omit<RemoteStore, 'subscribe'> {
  const records = collection(firestore, 'users', uid, 'records');
  const deletionMarker = doc(firestore, 'users', uid, 'account', 'deletion');
  const orderedRecords = query(records, orderBy('syncedAt'), orderBy(documentId()));
  const queryAfter = (cursor: Cursor | undefined) =>
    cursor ? query(orderedRecords, buildStartConstraint(cursor)) : orderedRecords;

  return {
    readPage: (after, pageSize) =>
      translateErrors(async () => {
        const { docs } = await getDocs(query(queryAfter(after), limit(pageSize)));
        const last = docs[docs.length - 1];
        return { documents: docs.map(extractDocument), endCursor: last && extractCursor(last) };
      }),
    countDocuments: (after) => translateErrors(async () => (await getCount(queryAfter(after))).data().count),
    readDocument: (id) =>
      translateErrors(async () => {
        const snapshot = await getDoc(doc(records, id));
        return snapshot.exists() ? extractDocument(snapshot) : undefined;
      }),
    writeDocuments: (documents) =>
      translateErrors(() => {
        const batch = writeBatch(firestore);
        for (const { id, data } of documents)
          batch.set(doc(records, id), { ...data, syncedAt: serverTimestamp() });
        return batch.commit();
      }),
    deleteDocuments: (ids) =>
      translateErrors(() => {
        const batch = writeBatch(firestore);
        for (const id of ids) batch.delete(doc(records, id));
        return batch.commit();
      }),
    hasDeletionMarker: () => translateErrors(async () => (await getDoc(deletionMarker)).exists()),
    writeDeletionMarker: () =>
      translateErrors(() => setDoc(deletionMarker, { requestedAt: serverTimestamp() })),
  };
}
