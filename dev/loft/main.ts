import { Refusal } from '@/lib/text/message';
import { wordingIn } from '@/lib/text/wording';

import type { Command } from './command';
import { crossCommand } from './cross';
import { demoCommand } from './demo';
import { importCommand } from './import-sheet';
import { inbreedingCommand } from './inbreeding';
import { reexportCommand } from './reexport';
import { reportCommand } from './report';

const COMMANDS = new Map<string, Command>([
  ['demo', demoCommand],
  ['reexport', reexportCommand],
  ['report', reportCommand],
  ['cross', crossCommand],
  ['inbreeding', inbreedingCommand],
  ['import', importCommand],
]);

function formatUsage() {
  const lines = [...COMMANDS].map(
    ([name, { parameters }]) => `  npm run -s loft -- ${name} ${parameters.join(' ')}`,
  );
  return ['Usage:', ...lines].join('\n');
}

async function main([name = '', ...args]: string[]) {
  const command = COMMANDS.get(name);
  if (command?.parameters.length !== args.length) throw new Error(formatUsage());
  process.stdout.write(`${await command.run(...args)}\n`);
}

// EPIPE only means that the reader, such as `head`, has closed the pipe.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof Refusal ? wordingIn('en').say(error) : error.message);
  process.exitCode = 1;
});
