import { demoLoft } from '@/dev/demo';

import { expect, test } from './fixtures';
import { PHONE } from '../support/chromium';
import { Phone, TODAY } from '../support/phone';
import { addTestPhotos, readImageBytes } from '../support/photos';
import { make, makeBird } from '../support/test-loft';
import { tap } from '../support/touch';
import { createExportSource, sortById } from '../support/transfer-device';

const EXPORT_BUTTON = /^Export JSON/;
const IMPORT_BUTTON = /^Import JSON or backup/;
const BACKUP_BUTTON = /^Make a full backup/;

const bird = makeBird('QA 1');
const createExportFile = (records: unknown[]) => ({
  name: 'loft.json',
  buffer: createExportSource(records).bytes,
});
const parseRecords = ({ buffer }: { buffer: Buffer }) => sortById(JSON.parse(buffer.toString()).records);
const listStoredRings = async (phone: Phone) =>
  (await phone.stored())
    .all('bird')
    .map(({ ringNumber }) => ringNumber)
    .sort();

async function waitForDailySnapshot(phone: Phone) {
  await phone.tab('More', 'Settings');
  await expect(async () => {
    await phone.press(/^Snapshots/);
    await phone
      .role('button', /Daily/)
      .waitFor({ timeout: 1000 })
      .finally(() => phone.press('Close'));
  }).toPass();
}

async function readTileBytes({ page }: Phone, expectedCount: number) {
  const images = page.getByTestId('photo-tile').locator('img');
  await expect(images).toHaveCount(expectedCount);
  return Promise.all((await images.all()).map(readImageBytes));
}

test('acceptance 9: with expired access, Edit opens the paywall and the export has every record', async ({
  phone,
}) => {
  const records = [makeBird('QA 1', { ringYear: 2027 }), ...demoLoft({ birds: 20, seed: 9, today: TODAY })];
  await phone.start({ records, access: 'expired' });
  await phone.openBird('QA 1');
  await phone.press('Edit');
  await expect(phone.role('dialog', 'Full Access')).toBeVisible();
  await phone.press('Close');
  await phone.tab('More', 'Settings');
  expect(parseRecords(await phone.download(EXPORT_BUTTON))).toEqual(sortById(records));
});

test('with expired access, Import opens the paywall', async ({ phone }) => {
  await phone.start({ access: 'expired' });
  await phone.tab('More', 'Settings', IMPORT_BUTTON);
  await expect(phone.role('dialog', 'Full Access')).toBeVisible();
});

test('a merge is previewed, saved, and undone from Settings', async ({ phone, page }) => {
  await phone.start({ records: [bird] });
  await phone.tab('More', 'Settings');
  await phone.upload(IMPORT_BUTTON, createExportFile([makeBird('QA 2'), makeBird('QA 3')]));
  await expect(page.getByTestId('count-bird')).toHaveText('2');
  await phone.press('Merge');
  await expect(phone.toast).toContainText('2 records imported');
  expect(await listStoredRings(phone)).toEqual(['QA 1', 'QA 2', 'QA 3']);
  await phone.press('Undo the last import', 'Undo import');
  await expect(phone.toast).toContainText('Undone');
  expect((await phone.stored()).everything()).toEqual([bird]);
});

test('the snapshot taken before an import restores an overwritten bird', async ({ phone }) => {
  await phone.start({ records: [bird] });
  await phone.tab('More', 'Settings');
  await phone.upload(IMPORT_BUTTON, createExportFile([{ ...bird, ringNumber: 'WRONG 1' }]));
  await phone.press('Restore');
  await expect.poll(() => listStoredRings(phone)).toEqual(['WRONG 1']);
  await phone.press(/^Snapshots/, /Before an import/, 'Restore');
  await expect.poll(() => listStoredRings(phone)).toEqual(['QA 1']);
});

