import iconv from 'iconv-lite';

import {
  analyzeFile,
  createWorkbook,
  createXlsx,
  planFile,
  serializeWorkbook,
} from '@/test/support/spreadsheets';

import { readSheets } from './read-sheets';
import { MAX_ROW_COUNT } from './sheet';

const createDateCell = (serial, format = 'dd.mm.yyyy') => ({ t: 'n', v: serial, z: format });

describe('delimited text', () => {
  test.each([
    ['windows-1252', false],
    ['utf-8', false],
    ['utf-8', true],
    ['utf-16le', true],
    ['utf-16be', true],
  ])('decodes %s (byte order mark: %s)', async (encoding, addBOM) => {
    const text = 'Ring;Jahr;Farbe;Notiz\nA 1;2024;blau-gehämmert;25 € à weiß';
    const { birds } = await planFile(iconv.encode(text, encoding, { addBOM }));
    expect(birds).toMatchObject([{ colour: 'Blaugehämmert', notes: '25 € à weiß' }]);
  });

  test.each([
    ['macintosh', 'Mövchen'],
    ['macintosh', 'weiß'],
    ['cp850', 'Kölner Tümmler'],
    ['windows-1252', '„Max“ † 25 €…'],
  ])('decodes %s from the text %s', async (encoding, notes) => {
    const { birds } = await planFile(iconv.encode(`Ring;Jahr;Notiz\nA 1;2024;${notes}`, encoding));
    expect(birds).toMatchObject([{ notes }]);
  });

  test('decodes Windows-1252 whose only umlaut is the last byte of a long file', async () => {
    const text = `Ring;Jahr;Notiz${'\n'.repeat(20_000)}A 1;2024;weiß`;
    const { birds } = await planFile(iconv.encode(text, 'windows-1252'));
    expect(birds).toMatchObject([{ notes: 'weiß' }]);
  });

  test.each([
    [
      'semicolons below a title',
      'Bestand, Stand Mai, Schlag 1\nRing;Jahr;Sex;Notes\nA 1;2024;1,0;groß, stark',
    ],
    ['tabs', 'Ring\tJahr\tSex\tNotes\nA 1\t2024\t1,0\tgroß, stark'],
    ['a sep line', 'sep=;\nRing;Jahr;Sex;Notes\nA 1;2024;1,0;groß, stark'],
    ['spaces before quotes', 'Ring, Jahr, Sex, Notes\nA 1, 2024, "1,0", "groß, stark"'],
    ['unquoted commas', 'Ring,Jahr,Sex,Notes\nA 1,2024,1,0,groß, stark'],
    ['lines that Excel saved as one cell', '"Ring,Jahr,Sex,""Notes""";\n"A 1,2024,m,""groß, stark""";'],
    ['quoted lines', '"Ring;Jahr;Sex;Notes"\n"A 1;2024;1,0;groß, stark"'],
    ['CR line ends', 'Ring;Jahr;Sex;Notes\rA 1;2024;1,0;groß, stark\r'],
    ['mixed line ends', 'Ring;Jahr;Sex;Notes\r\n;;;\nA 1;2024;1,0;groß, stark\r\n'],
    ['no-break spaces and NUL', 'Ring;Jahr;Sex;Notes\nA\u00a01;2024\0;1,0;groß,\u00a0stark'],
  ])('reads %s', async (_, text) => {
    const { birds, problems } = await planFile(text);
    expect(birds).toMatchObject([{ ringNumber: 'A 1', ringYear: 2024, sex: 'cock', notes: 'groß, stark' }]);
    expect(problems).toEqual([]);
  });

  test('counts empty rows and multi-line cells as a spreadsheet program does', async () => {
    const { problems } = await planFile(['Title', '', 'Ring,Year,Notes', 'A 1,2024,"a\nb"', '', ',2024,c']);
    expect(problems).toEqual(['6 missingRing']);
  });

  test('skips a row that an unquoted comma has shifted', async () => {
    const { rings, problems } = await planFile(['Ring,Colour,Year', 'A 1,blue, barred,2024', 'A 2,red,2024']);
    expect(rings).toEqual(['A 2']);
    expect(problems).toEqual(['2 surplusCells']);
  });
});

