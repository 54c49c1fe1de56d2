import { useFontScale } from '@/context/theme-context';

import { Text, type TextProps } from './text';

const LINE_HEIGHT_RATIO = 1.35;

/** Text in a fixed frame, such as a header or a calendar cell. It follows the user's text size only up to `maxScale`. */
export function CappedText({
  fontSize,
  maxScale,
  ...props
}: Omit<TextProps, 'style'> & { fontSize: number; maxScale: number }) {
  const scaledSize = fontSize * Math.min(useFontScale(), maxScale);
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={{ fontSize: scaledSize, lineHeight: Math.round(scaledSize * LINE_HEIGHT_RATIO) }}
    />
  );
}
