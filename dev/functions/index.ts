import { createVerifyEntitlement } from '@/functions/src/callable';

import { DEV_MARKER, readReceipt } from '../receipt';

export const verifyEntitlement = createVerifyEntitlement({
  async verifyReceipt(receipt) {
    if (!receipt.startsWith(DEV_MARKER)) return { status: 'none' };
    const { status, expiresAt } = readReceipt(receipt);
    const isExpired = status !== 'legacy' && expiresAt && Date.parse(expiresAt) < Date.now();
    return { status: isExpired ? 'expired' : status, expiresAt };
  },
});
