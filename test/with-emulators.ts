// Usage: tsx test/with-emulators.ts "command". Exits with the command's exit code.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startEmulators } from '@/dev/emulators';

async function runCommand(command: string, abortSignal: AbortSignal): Promise<number> {
  // A separate process group, so that one signal reaches every descendant of the shell.
  const shell = spawn(command, { shell: true, stdio: 'inherit', detached: true });
  const interruptCommand = () => process.kill(-shell.pid!, 'SIGINT');
  abortSignal.addEventListener('abort', interruptCommand);
  const [exitCode] = await once(shell, 'exit');
  abortSignal.removeEventListener('abort', interruptCommand);
  return exitCode ?? 1;
}

async function main(command: string | undefined) {
  if (!command) throw new Error('Usage: tsx test/with-emulators.ts "command"');
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => interruption.abort());

  const stopEmulators = await startEmulators();
  try {
    interruption.signal.throwIfAborted();
    process.exitCode = await runCommand(command, interruption.signal);
  } finally {
    await stopEmulators();
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
