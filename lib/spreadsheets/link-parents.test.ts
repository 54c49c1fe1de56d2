import { loftOf } from '@/lib/loft/tables';
import { planFile } from '@/test/support/spreadsheets';
import { makeBird } from '@/test/support/test-loft';

const planRows = (rows, options) => planFile(['Ring;Year;Sex;Father;Mother', ...rows], options);

test('a ring that fits several birds is reported and not linked', async () => {
  const { birds, problems } = await planRows(['C 1;2024;;A 1;', 'A 1;2020;m;;', 'A 1;2021;m;;']);
  expect(birds[0].father).toBeUndefined();
  expect(problems).toEqual(['2 ambiguousParent']);
});

test('a year in brackets selects one of several birds', async () => {
  const { birds } = await planRows(['C 1;2024;;A 1 (2020);', 'A 1;2020;m;;', 'A 1;2021;m;;']);
  expect(birds[0].fatherYear).toBe(2020);
});

test('the bird itself, a hen and a younger bird are no candidates for the father', async () => {
  const { birds, problems } = await planRows(['1;2023;m;1;', '1;2020;m;;', '1;2021;w;;', '1;2024;m;;']);
  expect(birds[0].fatherYear).toBe(2020);
  expect(problems).toEqual([]);
});

test.each(['TR 310', '22 TR 310', '310', 'TR 310/22', 'D922TR310'])(
  'the short form %s is linked and reported',
  async (text) => {
    const { birds, problems } = await planRows([`C 1;2024;;${text};`, 'D 9 22 TR 310;2022;m;;']);
    expect(birds).toMatchObject([{ father: 'D 9 22 TR 310' }, {}]);
    expect(problems).toEqual(['2 assumedParent']);
  },
);

test.each(['D 9 22 TR 310', 'TR 310 blau', 'TR 310 (Zukauf)'])(
  'the long form %s is linked and reported',
  async (text) => {
    const { birds, problems } = await planRows([`C 1;2024;;${text};`, 'TR 310;2022;m;;']);
    expect(birds).toMatchObject([{ father: 'TR 310' }, {}]);
    expect(problems).toEqual(['2 assumedParent']);
  },
);

test('a full ring of another year is no long form', async () => {
  const { birds } = await planRows(['C 1;2024;;D 9 21 TR 310;', 'TR 310;2022;m;;']);
  expect(birds[0].father).toBe('D 9 21 TR 310');
});

test('an ancestor written with and without its year is one bird', async () => {
  const { rings } = await planRows(['C 1;2024;;ZZ 9/19;', 'C 2;2024;;ZZ 9;']);
  expect(rings).toEqual(['C 1', 'C 2', 'ZZ 9/19']);
});

test('B 122 is no short form of B 1/22', async () => {
  const { birds } = await planRows(['C 1;2024;;B 122;', 'B 1/22;2022;m;;']);
  expect(birds[0].father).toBe('B 122');
});

test('a parent whose leading zeros Excel has dropped is linked', async () => {
  const { birds } = await planRows(['C 1;2024;;;47', '0047;2022;w;;']);
  expect(birds).toMatchObject([{ mother: '0047' }, {}]);
});

test('a parent can be given by name', async () => {
  const { birds } = await planFile(['Ring;Year;Name;Sire', 'C 1;2024;;max', 'A 1;2020;Max;']);
  expect(birds[0].father).toBe('A 1');
});

test('an unsexed parent gets the sex of its role', async () => {
  const { birds } = await planRows(['A 1;2020;;;', 'A 2;2020;;;', 'C 1;2024;;A 1;A 2']);
  expect(birds).toMatchObject([{ sex: 'cock' }, { sex: 'hen' }, {}]);
});

test('one bird cannot be both father and mother', async () => {
  const { problems } = await planRows(['A 1;2020;;;', 'C 1;2024;;A 1;A 1']);
  expect(problems).toEqual(['3 motherIsCock']);
});

test('siblings share one ancestor', async () => {
  const { rings } = await planRows(['C 1;2024;;D 8 19 ZZ 9;', 'C 2;2024;;d-8-19-zz-9;']);
  expect(rings).toEqual(['C 1', 'C 2', 'D 8 19 ZZ 9']);
});

test('an ancestor without a year gets the year before its oldest young, which is reported', async () => {
  const { birds, problems } = await planRows(['C 1;2024;;ZZ 9;', 'B 1;2022;;ZZ 9;']);
  expect(birds[2]).toMatchObject({ ringNumber: 'ZZ 9', ringYear: 2021, ancestorOnly: true });
  expect(problems).toEqual(['3 assumedAncestorYear']);
});

test('text that is no ring does not become an ancestor', async () => {
  const { rings, problems } = await planRows(['C 1;2024;;Zukauf 2020;']);
  expect(rings).toEqual(['C 1']);
  expect(problems).toEqual(['2 parentNotARing']);
});

test('a parent that hatched after its young is not linked', async () => {
  const { problems } = await planFile(['Ring;Hatched;Father', 'A 1;1.6.24;', 'C 1;1.3.24;A 1']);
  expect(problems).toEqual(['3 parentTooYoung']);
});

test('the link that would close a cycle is not made', async () => {
  const { birds, problems } = await planRows(['A 1;2024;m;A 2;', 'A 2;2024;m;A 3;', 'A 3;2024;m;A 1;']);
  expect(birds.map(({ father }) => father)).toEqual(['A 2', 'A 3', undefined]);
  expect(problems).toEqual(['4 ancestryCycle']);
});

test('a cycle through the loft’s own links is found', async () => {
  const father = makeBird('A 1', { sex: 'cock' });
  const loft = loftOf([father, makeBird('A 2', { sex: 'cock', fatherId: father.id })]);
  const { problems } = await planRows(['A 1;2024;m;A 2;'], { loft });
  expect(problems).toEqual(['2 ancestryCycle']);
});

test('a parent in the loft is linked and not duplicated', async () => {
  const father = makeBird('A 1', { sex: 'cock', ringYear: 2020 });
  const { plan } = await planRows(['C 1;2024;;a-1;'], { loft: loftOf([father]) });
  expect(plan.records).toMatchObject([{ fatherId: father.id }]);
});
