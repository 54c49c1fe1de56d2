import { entitlementSchema, type Entitlement } from '@/lib/access/entitlement';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

/** An App Store receipt grows with every renewal and can reach several hundred kilobytes. */
export const MAX_RECEIPT_LENGTH = 1_000_000;

const requestSchema = z.strictObject({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) });

/** Validates a receipt with the app store that issued it. */
export interface ReceiptVerifier {
  /** Resolves to status `none` for an invalid receipt. Rejects if the store gives no answer. */
  verifyReceipt(receipt: string): Promise<Entitlement>;
}

interface HandlerDependencies {
  verifier: ReceiptVerifier | undefined;
  saveEntitlement(uid: string, entitlement: Entitlement): Promise<unknown>;
}

export async function handleVerifyEntitlement(
  { auth, data }: { auth?: { uid: string }; data: unknown },
  { verifier, saveEntitlement }: HandlerDependencies,
): Promise<Entitlement> {
  if (!auth) throw new HttpsError('unauthenticated', 'The caller must be signed in.');
  const request = requestSchema.safeParse(data);
  if (!request.success) {
    throw new HttpsError(
      'invalid-argument',
      `Expected { receipt: string } with 1 to ${MAX_RECEIPT_LENGTH} characters.`,
    );
  }
  if (!verifier) throw new HttpsError('failed-precondition', 'No ReceiptVerifier is configured.');

  const { status, expiresAt = null } = entitlementSchema.parse(
    await verifier.verifyReceipt(request.data.receipt),
  );
  await saveEntitlement(auth.uid, { status, expiresAt });
  return { status, expiresAt };
}
