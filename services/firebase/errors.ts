import { FirebaseError } from 'firebase/app';

import { CloudError, type CloudErrorKind } from '@/lib/sync/cloud';

/** Every other Firebase error code counts as `refused`. */
const KINDS_BY_CODE: Record<string, CloudErrorKind> = {
  'auth/network-request-failed': 'offline',
  'auth/internal-error': 'offline',
  // Firestore Lite reports a failed fetch as `unknown`.
  unknown: 'offline',
  unavailable: 'offline',
  internal: 'offline',
  cancelled: 'offline',
  'auth/timeout': 'timeout',
  'deadline-exceeded': 'timeout',
  aborted: 'timeout',
  'auth/too-many-requests': 'quota',
  'auth/quota-exceeded': 'quota',
  'resource-exhausted': 'quota',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
};

/** Runs `request`, and converts a `FirebaseError` into a `CloudError`. */
export async function translateErrors<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    throw new CloudError(KINDS_BY_CODE[error.code] ?? 'refused', { cause: error });
  }
}
