import type { AccountManager } from './account';
import { CloudError, type CloudClient } from './cloud';
import { saveDocuments, type Connection } from './connection';
import { deleteAllDocuments } from './deletion';
import { createDownloader, OVERLAP_MS } from './download';
import { getCheckpoint, unreadableLedger } from './ledgers';
import type { Scheduler, StartTimer } from './scheduler';
import { createUploader } from './upload';

/** After this delay, the writes seen so far are older than the overlap and the checkpoint can pass them. */
export const CATCH_UP_DELAY_MS = OVERLAP_MS + 5000;

interface ReplicatorDependencies {
  connection: Connection;
  client: CloudClient;
  account: AccountManager;
  scheduler: Scheduler;
  signal: AbortSignal;
  startTimer: StartTimer;
  newId(): string;
}

/** Replicates the loft to and from one signed-in account. */
export function createReplicator(dependencies: ReplicatorDependencies) {
  const { connection, client, account, scheduler, signal, startTimer, newId } = dependencies;
  const { store, remote, sendRequest } = connection;
  const downloader = createDownloader(connection);
  const uploader = createUploader(connection, newId);
  let needsCatchUp = true;
  let needsDownload = false;
  let unsubscribe: (() => void) | undefined;
  let cancelCatchUpTimer: (() => void) | undefined;

  signal.addEventListener('abort', () => {
    unsubscribe?.();
    cancelCatchUpTimer?.();
  });

  function scheduleCatchUp() {
    if (signal.aborted) return;
    cancelCatchUpTimer ??= startTimer(() => {
      cancelCatchUpTimer = undefined;
      needsCatchUp = true;
      scheduler.scheduleRun(0);
    }, CATCH_UP_DELAY_MS);
  }

  function subscribeToChanges() {
    if (signal.aborted) return;
    unsubscribe ??= remote.subscribe({
      onChange(writeId) {
        if (writeId === undefined) {
          needsCatchUp = true;
          scheduler.runNow();
        } else if (!getCheckpoint(store).recentWriteIds.includes(writeId)) {
          needsDownload = true;
          scheduler.scheduleRun(0);
        }
      },
      onError() {
        unsubscribe = undefined;
        scheduleCatchUp();
      },
    });
  }

  async function catchUp() {
    const serverTimeMs = await sendRequest(() => client.getServerTime());
    if (await sendRequest(() => remote.hasDeletionMarker())) {
      // The device that began the deletion may never come online again.
      await deleteAllDocuments(connection);
      await account.deleteAccount();
      throw new CloudError('invalidCredentials');
    }
    await downloader.catchUp(serverTimeMs);
    uploader.clearRejections();
    subscribeToChanges();
  }

  return {
    requestCatchUp() {
      needsCatchUp = true;
    },
    /** An app update may have made them readable. */
    reparseUnreadableDocuments: () => saveDocuments(connection, [...store.ledger(unreadableLedger).values()]),
    /** Downloads first, so that few uploads are refused as stale. */
    async replicate() {
      const download = needsCatchUp ? catchUp : needsDownload ? downloader.downloadLatest : undefined;
      needsCatchUp = needsDownload = false;
      try {
        await download?.();
        const hasUploaded = await uploader.uploadOutbox();
        if (hasUploaded || downloader.isAheadOfCheckpoint()) scheduleCatchUp();
      } catch (error) {
        needsCatchUp = true;
        throw error;
      }
    },
  };
}

export type Replicator = ReturnType<typeof createReplicator>;
