import { expect, test } from './fixtures';
import { readSimulatedPhone } from './simulated-phone';
import { makeBrood, makePairInBox } from '../support/breeding-loft';
import type { Phone } from '../support/phone';
import { make } from '../support/test-loft';
import { swipe } from '../support/touch';

const { pair, records: pairRecords } = makePairInBox('4');
const show = make('show', { name: 'Club show', date: '2026-10-31', place: 'Town hall' });
/** The brood's incubation spans the end of summer time in Berlin, the browser's time zone. */
const octoberLoft = { records: [...pairRecords, makeBrood(pair, '2026-10-10'), show], today: '2026-10-12' };

const getEntries = (phone: Phone, day: string) => phone.inFront(phone.page.getByTestId(`entry-${day}`));

const pollDeviceEvents = (phone: Phone) =>
  expect.poll(async () =>
    (await readSimulatedPhone(phone)).events.map(({ date, title }) => `${date} ${title}`).sort(),
  );

async function linkHomeCalendar(phone: Phone) {
  await phone.tab('Calendar', 'Link to device calendar', 'Allow');
  await phone.choose(/^Home/);
  await expect(phone.toast).toContainText('Linked to “Home”');
}

test('acceptance check 11: a refused permission shows a banner, and the entries still show', async ({
  phone,
}) => {
  await phone.start(octoberLoft);
  await phone.tab('Calendar', 'Link to device calendar', 'Deny');
  await expect(phone.text(/To allow access, open the system settings/)).toBeVisible();
  await expect(getEntries(phone, '2026-10-28')).toContainText('Expected hatch: Box 4');
});

test('the banner disappears once access is allowed in the system settings', async ({ phone }) => {
  await phone.start();
  await phone.tab('Calendar', 'Link to device calendar', 'Deny', 'Open system settings');
  await phone.role('switch', 'Calendar access').tap();
  await phone.press('Close');
  await expect(phone.page.getByText(/To allow access/)).toHaveCount(0);
});

test('an entry opens its brood or show', async ({ phone }) => {
  await phone.start(octoberLoft);
  await phone.tab('Calendar', /^Expected hatch: Box 4/);
  await expect(phone.role('heading', 'Box 4 · Brood 1')).toBeVisible();
  await phone.press('Back', /^Club show/);
  await expect(phone.role('heading', 'Club show')).toBeVisible();
});

test('a swipe shows the next month, in the language of the app', async ({ phone }) => {
  await phone.start({ ...octoberLoft, settings: { language: 'de' } });
  await phone.tab('Kalender');
  await swipe(phone.role('radiogroup', 'Tage des Monats'), -150);
  await expect(getEntries(phone, '2026-11-04')).toContainText('Beringungstag: Zelle 4');
});

test('Today returns from a month chosen in the picker', async ({ phone }) => {
  await phone.start({ ...octoberLoft, settings: { language: 'de' } });
  await phone.tab('Kalender', 'Oktober 2026', 'Voriges Jahr', 'März 2025');
  await expect(phone.text('Keine Termine in diesem Monat')).toBeVisible();
  await phone.press('Heute');
  await expect(phone.role('radio', 'Montag, 12. Oktober, Heute')).toBeChecked();
});

test('an own event is added on the selected day, moved and deleted', async ({ phone }) => {
  await phone.start(octoberLoft);
  await phone.tab('Calendar');
  await phone.choose('Tuesday, 20 October');
  await phone.press('Add event');
  await phone.fill({ Title: 'Order rings' });
  await phone.press('Save');
  await getEntries(phone, '2026-10-20').tap();
  await phone.fill({ Date: '2026-12-01' });
  await phone.press('Save');
  await getEntries(phone, '2026-12-01').tap();
  await phone.press('Delete');
  await phone.role('dialog', 'Delete “Order rings”?').getByRole('button', { name: 'Delete' }).tap();
  await expect(phone.text('Nothing in this month')).toBeVisible();
});

test('without Full Access, linking writes a brood laid on 10 October as hatching on the 28th', async ({
  phone,
}) => {
  await phone.start({ ...octoberLoft, access: 'expired' });
  await linkHomeCalendar(phone);
  await pollDeviceEvents(phone).toEqual([
    '2026-10-28 Expected hatch: Box 4',
    '2026-10-31 Club show',
    '2026-11-04 Ringing day: Box 4',
  ]);
});

test('after a restart, device events still move with their brood', async ({ phone }) => {
  await phone.start(octoberLoft);
  await linkHomeCalendar(phone);
  await phone.restart();
  await phone.tab('Calendar', /^Expected hatch/, 'Edit');
  await phone.fill({ 'Lay date': '2026-10-11' });
  await phone.press('Save');
  await pollDeviceEvents(phone).toEqual([
    '2026-10-29 Expected hatch: Box 4',
    '2026-10-31 Club show',
    '2026-11-05 Ringing day: Box 4',
  ]);
});

test('device events follow the language', async ({ phone }) => {
  await phone.start(octoberLoft);
  await linkHomeCalendar(phone);
  await phone.tab('More', /^Settings/);
  await phone.choose('Deutsch');
  await pollDeviceEvents(phone).toContain('2026-10-28 Schlupf erwartet: Zelle 4');
});

test('unlinking offers to remove the device events', async ({ phone }) => {
  await phone.start(octoberLoft);
  await linkHomeCalendar(phone);
  await phone.press('Unlink', 'Unlink and remove the events');
  await expect(phone.role('button', 'Link to device calendar')).toBeVisible();
  await pollDeviceEvents(phone).toEqual([]);
});

test('a linked calendar that was deleted outside the app can be replaced', async ({ phone }) => {
  const calendarLink = { calendarId: 'deleted', calendarTitle: 'Old', exported: {}, pendingYears: [] };
  await phone.start({ ...octoberLoft, settings: { calendarLink } });
  await phone.tab('Calendar', 'Try again', 'Allow');
  await expect(phone.text(/The linked calendar has been deleted/)).toBeVisible();
  await phone.press('Choose a calendar');
  await phone.choose(/^Club/);
  await pollDeviceEvents(phone).toHaveLength(3);
});
