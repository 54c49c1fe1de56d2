import { expect, test } from './fixtures';
import { createLinkedResult, createResult } from '../support/entry-records';
import { make, makeBird } from '../support/test-loft';

const cock = makeBird('AB 1', { sex: 'cock', ringYear: 2026 });
const hen = makeBird('AB 2', { sex: 'hen' });
const show = make('show', { name: 'Spring show', date: '2026-05-30' });

test('birds are entered for a show before it takes place', async ({ phone }) => {
  await phone.start({ records: [cock, hen] });
  await phone.tab('More', 'Shows', 'Add show');
  await phone.fill({ Name: 'Summer show', Date: '2026-06-11' });
  await phone.press('Save', 'Enter birds', 'Select all (2)', 'Done: 2 birds');
  await expect(phone.role('button', 'AB 1 (2026) Entered Young cock')).toBeVisible();
  await phone.press('Back');
  await expect(phone.role('button', /^Summer show In 10 days .* 2 birds$/)).toBeVisible();
});

test('results are recorded in sequence by pen number', async ({ phone }) => {
  const entries = [
    createLinkedResult(cock, show, { penNumber: '10' }),
    createLinkedResult(hen, show, { penNumber: '9' }),
  ];
  await phone.start({ records: [cock, hen, show, ...entries] });
  await phone.tab('More', 'Shows', /^Spring show/, 'Record results');
  await phone.choose('hv 96');
  await phone.fill({ Award: 'E', 'Judge’s remarks': 'Fine head' });
  await phone.press('Save and go to next bird');
  await expect(phone.role('dialog', 'Pen 10 · AB 1 (2026)')).toBeVisible();
  await phone.choose('sg 93');
  await phone.press('Save');
  await expect(phone.role('button', 'AB 2 (2024) hv 96 E Pen 9 Fine head')).toBeVisible();
  await expect(phone.role('button', 'AB 1 (2026) sg 93 Pen 10')).toBeVisible();
});

test('grade and points fill each other in only on the German scale', async ({ phone }) => {
  await phone.start({ records: [show] });
  await phone.tab('More', 'Shows', /^Spring show/, 'Add result');
  await phone.input('Grade').pressSequentially('hv');
  await expect(phone.input('Points')).toHaveValue('96');
  await phone.fill({ Points: '94' });
  await expect(phone.input('Grade')).toHaveValue('sg');
  await phone.role('switch', 'German scale').tap();
  await phone.fill({ Grade: 'U' });
  await expect(phone.input('Points')).toHaveValue('94');
});

test('a result added on Bird detail with a new show becomes the best grade', async ({ phone }) => {
  await phone.start({ records: [hen, createResult(hen, { points: 95 })] });
  await phone.openBird('AB 2');
  await phone.tab('Shows', 'Add result', /^Show: /);
  await phone.role('searchbox').fill('Club show');
  await phone.press('Add “Club show”', 'Save');
  await expect(phone.role('button', 'Show: Club show · 1 Jun 2026')).toBeVisible();
  await phone.choose('v 97');
  await phone.press('Save');
  await expect(phone.role('button', 'Club show v 97 1 Jun 2026 · Adult hen')).toBeVisible();
  await expect(phone.page.getByTestId('best-grade')).toHaveText('v 97');
});

test('a show derived from imported results stays open when it is renamed', async ({ phone }) => {
  await phone.start({
    records: [cock, hen, createResult(hen, { grade: 'hv' }), createResult(cock, { points: 93 })],
  });
  await phone.tab('More', 'Shows', /^Club show/, 'Edit');
  await phone.fill({ Name: 'Autumn show' });
  await phone.press('Save');
  await expect(phone.role('heading', 'Autumn show')).toBeVisible();
  await expect(phone.page.getByTestId('mean-points')).toHaveText('94.5');
});
