import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Refusal } from '@/lib/text/message';

import { demoCommand } from './demo';
import { reportCommand } from './report';

let directory;
let exportPath;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'pedigeon-report-'));
  exportPath = join(directory, 'export.json');
  await writeFile(exportPath, await demoCommand.run('30', '1'));
});

afterAll(() => rm(directory, { recursive: true }));

test.each([
  ['flock', 'en', 'Flock list'],
  ['flock', 'de', 'Bestandsliste'],
  ['top-birds', 'de', 'Spitzentiere'],
  ['pedigree', 'en', 'Pedigree certificate'],
])('prints the %s report in %s', async (kind, language, expectedTitle) => {
  expect(await reportCommand.run(kind, exportPath, language)).toContain(`>${expectedTitle}</h1>`);
});

test('an unknown kind is rejected with the valid kinds', async () => {
  await expect(reportCommand.run('eggs', exportPath, 'en')).rejects.toThrow(
    'KIND must be one of flock, top-birds',
  );
});

test('an unknown language is rejected', async () => {
  await expect(reportCommand.run('flock', exportPath, 'fr')).rejects.toThrow('one of de, en, got "fr"');
});

test('a file that is not an export is refused', async () => {
  const foreignPath = join(directory, 'foreign.json');
  await writeFile(foreignPath, '{}');
  await expect(reportCommand.run('flock', foreignPath, 'en')).rejects.toThrow(Refusal);
});
