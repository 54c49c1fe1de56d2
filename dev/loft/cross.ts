import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const crossCommand: Command = {
  parameters: ['SIRE', 'DAM'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
