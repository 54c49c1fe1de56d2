import { analyzeFile, planFile } from '@/test/support/spreadsheets';

/** One bird of 2024 for each value of the column. */
const createColumn = (heading, values) => [
  `Ring;Year;${heading}`,
  ...values.map((value, index) => `A ${index};2024;${value}`),
];

describe('ring year', () => {
  test.each([
    ['D 9 24 AB 123', 2024],
    ['D 10 24 AB 123', 2024],
    ['D 24 10 AB 123', 2024],
    ['NPA 8 07 BU 2972', 2007],
    ['NPA 24 B 2019', 2024],
    ['DV 01234-24-55', 2024],
    ['DV 01234-98-2019', 1998],
    ['GB24N12345', 2024],
    ['NL 24-1234567', 2024],
    ['2024-17', 2024],
    ['17/2024', 2024],
    ['AB 123/24', 2024],
  ])('is found in %s', async (ringNumber, ringYear) => {
    const { birds } = await planFile(['Ring', ringNumber]);
    expect(birds).toMatchObject([{ ringNumber, ringYear }]);
  });

  test.each(['AB 2019', 'AB 24', '3-12', '88/3', 'DE QB 88/3', '0047'])(
    'is not guessed from %s',
    async (ring) => {
      const { problems } = await planFile(['Ring', ring]);
      expect(problems).toEqual(['2 missingYear']);
    },
  );

  test.each(['88/3 / 2020', '88/3 (2020)', '88/3 / 20'])('is split off %s', async (text) => {
    const { birds } = await planFile(['Band', text]);
    expect(birds).toMatchObject([{ ringNumber: '88/3', ringYear: 2020 }]);
  });

  test('is not split off when the year column differs', async () => {
    const { birds } = await planFile(['Ring;Year', '88 / 20;2024']);
    expect(birds).toMatchObject([{ ringNumber: '88 / 20', ringYear: 2024 }]);
  });

  test.each(['24', "'24", '2024.0', '2.024', '2.024E+03', '24er', '２０２４'])(
    'can be written %s',
    async (text) => {
      const { birds } = await planFile(['Ring;Year', `A 1;${text}`]);
      expect(birds).toMatchObject([{ ringYear: 2024 }]);
    },
  );

  test.each(['19.5.23', '2023', 'Mai 2023'])('follows the hatch date %s', async (text) => {
    const { birds } = await planFile(['Ring;Schlupf', `A 1;${text}`]);
    expect(birds).toMatchObject([{ ringYear: 2023 }]);
  });

  test('is the user’s default only for rows without one', async () => {
    const { birds } = await planFile(['Ring', 'A 1', 'D 9 24 AB 1'], { answers: { defaultYear: 2021 } });
    expect(birds).toMatchObject([{ ringYear: 2021 }, { ringYear: 2024 }]);
  });

  test.each([
    ['A 1;2042;', '2 invalidYear'],
    ['D 9 24 AB 1;204;', '2 replacedYear'],
    ['D 9 14 AB 1;;19.5.24', '2 yearsDisagree'],
    ['A 1;2024;24.05.19', '2 yearsDisagree'],
  ])('in %s is reported as %s', async (line, expected) => {
    const { problems } = await planFile(['Ring;Year;Hatched', line]);
    expect(problems).toEqual([expected]);
  });
});

describe('ring', () => {
  test.each([
    ['="0047"', { ringNumber: '0047' }],
    ["'0047", { ringNumber: '0047' }],
    ['47.0', { ringNumber: '47' }],
    ['0,1 ab  12', { ringNumber: 'AB 12', sex: 'hen' }],
  ])('%s is read as %j', async (text, expected) => {
    const { birds } = await planFile(['Ring;Year', `${text};2024`]);
    expect(birds).toMatchObject([expected]);
  });

  test.each([
    ['ohne Ring', '2 missingRing'],
    ['1'.repeat(41), '2 ringTooLong'],
  ])('%s is reported as %s', async (text, expected) => {
    const { problems } = await planFile(['Ring;Year', `${text};2024`]);
    expect(problems).toEqual([expected]);
  });
});

