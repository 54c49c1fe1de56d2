import { countBy, sortBy } from 'es-toolkit';

import { analyzeFile, planFile, readFixture } from '@/test/support/spreadsheets';

const planFixture = (name, options) => planFile(readFixture(name), options);

describe('loft-clean.csv', () => {
  test('gives 3 cocks, 3 hens and 1 unsexed bird without problems', async () => {
    const { birds, problems } = await planFixture('loft-clean.csv');
    expect(countBy(birds, ({ sex }) => sex)).toEqual({ cock: 3, hen: 3, unknown: 1 });
    expect(problems).toEqual([]);
  });

  test('links both parents of 3 birds', async () => {
    const { birds } = await planFixture('loft-clean.csv');
    expect(birds.filter(({ father, mother }) => father && mother)).toHaveLength(3);
  });

  test('keeps rings and notes that look like numbers, dates or formulas', async () => {
    const { birds } = await planFixture('loft-clean.csv');
    expect(birds.at(-1)).toMatchObject({
      ringNumber: '1E5',
      hatchDate: '2024-06-01',
      breed: 'Lahore',
      father: '3-12',
      mother: '0047',
      notes: '=Nestbruder verendet',
    });
  });
});

test.each(['loft-german-excel.csv', 'loft-workbook.xlsx'])('%s equals loft-clean.csv', async (name) => {
  const expected = await planFixture('loft-clean.csv');
  const { birds, problems } = await planFixture(name);
  expect(sortBy(birds, ['ringNumber'])).toEqual(sortBy(expected.birds, ['ringNumber']));
  expect(problems).toEqual([]);
});

describe('unclear-dates.csv', () => {
  test('has no plan until the date order is answered', async () => {
    const { plan, dateOrderQuestion } = await analyzeFile(readFixture('unclear-dates.csv'));
    expect(plan).toBeUndefined();
    expect(dateOrderQuestion).toMatchObject({ rowNumber: 2, value: '04/05/2024' });
  });

  test.each([
    ['dayFirst', ['2024-05-04', '2024-07-06']],
    ['monthFirst', ['2024-04-05', '2024-06-07']],
  ])('applies the answer %s to every date', async (dateOrder, expected) => {
    const { birds } = await planFixture('unclear-dates.csv', { answers: { dateOrder } });
    expect(birds.map(({ hatchDate }) => hatchDate)).toEqual(expected);
  });
});

describe('problems.csv', () => {
  test('reports each fault with its row', async () => {
    const { problems } = await planFixture('problems.csv');
    expect(problems).toEqual([
      '4 duplicateRing',
      '5 ownParent',
      '6 fatherIsHen',
      '6 motherIsCock',
      '7 invalidDate',
      '8 missingRing',
    ]);
  });

  test('imports 6 birds without their invalid values, and 1 ancestor', async () => {
    const { birds } = await planFixture('problems.csv');
    expect(birds).toMatchObject([
      { ringNumber: 'A 1', sex: 'cock' },
      { ringNumber: 'A 2' },
      { ringNumber: 'B 1', father: undefined, mother: 'A 2' },
      { ringNumber: 'B 2', father: undefined, mother: undefined },
      { ringNumber: 'B 3', hatchDate: undefined, father: 'A 1', mother: 'A 2' },
      { ringNumber: 'C 1', father: 'D 8 19 ZZ 9', mother: 'B 3' },
      { ringNumber: 'D 8 19 ZZ 9', ringYear: 2019, sex: 'cock', greyed: true, ancestorOnly: true },
    ]);
  });
});

describe.each(['v2', 'v3.0', 'v4', 'v4-windows'])('Pigeon Planner %s', (version) => {
  const planVersion = () => planFixture(`pigeon-planner-${version}.csv`);

  test('gives 3 cocks, 4 hens and 1 unsexed bird without problems', async () => {
    const { birds, problems } = await planVersion();
    expect(countBy(birds, ({ sex }) => sex)).toEqual({ cock: 3, hen: 4, unknown: 1 });
    expect(problems).toEqual([]);
  });

  test('has 2 ancestors, 1 dead and 1 sold bird, and a flock of 4', async () => {
    const { birds } = await planVersion();
    const getStatus = (bird) =>
      bird.ancestorOnly ? 'ancestor' : bird.greyed ? bird.departureReason : 'flock';
    expect(countBy(birds, getStatus)).toEqual({ ancestor: 2, died: 1, sold: 1, flock: 4 });
  });

  test('gives the last three birds parents that share only their father', async () => {
    const { birds } = await planVersion();
    const [father, grandfather, grandmother, mother, otherGrandmother, ...young] = birds;
    expect(father).toMatchObject({ father: grandfather.ringNumber, mother: grandmother.ringNumber });
    expect(mother).toMatchObject({ father: grandfather.ringNumber, mother: otherGrandmother.ringNumber });
    expect(young).toMatchObject(Array(3).fill({ father: father.ringNumber, mother: mother.ringNumber }));
  });

  test('reads the strain as the breed, and keeps name and loft in the notes', async () => {
    const { birds } = await planVersion();
    expect(birds[0]).toMatchObject({
      ringYear: 2022,
      breed: 'Strasser',
      notes: 'hv 96, "Ehrenpreis"\nname: Großer\nloft: Schlag 1',
    });
  });
});

test('Pigeon Planner v4: a band that two birds share is not linked as a parent', async () => {
  const { rings, problems } = await planFile([
    'band,country,letters,number,year,sex,visible,status,strain,sire,dam',
    '1 / 2020,DE,QA,1,2020,0,True,1,,,',
    '1 / 2020,DE,QB,1,2020,0,True,1,,,',
    '2 / 2022,DE,QC,2,2022,0,True,1,,1 / 2020,',
  ]);
  expect(rings).toEqual(['DE QA 1', 'DE QB 1', 'DE QC 2']);
  expect(problems).toEqual(['4 ambiguousParent']);
});

test('ZooEasy: values are quoted twice, and 0 is a male', async () => {
  const { birds } = await planFile([
    'RegistrationNumber;Gender;Born;Deceased;FatherRegistrationNumber',
    '"""A 1""";"""0""";"""2020-04-01""";"""2023-01-05""";""""""',
    '"""B 1""";"""1""";"""2022-04-01""";"""""";"""A 1"""',
  ]);
  expect(birds).toMatchObject([
    { ringNumber: 'A 1', ringYear: 2020, sex: 'cock', departureReason: 'died', greyedAt: '2023-01-05' },
    { ringNumber: 'B 1', sex: 'hen', father: 'A 1', greyed: false },
  ]);
});

test('Kintraks: parents refer to the Id column', async () => {
  const { birds, problems } = await planFile([
    'Id,Registration,Sex,Dob,Fatherid,Motherid,Sire',
    '7,A 1,male,2020-04-01,0,0,',
    '8,B 1,female,2022-04-01,7,99,Max',
  ]);
  expect(birds).toMatchObject([
    { ringNumber: 'A 1' },
    { ringNumber: 'B 1', father: 'A 1', notes: 'Sire: Max' },
  ]);
  expect(problems).toEqual(['3 unknownParentId']);
});
