import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { removed } from '@/lib/loft/action';
import { make } from '@/test/support/test-loft';
import {
  createExportSource,
  createSource,
  english,
  getRefusalText,
  openTransferDevice,
  sortById,
} from '@/test/support/transfer-device';

import { previewImport } from './import-preview';
import { MAX_BACKUP_BYTES, MAX_PHOTO_BYTES } from './limits';
import { lastBackupSetting, shareBackup } from './share';
import { listZipEntries } from './zip-directory';

const CENTRAL_HEADER = Buffer.from('PK\x01\x02');
const UNCOMPRESSED_SIZE_OFFSET = 24;

let origin;
let target;
let photos;
beforeEach(async () => {
  [origin, target] = await Promise.all([openTransferDevice(), openTransferDevice()]);
  const bird = await origin.addBird('A 1');
  photos = [
    await origin.addPhoto(bird.id, Buffer.from('first photo')),
    await origin.addPhoto(bird.id, Buffer.from('second photo')),
  ];
});

function expectEmptyDevice({ loft, photoFiles }) {
  expect({ records: loft.everything(), paths: [...photoFiles.keys()] }).toEqual({ records: [], paths: [] });
}

function setLastEntrySize({ bytes }, size) {
  bytes.writeUInt32LE(size, bytes.lastIndexOf(CENTRAL_HEADER) + UNCOMPRESSED_SIZE_OFFSET);
}

test('a bird with two photos restores on a fresh install', async () => {
  await target.importFile(await origin.createBackup());
  expect(sortById(target.loft.everything())).toEqual(sortById(origin.loft.everything()));
  expect(target.photoFiles).toEqual(origin.photoFiles);
});

test('photo bytes survive, also when they contain ZIP signatures', () => {
  const signature = fc.constantFrom('PK\x03\x04', 'PK\x01\x02', 'PK\x07\x08', 'PK\x05\x06');
  const photoBytes = fc
    .array(fc.oneof(signature, fc.uint8Array()))
    .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));
  return fc.assert(
    fc.asyncProperty(fc.array(photoBytes, { maxLength: 4 }), async (contents) => {
      const [first, second] = await Promise.all([openTransferDevice(), openTransferDevice()]);
      for (const bytes of contents) await first.addPhoto('bird', bytes);
      await second.importFile(await first.createBackup());
      expect(second.photoFiles).toEqual(first.photoFiles);
    }),
    { seed: 5, numRuns: 30 },
  );
});

test('a restore stores each photo before it reads the next', async () => {
  const backup = await origin.createBackup();
  const secondPhotoOffset = backup.bytes.indexOf('second photo');
  const storedCounts = [];
  const read = (offset, length) => {
    if (offset === secondPhotoOffset) storedCounts.push(target.photoFiles.size);
    return backup.read(offset, length);
  };
  await target.importFile({ ...backup, read });
  expect(storedCounts).toEqual([1]);
});

test('a backup restores after it was extracted and compressed again inside a directory', async () => {
  const repacked = zipSync({ 'Meine Sicherung': unzipSync((await origin.createBackup()).bytes) });
  await target.importFile(createSource(repacked));
  expect(target.photoFiles).toEqual(origin.photoFiles);
});

test('a backup adds the files of photos whose records are already stored', async () => {
  await target.importFile(await origin.createExport());
  await target.importFile(await origin.createBackup());
  expect(target.photoFiles).toEqual(origin.photoFiles);
});

test('a restore overwrites no existing photo file', async () => {
  const existingBytes = Uint8Array.of(9);
  target.photoFiles.set(photos[0].localUri, existingBytes);
  await target.importFile(await origin.createBackup(), 'restore');
  expect(target.photoFiles.get(photos[0].localUri)).toBe(existingBytes);
});

test('a backup leaves out the file of a deleted photo', async () => {
  await origin.run(() => [removed(photos[0])]);
  expect(Object.keys(unzipSync((await origin.createBackup()).bytes))).toEqual([
    'pedigeon.json',
    photos[1].localUri,
  ]);
});

