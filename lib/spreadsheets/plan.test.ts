import fc from 'fast-check';
import iconv from 'iconv-lite';

import { NeedsFullAccess } from '@/lib/loft/action';
import { loftOf } from '@/lib/loft/tables';
import { planFile, readFixture } from '@/test/support/spreadsheets';
import { makeBird, openTestLoft } from '@/test/support/test-loft';

async function importFile({ store, loft }, content) {
  const { plan } = await planFile(content, { loft });
  return store.commit(plan.action, { imported: 'stamped' });
}

describe('existing birds', () => {
  test('de-qa-17 matches DE QA 17 of the same year, and "Cock " is a cock', async () => {
    const bird = makeBird('DE QA 17');
    const { plan } = await planFile(['Ring,Year,Sex', 'de-qa-17,2024,"Cock "'], { loft: loftOf([bird]) });
    expect(plan.records).toEqual([{ ...bird, sex: 'cock' }]);
  });

  test('the same ring in another year is a new bird', async () => {
    const { rings } = await planFile(['Ring,Year', 'A 1,2025'], { loft: loftOf([makeBird('A 1')]) });
    expect(rings).toEqual(['A 1']);
  });

  test('stored values are kept and listed as conflicts', async () => {
    const loft = loftOf([makeBird('A 1', { sex: 'hen', breedId: 'lahore', notes: 'tame' })]);
    const { plan } = await planFile(
      ['Ring,Year,Sex,Breed,Notes,Status', 'A 1,2024,cock,Own cross,shy,sold'],
      { loft },
    );
    expect(plan.records).toEqual([]);
    expect(plan.matchedBirds).toMatchObject([{ conflicts: ['sex', 'breedId', 'notes', 'greyed'] }]);
  });

  test('a hatch date that contradicts a stored child is not added', async () => {
    const father = makeBird('A 1', { sex: 'cock' });
    const loft = loftOf([father, makeBird('B 1', { fatherId: father.id, hatchDate: '2024-03-01' })]);
    const { plan, problems } = await planFile(['Ring,Hatched', 'A 1,2024-06-01'], { loft });
    expect(plan.records).toEqual([]);
    expect(problems).toEqual(['2 conflictsWithRelative']);
  });

  test('an ancestor joins the flock when a later file lists it', async () => {
    const ancestor = makeBird('A 1', { greyed: true, ancestorOnly: true });
    const { plan } = await planFile(['Ring,Year', 'A 1,2024'], { loft: loftOf([ancestor]) });
    expect(plan.records).toMatchObject([{ id: ancestor.id, greyed: false, ancestorOnly: undefined }]);
  });

  test('planning does not mutate stored records', async () => {
    const bird = makeBird('A 1');
    await planFile(['Ring,Year,Father', 'B 1,2025,A 1'], { loft: loftOf([bird]) });
    expect(bird.sex).toBe('unknown');
  });
});

describe('varieties', () => {
  test('spellings of an unknown colour share one record with the most frequent spelling', async () => {
    const spellings = ['MÖHRENROT.', 'möhrenrot', 'mo\u0308hrenrot', 'Moehren-Rot'];
    const { plan } = await planFile([
      'Ring,Year,Colour',
      ...spellings.map((name, index) => `A ${index},2024,${name}`),
    ]);
    expect(plan.loftAfter.all('colourVariety')).toMatchObject([{ name: 'möhrenrot' }]);
  });

  test('blau-gehämmert in three encodings is one variety', async () => {
    const app = await openTestLoft();
    const createText = (ring) => `Ring;Jahr;Farbe\n${ring};2024;blau-gehämmert\n`;
    await importFile(app, iconv.encode(createText('A 1'), 'windows-1252'));
    await importFile(app, createText('A 2'));
    await importFile(app, `\ufeff${createText('A 3')}`);
    expect(app.loft.all('bird').map(({ colourId }) => colourId)).toEqual(Array(3).fill('blue-check'));
  });

  test.each(['Coburg Lark', 'coburger lerche', 'Coburger Lerchen'])(
    '%s is a built-in breed',
    async (name) => {
      const { plan } = await planFile(['Ring,Year,Breed', `A 1,2024,${name}`]);
      expect(plan.records).toMatchObject([{ breedId: 'coburg-lark' }]);
    },
  );
});

describe('committing', () => {
  test('one undo removes the whole import', async () => {
    const app = await openTestLoft();
    const saved = await importFile(app, readFixture('loft-clean.csv'));
    expect(app.loft.all('bird')).toHaveLength(7);
    await app.store.undo(saved);
    expect(app.loft.everything()).toEqual([]);
  });

  test('needs Full Access', async () => {
    const app = await openTestLoft();
    app.world.canEdit = false;
    await expect(importFile(app, readFixture('loft-clean.csv'))).rejects.toBeInstanceOf(NeedsFullAccess);
  });

  test('refuses a plan after the birds have changed', async () => {
    const { store, loft, addBird } = await openTestLoft();
    const { plan } = await planFile(['Ring,Year', 'A 1,2024'], { loft });
    await addBird('A 1');
    await expect(store.commit(plan.action, { imported: 'stamped' })).rejects.toMatchObject({
      key: 'spreadsheets.errors.loftChanged',
    });
  });

  test.each(['loft-workbook.xlsx', 'problems.csv', 'pigeon-planner-v4.csv'])(
    '%s adds nothing the second time',
    async (name) => {
      const app = await openTestLoft();
      await importFile(app, readFixture(name));
      expect((await importFile(app, readFixture(name))).revisions).toEqual([]);
    },
  );
});

test('progress rises to 1', async () => {
  const shares = [];
  await planFile(readFixture('problems.csv'), { onProgress: (share) => shares.push(share) });
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeCloseTo(1);
});

describe('random files with colliding rings', () => {
  const ring = fc.constantFrom('1', '01', 'A 1', 'a-1', 'A 2', 'B 1', '22 A 1', 'D 9 22 A 1');
  const parent = fc.oneof(ring, fc.constantFrom('', 'Z 9', 'A 1 (2022)', '21 Z 9'));
  const year = fc.constantFrom('2022', '2023', '');
  const sex = fc.constantFrom('m', 'w', '');
  const hatchDate = fc.constantFrom('', '1.3.22', '1.9.22', '1.3.23');
  const file = fc
    .array(fc.tuple(ring, year, sex, hatchDate, parent, parent), { minLength: 1, maxLength: 10 })
    .map((rows) => ['Ring;Year;Sex;Hatched;Father;Mother', ...rows.map((row) => row.join(';'))]);
  const parameters = { seed: 6, numRuns: 60 };

  test('satisfy the rules of the bird form, also on top of an earlier import', () =>
    fc.assert(
      fc.asyncProperty(file, file, async (...files) => {
        const { loft, run } = await openTestLoft();
        for (const lines of files) {
          const { plan } = await planFile(lines, { loft });
          await expect(run(plan.action)).resolves.toBeDefined();
        }
      }),
      parameters,
    ));

  test('add nothing the second time', () =>
    fc.assert(
      fc.asyncProperty(file, async (lines) => {
        const first = await planFile(lines);
        const second = await planFile(lines, { loft: first.plan.loftAfter });
        expect(second.plan.records).toEqual([]);
      }),
      parameters,
    ));
});
