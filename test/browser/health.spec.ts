import { expect, test } from './fixtures';
import type { Phone } from '../support/phone';
import { make, makeBird } from '../support/test-loft';

const BIRDS = [
  makeBird('AB 1', { sex: 'cock' }),
  makeBird('AB 2', { sex: 'hen' }),
  makeBird('AB 3', { sex: 'hen' }),
  makeBird('AB 4', { sex: 'hen', greyed: true }),
];
const ENTRIES = BIRDS.map(({ id }) =>
  make('healthEntry', { birdId: id, date: '2026-05-01', kind: 'treatment', product: 'Wormer' }),
);

async function listTreatedRings(phone: Phone) {
  const loft = await phone.stored();
  return loft
    .all('healthEntry')
    .map(({ birdId }) => loft.get('bird', birdId)?.ringNumber)
    .sort();
}

test('a vaccination of the whole flock is one undo step', async ({ phone }) => {
  await phone.start({ records: BIRDS });
  await phone.tab('More', 'Health', 'Add health entry');
  await phone.role('checkbox', 'Whole flock').tap();
  await phone.fill({ Product: 'PMV', 'Batch number': 'L7' });
  await phone.press('Save');
  await expect(phone.role('button', /^PMV 3 birds .* Batch L7$/)).toBeVisible();
  await phone.press('Undo');
  await expect(phone.text('No health entries yet')).toBeVisible();
  expect(await listTreatedRings(phone)).toEqual([]);
});

test('an entry covers the filtered birds except a deselected one', async ({ phone }) => {
  await phone.start({ records: BIRDS });
  await phone.tab('More', 'Health', 'Add health entry', /^Birds: /, 'Sex');
  await phone.choose(/Hen/);
  await phone.press('Select all (2)');
  await phone.role('checkbox', /^AB 2/).tap();
  await phone.press('Done: 1 bird', 'Save');
  await expect(phone.toast).toContainText('Saved');
  expect(await listTreatedRings(phone)).toEqual(['AB 3']);
});

test('an observation added on Bird detail belongs to that bird', async ({ phone }) => {
  await phone.start({ records: BIRDS });
  await phone.openBird('AB 1');
  await phone.tab('Health', 'Add health entry');
  await phone.choose('Observation');
  await phone.fill({ Notes: 'Watery eye' });
  await phone.press('Save');
  await expect(phone.role('button', /^Observation .* Watery eye$/)).toBeVisible();
  expect(await listTreatedRings(phone)).toEqual(['AB 1']);
});

test('editing an entry under Health changes it for all its birds', async ({ phone }) => {
  await phone.start({ records: [...BIRDS, ...ENTRIES] });
  await phone.tab('More', 'Health', /^Wormer/, 'Edit');
  await phone.fill({ Dose: '1 capsule' });
  await phone.press('Save');
  await expect(phone.role('button', /^Wormer 4 birds .* 1 capsule$/)).toBeVisible();
});
