import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const reportCommand: Command = {
  parameters: ['KIND', 'FILE', 'de|en'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
