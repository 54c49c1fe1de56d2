import { createWorkbook, createXlsx, planFile, serializeWorkbook } from '@/test/support/spreadsheets';

import { assignField } from './columns';
import { recognizeHeading } from './headings';
import { createTable, NO_HEADER } from './tables';

describe('headings', () => {
  test.each([
    ['Ring-Nr.', 'ring'],
    ['BAND #', 'ring'],
    ['ring_number', 'ring'],
    ['Ring/Jahr', 'ring'],
    ['Jg.', 'year'],
    ['Verkauft an', 'departure'],
    ['1,0/0,1', 'sex'],
    ['Geschlecht (m/w)', 'sex'],
    ['geschluepft am', 'hatchDate'],
    ['D.O.B.', 'hatchDate'],
    ['Schlupf-\ndatum', 'hatchDate'],
    ['Rasse / Breed', 'breed'],
    ['Ring-Nr. des Vaters', 'father'],
    ['Vater (1,0)', 'father'],
    ["Dam's band", 'mother'],
    ['Jahrgang der Mutter', 'motherYear'],
    ['Vater x Mutter', 'parents'],
    ['Farbe (Vater)', undefined],
    ['Ring (mm)', undefined],
    ['Ringgröße', undefined],
    ['Großvater', undefined],
    ['Foster mother', undefined],
  ])('%j is %s', (heading, expected) => {
    expect(recognizeHeading(heading)).toBe(expected);
  });
});

describe('columns', () => {
  test('an unknown column goes into the notes with its heading', async () => {
    const { birds } = await planFile(['Züchter;Ring;Jahr;Notiz', 'Verein;A 1;2024;zahm']);
    expect(birds).toMatchObject([{ notes: 'zahm\nZüchter: Verein' }]);
  });

  test('a dropped column is not imported', async () => {
    const editTable = (table) => ({ ...table, columns: assignField(table.columns, 2, 'ignored') });
    const { birds } = await planFile(['Ring;Jahr;Preis', 'A 1;2024;20'], { editTable });
    expect(birds).toMatchObject([{ notes: '' }]);
  });

  test('reassigning a field moves its former column into the notes', async () => {
    const editTable = (table) => ({ ...table, columns: assignField(table.columns, 2, 'ring') });
    const { birds } = await planFile(['Ring;Jahr;Code', 'rot;2024;A 1'], { editTable });
    expect(birds).toMatchObject([{ ringNumber: 'A 1', notes: 'Ring: rot' }]);
  });

  test('a list without a header keeps its first row', async () => {
    const editTable = ({ sheet }) => {
      const table = createTable(sheet, NO_HEADER);
      return { ...table, columns: assignField(table.columns, 0, 'ring') };
    };
    const { rings } = await planFile(['24 AB 1;zahm', '24 AB 2;'], { editTable });
    expect(rings).toEqual(['24 AB 1', '24 AB 2']);
  });

  test('a running number does not replace the ring', async () => {
    const { rings } = await planFile(['Nr.;Ringkennung;Jahr', '1;AB 7;2024']);
    expect(rings).toEqual(['AB 7']);
  });

  test('a guessed ring column is reported', async () => {
    const { problems } = await planFile(['Nummer;Jahr', 'AB 7;2024']);
    expect(problems).toEqual(['1 assumedRingColumn']);
  });

  test('a ring split over columns is joined', async () => {
    const { rings } = await planFile(['Ringnummer;Buchstaben;Land;Jahr', '007;ab;D;2024']);
    expect(rings).toEqual(['D AB 007']);
  });

  test('a tick under 1,0 or 0,1 gives the sex', async () => {
    const { birds } = await planFile(['Ring;Jahr;1,0;0,1', 'A 1;2024;x;', 'A 2;2024;;x']);
    expect(birds).toMatchObject([
      { sex: 'cock', notes: '' },
      { sex: 'hen', notes: '' },
    ]);
  });

  test.each([
    ['Täuber and Täubin', ['Ring;Jahr;Täuber;Täubin']],
    ['1,0 and 0,1 below Eltern', ['Ring;Jahr;Eltern;', ';;1,0;0,1']],
  ])('rings under %s are the parents, which is reported', async (_, header) => {
    const { birds, problems } = await planFile([...header, 'C 1;2024;A 1 (2020);B 1 (2021)']);
    expect(birds[0]).toMatchObject({ father: 'A 1', mother: 'B 1' });
    expect(problems).toContain(`${header.length} assumedParentColumn`);
  });

  test('a Variety column that holds breeds is the breed', async () => {
    const { birds } = await planFile(['Ring;Year;Variety;Colour', 'A 1;2024;Lahore;black']);
    expect(birds).toMatchObject([{ breed: 'Lahore', colour: 'Schwarz' }]);
  });

  test('a repeated heading is reported', async () => {
    const { problems } = await planFile(['Ring;Jahr;Ring', 'A 1;2024;A 2']);
    expect(problems).toEqual(['1 repeatedColumn']);
  });

  test.each([
    ['a year after each parent', ['Ring;Jahr;Vater;Jahr;Mutter;Jahr']],
    ['groups above the header', [';;Vater;;Mutter;', 'Ring;Jahr;Ring;Jahr;Ring;Jahr']],
    ['subheadings below the header', ['Ring;Jahr;Vater;;Mutter;', ';;Ring;Jahr;Ring;Jahr']],
  ])('reads the parents’ years from %s', async (_, header) => {
    const { birds, problems } = await planFile([...header, 'C 1;2024;A 1;2020;B 1;2021']);
    expect(birds[0]).toMatchObject({
      ringYear: 2024,
      father: 'A 1',
      fatherYear: 2020,
      mother: 'B 1',
      motherYear: 2021,
    });
    expect(problems).toEqual([]);
  });
});

