import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const importSheet: Command = {
  takes: ['FILE'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
