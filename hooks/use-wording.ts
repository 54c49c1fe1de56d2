import { use } from 'react';

import { WordingContext } from '@/context/wording-context';

export const useWording = () => use(WordingContext);
