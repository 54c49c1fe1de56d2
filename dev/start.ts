// Starts the dev entry for Expo Go and the browser, and the Firebase emulators. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { startEmulators } from './emulators';

const DATA_DIRECTORY = path.resolve(__dirname, '../.firebase/emulator-data');

async function tryStartEmulators() {
  try {
    const stopEmulators = await startEmulators(DATA_DIRECTORY);
    console.log('The Firebase emulators are ready on 127.0.0.1.');
    return stopEmulators;
  } catch (error) {
    console.warn(`${String(error)}\nThe app runs without cloud sync and receipt verification.`);
  }
}

async function main() {
  const emulatorStartup = tryStartEmulators();
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--go', ...process.argv.slice(2)],
    {
      // NativeWind drops the phone styles unless the working directory is the project root.
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        // Offline mode needs neither a network nor an Expo account.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // The URL of a lazy bundle cannot point outside the project root.
        EXPO_NO_METRO_LAZY: '1',
        ...process.env,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
  const stopEmulators = await emulatorStartup;
  await stopEmulators?.();
}

void main();
