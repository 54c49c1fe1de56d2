/** The phone's secure storage. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Credentials {
  email: string;
  password: string;
}

/** A record document, without the `syncedAt` that the server assigns. */
export interface CloudDocument {
  id: string;
  data: Record<string, unknown>;
}

/** A position in the order of `syncedAt`, then id. Without `id`, it follows every document of that time. */
export interface Cursor {
  syncedAtMicros: number;
  id?: string;
}

export interface Page {
  documents: CloudDocument[];
  /** The position of the last document; `undefined` for an empty page. */
  endCursor: Cursor | undefined;
}

export interface ChangeListener {
  /** `writeId` is that of the newest document; `undefined` if there is none or the connection state changed. */
  onChange(writeId: string | undefined): void;
  /** The subscription has ended. */
  onError(): void;
}

/** The documents of one uid. Every method rejects with a `CloudError`. */
export interface RemoteStore {
  readPage(after: Cursor | undefined, pageSize: number): Promise<Page>;
  countDocuments(after: Cursor | undefined): Promise<number>;
  readDocument(id: string): Promise<CloudDocument | undefined>;
  /** Atomic: one refused document fails the whole batch. Never queued for later. */
  writeDocuments(documents: readonly CloudDocument[]): Promise<void>;
  deleteDocuments(ids: readonly string[]): Promise<void>;
  hasDeletionMarker(): Promise<boolean>;
  /** From then on the server refuses every record write for this uid. */
  writeDeletionMarker(): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
}

/** Every asynchronous method rejects with a `CloudError`. */
export interface CloudClient {
  /** Signs in anonymously and links `credentials` to that user. */
  createAccount(credentials: Credentials): Promise<void>;
  /** Resolves to the uid. */
  signIn(credentials: Credentials): Promise<string>;
  changePassword(credentials: Credentials, newPassword: string): Promise<void>;
  deleteAccount(credentials: Credentials): Promise<void>;
  /** In milliseconds, never ahead of the server's clock. Requires a signed-in user. */
  getServerTime(): Promise<number>;
  openStore(uid: string): RemoteStore;
}

/** Loads the client on first use, so that start-up never waits for it. */
export type Cloud = () => Promise<CloudClient>;

export type CloudErrorKind = 'offline' | 'timeout' | 'refused' | 'quota' | 'invalidCredentials';

export class CloudError extends Error {
  constructor(
    readonly kind: CloudErrorKind,
    options?: ErrorOptions,
  ) {
    super(`Cloud request failed: ${kind}`, options);
  }
}

export const isCloudError = (error: unknown, kind: CloudErrorKind): boolean =>
  error instanceof CloudError && error.kind === kind;
