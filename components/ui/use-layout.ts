import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/context/theme-context';

const LARGE_FONT_SCALE = 1.4;
const NARROW_SCREEN_WIDTH = 360;

export const useIsLargeText = () => useFontScale() > LARGE_FONT_SCALE;

export const useIsNarrowScreen = () => useWindowDimensions().width < NARROW_SCREEN_WIDTH;

/** True if so little text fits a line that decoration must give up its width. */
export function useIsCompactLayout() {
  const isLargeText = useIsLargeText();
  return useIsNarrowScreen() || isLargeText;
}
