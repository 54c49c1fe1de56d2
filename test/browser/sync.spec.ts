import AxeBuilder from '@axe-core/playwright';

import { EMULATORS } from '@/dev/emulator-config';
import { formatCode } from '@/lib/sync/code';

import { expect, test as base } from './fixtures';
import { PHONE } from '../support/chromium';
import { Phone, type Start } from '../support/phone';
import { enterSyncCode, readSyncCode, startNewCloudCopy, waitUntilSynced } from '../support/sync-steps';
import { makeBird } from '../support/test-loft';

const test = base.extend<{ tablet: Phone }>({
  tablet: async ({ browser }, provide) => {
    const context = await browser.newContext(PHONE);
    const tablet = new Phone(await context.newPage());
    await provide(tablet);
    await context.close();
    expect(tablet.errors).toEqual([]);
  },
});

const BIRD = makeBird('QA 1');
const isEmulatorUrl = ({ port }: URL) =>
  [EMULATORS.auth.port, EMULATORS.firestore.port].includes(Number(port));
const goOffline = ({ page }: Phone) => page.route(isEmulatorUrl, (route) => route.abort());
const goOnline = ({ page }: Phone) => page.unroute(isEmulatorUrl);
const toggleMark = (phone: Phone) => phone.row('QA 1').getByTestId('ring').tap();
const readStoredBird = async (phone: Phone) => (await phone.stored()).get('bird', BIRD.id);

async function fillBirdForm(phone: Phone, values: Record<string, string>) {
  await phone.tab('Birds');
  await phone.openBird('QA 1');
  await phone.press('Edit');
  await phone.fill(values);
}

async function openSettings(phone: Phone, start?: Start) {
  await phone.start({ online: true, today: 'real', ...start });
  await phone.tab('More', 'Settings');
}

async function enableSync(phone: Phone, start?: Start) {
  await openSettings(phone, { records: [BIRD], ...start });
  await startNewCloudCopy(phone);
  await waitUntilSynced(phone);
  return readSyncCode(phone);
}

async function connectDevices(phone: Phone, tablet: Phone) {
  const [code] = await Promise.all([enableSync(phone), openSettings(tablet)]);
  await enterSyncCode(tablet, formatCode(code).toLowerCase());
  await waitUntilSynced(tablet);
}

test('two profiles join by sync code and see each other’s edits live', async ({ phone, tablet }) => {
  await connectDevices(phone, tablet);
  await Promise.all([phone.tab('Birds'), tablet.tab('Birds')]);
  await toggleMark(phone);
  await expect(tablet.page.getByTestId('bird-marked')).toBeVisible();
  await toggleMark(tablet);
  await expect(phone.page.getByTestId('bird-plain')).toBeVisible();
});

test('an offline edit survives a reload and arrives later', async ({ phone, tablet }) => {
  await connectDevices(phone, tablet);
  await goOffline(phone);
  await Promise.all([phone.tab('Birds'), tablet.tab('Birds')]);
  await toggleMark(phone);
  await expect(phone.toast).toContainText('marked');
  await phone.restart();
  await phone.tab('More', 'Settings');
  await expect(phone.text('There is no connection')).toBeVisible();
  await expect(phone.text('1 change waiting')).toBeVisible();
  await expect(phone.text('Last sync:')).toBeVisible();
  await expect(tablet.page.getByTestId('bird-plain')).toBeVisible();

  await goOnline(phone);
  await expect(tablet.page.getByTestId('bird-marked')).toBeVisible({ timeout: 45_000 });
});

test('notes typed offline can be restored after a later mark overwrote them', async ({ phone, tablet }) => {
  await connectDevices(phone, tablet);
  await goOffline(phone);
  await Promise.all([fillBirdForm(phone, { Notes: 'Limps' }), tablet.tab('Birds')]);
  await phone.press('Save');
  await expect(phone.toast).toContainText('saved');
  await Promise.all([tablet.page.waitForResponse(/documents:commit/), toggleMark(tablet)]);

  await goOnline(phone);
  await phone.restart();
  await phone.tab('More', /Things to settle/, 'Compare');
  await phone.choose(/Limps/);
  await phone.press('Keep what is chosen');
  await expect(phone.text('Everything is settled')).toBeVisible();
  await expect.poll(() => readStoredBird(tablet)).toMatchObject({ notes: 'Limps', marked: true });
});

test('a form that was open during a remote edit does not revert it', async ({ phone, tablet }) => {
  await connectDevices(phone, tablet);
  await Promise.all([fillBirdForm(phone, { Notes: 'Limps' }), fillBirdForm(tablet, { Origin: 'Own loft' })]);
  await tablet.press('Save');
  await expect.poll(() => readStoredBird(phone)).toMatchObject({ origin: 'Own loft' });
  await phone.press('Save');
  await expect.poll(() => readStoredBird(tablet)).toMatchObject({ notes: 'Limps', origin: 'Own loft' });
});

