import { removed } from '@/lib/loft/action';
import { english, getRefusalText, openTransferDevice } from '@/test/support/transfer-device';

import { addPhotos, setPhotoDate } from './actions';
import { formatAgeInPhoto, readNewestPhotoDataUri } from './bird-photos';
import { getScaledSize, parseExifDay } from './image';
import { getPhotoFileName } from './media';

let device;
let bird;
let camera;
beforeEach(async () => {
  device = await openTransferDevice();
  bird = await device.addBird('A 1', { hatchDate: '2026-04-01' });
  camera = { scalePhoto: jest.fn(async (uri) => `scaled ${uri}`) };
});

const addPickedPhotos = (...pickedPhotos) =>
  addPhotos(bird.id, pickedPhotos, { camera, media: device.media, commit: device.run });

function expectNoPhotos() {
  expect({ records: device.loft.all('photo'), fileCount: device.photoFiles.size }).toEqual({
    records: [],
    fileCount: 0,
  });
}

describe('addPhotos', () => {
  test('stores the scaled copy, not the original', async () => {
    const { records } = await addPickedPhotos({ uri: 'original' });
    expect(String(device.photoFiles.get(records[0].localUri))).toBe('scaled original');
  });

  test.each([
    ['the EXIF date', '2026-04-15', '2026-04-15'],
    ['today without an EXIF date', undefined, '2026-06-01'],
    ['today for an EXIF date in the future', '2031-01-01', '2026-06-01'],
  ])('uses %s', async (_, takenAt, expectedDate) => {
    const { records } = await addPickedPhotos({ uri: 'a', takenAt });
    expect(records[0].takenAt).toBe(expectedDate);
  });

  test('adds several photos as one undo step', async () => {
    await device.store.undo(await addPickedPhotos({ uri: 'a' }, { uri: 'b' }));
    expect(device.loft.all('photo')).toEqual([]);
  });

  test('adds nothing when the second image is unreadable', async () => {
    camera.scalePhoto.mockResolvedValueOnce('scaled').mockRejectedValueOnce(new Error('decode failed'));
    expect(await getRefusalText(addPickedPhotos({ uri: 'a' }, { uri: 'b' }))).toMatch(/could not be read/);
    expectNoPhotos();
  });

  test('adds nothing when the file cannot be stored', async () => {
    device.media.save = () => Promise.reject(new Error('disk full'));
    expect(await getRefusalText(addPickedPhotos({ uri: 'a' }))).toMatch(/could not store it/);
    expectNoPhotos();
  });

  test('adds nothing when the bird was deleted meanwhile', async () => {
    await device.run(() => [removed(bird)]);
    await getRefusalText(addPickedPhotos({ uri: 'a' }));
    expectNoPhotos();
  });
});

test('setPhotoDate refuses a future date', async () => {
  const photo = await device.addPhoto(bird.id);
  await expect(device.run(setPhotoDate(photo.id, '2026-06-02'))).rejects.toMatchObject({ field: 'takenAt' });
});

test.each([
  ['2026-04-15', 'Age 14 d'],
  ['2028-04-01', 'Age 2 y'],
  ['2026-03-31', undefined],
])('the age in a photo of %s is %s', (takenAt, expectedAge) => {
  expect(formatAgeInPhoto(bird, { takenAt }, english)).toBe(expectedAge);
});

test('readNewestPhotoDataUri skips a newer photo that is on another device', async () => {
  await device.addPhoto(bird.id, Buffer.from('abc'));
  await device.add('photo', { birdId: bird.id, localUri: 'photos/absent.jpg', takenAt: '2026-05-30' });
  expect(await readNewestPhotoDataUri(device.media, device.loft, bird.id)).toBe(
    'data:image/jpeg;base64,YWJj',
  );
});

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [20_000, 2, 1600, 1],
])('%i × %i pixels scale to %i × %i', (width, height, expectedWidth, expectedHeight) => {
  expect(getScaledSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

test.each([
  ['2026:01:01 00:10:00', '2026-01-01'],
  ['0000:00:00 00:00:00', undefined],
  [undefined, undefined],
])('the EXIF timestamp %s gives the day %s', (timestamp, expectedDay) => {
  expect(parseExifDay(timestamp)).toBe(expectedDay);
});

test('getPhotoFileName throws for a path outside the photo directory', () => {
  expect(() => getPhotoFileName('photos/../snapshots/1.json')).toThrow(/must name a file directly in photos/);
});
