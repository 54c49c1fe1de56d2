import { cva, type VariantProps } from 'class-variance-authority';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { cx } from './cx';

const looks = cva('min-w-0 font-normal text-foreground', {
  variants: {
    variant: {
      body: 'text-base',
      title: 'font-extrabold text-2xl text-primary',
      heading: 'font-bold text-xl',
      cardTitle: 'font-bold text-[1.0625rem] leading-[1.5rem]',
      strong: 'font-bold text-base',
      figure: 'font-extrabold text-lg',
      muted: 'text-sm text-muted-foreground',
      label: 'font-semibold text-xs uppercase text-muted-foreground',
    },
  },
  defaultVariants: { variant: 'body' },
});

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps, VariantProps<typeof looks> {
  /** Figures of one width, for rings and columns of numbers. */
  tabular?: boolean;
}

export function Text({ variant, tabular, className, style, ...props }: TextProps) {
  const level = variant === 'title' ? 1 : variant === 'heading' ? 2 : undefined;
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      className={cx(looks({ variant }), className)}
      // Flattened, because NativeWind mutates a style array, which the React Compiler reuses across renders.
      style={tabular ? StyleSheet.flatten([TABULAR, style]) : style}
      {...props}
    />
  );
}
