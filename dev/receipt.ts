import { entitlementSchema, type Entitlement } from '@/lib/access/entitlement';

/** Also how the release check tells that something of dev/ is in a bundle. */
export const DEV_MARKER = 'pedigeon-dev-receipt:';

export const receiptFor = ({ status, expiresAt }: Entitlement) =>
  DEV_MARKER + JSON.stringify({ status, expiresAt });

export const readReceipt = (receipt: string): Entitlement =>
  entitlementSchema.parse(JSON.parse(receipt.replace(DEV_MARKER, '')));
