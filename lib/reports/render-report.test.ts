import { wordingIn } from '@/lib/text/wording';
import {
  createBreeder,
  createReportContext,
  createReportRecords,
  extractText,
  MARKUP_TEXT,
} from '@/test/support/report-records';
import { makeBird } from '@/test/support/test-loft';

import { MAX_PREVIEW_PAGES } from './layout/page';
import { renderNotice } from './notice';
import { getDefaultPaper } from './paper';
import { renderReport } from './render-report';
import { REPORT_KINDS } from './request';

const TABLE_KINDS = REPORT_KINDS.filter((kind) => kind !== 'pedigree');
const countOccurrences = (text, part) => text.split(part).length - 1;

test.each(REPORT_KINDS)('%s escapes every text that users enter', async (kind) => {
  const { records, birds } = createReportRecords(2, MARKUP_TEXT);
  birds[0].ringNumber = MARKUP_TEXT;
  const request = kind === 'pedigree' ? { kind, birdId: birds[0].id } : { kind };
  const { html } = await renderReport(request, createReportContext(records));
  expect(html).not.toContain('<b>');
  expect(extractText(html)).toContain(MARKUP_TEXT);
});

describe.each(TABLE_KINDS)('%s', (kind) => {
  const { records, birds } = createReportRecords(100, 'Lahore');

  test('lists every bird once', async () => {
    const { html } = await renderReport({ kind }, createReportContext(records));
    expect(html.match(/D 9 26 KL \d+/g).sort()).toEqual(birds.map(({ ringNumber }) => ringNumber));
  });

  test('repeats the column heads on every page', async () => {
    const { html, pageCount } = await renderReport({ kind }, createReportContext(records));
    expect(pageCount).toBeGreaterThan(2);
    expect(countOccurrences(html, '<thead>')).toBe(pageCount);
  });

  test('is flagged as empty for an empty loft', async () => {
    expect(await renderReport({ kind }, createReportContext([]))).toMatchObject({
      isEmpty: true,
      pageCount: 1,
    });
  });
});

test('the head has the breeder’s details in the report’s language', async () => {
  const breeder = createBreeder({ name: 'Lindenhof', club: 'RGZV', registrationNumber: '0123' });
  const context = createReportContext([breeder, makeBird('A 1')], { wording: wordingIn('de') });
  const { html } = await renderReport({ kind: 'flock' }, context);
  expect(extractText(html)).toMatch(/^Bestandsliste Stand: 1\. Juni 2026 Lindenhof RGZV · Reg\.-Nr\. 0123/);
});

test('the preview is limited while the document has every page', async () => {
  const birds = Array.from({ length: 1200 }, (_, index) => makeBird(`A ${index}`));
  const report = await renderReport({ kind: 'flock' }, createReportContext(birds));
  expect(report.pageCount).toBeGreaterThan(MAX_PREVIEW_PAGES);
  expect(countOccurrences(report.previewHtml, '<section')).toBe(MAX_PREVIEW_PAGES);
  expect(countOccurrences(report.html, '<section')).toBe(report.pageCount);
});

test('progress ends at 1', async () => {
  const onProgress = jest.fn();
  await renderReport({ kind: 'flock' }, createReportContext([makeBird('A 1')], { onProgress }));
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a notice is confidential', () => {
  const notice = renderNotice({ title: 'Sync code', code: 'ABCD', paragraphs: [] }, createReportContext([]));
  expect(notice).toMatchObject({ isConfidential: true, html: expect.stringContaining('ABCD') });
});

test.each([
  ['US', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('the default paper of region %s is %s', (regionCode, expected) => {
  expect(getDefaultPaper(regionCode)).toBe(expected);
});

describe('a report from a damaged store', () => {
  const context = createReportContext([makeBird('A 1')], { isIncomplete: true });

  test('says in its title that it is incomplete', async () => {
    const { html } = await renderReport({ kind: 'register' }, context);
    expect(html).toMatch(/\(incomplete\)<\/h1>/);
  });

  test('has a warning for the preview', async () => {
    expect((await renderReport({ kind: 'flock' }, context)).warning).toContain('could not be read');
  });
});
