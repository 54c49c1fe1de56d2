import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { DEV_MARKER } from '@/dev/receipt';

const OUTPUT_DIRECTORY = 'dist/release';
const PLATFORMS = ['ios', 'android'];

const readOutputFile = (path: string) => readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8');

// Without bytecode the bundles can be searched, and the export also works on Arm hosts.
const exportOptions = [
  '--no-bytecode',
  '--no-minify',
  '--max-workers',
  '2',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync('expo', ['export', ...PLATFORMS.flatMap((platform) => ['-p', platform]), ...exportOptions]);

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const sources: string[] = JSON.parse(readOutputFile(`${bundle}.map`)).sources;
  assert.ok(sources.includes('/app/root.tsx'), `${platform}: the source map does not list /app/root.tsx`);
  assert.deepEqual(
    sources.filter((path) => /^\/(dev|test|bench)\//.test(path)),
    [],
  );
  const code = readOutputFile(bundle);
  assert.ok(/injectData\)\(\{"\$compiled"/.test(code), `${platform}: the bundle has no NativeWind styles`);
  assert.ok(!code.includes(DEV_MARKER), `${platform}: the bundle contains ${DEV_MARKER}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
