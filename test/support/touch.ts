import { setTimeout as pause } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

/** A finger on the middle of the target, moved through the browser's own touch input. */
async function fingerOn(target: Locator) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const input = await target.page().context().newCDPSession(target.page());
  return {
    down: () => input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
    move: (dx: number, dy = 0) =>
      input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: x + dx, y: y + dy }] }),
    up: () => input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function tap(target: Locator, times = 1) {
  const finger = await fingerOn(target);
  // Sent in one go, so that a busy machine cannot stretch the gap between two taps.
  await Promise.all(Array.from({ length: times }).flatMap(() => [finger.down(), finger.up()]));
}

export async function hold(target: Locator) {
  const finger = await fingerOn(target);
  await finger.down();
  await pause(900);
  await finger.up();
}

export async function swipe(target: Locator, dx: number, dy = 0) {
  const finger = await fingerOn(target);
  await finger.down();
  for (let step = 1; step <= 10; step++) await finger.move((dx * step) / 10, (dy * step) / 10);
  await finger.up();
}
