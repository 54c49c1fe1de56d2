import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';
import which from 'which';

import { DEMO_PROJECT_ID } from './emulator-config';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const READY_MESSAGE = 'emulators-ready';
/** `cat` exits when stdin closes, so the CLI also shuts the emulators down if this process is killed. */
const KEEP_ALIVE_SCRIPT = `echo ${READY_MESSAGE} >&2 && cat`;

const CLI_ENVIRONMENT = {
  // Google's auth library must not probe the cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  // Function discovery through a file instead of a random port.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
};

const bundleFunctions = () =>
  build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/dist/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
  });

/**
 * Starts the Auth, Firestore and Functions emulators and resolves to a function that stops them.
 * With `dataDirectory`, their data is imported from it at start and exported to it on exit.
 */
export async function startEmulators(dataDirectory?: string): Promise<() => Promise<void>> {
  for (const executable of ['firebase', 'java']) {
    if (!which.sync(executable, { nothrow: true })) {
      throw new Error(`The Firebase emulators need \`${executable}\` on the PATH.`);
    }
  }
  await bundleFunctions();

  const options = [
    `--config=${path.join(ROOT_DIRECTORY, 'test/firebase.json')}`,
    `--project=${DEMO_PROJECT_ID}`,
    '--only=auth,firestore,functions',
  ];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    options.push(`--import=${dataDirectory}`, '--export-on-exit');
  }

  // The CLI leaves debug logs in its working directory and sockets in TMPDIR.
  const tempDirectory = await mkdtemp(path.join(tmpdir(), 'pedigeon-'));
  const logPath = path.join(tempDirectory, 'stdout.log');
  const logFile = await open(logPath, 'w');
  const cli = spawn('firebase', ['emulators:exec', KEEP_ALIVE_SCRIPT, ...options], {
    cwd: tempDirectory,
    env: { ...process.env, ...CLI_ENVIRONMENT, TMPDIR: tempDirectory },
    stdio: ['pipe', logFile.fd, 'pipe'],
    // A separate process group keeps Ctrl+C from interrupting the shutdown.
    detached: true,
  });
  const exited = once(cli, 'exit');

  async function stopEmulators() {
    cli.stdin?.end();
    await exited;
    await logFile.close();
    await rm(tempDirectory, { recursive: true });
  }

  let errorOutput = '';
  const isReady = await new Promise<boolean>((resolve) => {
    cli.once('exit', () => resolve(false));
    cli.stderr?.on('data', (chunk: Buffer) => {
      errorOutput += chunk.toString();
      if (errorOutput.includes(READY_MESSAGE)) resolve(true);
    });
  });
  if (isReady) return stopEmulators;

  const output = await readFile(logPath, 'utf8');
  await stopEmulators();
  throw new Error(`The Firebase emulators failed to start:\n${output}${errorOutput}`);
}
