import { wordingIn } from '@/lib/text/wording';
import { make, makeBird } from '@/test/support/test-loft';
import { createExportSource, createSource, english, getRefusalText } from '@/test/support/transfer-device';

import { MAX_EXPORT_BYTES, MAX_RECORD_COUNT } from './limits';
import { readExport } from './read-export';

const bird = makeBird('DE 1', { notes: 'blau-gehämmert' });
const exportText = createExportSource([bird]).bytes.toString();
const readRefusal = (source) => getRefusalText(readExport(source, english));

describe('accepted files', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${exportText}`],
    ['indentation and CRLF', JSON.stringify(JSON.parse(exportText), null, 4).replace(/\n/g, '\r\n')],
    ['escaped umlauts', exportText.replace('ä', '\\u00e4')],
    ['the records before the header', JSON.stringify({ records: [], ...JSON.parse(exportText) })],
  ])('reads an export with %s', async (_, text) => {
    expect((await readExport(createSource(text), english)).records).toEqual([bird]);
  });

  test('keeps a multi-byte character that spans two chunks', async () => {
    const birds = Array.from({ length: 60 }, (_, index) =>
      makeBird(`A ${index}`, { notes: '🕊'.repeat(4000) }),
    );
    expect((await readExport(createExportSource(birds), english)).records).toEqual(birds);
  });

  test.each(['2026-05-01T08:30:00Z', '2026-05-01T10:30:00+02:00', '2026-05-01 14:00:00.000000+0530'])(
    'normalizes the timestamp %s',
    async (updatedAt) => {
      const { records } = await readExport(createExportSource([{ ...bird, updatedAt }]), english);
      expect(records[0].updatedAt).toBe('2026-05-01T08:30:00.000Z');
    },
  );

  test('reads null in an optional field as empty', async () => {
    const { records } = await readExport(
      createExportSource([{ ...bird, hatchDate: null, origin: null }]),
      english,
    );
    expect(records).toEqual([bird]);
  });

  test('passes on unknown record types and fields', async () => {
    const records = [
      { ...bird, eyeSign: { rings: [1, null] } },
      { ...make('nestBox', { code: '1' }), recordType: 'aviary' },
    ];
    expect((await readExport(createExportSource(records), english)).records).toEqual(records);
  });
});

describe('refused files', () => {
  test.each([
    ['an empty file', ''],
    ['a CSV file', 'Ring;Year\nDE 1;2024'],
    ['the JSON of another app', '{"birds":[]}'],
    ['a JSON array', '[]'],
    ['JSON null', 'null'],
  ])('refuses %s as foreign', async (_, text) => {
    expect(await readRefusal(createSource(text))).toMatch(/not a Pedigeon export or backup/);
  });

  test('refuses an export that is truncated at any length after its app id', async () => {
    const { bytes } = createSource(exportText);
    for (let length = '{"app":"pedigeon"'.length; length < bytes.length; length++)
      expect(await readRefusal(createSource(bytes.subarray(0, length)))).toMatch(/cut off or damaged/);
  });

  test('names the record with a syntax error', async () => {
    const text = createExportSource([bird, makeBird('DE 2')])
      .bytes.toString()
      .replace('"DE 2"', 'DE 2');
    expect(await readRefusal(createSource(text))).toMatch(/record 2 is not valid JSON/);
  });

  test('refuses Windows-1252 instead of corrupting its umlauts', async () => {
    expect(await readRefusal(createSource(Buffer.from(exportText, 'latin1')))).toMatch(/not UTF-8/);
  });

  test('asks for an update when the format is newer, whatever its layout', async () => {
    const source = createSource('{"app":"pedigeon","formatVersion":2,"tables":{}}');
    expect(await readRefusal(source)).toMatch(/update the app/);
  });

  test('refuses an oversized file without reading it', async () => {
    const read = jest.fn();
    expect(await readRefusal({ name: 'large.json', size: MAX_EXPORT_BYTES + 1, read })).toMatch(
      /up to 300 MB/,
    );
    expect(read).not.toHaveBeenCalled();
  });

  test('refuses more records than the limit', async () => {
    const source = createExportSource(new Array(MAX_RECORD_COUNT + 1).fill([]));
    expect(await readRefusal(source)).toMatch(/up to 1,000,000 records/);
  });

  test('names an invalid header field', async () => {
    expect(await readRefusal(createExportSource([], { exportedAt: 'today' }))).toMatch(/field “exportedAt”/);
  });
});

describe('refused records', () => {
  test('names the record and field of the first error', async () => {
    const records = [
      bird,
      { ...makeBird('DE 2'), hatchDate: '2024-02-30' },
      { ...makeBird('DE 3'), sex: 'x' },
    ];
    expect(await readRefusal(createExportSource(records))).toBe(
      'Record 2 (bird DE 2), field “hatchDate”: This is not a date such as 2026-05-01.',
    );
  });

  test('words the error in German', async () => {
    const german = wordingIn('de');
    const error = await readExport(createExportSource([{ ...bird, ringYear: undefined }]), german).catch(
      (e) => e,
    );
    expect(german.say(error)).toBe('Eintrag 1 (Taube DE 1), Feld „ringYear“: Diese Angabe fehlt.');
  });

  const brood = make('brood', {
    pairId: 'p',
    season: 2026,
    layDate: '2026-05-01',
    expectedHatch: '2026-05-19',
    eggs: 1,
  });
  test.each([
    ['a duplicate id', [bird, bird], /Record 2 .* field “id”/],
    ['a bird that is its own father', [{ ...bird, fatherId: bird.id }], /field “fatherId”/],
    ['more chicks than eggs', [{ ...brood, hatched: 2 }], /\(brood .*field “hatched”/],
    ['a timestamp without an offset', [{ ...bird, updatedAt: '2026-05-01T08:30:00' }], /field “updatedAt”/],
    ['null as a record', [null], /Record 1 \(unknown type\), field “recordType”/],
  ])('refuses %s', async (_, records, expectedText) => {
    expect(await readRefusal(createExportSource(records))).toMatch(expectedText);
  });
});
