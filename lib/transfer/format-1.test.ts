// Every later version must open these fixtures. Never regenerate them: a new format gets a new directory.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { languageSetting } from '@/lib/settings';
import { TestStorage } from '@/test/support/test-storage';
import { createSource, openTransferDevice, sortById } from '@/test/support/transfer-device';

const FORMAT_1_TYPES = [
  'bird',
  'breed',
  'breeder',
  'brood',
  'calendarEvent',
  'colourVariety',
  'contact',
  'financeEntry',
  'healthEntry',
  'nestBox',
  'pair',
  'photo',
  'preferences',
  'ringStock',
  'show',
  'showResult',
];

const readFixture = (name) => readFileSync(join(__dirname, '../../test/fixtures/format-1', name));
const expectedRecords = sortById(JSON.parse(readFixture('export.json').toString()).records);

function openStoredLoft() {
  const values = JSON.parse(readFixture('storage.json').toString());
  return openTransferDevice({ storage: new TestStorage(new Map(Object.entries(values))) });
}

async function importFixture(name) {
  const device = await openTransferDevice();
  await device.importFile(createSource(readFixture(name)));
  return device;
}

test('the fixtures hold every record type of format 1', () => {
  expect(new Set(expectedRecords.map(({ recordType }) => recordType))).toEqual(new Set(FORMAT_1_TYPES));
});

test('the stored loft opens with all its records and no damage', async () => {
  const { loft, store } = await openStoredLoft();
  expect(sortById(loft.everything())).toMatchObject(expectedRecords);
  expect(store.state.getState().damage).toEqual([]);
});

test('the stored device settings are read', async () => {
  expect((await openStoredLoft()).device.get(languageSetting)).toBe('de');
});

test.each(['export.json', 'backup.zip'])('%s imports with all its records', async (name) => {
  const { loft } = await importFixture(name);
  expect(sortById(loft.everything())).toMatchObject(expectedRecords);
});

test('the backup restores the bytes of its photo', async () => {
  const { loft, media } = await importFixture('backup.zip');
  const [photo] = loft.all('photo');
  expect(Buffer.from(await media.readBytes(photo.localUri))).toEqual(readFixture('photo.jpg'));
});
