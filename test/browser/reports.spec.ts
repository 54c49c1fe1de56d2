import { expect, test } from './fixtures';
import type { Phone } from '../support/phone';
import { createReportRecords } from '../support/report-records';
import { make, makeBird } from '../support/test-loft';

const getPreview = ({ page }: Phone, title = 'Preview') =>
  page.frameLocator(`iframe[title="${title}"]`).locator('body');

/** Replaces the print dialog in every frame. The returned array collects the text of each printed document. */
async function recordPrintJobs({ page }: Phone) {
  const printedTexts: string[] = [];
  await page.exposeFunction('recordPrintJob', (text: string) => printedTexts.push(text));
  await page.addInitScript('window.print = () => top.recordPrintJob(document.body.textContent)');
  return printedTexts;
}

test('acceptance check 10: tabs, month names and the Top birds printout switch to German', async ({
  phone,
}) => {
  await phone.start({
    records: [makeBird('A 1', { sex: 'cock', marked: true, hatchDate: '2026-03-01' })],
    settings: { language: 'en' },
  });
  await phone.tab('More', 'Settings');
  await phone.choose('Deutsch');

  for (const name of ['Tauben', 'Paare', 'Bruten', 'Kalender', 'Mehr'])
    await expect(phone.role('tab', name)).toBeVisible();
  await phone.press('Zurück', 'Spitzentiere', 'Drucken: Spitzentiere');
  await expect(getPreview(phone, 'Vorschau')).toContainText(
    /Spitzentiere.*1\. Juni 2026.*Ringnummer.*Jungtiere · Täuber/s,
  );
  await phone.press('Schließen');
  await phone.tab('Kalender');
  await expect(phone.text('Juni 2026')).toBeVisible();
});

test('every list is previewed and printed without Full Access', async ({ phone }) => {
  const printedTexts = await recordPrintJobs(phone);
  await phone.start({ records: createReportRecords(2, 'Lahore').records, access: 'expired' });
  await phone.tab('More', 'Print');
  for (const title of [
    'Flock list',
    'Top birds',
    'Offspring',
    'Show results',
    'Vaccination list',
    'Flock register',
  ]) {
    await phone.press(new RegExp(`^${title}`));
    await expect(getPreview(phone)).toContainText('D 9 26 KL 1001');
    await phone.press('Print');
    await expect.poll(() => printedTexts.at(-1)).toMatch(new RegExp(`^\\s*${title}.*D 9 26 KL 1001`, 's'));
    await phone.press('Close');
  }
});

test('field case: the pedigree of ring 88/3 is shared under a valid file name', async ({ phone }) => {
  await recordPrintJobs(phone);
  await phone.start({ records: [makeBird('88/3', { ringYear: 2020 })] });
  await phone.openBird('88/3');
  await phone.press('Print: Pedigree', 'Share PDF');
  await expect(phone.page.locator('#print-frame')).toHaveAttribute(
    'title',
    'Pedigeon-Pedigree-certificate-88-3-(2020).pdf',
  );
});

test('field case: a pedigree from the Print screen shows the origin as typed', async ({ phone }) => {
  await phone.start({ records: [makeBird('A 1', { origin: 'A & B <Süd>' })] });
  await phone.tab('More', 'Print', /^Pedigree/, /A 1/);
  await expect(getPreview(phone)).toContainText('A & B <Süd>');
});

test('the breeder’s details from Settings head a report', async ({ phone }) => {
  await phone.start({ records: [makeBird('A 1')] });
  await phone.tab('More', 'Settings', /^Add your name and address/);
  await phone.fill({ Name: 'Hill Loft', Address: '2 Sample Lane', 'Registration number': '0123' });
  await phone.press('Save', 'Back', 'Print', /^Flock list/);
  await expect(getPreview(phone).locator('header')).toContainText(
    /Hill Loft\s*2 Sample Lane\s*Reg\. no\. 0123/,
  );
});

test('the paper size is free to change and survives a restart', async ({ phone }) => {
  await phone.start({ records: [makeBird('A 1')], access: 'expired' });
  await phone.tab('More', 'Settings');
  await phone.choose('US Letter');
  await phone.restart();
  await phone.tab('More', 'Print', /^Flock list/);
  await expect(getPreview(phone).locator('.page')).toHaveJSProperty('offsetWidth', 8.5 * 96);
});

test('the register follows the chosen year', async ({ phone }) => {
  await phone.start({
    records: [makeBird('A 1', { hatchDate: '2024-04-01' }), makeBird('A 2', { hatchDate: '2025-04-01' })],
  });
  await phone.tab('More', 'Print', /^Flock register/, '2025');
  await phone.choose('2024');
  await expect(getPreview(phone).locator('tbody tr')).toHaveText([/1 Apr 2024.*A 1/]);
});

test('a longer period brings an old vaccination into an empty list', async ({ phone }) => {
  const bird = makeBird('A 1');
  const vaccination = make('healthEntry', {
    birdId: bird.id,
    kind: 'vaccination',
    date: '2024-09-01',
    product: 'PMV',
  });
  await phone.start({ records: [bird, vaccination] });
  await phone.tab('More', 'Print', /^Vaccination list/);
  await expect(phone.text('Nothing to print')).toBeVisible();
  await expect(phone.role('button', 'Print')).toBeDisabled();

  await phone.press('Within 365 days');
  await phone.choose('All');
  await expect(getPreview(phone)).toContainText('Vaccinated on 1 September 2024 · PMV');
});

test('a failed photo read shows an error, and a retry renders the pedigree', async ({ phone }) => {
  const bird = makeBird('A 1');
  const photo = make('photo', { birdId: bird.id, localUri: 'photos/a.jpg', takenAt: '2026-01-01' });
  await phone.start({ records: [bird, photo] });
  await phone.tab('More', 'Print', /^Pedigree/);
  await phone.page.evaluate(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (key !== 'a.jpg') return get.call(this, key);
      IDBObjectStore.prototype.get = get;
      throw new Error('Simulated read failure');
    };
  });
  await phone.press(/A 1/);
  await expect(phone.role('alert')).toContainText('Something went wrong');
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining('Simulated read failure')]);

  await phone.press('Try again');
  await expect(getPreview(phone)).toContainText('Pedigree certificate');
});
