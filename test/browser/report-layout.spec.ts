import { expect, test, type Page } from '@playwright/test';

import { renderReport } from '@/lib/reports/render-report';
import { REPORT_KINDS } from '@/lib/reports/request';
import { wordingIn } from '@/lib/text/wording';

import {
  createFullPedigree,
  createReportContext,
  createReportRecords,
  LONG_BREED_NAME,
  MARKUP_TEXT,
} from '../support/report-records';
import { make } from '../support/test-loft';

/** A page box whose content overflows adds a page to the PDF. */
async function countPdfPages(page: Page, html: string) {
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** The texts of the pedigree paragraphs that extend beyond their box. */
const findOverflowingTexts = (page: Page) =>
  page.locator('.ancestor p, .subject p').evaluateAll((paragraphs) =>
    paragraphs
      .filter((paragraph) => {
        const inner = paragraph.getBoundingClientRect();
        const outer = paragraph.parentElement!.getBoundingClientRect();
        return (
          inner.top < outer.top ||
          inner.bottom > outer.bottom ||
          paragraph.scrollWidth > paragraph.clientWidth
        );
      })
      .map((paragraph) => paragraph.textContent),
  );

for (const [language, paper] of [
  ['de', 'a4'],
  ['en', 'letter'],
] as const) {
  test(`no page of any report overflows with 60-character names (${language}, ${paper})`, async ({
    page,
  }) => {
    const { records, birds } = createReportRecords(40, LONG_BREED_NAME, `${MARKUP_TEXT} `.repeat(40));
    const context = createReportContext(records, { wording: wordingIn(language), paper });
    for (const kind of REPORT_KINDS) {
      const report = await renderReport(
        kind === 'pedigree' ? { kind, birdId: birds[0].id } : { kind },
        context,
      );
      expect(await countPdfPages(page, report.html), kind).toBe(report.pageCount);
    }
  });
}

test('full pages of single-line rows do not overflow', async ({ page }) => {
  const report = await renderReport(
    { kind: 'flock' },
    createReportContext(createReportRecords(300, 'Lahore').records),
  );
  expect(await countPdfPages(page, report.html)).toBe(report.pageCount);
});

for (const ringPrefix of ['D 9 24 AB ', 'NPA 2024 '.padEnd(37, 'M')]) {
  test(`field case: 30 ancestors with long names and rings of ${ringPrefix.length + 3} characters fit one A4 page`, async ({
    page,
  }) => {
    const breed = make('breed', { name: 'Altholländischer Kapuziner' });
    const colour = make('colourVariety', { name: 'blaufahl mit dunklen Binden' });
    const birds = createFullPedigree((index) => ({
      ringNumber: `${ringPrefix}${100 + index}`,
      breedId: index > 0 ? breed.id : undefined,
      colourId: colour.id,
    }));
    const { html } = await renderReport(
      { kind: 'pedigree', birdId: birds[0].id },
      createReportContext([breed, colour, ...birds]),
    );

    expect(await countPdfPages(page, html)).toBe(1);
    expect(await findOverflowingTexts(page)).toEqual([]);
    await expect(page.locator('.ancestor p:first-child')).toHaveText(
      birds.slice(1).map(({ ringNumber }) => ringNumber),
    );
  });
}