test('a backup reports photos that are on another device', async () => {
  origin.photoFiles.delete(photos[0].localUri);
  expect((await shareBackup(origin, english)).missingPhotoCount).toBe(1);
});

test('the preview of a JSON export counts the photos without a file', async () => {
  expect((await previewImport(target, await origin.createExport(), english)).missingPhotoCount).toBe(2);
});

test('a backup records its time', async () => {
  await origin.createBackup();
  expect(origin.device.get(lastBackupSetting)).toBe(origin.world.now.toISOString());
});

test('a failed backup records no time', async () => {
  origin.media.readBytes = () => Promise.reject(new Error('I/O error'));
  await getRefusalText(origin.createBackup());
  expect(origin.device.get(lastBackupSetting)).toBeUndefined();
});

test('reads the ZIP64 directory of an archive with more than 65,535 entries', async () => {
  const entries = Array.from({ length: 65_600 }, (_, index) => [`f${index}`, new Uint8Array()]);
  const archive = createSource(zipSync(Object.fromEntries(entries), { level: 0 }));
  expect(await listZipEntries(archive)).toHaveLength(65_600);
});

describe.each([
  '../secret.jpg',
  'photos/../../secret.jpg',
  '/etc/secret.jpg',
  'file:///secret.jpg',
  'photos/..\\a.jpg',
  'photos/%2e%2e%2fa.jpg',
])('the path %s', (localUri) => {
  const photo = make('photo', { birdId: 'bird', localUri, takenAt: '2026-05-01' });

  test('is not written by a restore', async () => {
    const archive = zipSync({
      'pedigeon.json': new Uint8Array(createExportSource([photo]).bytes),
      [localUri]: Uint8Array.of(1),
    });
    await target.importFile(createSource(archive));
    expect(target.photoFiles.size).toBe(0);
  });

  test('is not read by a backup', async () => {
    await target.importFile(createExportSource([photo]));
    const readBytes = jest.spyOn(target.media, 'readBytes');
    await target.createBackup();
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('a refused backup changes nothing', () => {
  test('when it is truncated at any length', async () => {
    const { bytes } = await origin.createBackup();
    for (let length = 2; length < bytes.length; length++)
      expect(await getRefusalText(target.importFile(createSource(bytes.subarray(0, length))))).toMatch(
        /cut off/,
      );
    expectEmptyDevice(target);
  });

  test.each(['second photo', 'A 1'])('when a byte of "%s" is corrupted', async (text) => {
    const backup = await origin.createBackup();
    backup.bytes[backup.bytes.indexOf(text)] += 1;
    expect(await getRefusalText(target.importFile(backup))).toMatch(/damaged/);
    expectEmptyDevice(target);
  });

  test('when an entry inflates past its declared size', async () => {
    const backup = createSource(zipSync(unzipSync((await origin.createBackup()).bytes)));
    setLastEntrySize(backup, 1);
    expect(await getRefusalText(target.importFile(backup))).toMatch(/damaged/);
    expectEmptyDevice(target);
  });

  test('when a photo is oversized', async () => {
    const backup = await origin.createBackup();
    setLastEntrySize(backup, MAX_PHOTO_BYTES + 1);
    expect(await getRefusalText(target.importFile(backup))).toMatch(/larger than 20 MB/);
    expectEmptyDevice(target);
  });

  test('when the archive is oversized', async () => {
    const backup = { ...(await origin.createBackup()), size: MAX_BACKUP_BYTES + 1 };
    expect(await getRefusalText(target.importFile(backup))).toMatch(/up to 30 GB/);
    expectEmptyDevice(target);
  });

  test('when it is a foreign ZIP', async () => {
    const workbook = createSource(zipSync({ 'xl/workbook.xml': Uint8Array.of(1) }));
    expect(await getRefusalText(target.importFile(workbook))).toMatch(/not a Pedigeon export or backup/);
    expectEmptyDevice(target);
  });

  test('when the records cannot be saved after the photos', async () => {
    target.storage.failAfter(0);
    expect(await getRefusalText(target.importFile(await origin.createBackup()))).toMatch(/Not saved/);
    expectEmptyDevice(target);
  });
});
