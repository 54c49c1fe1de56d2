import { expect, test } from './fixtures';
import { makeBird } from '../support/test-loft';
import { tap } from '../support/touch';

const START_TRIAL = 'Start 14-day free trial';

async function setDevOption(phone, option) {
  await phone.tab('More', 'Dev panel');
  await phone.choose(option);
  await phone.tab('Birds');
}

test('acceptance check 1: on a fresh install "+" opens the paywall and creates no bird', async ({
  phone,
}) => {
  await phone.start({ access: 'none' });
  await phone.press('Add bird');
  await expect(phone.role('dialog', 'Full Access').getByRole('radio')).toHaveText([
    /€24.99 a year/,
    /€2.99 a month/,
  ]);
  expect((await phone.stored()).everything()).toEqual([]);
});

test('after starting the trial, the blocked form opens', async ({ phone }) => {
  await phone.start({ access: 'none' });
  await phone.press('Add bird', START_TRIAL);
  await expect(phone.role('dialog', 'New bird')).toBeVisible();
});

test('after resubscribing, the blocked gesture is applied', async ({ phone }) => {
  await phone.start({ access: 'expired', records: [makeBird('A 1')] });
  await tap(phone.row('A 1').getByTestId('ring'));
  await phone.press('Subscribe');
  await expect(phone.row('A 1').getByTestId('bird-marked')).toBeVisible();
});

test('a failing purchase shows an error in the paywall', async ({ phone }) => {
  await phone.start({ access: 'none' });
  await setDevOption(phone, 'failing');
  await phone.press('Add bird', START_TRIAL);
  await expect(phone.role('dialog', 'Full Access').getByRole('alert')).toContainText(
    'could not complete the purchase',
  );
});

test('a purchase from before subscriptions is restored', async ({ phone }) => {
  await phone.start({ access: 'none' });
  await setDevOption(phone, 'old purchase');
  await phone.press('Add bird', 'Restore previous purchase');
  await expect(phone.role('dialog', 'New bird')).toBeVisible();
});

test('form input survives the paywall when access ends meanwhile', async ({ phone, page }) => {
  await phone.start({ today: 'real' });
  await phone.press('Add bird');
  await phone.fill({ 'Ring number': 'AB 1' });
  await page.clock.setSystemTime('2099-06-01');
  await phone.press('Save', 'Subscribe');
  await expect(phone.row('AB 1')).toBeVisible();
});

test('the paywall links to the privacy page', async ({ phone }) => {
  await phone.start({ access: 'none' });
  await phone.press('Add bird', 'Privacy');
  await expect(phone.role('dialog', 'Privacy')).toContainText('no tracking');
});
