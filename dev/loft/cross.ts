import { Refusal } from '@/lib/text/message';

import type { Command } from './command';

export const cross: Command = {
  takes: ['SIRE', 'DAM'],
  run: () => Promise.reject(new Refusal('common.notAvailable')),
};
