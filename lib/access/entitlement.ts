import { z } from 'zod';

export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'expired', 'legacy']),
  expiresAt: z.iso.datetime().nullish(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
export type AccessStatus = Entitlement['status'];

export const allowsEditing = (status: AccessStatus): boolean =>
  status === 'trial' || status === 'active' || status === 'legacy';

/** Asks the server for its verdict on a receipt. It rejects when there is none. */
export type ReceiptCheck = (receipt: string) => Promise<Entitlement & { serverTimeMs: number }>;
