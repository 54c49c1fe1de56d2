import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const inbreeding: Command = {
  takes: ['FILE'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
