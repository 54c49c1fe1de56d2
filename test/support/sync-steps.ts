import { expect } from '@playwright/test';

import type { Phone } from './phone';

export const waitUntilSynced = (phone: Phone, timeout = 60_000) =>
  expect(phone.text('Up to date')).toBeVisible({ timeout });

/** Switches sync on in Settings, without waiting for the upload. */
export async function startNewCloudCopy(phone: Phone) {
  await phone.role('switch', 'Cloud sync').tap();
  await phone.press('Start a new cloud copy');
}

export async function readSyncCode(phone: Phone) {
  await phone.press(/Show sync code/);
  const code = await phone.page.getByTestId('sync-code').textContent();
  await phone.press('Close');
  return code!;
}

/** Stops at the confirmation. */
export async function typeSyncCode(phone: Phone, code: string) {
  await phone.press('Enter sync code');
  await phone.fill({ 'Sync code': code });
  await phone.press('Continue');
}

export async function enterSyncCode(phone: Phone, code: string) {
  await typeSyncCode(phone, code);
  await phone.press('Connect');
}
