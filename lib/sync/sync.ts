import { limitAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { Refusal } from '@/lib/text/message';

import { createAccountManager, readCodes, removeCodes } from './account';
import { CloudError, type Cloud } from './cloud';
import { createIntegrityMonitor } from './integrity';
import { conflictLedger, getCheckpoint, resetCursor } from './ledgers';
import { createRequestSender, startSystemTimer, type StartTimer } from './scheduler';
import { INITIAL_STATE, isDeleting, modeSetting } from './state';
import { startWorker, type Worker, type WorkerDependencies } from './worker';

interface SyncDependencies extends Omit<WorkerDependencies, 'cloud' | 'startTimer'> {
  cloud?: Cloud;
  startTimer?: StartTimer;
}

/** Cloud sync as the screens use it. It is inactive until `start` is called on an open loft. */
export function createSync(dependencies: SyncDependencies) {
  const { cloud, store, device, secrets, startTimer = startSystemTimer } = dependencies;
  const state = createStore(() => INITIAL_STATE);
  const integrity = createIntegrityMonitor(store, startTimer);
  let worker: Worker | undefined;
  let isStarted = false;

  const listConflicts = () => [...store.ledger(conflictLedger).values()];
  const isStoreDamaged = () => store.state.getState().damage.length > 0;

  function restartWorker() {
    worker?.stop();
    state.setState({
      ...INITIAL_STATE,
      hasAccount: getCheckpoint(store).uid !== undefined,
      conflicts: listConflicts(),
    });
    const mode = device.get(modeSetting);
    const canReplicate = (mode === 'starting' || mode === 'on') && !isStoreDamaged();
    const hasWork = isStarted && (canReplicate || isDeleting(mode));
    worker = cloud && hasWork ? startWorker({ ...dependencies, cloud, startTimer }, state) : undefined;
  }

  /** Runs one `command` at a time, with the worker stopped. Rejects with a `Refusal` if a cloud request fails. */
  const runCommand = limitAsync(async (command: () => Promise<unknown>) => {
    try {
      worker?.stop();
      await command();
    } catch (error) {
      throw error instanceof CloudError ? new Refusal(`sync.errors.${error.kind}`) : error;
    } finally {
      restartWorker();
    }
  }, 1);

  async function loadAccountManager() {
    if (!cloud) throw new Refusal('common.notAvailable');
    const sendRequest = createRequestSender(startTimer);
    return createAccountManager({ ...dependencies, client: await sendRequest(cloud), sendRequest });
  }

  /** Runs when damage is found and again after the repair, so that neither a crash nor a full disk skips it. */
  const scheduleFullDownload = () =>
    runCommand(() => resetCursor(store)).catch(() => state.setState({ failure: 'storage' }));

  return {
    state,
    integrity: integrity.state,
    isAvailable: cloud !== undefined,
    /** Returns a function that stops all background work. */
    start(): () => void {
      isStarted = true;
      if (isStoreDamaged()) void scheduleFullDownload();
      else restartWorker();
      const stopMonitor = integrity.start();
      const unsubscribe = store.state.subscribe(({ damage }, previous) => {
        if (damage.length === 0 && previous.damage.length > 0) void scheduleFullDownload();
      });
      return () => {
        isStarted = false;
        unsubscribe();
        stopMonitor();
        worker?.stop();
      };
    },
    syncNow: () => worker?.syncNow(),
    readCodes: () => readCodes(secrets),
    /** Uses the stored code, or creates an account if there is none. */
    enable: () => runCommand(() => device.set(modeSetting, 'starting')),
    disable: () => runCommand(() => device.set(modeSetting, 'off')),
    /** Discards a code that is no longer valid, and uploads the loft to a new account. */
    startNewAccount: () =>
      runCommand(async () => {
        await removeCodes(secrets);
        await device.set(modeSetting, 'starting');
      }),
    /** Merges this loft with the one of `code`. Changes nothing if the server does not accept the code. */
    joinAccount: (code: string) =>
      runCommand(async () => {
        await (await loadAccountManager()).joinAccount(code);
        await device.set(modeSetting, 'on');
      }),
    replaceCode: () => runCommand(async () => (await loadAccountManager()).replaceCode()),
    /** Resolves once the request is stored. The worker carries it out, also after a restart. */
    deleteCloudData: () => runCommand(() => device.set(modeSetting, 'deletingRecords')),
    async dismissConflicts(ids: readonly string[]) {
      await store.receive(() => ({ ledgers: ids.map(conflictLedger.drop) }));
      state.setState({ conflicts: listConflicts() });
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
