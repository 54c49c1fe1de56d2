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

/** The label of a button, row or picker. At its maximum of 27 px, 16 letters still fit a 320 px screen. */
export function ControlLabel(props: Omit<TextProps, 'style'>) {
  return <CappedText {...props} fontSize={16} maxScale={1.7} />;
}
