import fc from 'fast-check';

import { demoLoft } from '@/dev/demo';
import { changed, NeedsFullAccess, removed } from '@/lib/loft/action';
import { contentOf } from '@/lib/loft/stamp';
import { make, makeBird } from '@/test/support/test-loft';
import {
  createExportSource,
  english,
  getRefusalText,
  openTransferDevice,
  restartDevice,
  sortById,
} from '@/test/support/transfer-device';

import { canUndoImport } from './apply-import';
import { previewImport } from './import-preview';
import { lastBackupSetting } from './share';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-12-01T00:00:00.000Z';

async function openDeviceWithRecords(records) {
  const device = await openTransferDevice();
  await device.store.receive(() => ({ records }));
  return device;
}

describe('round trip', () => {
  const recordPatch = fc.record({
    deleted: fc.boolean(),
    notes: fc.string({ unit: 'binary' }),
    futureField: fc.jsonValue().map((value) => JSON.parse(JSON.stringify(value))),
  });
  const loftRecords = fc
    .tuple(fc.integer({ min: 0, max: 40 }), fc.nat(), fc.array(recordPatch))
    .map(([birds, seed, patches]) =>
      demoLoft({ birds, seed, today: '2026-06-01' }).map((record, index) => ({
        ...record,
        ...patches[index],
      })),
    );

  test('export, wipe and merge gives the same records', () =>
    fc.assert(
      fc.asyncProperty(loftRecords, async (records) => {
        const file = await (await openDeviceWithRecords(records)).createExport();
        const target = await openTransferDevice();
        await target.importFile(file, 'merge');
        expect(sortById((await restartDevice(target)).loft.everything())).toEqual(sortById(records));
      }),
      { seed: 3, numRuns: 25 },
    ));

  test('export, wipe and restore gives the same records', () =>
    fc.assert(
      fc.asyncProperty(loftRecords, async (records) => {
        const file = await (await openDeviceWithRecords(records)).createExport();
        const target = await openTransferDevice();
        await target.importFile(file, 'restore');
        expect(sortById(target.loft.everything())).toEqual(sortById(records));
      }),
      { seed: 4, numRuns: 10 },
    ));

  test('5,000 birds, 4,800 of them greyed, all survive', async () => {
    const birds = Array.from({ length: 5000 }, (_, index) =>
      makeBird(`QA ${index}`, { greyed: index >= 200 }),
    );
    const target = await openTransferDevice();
    await target.importFile(await (await openDeviceWithRecords(birds)).createExport());
    expect(target.loft.all('bird')).toHaveLength(5000);
    expect(target.loft.all('bird').filter(({ greyed }) => !greyed)).toHaveLength(200);
  });

  test('an ancestry cycle, a duplicate ring and a brood without its pair do not block the import', async () => {
    const records = [
      make('bird', { ringNumber: 'A 1', ringYear: 2024, sex: 'cock', fatherId: 'b' }, 'a'),
      make('bird', { ringNumber: 'A-1', ringYear: 2024, sex: 'cock', fatherId: 'a' }, 'b'),
      make('brood', {
        pairId: 'missing',
        season: 2026,
        layDate: '2026-05-01',
        expectedHatch: '2026-05-19',
        eggs: 2,
      }),
    ];
    const target = await openTransferDevice();
    await target.importFile(await (await openDeviceWithRecords(records)).createExport());
    expect(sortById(target.loft.everything())).toEqual(sortById(records));
  });

  test('an export holds the header and the records, and no device setting', async () => {
    const device = await openTransferDevice();
    const bird = await device.addBird('A 1');
    await device.device.set(lastBackupSetting, EARLIER);
    expect(JSON.parse((await device.createExport()).bytes.toString())).toEqual({
      app: 'pedigeon',
      formatVersion: 1,
      exportedAt: device.world.now.toISOString(),
      incomplete: false,
      records: [bird],
    });
  });
});

