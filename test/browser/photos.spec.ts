import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import type { Phone, Start } from '../support/phone';
import { addTestPhotos, getImageSize } from '../support/photos';
import { make, makeBird } from '../support/test-loft';
import { swipe, tap } from '../support/touch';

const bird = makeBird('QA 1', { ringYear: 2026, hatchDate: '2026-05-01' });
const remotePhoto = make('photo', { birdId: bird.id, localUri: 'photos/remote.jpg', takenAt: '2026-05-11' });
const SMALL_IMAGES = [
  { width: 300, height: 200, colour: 'teal' },
  { width: 200, height: 300, colour: 'navy' },
];

async function openPhotosTab(phone: Phone, start: Start = {}) {
  await phone.start({ records: [bird], ...start });
  await phone.openBird('QA 1');
  await phone.tab('Photos');
}

async function openViewerFromList(phone: Phone, start: Start = {}) {
  await phone.start({ records: [bird, remotePhoto], ...start });
  await tap(phone.row('QA 1').getByTestId('paperclip'));
  return phone.role('dialog', 'Photos');
}

test('a camera photo is scaled down and opens from the paperclip after a restart', async ({ phone }) => {
  await openPhotosTab(phone);
  await addTestPhotos(phone, 'Take photo', [{ width: 2000, height: 500, colour: 'teal' }]);
  await phone.restart();
  await tap(phone.row('QA 1').getByTestId('paperclip'));
  const viewer = phone.role('dialog', 'Photos');
  await expect(viewer).toContainText('Age 31 d');
  await expect.poll(() => getImageSize(viewer.getByRole('img'))).toBe('1600x400');
});

test('the viewer changes the photo on a swipe and zooms on a double tap', async ({ phone, page }) => {
  await openPhotosTab(phone);
  await addTestPhotos(phone, 'From library', SMALL_IMAGES);
  await page.getByTestId('photo-tile').first().tap();
  const viewer = phone.role('dialog', 'Photos');
  await expect(viewer).toContainText('1 of 2');
  await expect(viewer.getByRole('img')).toBeVisible();
  await swipe(viewer.getByTestId('photo-gallery'), -330);
  await expect(viewer).toContainText('2 of 2');
  await tap(viewer.getByTestId('photo-gallery'), 2);
  await expect.poll(async () => (await viewer.getByRole('img').boundingBox())?.width).toBeGreaterThan(1000);
});

test('the viewer works without gestures and passes axe', async ({ phone, page }) => {
  const olderPhoto = make('photo', { ...remotePhoto, takenAt: '2026-05-03' });
  const viewer = await openViewerFromList(phone, { records: [bird, remotePhoto, olderPhoto] });
  await phone.press('Next photo');
  await expect(viewer).toContainText('Age 2 d');
  const { violations } = await new AxeBuilder({ page }).include('[role="dialog"]').analyze();
  expect(violations).toEqual([]);
});

test('deleting the last photo closes the viewer, and Undo brings the photo back', async ({ phone, page }) => {
  await openPhotosTab(phone);
  await addTestPhotos(phone, 'From library', [SMALL_IMAGES[0]]);
  await page.getByTestId('photo-tile').tap();
  await phone.press('Delete');
  await phone.role('dialog', 'Delete this photo?').getByRole('button', { name: 'Delete' }).tap();
  await expect(phone.text('No photos yet')).toBeVisible();
  await phone.press('Undo');
  await expect.poll(() => getImageSize(page.getByTestId('photo-tile').locator('img'))).toBe('300x200');
});

test('correcting the date changes the age in the photo', async ({ phone }) => {
  const viewer = await openViewerFromList(phone);
  await phone.press('Date of the photo');
  await phone.fill({ 'Taken on': '2026-05-21' });
  await phone.press('Save');
  await expect(viewer).toContainText('Age 20 d');
});

test('a photo without its file is on another device', async ({ phone }) => {
  await expect(await openViewerFromList(phone)).toContainText('Photo is on another device');
});

test('a denied camera permission adds nothing and says why', async ({ phone, context }) => {
  await context.grantPermissions([]);
  await openPhotosTab(phone);
  await phone.press('Take photo');
  await expect(phone.text(/may not use the camera/)).toBeVisible();
  expect((await phone.stored()).all('photo')).toEqual([]);
});

test('a file that is no image adds nothing and says why', async ({ phone, page }) => {
  await openPhotosTab(phone);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.press('From library')]);
  await chooser.setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await expect(phone.toast).toContainText('a picture could not be read');
  expect((await phone.stored()).all('photo')).toEqual([]);
});