describe('sex', () => {
  test.each([
    ['1,0', '0,1'],
    ['1.0', '0.1'],
    ['1', '0,1'],
    ['1/0', '0/1'],
    ['1E+00', '1E-01'],
    ['♂', '♀\ufe0f'],
    ['Täuber', 'TAEUBIN'],
    ['m', 'w'],
    ['M', 'F'],
    ['C', 'H'],
    ['männl.', 'weibl.'],
    ['1,0 Täuber', 'Hen (♀)'],
    ['1,0 jung', '0,1 alt'],
  ])('%s is a cock and %s a hen', async (...values) => {
    const { birds } = await planFile(createColumn('Sex', values));
    expect(birds).toMatchObject([{ sex: 'cock' }, { sex: 'hen' }]);
  });

  test.each([
    ['0', '1'],
    ['1', '2'],
    ['0.0', '1.0'],
    ['1', '1'],
  ])('the codes %s and %s need an answer', async (...values) => {
    const { plan, sexCodingQuestion } = await analyzeFile(createColumn('Sex', values));
    expect(plan).toBeUndefined();
    expect(sexCodingQuestion.codes).toContain('1');
  });

  test.each([
    ['cock0Hen1', ['0', '1']],
    ['cock1Hen0', ['1', '0']],
    ['cock1Hen2', ['1', '2']],
  ])('the answer %s decodes the column', async (sexCoding, values) => {
    const { birds } = await planFile(createColumn('Sex', values), { answers: { sexCoding } });
    expect(birds).toMatchObject([{ sex: 'cock' }, { sex: 'hen' }]);
  });

  test.each(['T', 'H', '2', '1,1', 'm w'])('%s beside m and w is reported', async (value) => {
    const { birds, problems } = await planFile(createColumn('Sex', [value, 'm', 'w']));
    expect(birds[0].sex).toBe('unknown');
    expect(problems).toEqual(['2 unknownSex']);
  });

  test.each([
    ['unknown', ['T']],
    ['hen', ['C', 'M', 'F']],
  ])('H is %s beside %j', async (expected, otherValues) => {
    const { birds } = await planFile(createColumn('Sex', ['H', ...otherValues]));
    expect(birds[0].sex).toBe(expected);
  });

  test('symbols that Excel saved as question marks are reported', async () => {
    const { problems } = await planFile(createColumn('Sex', ['?', '?']));
    expect(problems).toEqual(['1 lostSexSymbols']);
  });
});

describe('hatch date', () => {
  test.each([
    '19.5.24',
    '19. 05. 2024',
    '19.5.',
    '19,5,24',
    '2024-05-19',
    '2024/5/19',
    '20240519',
    '2024-05-19T23:30:00Z',
    '19.05.2024 00:00',
    '19/05/2024',
    '5/19/24',
    '19-05-24',
    '24-05-19',
    '19 May 2024',
    '19-May-24',
    'May 19th, 2024',
    '19. Mai 2024',
    'So, 19.05.2024',
    '45431',
  ])('%s is 19 May 2024', async (text) => {
    const { birds } = await planFile(createColumn('Hatched', [text]));
    expect(birds).toMatchObject([{ hatchDate: '2024-05-19' }]);
  });

  test('a date with dots starts with the day', async () => {
    const { birds } = await planFile(createColumn('Hatched', ['4.5.24']));
    expect(birds).toMatchObject([{ hatchDate: '2024-05-04' }]);
  });

  test.each([
    ['19/05/2024', '2024-05-04'],
    ['05/19/2024', '2024-04-05'],
  ])('%s in another row makes 04/05/2024 the day %s', async (evidence, expected) => {
    const { birds } = await planFile(createColumn('Hatched', ['04/05/2024', evidence]));
    expect(birds[0].hatchDate).toBe(expected);
  });

  test.each([
    ['contradicting dates', ['19/05/2024', '05/19/2024']],
    ['a date with dots', ['19.05.2024']],
    ['an invalid date', ['31/02/2024']],
  ])('the order of 04/05/2024 is not decided by %s', async (_, otherDates) => {
    const { dateOrderQuestion } = await analyzeFile(createColumn('Hatched', ['04/05/2024', ...otherDates]));
    expect(dateOrderQuestion).toMatchObject({ value: '04/05/2024' });
  });

  test.each([
    ['30.2.24', '2 invalidDate'],
    ['May 24', '2 invalidDate'],
    ['Frühjahr', '2 invalidDate'],
    ['19.5.2042', '2 futureDate'],
  ])('%s is omitted and reported as %s', async (text, expected) => {
    const { birds, problems } = await planFile(createColumn('Hatched', [text]));
    expect(birds).toMatchObject([{ hatchDate: undefined }]);
    expect(problems).toEqual([expected]);
  });
});

describe('status', () => {
  test.each([
    ['Status', 'aktiv', { greyed: false, notes: '' }],
    ['Status', 'Verendet', { greyed: true, departureReason: 'died', notes: '' }],
    ['Status', 'zu verkaufen', { greyed: false, notes: 'Status: zu verkaufen' }],
    ['Verbleib', 'verkauft an Verein', { departureReason: 'sold', notes: 'Verbleib: verkauft an Verein' }],
    ['Abgang', '3.11.24', { greyed: true, greyedAt: '2024-11-03', departureReason: undefined }],
    ['Sold', 'x', { greyed: true, departureReason: 'sold' }],
    ['Sold', 'no', { greyed: false }],
    ['Verkauft', 'noch nicht', { greyed: false }],
    ['Im Bestand', 'nein', { greyed: true }],
  ])('%s: %s is read as %j', async (heading, text, expected) => {
    const { birds } = await planFile(createColumn(heading, [text]));
    expect(birds).toMatchObject([expected]);
  });
});

test.each([
  ['Breed', 201, '2 valueTooLong'],
  ['Notes', 10_001, '2 notesTruncated'],
])('%s of %i characters is reported as %s', async (heading, length, expected) => {
  const { problems } = await planFile(createColumn(heading, ['x'.repeat(length)]));
  expect(problems).toEqual([expected]);
});
