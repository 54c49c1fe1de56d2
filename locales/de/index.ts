import type { en } from '../en';
import * as access from './access';
import * as birds from './birds';
import * as breeding from './breeding';
import * as calendar from './calendar';
import * as figures from './figures';
import * as finances from './finances';
import * as general from './general';
import * as genetics from './genetics';
import * as guide from './guide';
import * as health from './health';
import * as movements from './movements';
import * as photos from './photos';
import * as planning from './planning';
import * as reports from './reports';
import * as settings from './settings';
import * as shows from './shows';
import * as spreadsheets from './spreadsheets';
import * as sync from './sync';
import * as transfer from './transfer';

export const de: typeof en = {
  ...access,
  ...birds,
  ...breeding,
  ...calendar,
  ...figures,
  ...finances,
  ...general,
  ...genetics,
  ...guide,
  ...health,
  ...movements,
  ...photos,
  ...planning,
  ...reports,
  ...settings,
  ...shows,
  ...spreadsheets,
  ...sync,
  ...transfer,
};
