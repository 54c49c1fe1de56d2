import type { Services } from '@/context/services';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { camera } from './camera';
import { keepCoveredScreensLaidOut } from './covered-screens';
import { DateInput } from './date-input';
import { deviceCalendar } from './device-calendar';
import { files } from './files';
import { media } from './media';
import { printer } from './printer';
import { reminders } from './reminders';
import { ReportPreview } from './report-preview';
import { storage } from './storage';

keepCoveredScreensLaidOut();

export const browserServices: Services = {
  storage,
  secrets: {
    get: (key) => AsyncStorage.getItem(`dev/secret/${key}`),
    set: (key, value) => AsyncStorage.setItem(`dev/secret/${key}`, value),
    remove: (key) => AsyncStorage.removeItem(`dev/secret/${key}`),
  },
  files,
  camera,
  media,
  printer,
  deviceCalendar,
  reminders,
  DateInput,
  ReportPreview,
  fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
};
