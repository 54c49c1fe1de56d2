import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/context/services';

import { camera } from './camera';
import { DateInput } from './date-input';
import { deviceCalendar } from './device-calendar';
import { files } from './files';
import { printer } from './printer';
import { reminders } from './reminders';
import { ReportPreview } from './report-preview';
import { secrets } from './secrets';

/** What iOS and Android provide. */
export const phoneServices: Services = {
  storage: AsyncStorage,
  secrets,
  files,
  camera,
  printer,
  deviceCalendar,
  reminders,
  DateInput,
  ReportPreview,
};
