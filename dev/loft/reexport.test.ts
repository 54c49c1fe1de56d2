import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { demoCommand } from './demo';
import { reexportCommand } from './reexport';

const directory = mkdtempSync(join(tmpdir(), 'pedigeon-reexport-'));
const exportPath = join(directory, 'loft.json');
afterAll(() => rmSync(directory, { recursive: true }));

test('demo prints an export with the requested number of birds', async () => {
  const { records } = JSON.parse(await demoCommand.run('30', '7'));
  expect(records.filter(({ recordType }) => recordType === 'bird')).toHaveLength(30);
});

test.each(['-1', '1.5', 'many', '100001'])('demo rejects %s as BIRDS', (birdCount) =>
  expect(demoCommand.run(birdCount, '1')).rejects.toThrow(/BIRDS must be an integer/),
);

test('reexport prints the output of demo unchanged', async () => {
  const exportText = await demoCommand.run('30', '7');
  writeFileSync(exportPath, exportText);
  expect(await reexportCommand.run(exportPath)).toBe(exportText);
});

test('a refusal goes to standard error, with exit status 1', () => {
  writeFileSync(exportPath, '{"birds":[]}');
  const result = spawnSync('npm', ['run', '-s', 'loft', '--', 'reexport', exportPath], { encoding: 'utf8' });
  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('not a Pedigeon export'),
  });
});
