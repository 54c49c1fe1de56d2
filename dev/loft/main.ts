import { Refusal } from '@/lib/text/message';
import { wordingIn } from '@/lib/text/wording';

import type { Command } from './command';
import { cross } from './cross';
import { importSheet } from './import-sheet';
import { inbreeding } from './inbreeding';

const COMMANDS = new Map<string, Command>(Object.entries({ cross, inbreeding, import: importSheet }));

async function main([name = '', ...values]: string[]) {
  const command = COMMANDS.get(name);
  if (command?.takes.length !== values.length) {
    const usages = [...COMMANDS].map(
      ([each, { takes }]) => `  npm run -s loft -- ${each} ${takes.join(' ')}`,
    );
    throw new Error(['Usage:', ...usages].join('\n'));
  }
  process.stdout.write(`${await command.run(...values)}\n`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof Refusal ? wordingIn('en').say(error) : error.message);
  process.exitCode = 1;
});
