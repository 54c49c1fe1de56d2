import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

export interface TestImage {
  width: number;
  height: number;
  colour: string;
}

async function drawImage({ page }: Phone, image: TestImage) {
  const dataUrl = await page.evaluate(({ width, height, colour }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    context.fillStyle = colour;
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/png');
  }, image);
  return {
    name: `${image.colour}.png`,
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64'),
  };
}

/** Adds `images` on the open Photos tab of a bird, through the button with this label. */
export async function addTestPhotos(phone: Phone, buttonLabel: string, images: TestImage[]) {
  const files = await Promise.all(images.map((image) => drawImage(phone, image)));
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.press(buttonLabel)]);
  await chooser.setFiles(files);
  await expect(phone.toast).toContainText(/^(Photo|\d+ photos) added/, { timeout: 30_000 });
}

/** Resolves to the decoded size of an `img` element, such as `1600x400`. */
export const getImageSize = (image: Locator) =>
  image.evaluate(({ naturalWidth, naturalHeight }: HTMLImageElement) => `${naturalWidth}x${naturalHeight}`);

export const readImageBytes = (image: Locator) =>
  image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
