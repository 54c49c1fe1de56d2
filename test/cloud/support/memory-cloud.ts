import { isEqual, sortBy } from 'es-toolkit';

import {
  CloudError,
  type ChangeListener,
  type CloudClient,
  type CloudDocument,
  type Credentials,
  type Cursor,
  type RemoteStore,
} from '@/lib/sync/cloud';

interface UserData {
  documents: Map<string, CloudDocument & { syncedAtMicros: number }>;
  listeners: Set<ChangeListener>;
  hasDeletionMarker: boolean;
}

const cloneDocument = ({ id, data }: CloudDocument) => ({ id, data: JSON.parse(JSON.stringify(data)) });

/** Mirrors the `update` rule of firestore.rules. */
function isAllowedUpdate(data, stored) {
  const hasExpectedBase = data.baseUpdatedAt === undefined || data.baseUpdatedAt === stored.updatedAt;
  return (data.updatedAt > stored.updatedAt && hasExpectedBase) || isEqual(data, stored);
}

/** An in-memory fake of Auth and Firestore, for tests that need thousands of runs or a controlled clock. */
export class MemoryCloud implements CloudClient {
  readonly accounts = new Map<string, { uid: string; password: string }>();
  readonly users = new Map<string, UserData>();
  timeMs = Date.parse('2026-06-01T12:00:00Z');
  /** Billed reads: an empty result counts as one. */
  readCount = 0;
  /** How long before its commit a batch is stamped with `syncedAt`. */
  getCommitDelayMs = () => 0;
  isRefused = (_document: CloudDocument) => false;

  listDocuments() {
    return [...this.users.values()].flatMap(({ documents }) => [...documents.values()]);
  }

  private authenticate({ email, password }: Credentials) {
    const account = this.accounts.get(email);
    if (account?.password !== password) throw new CloudError('invalidCredentials');
    return account;
  }

  async createAccount({ email, password }: Credentials) {
    const uid = `user-${this.users.size}`;
    this.accounts.set(email, { uid, password });
    this.users.set(uid, { documents: new Map(), listeners: new Set(), hasDeletionMarker: false });
  }

  async signIn(credentials: Credentials) {
    return this.authenticate(credentials).uid;
  }

  async changePassword(credentials: Credentials, newPassword: string) {
    this.authenticate(credentials).password = newPassword;
  }

  async deleteAccount(credentials: Credentials) {
    this.authenticate(credentials);
    this.accounts.delete(credentials.email);
  }

  async getServerTime() {
    return this.timeMs;
  }

  openStore(uid: string): RemoteStore {
    const user = this.users.get(uid)!;
    const listAfter = ({ syncedAtMicros, id }: Cursor = { syncedAtMicros: 0 }) =>
      sortBy([...user.documents.values()], ['syncedAtMicros', 'id']).filter((document) =>
        document.syncedAtMicros === syncedAtMicros
          ? id !== undefined && document.id > id
          : document.syncedAtMicros > syncedAtMicros,
      );
    const notifyListener = (listener: ChangeListener) =>
      listener.onChange(listAfter().at(-1)?.data.writeId as string | undefined);

    return {
      readPage: async (after, pageSize) => {
        const page = listAfter(after).slice(0, pageSize);
        const last = page.at(-1);
        this.readCount += Math.max(1, page.length);
        return {
          documents: page.map(cloneDocument),
          endCursor: last && { syncedAtMicros: last.syncedAtMicros, id: last.id },
        };
      },
      countDocuments: async (after) => listAfter(after).length,
      readDocument: async (id) => {
        this.readCount++;
        const document = user.documents.get(id);
        return document && cloneDocument(document);
      },
      writeDocuments: async (batch) => {
        const documents = batch.map(cloneDocument);
        for (const document of documents) {
          const stored = user.documents.get(document.id);
          const isStale = stored && !isAllowedUpdate(document.data, stored.data);
          if (isStale || user.hasDeletionMarker || this.isRefused(document)) throw new CloudError('refused');
        }
        const syncedAtMicros = (++this.timeMs - this.getCommitDelayMs()) * 1000;
        for (const document of documents) user.documents.set(document.id, { ...document, syncedAtMicros });
        user.listeners.forEach(notifyListener);
      },
      deleteDocuments: async (ids) => {
        if (!user.hasDeletionMarker) throw new CloudError('refused');
        for (const id of ids) user.documents.delete(id);
        user.listeners.forEach(notifyListener);
      },
      hasDeletionMarker: async () => {
        this.readCount++;
        return user.hasDeletionMarker;
      },
      writeDeletionMarker: async () => {
        user.hasDeletionMarker = true;
      },
      subscribe: (listener) => {
        this.readCount++;
        user.listeners.add(listener);
        notifyListener(listener);
        return () => user.listeners.delete(listener);
      },
    };
  }
}
