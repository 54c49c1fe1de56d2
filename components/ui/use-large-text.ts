import { useFontScale } from '@/context/theme-context';

const LARGE_FONT_SCALE = 1.4;

/** True if the user's text size is so large that decoration must give up its width to text. */
export const useIsLargeText = () => useFontScale() > LARGE_FONT_SCALE;
