import { z } from 'zod';

import { defineSetting } from '@/lib/storage/device-store';
import { LANGUAGES } from '@/locales';

/** Unset until the user chooses; the phone's language applies till then. */
export const languageSetting = defineSetting('language', z.enum(LANGUAGES).optional(), undefined);

export const THEMES = ['light', 'dark', 'system'] as const;
export const themeSetting = defineSetting('theme', z.enum(THEMES), 'system');

export const showGreyedSetting = defineSetting('showGreyed', z.boolean(), true);

export const gesturesTaughtSetting = defineSetting('gesturesTaught', z.boolean(), false);

export const lastVarietySetting = defineSetting(
  'lastVariety',
  z.object({ breedId: z.string().optional(), colourId: z.string().optional() }),
  {},
);