describe('workbooks', () => {
  test.each(['xlsx', 'xlsb', 'xls', 'ods', 'xlml'])('reads the format %s', async (bookType) => {
    const rows = [
      ['Ring', 'Schlupf', 'Notiz'],
      ['0047', createDateCell(45431, 'm/d/yy'), 'Füße'],
    ];
    const { birds } = await planFile(serializeWorkbook(createWorkbook({ List: rows }), bookType));
    expect(birds).toMatchObject([{ ringNumber: '0047', hatchDate: '2024-05-19', notes: 'Füße' }]);
  });

  test('splits comma-separated lines in the first column', async () => {
    const rows = [['Ring,"Year","Notes"'], ['0047,"2024","zahm', ' groß"']];
    const { birds } = await planFile(createXlsx({ List: rows }));
    expect(birds).toMatchObject([{ ringNumber: '0047', ringYear: 2024, notes: 'zahm; groß' }]);
  });

  test('reads the 1904 date system', async () => {
    const workbook = createWorkbook({
      List: [
        ['Ring', 'Schlupf'],
        ['A 1', createDateCell(45431 - 1462)],
      ],
    });
    workbook.Workbook = { WBProps: { date1904: true } };
    const { birds } = await planFile(serializeWorkbook(workbook));
    expect(birds).toMatchObject([{ hatchDate: '2024-05-19' }]);
  });

  test.each([
    [{ t: 'n', v: 47, z: '0000' }, '0047'],
    [{ t: 'n', v: 47, z: '"AB "000' }, 'AB 047'],
    [{ t: 'n', v: 1234, z: '#,##0.00' }, '1234'],
    [{ t: 'n', v: 276012345678901 }, '276012345678901'],
    [createDateCell(45629, 'd-m'), '3-12'],
  ])('reads the ring cell %j as %s', async (cell, expected) => {
    const { rings } = await planFile(
      createXlsx({
        List: [
          ['Ring', 'Year'],
          [cell, 2024],
        ],
      }),
    );
    expect(rings).toEqual([expected]);
  });

  test.each([createDateCell(45629, 'd-mmm'), { t: 'n', v: 100000, z: '0.00E+00' }, '03. Dez', '1,00E+05'])(
    'skips a ring that Excel has converted to %j',
    async (cell) => {
      const { problems } = await planFile(
        createXlsx({
          List: [
            ['Ring', 'Year'],
            [cell, 2024],
          ],
        }),
      );
      expect(problems).toEqual(['2 convertedRing']);
    },
  );

  test('reads a hen whose 0.1 is displayed as 0', async () => {
    const rows = [
      ['Ring', 'Year', 'Sex'],
      ['A 1', 2024, { t: 'n', v: 0.1, z: '0' }],
    ];
    const { birds } = await planFile(createXlsx({ List: rows }));
    expect(birds).toMatchObject([{ sex: 'hen' }]);
  });

  test('reports a formula error and imports the rest of the row', async () => {
    const rows = [
      ['Ring', 'Year', 'Breed'],
      ['A 1', 2024, { t: 'e', v: 0x2a }],
    ];
    const { birds, problems } = await planFile(createXlsx({ List: rows }));
    expect(birds).toMatchObject([{ ringNumber: 'A 1', breed: undefined }]);
    expect(problems).toEqual(['2 errorCell']);
  });

  test('applies a vertically merged cell to each of its rows', async () => {
    const workbook = createWorkbook({ List: [['Ring', 'Year'], ['A 1', 2024], ['A 2']] });
    workbook.Sheets.List['!merges'] = [{ s: { r: 1, c: 1 }, e: { r: 2, c: 1 } }];
    const { birds } = await planFile(serializeWorkbook(workbook));
    expect(birds).toMatchObject([{ ringYear: 2024 }, { ringYear: 2024 }]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'empty'],
    ['only separators', ';;;\n;;;', 'empty'],
    ['only a header', 'Ring,Year', 'noRows'],
    ['a list without rings', 'Datum;Menge\n1.1.24;25', 'noRingColumn'],
    ['a PDF file', '%PDF-1.7', 'unreadable'],
    ['a truncated workbook', createXlsx({ List: [['Ring']] }).subarray(0, 2000), 'unreadable'],
    ['too many rows', `Ring${'\n1'.repeat(MAX_ROW_COUNT + 1)}`, 'tooManyRows'],
  ])('refuses %s', async (_, content, key) => {
    await expect(analyzeFile(content)).rejects.toMatchObject({ key: `spreadsheets.errors.${key}` });
  });

  test('names the row of an unbalanced quote', async () => {
    const lines = ['Ring,Year,Notes', 'A 1,2024,', 'A 2,2024,"big', 'A 3,2024,'];
    await expect(analyzeFile(lines)).rejects.toMatchObject({
      key: 'spreadsheets.errors.unbalancedQuote',
      params: { row: 3 },
    });
  });

  test('refuses unescaped ditto marks that would merge two rows', async () => {
    const lines = ['Ring;Breed;Year', 'A 1;Lahore;2024', 'A 2;";2024', 'A 3;";2024'];
    await expect(analyzeFile(lines)).rejects.toMatchObject({ params: { row: 3 } });
  });

  test('refuses an oversized file without reading it', async () => {
    const read = jest.fn();
    await expect(readSheets({ name: 'large', size: 20_000_001, read })).rejects.toMatchObject({
      key: 'spreadsheets.errors.fileTooLarge',
    });
    expect(read).not.toHaveBeenCalled();
  });
});
