const WIDTHS = [80, 88, 112, 128, 144, 168];

/**
 * Widths in points that grow with the user's text size, for `basis-scaled-128` and `min-w-scaled-128`.
 * A `rem` length cannot do this, because NativeWind compiles it to a constant on phones.
 */
export const getScaledWidths = (fontScale: number) =>
  Object.fromEntries(WIDTHS.map((width) => [`scaled-${width}`, `${Math.round(width * fontScale)}px`]));
