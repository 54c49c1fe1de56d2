import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const reexportCommand: Command = {
  parameters: ['FILE'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
