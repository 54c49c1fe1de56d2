import { birdsPages } from './birds';
import { breedingPages } from './breeding';
import { calendarPages } from './calendar';
import { figuresPages } from './figures';
import { financesPages } from './finances';
import { geneticsPages } from './genetics';
import { healthPages } from './health';
import { movementsPages } from './movements';
import { photosPages } from './photos';
import { planningPages } from './planning';
import { reportsPages } from './reports';
import { settingsPages } from './settings';
import { showsPages } from './shows';
import { spreadsheetsPages } from './spreadsheets';
import { syncPages } from './sync';
import { transferPages } from './transfer';

export const guideChapters = {
  birds: [birdsPages, photosPages, movementsPages],
  breeding: [breedingPages, calendarPages, figuresPages],
  planning: [geneticsPages, planningPages],
  records: [healthPages, showsPages, financesPages],
  data: [reportsPages, spreadsheetsPages, transferPages, syncPages],
  app: [settingsPages],
};
