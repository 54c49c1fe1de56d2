import type { en } from '../en';
import * as access from './access';
import * as birds from './birds';
import * as breeding from './breeding';
import * as general from './general';
import * as genetics from './genetics';
import * as planning from './planning';
import * as settings from './settings';
import * as spreadsheets from './spreadsheets';
import * as sync from './sync';

export const de: typeof en = {
  ...access,
  ...birds,
  ...breeding,
  ...general,
  ...genetics,
  ...planning,
  ...settings,
  ...spreadsheets,
  ...sync,
};