describe('with a stored bird', () => {
  let device;
  let bird;
  beforeEach(async () => {
    device = await openTransferDevice();
    bird = await device.addBird('A 1', { notes: 'stored' });
  });
  const importRecords = (records, mode) => device.importFile(createExportSource(records), mode);
  const previewRecords = (records) => previewImport(device, createExportSource(records), english);

  test('merge takes a newer record with the timestamps of the file', async () => {
    const newer = { ...bird, notes: 'file', updatedAt: LATER };
    await importRecords([newer], 'merge');
    expect(device.loft.stored(bird.id)).toEqual(newer);
  });

  test('merge ignores an older record', async () => {
    await importRecords([{ ...bird, notes: 'file', updatedAt: EARLIER }], 'merge');
    expect(device.loft.stored(bird.id)).toBe(bird);
  });

  test('merge keeps a later deletion', async () => {
    await device.run(() => [removed(bird)]);
    await importRecords([bird], 'merge');
    expect(device.loft.get('bird', bird.id)).toBeUndefined();
  });

  test('restore overrides a later deletion with a newer timestamp', async () => {
    const [tombstone] = (await device.run(() => [removed(bird)])).records;
    await importRecords([bird], 'restore');
    expect(device.loft.get('bird', bird.id).updatedAt > tombstone.updatedAt).toBe(true);
  });

  test('restore does not stamp a record with the same content', async () => {
    await importRecords([{ ...bird, updatedAt: EARLIER }], 'restore');
    expect(device.loft.stored(bird.id)).toBe(bird);
  });

  test.each(['merge', 'restore'])('%s keeps records that are not in the file', async (mode) => {
    await importRecords([makeBird('B 2')], mode);
    expect(device.loft.get('bird', bird.id)).toBe(bird);
  });

  test.each(['merge', 'restore'])('a second %s of the same file writes nothing', async (mode) => {
    const records = [{ ...bird, notes: 'file', updatedAt: LATER }, makeBird('B 2'), removed(makeBird('C 3'))];
    await importRecords(records, mode);
    const expected = { writeCount: device.storage.writes, snapshots: [...device.snapshotFiles.keys()] };
    await importRecords(records, mode);
    expect({ writeCount: device.storage.writes, snapshots: [...device.snapshotFiles.keys()] }).toEqual(
      expected,
    );
  });

  test('an error in the last record writes nothing', async () => {
    const writeCount = device.storage.writes;
    await getRefusalText(importRecords([makeBird('B 2'), { ...makeBird('C 3'), ringYear: 'x' }], 'merge'));
    expect(device.storage.writes).toBe(writeCount);
  });

  test.each([0, 1, 2])(
    'a storage failure after %i writes leaves the stored records unchanged',
    async (writeCount) => {
      device.storage.failAfter(writeCount, 'crash');
      await getRefusalText(importRecords([makeBird('B 2'), make('nestBox', { code: '1' })], 'merge'));
      expect((await restartDevice(device)).loft.everything()).toEqual([bird]);
    },
  );

  test('a failed snapshot stops the import', async () => {
    device.files.snapshots.write = () => Promise.reject(new Error('disk full'));
    expect(await getRefusalText(importRecords([makeBird('B 2')], 'merge'))).toMatch(
      /snapshot .* could not be saved/,
    );
    expect(device.loft.everything()).toEqual([bird]);
  });

  test('an import needs Full Access', async () => {
    device.world.canEdit = false;
    await expect(importRecords([makeBird('B 2')], 'merge')).rejects.toThrow(NeedsFullAccess);
  });

  test('undo removes added records without tombstones and reverts changed ones', async () => {
    await device.store.undo(await importRecords([{ ...bird, notes: 'file' }, makeBird('B 2')], 'restore'));
    expect(device.loft.everything().map(contentOf)).toEqual([contentOf(bird)]);
  });

  test('undo keeps the father of an imported bird that was edited since', async () => {
    const father = makeBird('F 1', { sex: 'cock' });
    const child = makeBird('C 1', { fatherId: father.id });
    const saved = await importRecords([father, child], 'restore');
    await device.run(() => [changed(child, { marked: true })]);
    await device.store.undo(saved);
    expect(device.loft.get('bird', father.id)).toBeDefined();
  });

  test('undo keeps exactly the imported ancestors of a bird that was added since', async () => {
    const grandfather = makeBird('G 1', { sex: 'cock' });
    const father = makeBird('F 1', { sex: 'cock', fatherId: grandfather.id });
    const importedBirds = [grandfather, father, makeBird('X 1', { fatherId: father.id })];
    const saved = await importRecords(importedBirds, 'restore');
    await device.addBird('C 1', { fatherId: father.id });
    await device.store.undo(saved);
    expect(importedBirds.filter(({ id }) => device.loft.get('bird', id))).toEqual([grandfather, father]);
  });

  test('an import is undoable until it has been undone', async () => {
    const saved = await importRecords([{ ...bird, notes: 'file' }, makeBird('B 2')], 'restore');
    expect(canUndoImport(device.loft, saved)).toBe(true);
    await device.store.undo(saved);
    expect(canUndoImport(device.loft, saved)).toBe(false);
  });

  test('the preview counts each kind of difference', async () => {
    const [newer, deleted, editedLocally, deletedLocally] = await Promise.all(
      ['B', 'C', 'D', 'E'].map((ring) => device.addBird(ring)),
    );
    await device.run(() => [changed(editedLocally, { marked: true }), removed(deletedLocally)]);
    const { differenceCounts } = await previewRecords([
      bird,
      makeBird('F'),
      removed(makeBird('G')),
      { ...newer, marked: true, updatedAt: LATER },
      { ...deleted, deleted: true, updatedAt: LATER },
      editedLocally,
      deletedLocally,
    ]);
    expect(Object.fromEntries(differenceCounts)).toEqual({
      unchanged: 1,
      added: 1,
      newerInFile: 1,
      deletedInFile: 1,
      newerOnDevice: 1,
      deletedOnDevice: 1,
    });
  });

  test('the preview counts a ring that belongs to another stored bird', async () => {
    expect((await previewRecords([makeBird('a-1'), makeBird('A 2')])).duplicateRingCount).toBe(1);
  });
});
