import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const inbreedingCommand: Command = {
  parameters: ['FILE'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
