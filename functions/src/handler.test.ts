import { handleVerifyEntitlement, MAX_RECEIPT_LENGTH } from './handler';

const VALID_REQUEST = { auth: { uid: 'user-1' }, data: { receipt: 'receipt-1' } };
const createVerifier = (verdict) => ({ verifyReceipt: async () => verdict });
const LEGACY_VERIFIER = createVerifier({ status: 'legacy', transactionId: 'secret' });

test('saves only status and expiresAt under the uid of the caller, and returns them', async () => {
  const saveEntitlement = jest.fn();
  const result = await handleVerifyEntitlement(VALID_REQUEST, { verifier: LEGACY_VERIFIER, saveEntitlement });
  expect(result).toEqual({ status: 'legacy', expiresAt: null });
  expect(saveEntitlement.mock.calls).toEqual([['user-1', result]]);
});

test.each([
  ['a signed-out caller', { auth: undefined }, LEGACY_VERIFIER, { code: 'unauthenticated' }],
  ['no data', { data: null }, LEGACY_VERIFIER, { code: 'invalid-argument' }],
  ['an empty receipt', { data: { receipt: '' } }, LEGACY_VERIFIER, { code: 'invalid-argument' }],
  [
    'an oversized receipt',
    { data: { receipt: 'x'.repeat(MAX_RECEIPT_LENGTH + 1) } },
    LEGACY_VERIFIER,
    { code: 'invalid-argument' },
  ],
  [
    'an extra field',
    { data: { receipt: 'x', uid: 'user-2' } },
    LEGACY_VERIFIER,
    { code: 'invalid-argument' },
  ],
  ['no verifier', {}, undefined, { code: 'failed-precondition' }],
  ['a malformed verdict', {}, createVerifier({ status: 'gold' }), { name: 'ZodError' }],
])('fails and saves nothing with %s', async (_name, overrides, verifier, expectedError) => {
  const saveEntitlement = jest.fn();
  const call = handleVerifyEntitlement({ ...VALID_REQUEST, ...overrides }, { verifier, saveEntitlement });
  await expect(call).rejects.toMatchObject(expectedError);
  expect(saveEntitlement).not.toHaveBeenCalled();
});
