import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/context/services';

import { DateInput } from './date-input';
import { files } from './files';
import { secrets } from './secrets';

/** What iOS and Android provide. */
export const phoneServices: Services = { storage: AsyncStorage, secrets, files, DateInput };
