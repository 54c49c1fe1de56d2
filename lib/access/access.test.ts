import { openDeviceStore } from '@/lib/storage/device-store';
import { TestStorage } from '@/test/support/test-storage';

import { createAccess } from './access';

const ACTIVE = { status: 'active', expiresAt: '2026-06-10T00:00:00.000Z', receipt: 'receipt-1' };
const NETWORK_ERROR = new Error('Network request failed');

async function openAccess(storeAnswer) {
  const storage = new TestStorage();
  let now = new Date('2026-06-01');
  const billing = {
    getEntitlement: jest.fn().mockResolvedValue(storeAnswer),
    purchase: jest.fn(),
    restoreLegacy: jest.fn(),
  };
  const receiptCheck = jest.fn().mockRejectedValue(NETWORK_ERROR);
  const startAccess = async () =>
    createAccess({ device: await openDeviceStore(storage), clock: () => now, billing, receiptCheck });
  const access = await startAccess();
  await access.recheck();
  return { access, storage, billing, receiptCheck, startAccess, setTime: (time) => (now = new Date(time)) };
}

test.each([
  ['none', false],
  ['trial', true],
  ['active', true],
  ['expired', false],
  ['legacy', true],
])('status %s allows editing: %s', async (status, expected) => {
  expect((await openAccess({ ...ACTIVE, status })).access.canEdit()).toBe(expected);
});

test.each([
  ['2026-06-12T23:59:00Z', true],
  ['2026-06-13T00:01:00Z', false],
])(
  'offline after a restart, access that ended on 10 June allows editing at %s: %s',
  async (time, expected) => {
    const { billing, startAccess, setTime } = await openAccess(ACTIVE);
    billing.getEntitlement.mockRejectedValue(NETWORK_ERROR);
    setTime(time);
    const access = await startAccess();
    await access.recheck();
    expect(access.canEdit()).toBe(expected);
  },
);

test('setting the clock back does not extend the grace period', async () => {
  const { access, startAccess, setTime } = await openAccess(ACTIVE);
  setTime('2026-06-12');
  await access.noteTime();
  setTime('2026-06-01');
  const restarted = await startAccess();
  expect(restarted.canEdit()).toBe(true);
  setTime('2026-06-03');
  expect(restarted.canEdit()).toBe(false);
});

test('a clock that is set back during a successful check does not extend the grace period', async () => {
  const { access, receiptCheck, setTime } = await openAccess(ACTIVE);
  setTime('2026-04-01');
  receiptCheck.mockResolvedValue({ ...ACTIVE, serverTimeMs: Date.parse('2026-06-01') });
  await access.recheck();
  setTime('2026-04-14');
  expect(access.canEdit()).toBe(false);
});

test('a server verdict of expired ends the grace period', async () => {
  const { access, receiptCheck, setTime } = await openAccess(ACTIVE);
  setTime('2026-06-11');
  receiptCheck.mockResolvedValue({ ...ACTIVE, status: 'expired', serverTimeMs: Date.parse('2026-06-11') });
  await access.recheck();
  expect(access.canEdit()).toBe(false);
});

test('a server verdict repairs access lost to a clock that was wrongly set ahead', async () => {
  const { access, receiptCheck, setTime } = await openAccess(ACTIVE);
  setTime('2030-01-01');
  await access.noteTime();
  setTime('2026-06-02');
  receiptCheck.mockResolvedValue({ ...ACTIVE, serverTimeMs: Date.parse('2026-06-02') });
  await access.recheck();
  expect(access.canEdit()).toBe(true);
});

test('legacy access never expires', async () => {
  const { access, billing, setTime } = await openAccess({ status: 'none' });
  billing.restoreLegacy.mockResolvedValue({ status: 'legacy' });
  await access.restoreLegacy();
  setTime('2099-01-01');
  expect(access.canEdit()).toBe(true);
});

test('a purchase unlocks editing while the server is unreachable', async () => {
  const { access, billing } = await openAccess({ status: 'none' });
  billing.purchase.mockResolvedValue(ACTIVE);
  expect(await access.purchase('yearly')).toBe(true);
});

test('a purchase after the clock was corrected unlocks editing while the server is unreachable', async () => {
  const { access, billing, setTime } = await openAccess({ status: 'none' });
  setTime('2030-01-01');
  await access.noteTime();
  setTime('2026-06-02');
  await access.noteTime();
  billing.purchase.mockResolvedValue(ACTIVE);
  expect(await access.purchase('yearly')).toBe(true);
});

test('a cancelled purchase unlocks nothing', async () => {
  const { access, billing } = await openAccess({ status: 'none' });
  billing.purchase.mockResolvedValue('cancelled');
  expect(await access.purchase('yearly')).toBe(false);
});

test('a failed purchase is reported and leaves the status unchanged', async () => {
  const { access, billing } = await openAccess(ACTIVE);
  billing.purchase.mockRejectedValue(NETWORK_ERROR);
  await expect(access.purchase('monthly')).rejects.toThrow('access.errors.purchase');
  expect(access.state.getState().status).toBe('active');
});

test('a late verdict on an old receipt does not revoke a new purchase', async () => {
  const { access, billing, receiptCheck } = await openAccess({ ...ACTIVE, status: 'expired' });
  billing.purchase.mockResolvedValue({ ...ACTIVE, receipt: 'receipt-2' });
  receiptCheck.mockImplementationOnce(async () => {
    await access.purchase('yearly');
    return { status: 'expired' };
  });
  await access.recheck();
  expect(access.canEdit()).toBe(true);
});

test('a build without billing fails closed, whatever the cache holds', async () => {
  const { storage } = await openAccess({ status: 'legacy' });
  const access = createAccess({ device: await openDeviceStore(storage), clock: () => new Date() });
  expect(access.canEdit()).toBe(false);
  await expect(access.plans()).rejects.toThrow('common.notAvailable');
});