test('an invalid file is refused with its record and field', async ({ phone }) => {
  await phone.start({ records: [bird] });
  await phone.tab('More', 'Settings');
  await phone.upload(
    IMPORT_BUTTON,
    createExportFile([makeBird('QA 2'), { ...makeBird('QA 3'), sex: 'male' }]),
  );
  await expect(phone.role('dialog', 'Nothing was imported')).toContainText(
    'Record 2 (bird QA 3), field “sex”',
  );
  expect(await listStoredRings(phone)).toEqual(['QA 1']);
});

test('a backup restores both photos, byte for byte, on a fresh install', async ({ phone, browser }) => {
  await phone.start({ records: [bird] });
  await phone.openBird('QA 1');
  await phone.tab('Photos');
  await addTestPhotos(phone, 'From library', [
    { width: 300, height: 200, colour: 'teal' },
    { width: 200, height: 300, colour: 'navy' },
  ]);
  const expectedBytes = await readTileBytes(phone, 2);
  await phone.tab('More', 'Settings');
  const backup = await phone.download(BACKUP_BUTTON);
  await expect(phone.role('button', BACKUP_BUTTON)).toContainText('Last backup: 1 Jun 2026');

  const newPhone = new Phone(await browser.newPage(PHONE));
  await newPhone.start();
  await newPhone.tab('More', 'Settings');
  await newPhone.upload(IMPORT_BUTTON, backup);
  await newPhone.press('Restore');
  await expect(newPhone.toast).toContainText('3 records imported');
  await newPhone.tab('Birds');
  await newPhone.openBird('QA 1');
  await newPhone.tab('Photos');
  expect(await readTileBytes(newPhone, 2)).toEqual(expectedBytes);
  expect(newPhone.errors).toEqual([]);
  await newPhone.page.close();
});

test('a truncated store is reported and repaired from the daily snapshot without Full Access', async ({
  phone,
  page,
}) => {
  await phone.start({ records: [bird], access: 'expired' });
  await waitForDailySnapshot(phone);
  await page.evaluate(() => {
    for (const [key, value] of Object.entries<string>(localStorage))
      if (key.startsWith('loft/bird/')) localStorage.setItem(key, value.slice(0, 40));
  });
  await phone.restart();
  await expect(phone.text('Some of your records could not be read.')).toBeVisible();
  await phone.press('Repair', /Daily · one bird/, 'Merge');
  await expect(phone.toast).toContainText('Repaired: one record brought back');
  await expect(phone.row('QA 1')).toBeVisible();
});

test.describe('after a crash', () => {
  const photo = make('photo', { birdId: bird.id, localUri: 'photos/a.jpg', takenAt: TODAY });

  test.beforeEach(async ({ phone, page }) => {
    await phone.start({ records: [bird, photo] });
    // The Photos tab and the viewer both sort photos while they render.
    await page.evaluate(() => {
      const { sort } = Array.prototype;
      Object.assign(Array.prototype, {
        sort(this: { recordType?: string }[], compare: never) {
          if (this[0]?.recordType === 'photo') throw new Error('Injected render error');
          return sort.call(this, compare);
        },
      });
    });
  });

  test.afterEach(({ phone }) => {
    const loggedErrors = phone.errors.splice(0);
    expect(loggedErrors.filter((text) => !text.includes('Injected render error'))).toEqual([]);
  });

  test('a crashed screen can still export', async ({ phone }) => {
    await phone.openBird('QA 1');
    await phone.tab('Photos');
    await expect(phone.text('This screen ran into a problem')).toBeVisible();
    expect(parseRecords(await phone.download('Export JSON'))).toEqual(sortById([bird, photo]));
  });

  test('a crashed sheet can still export, and Try again returns to the app', async ({ phone }) => {
    await tap(phone.row('QA 1').getByTestId('paperclip'));
    expect(parseRecords(await phone.download('Export JSON'))).toEqual(sortById([bird, photo]));
    await phone.press('Try again');
    await expect(phone.row('QA 1')).toBeVisible();
  });
});
