import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const demoCommand: Command = {
  parameters: ['BIRDS', 'SEED'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
