import { millisecondsInMinute } from 'date-fns/constants';

import { CloudError, isCloudError } from './cloud';

export const REQUEST_TIMEOUT_MS = 45_000;
const FIRST_RETRY_MS = 2000;
const MAX_RETRY_MS = millisecondsInMinute;
const MAX_QUOTA_RETRY_MS = 15 * millisecondsInMinute;

/** Returns a function that cancels the timer. */
export type StartTimer = (callback: () => void, delayMs: number) => () => void;

export const startSystemTimer: StartTimer = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};

export type SendRequest = <Result>(request: () => Promise<Result>) => Promise<Result>;

/** Adds a timeout to requests. Once `signal` is aborted, no request starts and no result is delivered. */
export function createRequestSender(startTimer: StartTimer, signal?: AbortSignal): SendRequest {
  function assertNotAborted() {
    if (signal?.aborted) throw new Error('The request was aborted');
  }
  return async <Result>(request: () => Promise<Result>) => {
    assertNotAborted();
    const result = await new Promise<Result>((resolve, reject) => {
      const cancelTimeout = startTimer(() => reject(new CloudError('timeout')), REQUEST_TIMEOUT_MS);
      request().then(resolve, reject).finally(cancelTimeout);
    });
    assertNotAborted();
    return result;
  };
}

interface SchedulerOptions {
  runTask(): Promise<void>;
  startTimer: StartTimer;
  signal: AbortSignal;
}

/** Runs a task on demand, never concurrently with itself, and retries it with exponential back-off. */
export function createScheduler({ runTask, startTimer, signal }: SchedulerOptions) {
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let cancelTimer: (() => void) | undefined;
  signal.addEventListener('abort', () => cancelTimer?.());

  /** Leaves a pending timer alone, so that it never shortens a back-off. */
  function scheduleRun(delayMs: number) {
    if (isRunning) isRerunRequested = true;
    else if (!signal.aborted) cancelTimer ??= startTimer(runNow, delayMs);
  }

  function runNow() {
    if (isRunning) isRerunRequested = true;
    else if (!signal.aborted) void executeTask();
  }

  async function executeTask() {
    cancelTimer?.();
    cancelTimer = undefined;
    isRerunRequested = false;
    isRunning = true;
    try {
      await runTask().finally(() => (isRunning = false));
      failureCount = 0;
      if (isRerunRequested) runNow();
    } catch (error) {
      const maxDelayMs = isCloudError(error, 'quota') ? MAX_QUOTA_RETRY_MS : MAX_RETRY_MS;
      scheduleRun(Math.min(FIRST_RETRY_MS * 2 ** failureCount++, maxDelayMs));
    }
  }

  return { scheduleRun, runNow };
}

export type Scheduler = ReturnType<typeof createScheduler>;