describe('rows', () => {
  test('a repeated header with another column order is followed', async () => {
    const { birds } = await planFile(['Ring;Jahr', 'A 1;2023', 'Jahr;Geschlecht;Ring', '2024;w;B 1']);
    expect(birds).toMatchObject([{ ringNumber: 'A 1' }, { ringNumber: 'B 1', ringYear: 2024, sex: 'hen' }]);
  });

  test.each(['Summe;2024', 'Stand: 12.03.2024;', 'Paar 1;'])('%j is not a bird', async (line) => {
    const { rings, problems } = await planFile(['Ring;Jahr', 'A 1;2024', line], {
      answers: { defaultYear: 2024 },
    });
    expect(rings).toEqual(['A 1']);
    expect(problems).toEqual(['3 notABird']);
  });

  test('a note that starts like a total does not hide its bird', async () => {
    const { rings } = await planFile(['Notiz;Ring;Jahr', 'Gesamt sehr gut;17;2024']);
    expect(rings).toEqual(['17']);
  });

  test('section headings apply until the next heading of their kind', async () => {
    const { birds } = await planFile([
      'Jahrgang 2023',
      'Ring;Farbe',
      'Täubinnen',
      'A 1;rot',
      'Jahrgang 2024',
      'A 1;rot',
    ]);
    expect(birds).toMatchObject([
      { ringYear: 2023, sex: 'hen' },
      { ringYear: 2024, sex: 'unknown' },
    ]);
  });

  test('the year in the title of a flock list is not a ring year', async () => {
    const { problems } = await planFile(['Bestand 2024', 'Ring;Farbe', 'A 1;rot']);
    expect(problems).toEqual(['3 missingYear']);
  });

  test('a breed above the header applies to the list', async () => {
    const { birds } = await planFile(['Rasse:;Lahore', 'Ring;Jahr', 'A 1;2024']);
    expect(birds).toMatchObject([{ breed: 'Lahore' }]);
  });

  test('a ditto mark repeats the cell above', async () => {
    const { birds } = await planFile(['Ring;Jahr;Rasse', 'A 1;2024;Lahore', 'A 2;dto.;-"-']);
    expect(birds[1]).toMatchObject({ ringYear: 2024, breed: 'Lahore' });
  });

  test('placeholders are empty values', async () => {
    const { plan, problems } = await planFile([
      'Ring;Jahr;Schlupf;Rasse;Vater;Mutter',
      'A 1;2024;k.A.;-;?;unbekannt',
    ]);
    expect(plan.records).toHaveLength(1);
    expect(problems).toEqual([]);
  });
});

describe('sheets', () => {
  const birdList = [
    ['Ring', 'Jahr', 'Farbe'],
    ['A 1', 2024, 'rot'],
  ];

  test('one sheet for each year imports every sheet with its year', async () => {
    const rows = [
      ['Ring', 'Farbe'],
      ['A 1', 'rot'],
    ];
    const { birds } = await planFile(createXlsx({ 2023: rows, 2024: rows }));
    expect(birds).toMatchObject([{ ringYear: 2023 }, { ringYear: 2024 }]);
  });

  test.each([
    ['Täubinnen', { sex: 'hen' }],
    ['Coburger Lerchen', { breed: 'Coburger Lerche' }],
    ['Verkauft', { greyed: true, departureReason: 'sold' }],
  ])('the sheet name %s applies to its birds and is reported', async (name, expected) => {
    const { birds, problems } = await planFile(createXlsx({ [name]: birdList }));
    expect(birds).toMatchObject([expected]);
    expect(problems).toEqual(['1 sheetNameDefaults']);
  });

  test.each([
    ['Punkte', 96],
    ['Impfung', 'PMV'],
  ])('a sheet of events with the column %s is not selected', async (heading, value) => {
    const events = [
      ['Ring', 'Jahr', heading],
      ['A 1', 2025, value],
    ];
    const { birds } = await planFile(createXlsx({ Events: events, Bestand: birdList }));
    expect(birds).toMatchObject([{ ringYear: 2024 }]);
  });

  test('a hidden sheet is not selected', async () => {
    const workbook = createWorkbook({ Old: [birdList[0], ['Z 9', 2020]], Current: birdList });
    workbook.Workbook = { Sheets: [{ Hidden: 1 }, { Hidden: 0 }] };
    const { rings } = await planFile(serializeWorkbook(workbook));
    expect(rings).toEqual(['A 1']);
  });
});
