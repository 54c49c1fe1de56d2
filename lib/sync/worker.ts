import { compact } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { LoftStore } from '@/lib/loft/store';
import type { DeviceStore } from '@/lib/storage/device-store';
import { Refusal } from '@/lib/text/message';
import type { Clock } from '@/lib/time/day';

import { createAccountManager, removeCodes, type AccountManager } from './account';
import { CloudError, type Cloud, type CloudClient, type SecretStore } from './cloud';
import type { GetRandomBytes } from './code';
import { deleteAllDocuments } from './deletion';
import { bindLedgersToAccount, getCheckpoint } from './ledgers';
import { createOutbox } from './outbox';
import { createReplicator, type Replicator } from './replicator';
import { createRequestSender, createScheduler, type StartTimer } from './scheduler';
import {
  isDeleting,
  lastSyncSetting,
  modeSetting,
  type SyncFailure,
  type SyncMode,
  type SyncState,
} from './state';

/** Lets the screen paint first, and puts quick successive edits into one batch. */
const UPLOAD_DELAY_MS = 300;

export interface WorkerDependencies {
  cloud: Cloud;
  store: LoftStore;
  device: DeviceStore;
  secrets: SecretStore;
  clock: Clock;
  newId(): string;
  getRandomBytes: GetRandomBytes;
  startTimer: StartTimer;
}

function classifyError(error: unknown): SyncFailure {
  if (error instanceof CloudError) return error.kind;
  if (error instanceof Refusal) return 'storage';
  console.error(error);
  return 'unexpected';
}

/** Does the background work of the current mode, with retries, until it is stopped or the mode ends. */
export function startWorker(dependencies: WorkerDependencies, state: StoreApi<SyncState>) {
  const { cloud, store, device, secrets, clock, startTimer } = dependencies;
  const controller = new AbortController();
  const { signal } = controller;
  const sendRequest = createRequestSender(startTimer, signal);
  const scheduler = createScheduler({ runTask, startTimer, signal });
  const outbox = createOutbox(store, (unsentCount) => setState({ unsentCount }));
  const initialIndexing = outbox.rebuildIndex();
  let replicator: Replicator | undefined;
  let isSignedIn = false;

  const unsubscribeFromLoft = store.state.subscribe(({ revisions }) => {
    const ids = compact(revisions.map(({ before, after }) => (after ?? before)?.id));
    outbox.reindexRecords(ids);
    if (ids.some(outbox.has)) scheduler.scheduleRun(UPLOAD_DELAY_MS);
  });

  function setState(patch: Partial<SyncState>) {
    // Progress means that a retry is succeeding, so the earlier failure no longer applies.
    if (!signal.aborted) state.setState(patch.progress ? { ...patch, failure: undefined } : patch);
  }

  function stop() {
    setState({ isRunning: false, progress: undefined });
    unsubscribeFromLoft();
    controller.abort();
  }

  async function setMode(mode: SyncMode) {
    if (!signal.aborted) await device.set(modeSetting, mode);
  }

  async function stopInMode(mode: SyncMode) {
    await setMode(mode);
    stop();
  }

  async function connect(client: CloudClient, account: AccountManager) {
    const isStarting = device.get(modeSetting) === 'starting';
    if (isStarting) await account.createAccountIfMissing();
    const { uid } = await account.signIn();
    if (getCheckpoint(store).uid !== uid) {
      await device.set(lastSyncSetting, undefined);
      await bindLedgersToAccount(store, uid);
      await outbox.rebuildIndex();
    }
    setState({ hasAccount: true });
    if (isStarting) await setMode('on');

    const connection = { store, remote: client.openStore(uid), outbox, sendRequest, setState };
    replicator ??= createReplicator({ ...dependencies, connection, client, account, scheduler, signal });
    await replicator.reparseUnreadableDocuments();
    isSignedIn = true;
  }

  async function syncLoft(client: CloudClient, account: AccountManager) {
    await initialIndexing;
    if (!isSignedIn) await connect(client, account);
    await replicator?.replicate();
    await device.set(lastSyncSetting, clock().toISOString());
  }

  async function deleteCloudData(client: CloudClient, account: AccountManager) {
    if (device.get(modeSetting) === 'deletingRecords') {
      const { uid } = await account.signIn();
      await deleteAllDocuments({ remote: client.openStore(uid), sendRequest, setState });
      await setMode('deletingAccount');
    }
    await account.deleteAccount();
    await removeCodes(secrets);
    await bindLedgersToAccount(store, undefined);
    await device.set(lastSyncSetting, undefined);
    setState({ hasAccount: false, isDeletionComplete: true, failure: undefined });
    await stopInMode('off');
  }

  async function handleFailure(failure: SyncFailure) {
    setState({ failure });
    // A revoked token shows as a refusal. Only a new sign-in tells whether the code is still valid.
    if (failure === 'refused') isSignedIn = false;
    const isSignInRefused =
      device.get(modeSetting) === 'starting' && (failure === 'refused' || failure === 'quota');
    if (failure === 'invalidCredentials') await stopInMode('signedOut');
    else if (isSignInRefused) await stopInMode('off');
  }

  async function runTask() {
    setState({ isRunning: true });
    try {
      const client = await sendRequest(cloud);
      const account = createAccountManager({ ...dependencies, client, sendRequest });
      if (isDeleting(device.get(modeSetting))) await deleteCloudData(client, account);
      else await syncLoft(client, account);
      setState({ failure: undefined });
    } catch (error) {
      if (!signal.aborted) await handleFailure(classifyError(error));
      throw error;
    } finally {
      setState({ isRunning: false, progress: undefined });
    }
  }

  scheduler.runNow();
  return {
    stop,
    syncNow() {
      replicator?.requestCatchUp();
      scheduler.runNow();
    },
  };
}

export type Worker = ReturnType<typeof startWorker>;
