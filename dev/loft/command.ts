import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import type { Source } from '@/lib/transfer/files';

export interface Command {
  /** Parameter names, for the usage text. */
  parameters: string[];
  /** Resolves to what is printed. A `Refusal` goes to standard error in the app's words. */
  run(...values: string[]): Promise<string>;
}

export async function readSourceFile(path: string): Promise<Source> {
  const bytes = new Uint8Array(await readFile(path));
  return {
    name: basename(path),
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
