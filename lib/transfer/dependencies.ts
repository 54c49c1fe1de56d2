import type { LoftStore } from '@/lib/loft/store';
import type { MediaStore } from '@/lib/photos/media';
import type { Clock } from '@/lib/time/day';

import type { Files } from './files';

export interface TransferDependencies {
  store: LoftStore;
  files: Files;
  media?: MediaStore;
  clock: Clock;
}
