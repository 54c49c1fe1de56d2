import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inbreedingCommand } from './inbreeding';

const HEADER = 'ring,year,sex,father,mother';
const directory = mkdtempSync(join(tmpdir(), 'pedigeon-inbreeding-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function runCommand(...lines) {
  const path = join(directory, 'pedigree.csv');
  writeFileSync(path, lines.join('\n'));
  return (await inbreedingCommand.run(path)).split('\n');
}

test('prints the birds in file order, then the parents without a row', async () => {
  expect(await runCommand(HEADER, 'X,,,S,D', 'S,,,A,B', 'D,,,A,')).toEqual([
    'ring,f',
    'X,0.12500000',
    'S,0.00000000',
    'D,0.00000000',
    'A,0.00000000',
    'B,0.00000000',
  ]);
});

test.each([
  ['semicolons', ['ring;year;sex;father;mother', 'X;;;S 1;D', 'S 1;;;A;', 'D;;;A;']],
  ['a title and empty rows', ['My loft', '', HEADER, 'X,,,S 1,D', ',,,,', 'S 1,,,A,', 'D,,,A,', '']],
  ['a separator row', [HEADER, '--,--,--,--,--', 'X,,,S 1,D', 'S 1,,,A,', 'D,,,A,']],
  ['German headings in another order', ['Mutter;Vater;Ringnummer', 'D;S 1;X', ';A;S 1', ';A;D']],
  ['another spelling of a parent', [HEADER, 'X,,,s-1,d', 'S 1,,,A,', 'D,,,a,']],
  ['0 for unknown parents', [HEADER, 'X,,,S 1,D', 'S 1,,,A,0', 'D,,,A,0']],
  ['NA for unknown parents', [HEADER, 'X,,,S 1,D', 'S 1,,,A,NA', 'D,,,A,NA']],
  ['a repeated row and header', [HEADER, 'X,,,S 1,D', 'S 1,,,A,', HEADER, 'S 1,,,A,', 'D,,,A,']],
])('gives the result of the clean file for %s', async (_, lines) => {
  const expected = await runCommand(HEADER, 'X,,,S 1,D', 'S 1,,,A,', 'D,,,A,');
  expect(await runCommand(...lines)).toEqual(expected);
});

test('treats 0 as a bird if it has a row', async () => {
  expect(await runCommand(HEADER, '0,,,,', '1,,,0,', '2,,,0,', '3,,,1,2')).toContain('3,0.12500000');
});

test('matches the parent 1.0 to the ring 1', async () => {
  expect(await runCommand(HEADER, '1,,,,', '2,,,1.0,', '3,,,1.0,2.0')).toContain('3,0.25000000');
});

test.each([
  ['a younger bird', 'A,2026,cock,,'],
  ['a hen', 'A,2020,hen,,'],
])('%s with the ring of the father is no candidate', async (_, line) => {
  const output = await runCommand(HEADER, line, 'A,2022,cock,,', 'D,2023,hen,A,', 'X,2024,,A,D');
  expect(output).toContain('X,0.25000000');
});

test('prints a ring as it is written', async () => {
  expect(await runCommand(HEADER, '№ 47,,,,')).toContain('№ 47,0.00000000');
});

test('quotes a ring that contains a comma', async () => {
  expect(await runCommand(HEADER, '"1,0 A",,,,')).toContain('"1,0 A",0.00000000');
});

test.each([
  ['a loop', [HEADER, 'X,,,A,', 'A,,,B,', 'B,,,A,'], '"A" is its own ancestor ("A" → "B" → "A")'],
  ['conflicting rows', [HEADER, 'X,,,A,', 'X,,,B,'], 'Rows 2 and 3 have the ring "X"'],
  ['an ambiguous parent', [HEADER, 'A,2023,,,', 'A,2024,,,', 'X,2025,,A,'], 'Row 4: father "A" is ambiguous'],
  ['a row without a ring', [HEADER, ',,,A,B'], 'Row 2: the row has a parent but no ring'],
  ['a missing column', ['ring,year,father', 'X,,A'], 'columns ring, father, mother'],
])('rejects %s and names the cause', async (_, lines, expectedMessage) => {
  await expect(runCommand(...lines)).rejects.toThrow(expectedMessage);
});
