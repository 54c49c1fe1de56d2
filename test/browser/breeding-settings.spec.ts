import { expect, test } from './fixtures';
import { readSimulatedPhone } from './simulated-phone';
import { makeBrood, makePairInBox } from '../support/breeding-loft';
import { makeBird } from '../support/test-loft';

const { pair, records: pairRecords } = makePairInBox('4');
const loftWithChicks = {
  records: [...pairRecords, makeBrood(pair, '2026-05-01', { hatched: 2 })],
  today: '2026-05-20',
};

test('the reminder names the work on the ringing day and opens Today in the loft', async ({ phone }) => {
  await phone.start(loftWithChicks);
  await phone.tab('More', /^Settings/);
  await phone.role('switch', 'Daily reminder').tap();
  await phone.press('Allow');
  await expect(phone.text('Next: Tuesday, 26 May')).toBeVisible();
  await phone.setDay('2026-05-26');
  await phone.restart();
  await expect(phone.toast).toContainText('Ring 2 chicks: Box 4');
  await phone.press('Open');
  await expect(phone.role('button', 'Ring: Box 4')).toBeVisible();
});

test('a refused notification permission is explained and leaves the reminder off', async ({ phone }) => {
  await phone.start(loftWithChicks);
  await phone.tab('More', /^Settings/);
  await phone.role('switch', 'Daily reminder').tap();
  await phone.press('Deny');
  await expect(phone.text(/Allow them in the system settings/)).toBeVisible();
  await expect(phone.role('switch', 'Daily reminder')).not.toBeChecked();
});

test('a changed ringing day moves the pending reminder', async ({ phone }) => {
  await phone.start(loftWithChicks);
  await phone.tab('More', /^Settings/);
  await phone.role('switch', 'Daily reminder').tap();
  await phone.press('Allow', /^Ringing day/, 'Days after hatching: one less', 'Save');
  await expect
    .poll(async () => (await readSimulatedPhone(phone)).notifications[0]?.id)
    .toBe('tasks-2026-05-25');
});

test('counting by ring year makes an 8-month-old bird a youngster', async ({ phone }) => {
  await phone.start({
    records: [makeBird('Y 1', { ringYear: 2026, hatchDate: '2026-03-01' })],
    today: '2026-11-01',
  });
  await expect(phone.text('0 youngsters')).toBeVisible();
  await phone.tab('More', /^Settings/, /^Count as youngsters/);
  await phone.choose(/^Birds of this ring year/);
  await phone.tab('Birds');
  await expect(phone.text('1 youngster')).toBeVisible();
});
