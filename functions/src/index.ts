import { createVerifyEntitlement } from './callable';

// A store release passes its `ReceiptVerifier` here: see docs/sync.md. Without one, every call fails.
export const verifyEntitlement = createVerifyEntitlement();
