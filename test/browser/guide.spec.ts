import { expect, test } from './fixtures';
import { makeBird } from '../support/test-loft';

test('the Birds list shows the gesture tutorial only once', async ({ phone }) => {
  await phone.start({ records: [makeBird('A 1')], settings: { gesturesTaught: false } });
  await phone.press('Next', 'Next', 'Next', 'Next', 'Got it');
  await phone.restart();
  await expect(phone.row('A 1')).toBeVisible();
  await expect(phone.text(/Gesture \d of 5/)).toBeHidden();
});

test('a guide page is found by a word of its text', async ({ phone }) => {
  await phone.start({ settings: { language: 'de' } });
  await phone.tab('Mehr', 'Anleitung');
  await phone.fill({ 'Anleitung durchsuchen': 'gesten' });
  await expect(phone.role('button', 'Eine Taube finden')).toBeHidden();
  await phone.press('Mit einer Hand markieren und eintragen');
  await expect(phone.text('Nach rechts wischen')).toBeVisible();
});
