import { createVerifyEntitlement } from '@/functions/src/callable';

import { DEV_MARKER, readReceipt } from '../receipt';

// The local store issues a new receipt when a subscription expires, so the receipt's content is the verdict.
export const verifyEntitlement = createVerifyEntitlement({
  verifyReceipt: async (receipt) =>
    receipt.startsWith(DEV_MARKER) ? readReceipt(receipt) : { status: 'none' },
});