test('a refused sign-in shows the error and leaves sync off', async ({ phone }) => {
  await phone.page.route(/accounts:signUp/, (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'ADMIN_ONLY_OPERATION' } } }),
  );
  await openSettings(phone);
  await startNewCloudCopy(phone);
  await expect(phone.text('The cloud has refused access. Cloud sync stays off.')).toBeVisible();
  await expect(phone.role('switch', 'Cloud sync')).not.toBeChecked();
});

test('with sync off, the receipt is verified under one lasting sign-in and Firestore gets no request', async ({
  phone,
}) => {
  const requestUrls: string[] = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));
  const waitForVerdict = () =>
    phone.page.waitForResponse((response) => response.url().endsWith('verifyEntitlement') && response.ok(), {
      timeout: 60_000,
    });
  await Promise.all([waitForVerdict(), openSettings(phone, { records: [BIRD] })]);
  await Promise.all([waitForVerdict(), phone.restart()]);
  expect(requestUrls.filter((url) => url.includes('accounts:signUp'))).toHaveLength(1);
  expect(requestUrls.filter((url) => url.includes(`:${EMULATORS.firestore.port}/`))).toEqual([]);
});

test('the code can be copied and printed without Full Access', async ({ phone, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const code = formatCode(await enableSync(phone, { access: 'expired' }));
  await phone.press(/Show sync code/, 'Copy');
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await phone.press('Print');
  await expect(phone.page.frameLocator('#print-frame').getByText(code)).toBeAttached();
});

test('after a replacement, the other device refuses the old code and accepts the new one', async ({
  phone,
  tablet,
}) => {
  await connectDevices(phone, tablet);
  const oldCode = await readSyncCode(phone);
  await phone.press(/Show sync code/, 'Replace code');
  await phone.role('dialog', 'Replace the sync code?').getByRole('button', { name: 'Replace code' }).tap();
  await expect(phone.page.getByTestId('sync-code')).not.toHaveText(oldCode);
  const newCode = await phone.page.getByTestId('sync-code').textContent();

  await tablet.restart();
  await tablet.tab('More', /Cloud sync has stopped/);
  await enterSyncCode(tablet, oldCode);
  await expect(tablet.text('This code is not valid')).toBeVisible();
  await tablet.fill({ 'Sync code': newCode! });
  await tablet.press('Continue', 'Connect');
  await waitUntilSynced(tablet);
});

test('deleting the cloud data stops both devices, which keep their birds', async ({ phone, tablet }) => {
  await connectDevices(phone, tablet);
  await phone.press('Delete cloud data');
  await phone.role('dialog').getByRole('button', { name: 'Delete cloud data' }).tap();
  await expect(phone.text('Your cloud data has been deleted')).toBeVisible();
  await expect(tablet.text('no valid sync code')).toBeVisible();
  for (const device of [phone, tablet]) expect((await device.stored()).all('bird')).toHaveLength(1);
});

test.describe('things to settle', () => {
  test('a duplicate is merged with the chosen details', async ({ phone }) => {
    await phone.start({ records: ['Own loft', 'Bought'].map((origin) => makeBird('QA 1', { origin })) });
    await phone.tab('More', /Things to settle/, 'Merge');
    await phone.choose(/Bought/);
    await phone.press('Merge');
    await expect(phone.text('Everything is settled')).toBeVisible();
    expect((await phone.stored()).all('bird')).toMatchObject([{ origin: 'Bought' }]);
  });

  test('matching duplicates are merged in one step, which can be undone', async ({ phone }) => {
    await phone.start({ records: ['QA 1', 'QA 1', 'QA 2', 'QA 2'].map((ring) => makeBird(ring)) });
    await phone.tab('More', /Things to settle/, 'Merge 2 matching duplicates', 'Merge');
    await expect(phone.text('Everything is settled')).toBeVisible();
    await phone.press('Undo');
    await expect(phone.text('2 need your decision')).toBeVisible();
  });

  const LOOP = [
    { ...makeBird('A', { sex: 'cock', fatherId: 'b' }), id: 'a' },
    { ...makeBird('B', { sex: 'cock', fatherId: 'a' }), id: 'b' },
  ];

  test('a loop is named and can be broken', async ({ phone }) => {
    await phone.start({ records: LOOP });
    await phone.tab('More', /Things to settle/, 'Remove this father: B (2024) is the father of A (2024)');
    await expect(phone.text('Everything is settled')).toBeVisible();
  });

  test('axe finds nothing serious', async ({ phone }) => {
    await phone.start({ records: [...LOOP, makeBird('A')] });
    await phone.tab('More', /Things to settle/);
    await expect(phone.text('Duplicate ring')).toBeVisible();
    const { violations } = await new AxeBuilder({ page: phone.page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  });
});
