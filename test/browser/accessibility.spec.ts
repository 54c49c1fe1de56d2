import AxeBuilder from '@axe-core/playwright';
import { type Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { TOUR_SECTIONS } from '../support/screen-tour';
import { makeBird } from '../support/test-loft';
import { findOverflowingTexts } from '../support/text-overflow';
import { TourDriver } from '../support/tour-driver';

async function findSeriousViolations(page: Page, ruleIds?: string[]) {
  // A tapped control stays dimmed for a moment.
  await page.waitForFunction(() => !document.querySelector(':active'));
  // Injecting axe takes longer than most analyses, so a page that has it gets an empty script.
  const isAxeLoaded = page.frames().length === 1 && (await page.evaluate(() => 'axe' in window));
  const axe = new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined });
  // Legacy mode runs the same rules without opening a second page for each analysis.
  const { violations } = await axe
    .options({ runOnly: ruleIds, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

test.describe.configure({ timeout: 180_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('English, light, 390 px', () => {
  for (const { name, start, visit } of TOUR_SECTIONS) {
    test(`axe finds nothing serious in ${name}`, async ({ phone, page }) => {
      await phone.start(start);
      await visit(
        new TourDriver(phone, 'en', async (stateName) => {
          expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
        }),
      );
    });
  }
});

test.describe('German, dark, 320 px, 200 % text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const { name, start, visit } of TOUR_SECTIONS) {
    test(`all text is legible in ${name}`, async ({ phone, page }) => {
      // The dev entry reads the font scale once, when the bundle starts.
      await page.addInitScript(() =>
        document.addEventListener(
          'readystatechange',
          () => (document.documentElement.style.fontSize = '200%'),
        ),
      );
      await phone.start({ ...start, settings: { ...start.settings, language: 'de', theme: 'dark' } });
      await visit(
        new TourDriver(phone, 'de', async (stateName) => {
          expect.soft(await findSeriousViolations(page, ['color-contrast']), stateName).toEqual([]);
          // Polled, because a sheet slides in from below the screen.
          await expect.poll(() => findOverflowingTexts(page), stateName).toEqual([]);
        }),
      );
    });
  }
});

test('a youngster is marked, sexed and greyed with the keyboard alone', async ({ phone }) => {
  const bird = makeBird('QA 1', { ringYear: 2026, hatchDate: '2026-05-01' });
  await phone.start({ records: [bird] });
  await phone.row('QA 1').press('Enter');
  await phone.role('button', 'Mark').press('Enter');
  await phone.role('radio', 'Hen').press('Enter');
  await phone.role('button', 'Left the flock').press('Enter');
  await expect
    .poll(async () => (await phone.stored()).get('bird', bird.id))
    .toMatchObject({ marked: true, sex: 'hen', greyed: true });
});

test('the overflow check reports a text that is wider than its box', async ({ page }) => {
  await page.setContent('<p style="width: 40px">Fits</p><p style="width: 40px">Nutzungsbedingungen</p>');
  expect(await findOverflowingTexts(page)).toEqual(['Nutzungsbedingungen']);
});
