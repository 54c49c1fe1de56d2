import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const importCommand: Command = {
  parameters: ['FILE'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
