import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { SheetStack } from '@/components/ui/sheet-stack';
import { AppContext } from '@/context/app-context';
import { openTransferDevice } from '@/test/support/transfer-device';

import { BirdPhotos } from './bird-photos';

async function renderBirdPhotos(serviceOverrides = {}) {
  const device = await openTransferDevice();
  const bird = await device.addBird('A 1');
  await device.addPhoto(bird.id);
  render(
    <AppContext value={{ ...device, ...serviceOverrides }}>
      <SheetStack>
        <BirdPhotos bird={bird} />
      </SheetStack>
    </AppContext>,
  );
}

test('without a MediaStore, photos are not available', async () => {
  await renderBirdPhotos({ media: undefined });
  expect(screen.getByText('This feature is not available in this build.')).toBeOnTheScreen();
  expect(screen.queryByText('Take photo')).toBeNull();
});

test('a tile opens the photo in the gallery', async () => {
  await renderBirdPhotos();
  fireEvent.press(await screen.findByLabelText('Photo of 1 May 2026'));
  const gallery = await screen.findByTestId('photo-gallery');
  fireEvent(gallery, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  expect(await within(gallery).findByLabelText('Photo of 1 May 2026')).toBeOnTheScreen();
});
