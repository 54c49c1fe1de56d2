import { useLocales } from 'expo-localization';

import { useSetting } from '@/hooks/use-setting';
import { getDefaultPaper, paperSetting, type Paper } from '@/lib/reports/paper';

/** The chosen paper size, or else the default of the device's region. */
export function usePaper(): Paper {
  const [{ regionCode }] = useLocales();
  return useSetting(paperSetting) ?? getDefaultPaper(regionCode);
}
