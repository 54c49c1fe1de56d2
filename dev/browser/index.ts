import type { Services } from '@/context/services';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { DateInput } from './date-input';
import { files } from './files';
import { storage } from './storage';

export const browserServices: Services = {
  storage,
  secrets: {
    get: (key) => AsyncStorage.getItem(`dev/secret/${key}`),
    set: (key, value) => AsyncStorage.setItem(`dev/secret/${key}`, value),
    remove: (key) => AsyncStorage.removeItem(`dev/secret/${key}`),
  },
  files,
  DateInput,
};
