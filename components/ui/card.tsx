import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { cx } from './cx';
import { Text } from './text';

const CARD = 'gap-3 rounded-2xl border border-border bg-card p-3';

/** With `onPress` the whole card is one button, and must hold no other. */
export function Card({ className, onPress, ...props }: ViewProps & { onPress?: () => void }) {
  if (!onPress) return <View className={cx(CARD, className)} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cx(CARD, 'active:opacity-60', className)}
      {...props}
    />
  );
}

/** A card's heavy title, with a badge or a figure at its right. */
export function CardHead({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children?: ReactNode;
}) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="max-w-full grow basis-scaled-144">
        <Text variant="cardTitle">{title}</Text>
        {detail ? <Text variant="muted">{detail}</Text> : null}
      </View>
      {children}
    </View>
  );
}
