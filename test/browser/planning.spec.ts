import { expect, test } from './fixtures';
import type { Phone } from '../support/phone';
import { make } from '../support/test-loft';
import { makePedigree } from '../support/test-pedigree';

const BLUE = { colourId: 'blue-bar' };
const SILVER = { colourId: 'silver-bar' };
const OPAL = { genotype: { Od: ['Od', '+'] } };
const MARKED = { marked: true };
const PLAN_RECORDS = [
  ...makePedigree('A=F+m x=F+m B=G+n y=G+n', { A: MARKED, B: MARKED, x: MARKED, y: MARKED }),
  make('nestBox', { code: '1' }),
];

const getVisible = (phone: Phone, testId: string) => phone.inFront(phone.page.getByTestId(testId));

async function readStoredPairs(phone: Phone) {
  const loft = await phone.stored();
  return loft
    .all('pair')
    .map(({ cockId, henId, nestBoxId }) => [cockId, henId, loft.get('nestBox', nestBoxId)?.code])
    .sort();
}

test.describe('Bird detail', () => {
  test('highlights a repeated grandfather and shows the inbreeding that he causes', async ({ phone }) => {
    await phone.start({ records: makePedigree('A=S+d S=G+b d=G+c') });
    await phone.openBird('A');
    await expect(getVisible(phone, 'inbreeding')).toHaveText('12.5 %');
    await expect(getVisible(phone, 'repeated-ancestor')).toHaveText([/^G/, /^G/]);
  });

  test('opens an ancestor of the fourth generation', async ({ phone }) => {
    await phone.start({ records: makePedigree('A=B+? B=C+? C=D+? D=E+?') });
    await phone.openBird('A');
    await phone.press(/^Father of D: E/);
    await expect(phone.role('heading', 'E')).toBeVisible();
  });

  test('labels a deleted parent', async ({ phone }) => {
    await phone.start({
      records: makePedigree('A=F+m').map((bird) => ({ ...bird, deleted: bird.id === 'F' })),
    });
    await phone.openBird('A');
    await expect(phone.role('button', 'Father of A: Unknown (deleted)')).toBeVisible();
  });

  test('names an ancestry cycle', async ({ phone }) => {
    await phone.start({ records: makePedigree('A=B+? B=A+?') });
    await phone.openBird('A');
    await expect(phone.text('its own ancestor: B (2024) → A (2024) → B (2024)')).toBeVisible();
  });
});

test('the pair form updates the relationship and the inbreeding with each choice', async ({ phone }) => {
  await phone.start({ records: makePedigree('A1=F1+m1 x1=F1+m1 y1') });
  await phone.tab('Pairs', 'Add pair');
  await phone.pick('Cock', 'A1');
  await phone.pick('Hen', 'X1');
  await expect(phone.text('Full siblings')).toBeVisible();
  await expect(getVisible(phone, 'inbreeding')).toHaveText('25.0 %');
  await phone.pick('Hen', 'Y1');
  await expect(phone.text('No known kin')).toBeVisible();
  await expect(phone.text('1 generation known')).toBeVisible();
});

test.describe('Find a mate', () => {
  test('creates a pair with one tap', async ({ phone }) => {
    await phone.start({ records: PLAN_RECORDS });
    await phone.openBird('A');
    await phone.press('Find a mate');
    await expect(getVisible(phone, 'pairing').filter({ hasText: 'Full sister' })).toContainText('25.0 %');
    await phone.press('Pair A with Y');
    await expect(phone.role('button', 'Paired')).toBeVisible();
    expect(await readStoredPairs(phone)).toEqual([['A', 'y', '1']]);
  });

  test('warns before a harmful pairing', async ({ phone }) => {
    await phone.start({ records: makePedigree('A x', { A: OPAL, x: OPAL }) });
    await phone.openBird('A');
    await phone.press('Find a mate', 'Pair A with X');
    await expect(phone.role('dialog', 'This pairing is harmful')).toContainText('25 %');
    expect(await readStoredPairs(phone)).toEqual([]);
  });

  test('lists the pairings that can give a colour', async ({ phone }) => {
    await phone.start({ records: makePedigree('A B x', { A: SILVER, B: BLUE, x: BLUE }) });
    await phone.tab('Pairs', 'Find a mate', 'Choose a colour');
    await phone.role('searchbox').fill('silver bar');
    await phone.choose(/^silver bar\b/i);
    await expect(getVisible(phone, 'pairing')).toHaveText([/A \(2024\).*X \(2024\).*50\.0\s%hens only/]);
  });
});

test.describe('Plan the season', () => {
  test('creates all pairs with their nest boxes in one undo step', async ({ phone }) => {
    await phone.start({ records: PLAN_RECORDS });
    await phone.tab('Pairs', 'Plan the season', 'Create 2 pairs');
    await expect(phone.text('2 active pairs')).toBeVisible();
    expect(await readStoredPairs(phone)).toEqual([
      ['A', 'y', '1'],
      ['B', 'x', '2'],
    ]);
    await phone.press('Undo');
    await expect.poll(() => readStoredPairs(phone)).toEqual([]);
  });

  test('changes when a pair is forbidden, and changes back when it is allowed', async ({ phone }) => {
    await phone.start({ records: PLAN_RECORDS });
    await phone.tab('Pairs', 'Plan the season', 'Forbid: A × Y');
    await expect(getVisible(phone, 'mean-inbreeding')).toHaveText('25.0 %');
    await phone.press('Allow: A × Y');
    await expect(getVisible(phone, 'mean-inbreeding')).toHaveText('0.0 %');
  });

  test('keeps a pin after a restart', async ({ phone }) => {
    await phone.start({ records: PLAN_RECORDS });
    await phone.tab('Pairs', 'Plan the season', 'Pin a pair of your own', /^A /, /^X /);
    await expect(getVisible(phone, 'mean-inbreeding')).toHaveText('25.0 %');
    await phone.restart();
    await phone.tab('Pairs', 'Plan the season');
    await expect(phone.role('button', 'Pinned: A × X')).toBeVisible();
  });

  test('needs Full Access only to create the pairs', async ({ phone }) => {
    await phone.start({ records: PLAN_RECORDS, access: 'expired' });
    await phone.tab('Pairs', 'Plan the season', 'Pin: A × Y', 'Create 2 pairs');
    await expect(phone.role('dialog', /Full Access/)).toBeVisible();
    expect(await readStoredPairs(phone)).toEqual([]);
  });
});
