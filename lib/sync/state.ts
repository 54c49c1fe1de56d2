import { z } from 'zod';

import { defineSetting } from '@/lib/storage/device-store';

import type { CloudErrorKind } from './cloud';
import type { Conflict } from './ledgers';

/**
 * `starting`: switched on, and the first sign-in is pending. `signedOut`: the code is no longer valid.
 * `deletingRecords` and `deletingAccount`: the two steps of deleting the cloud data.
 */
const modeSchema = z.enum(['off', 'starting', 'on', 'signedOut', 'deletingRecords', 'deletingAccount']);
export type SyncMode = z.infer<typeof modeSchema>;

export const modeSetting = defineSetting('syncMode', modeSchema, 'off');
export const lastSyncSetting = defineSetting('lastSyncAt', z.iso.datetime().optional(), undefined);

export const isDeleting = (mode: SyncMode): boolean =>
  mode === 'deletingRecords' || mode === 'deletingAccount';

export interface Progress {
  operation: 'download' | 'upload' | 'delete';
  doneCount: number;
  totalCount: number;
}

export type SyncFailure = CloudErrorKind | 'storage' | 'unexpected';

export interface SyncState {
  /** This device has synced with an account and has not deleted it since. */
  hasAccount: boolean;
  isDeletionComplete: boolean;
  isRunning: boolean;
  progress?: Progress;
  /** Why the latest attempt failed. */
  failure?: SyncFailure;
  unsentCount: number;
  /** Unsent records that the server refuses. */
  rejectedCount: number;
  /** Documents that this app version cannot parse. */
  unreadableCount: number;
  conflicts: readonly Conflict[];
}

export const INITIAL_STATE: SyncState = {
  hasAccount: false,
  isDeletionComplete: false,
  isRunning: false,
  progress: undefined,
  failure: undefined,
  unsentCount: 0,
  rejectedCount: 0,
  unreadableCount: 0,
  conflicts: [],
};

export function getStatus(mode: SyncMode, state: SyncState, isStoreDamaged: boolean) {
  if (isDeleting(mode)) return 'deleting';
  if (isStoreDamaged) return 'paused';
  if (state.failure) return 'interrupted';
  if (mode === 'starting') return 'connecting';
  if (state.isRunning || state.unsentCount > state.rejectedCount) return 'syncing';
  return state.rejectedCount + state.unreadableCount > 0 ? 'incomplete' : 'upToDate';
}
