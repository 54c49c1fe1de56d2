import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Children, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, Switch, View } from 'react-native';

import { usePalette } from '@/context/theme-context';

import { ControlLabel } from './capped-text';
import { Card } from './card';
import { cx } from './cx';
import { Icon } from './icon';
import { Text } from './text';
import { TINTS, type Tint } from './tints';
import { useIsCompactLayout } from './use-layout';
import { usePress, type OnPress } from './use-press';

const ROW = 'min-h-14 flex-row items-center gap-3 py-2';

interface RowContentProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below `detail`. */
  children?: ReactNode;
}

/** Decoration, so it gives up its width in a compact layout. */
export function IconTile({ icon, tint = 'good' }: { icon: LucideIcon; tint?: Tint }) {
  if (useIsCompactLayout()) return null;
  return (
    <View className={cx('h-10 w-10 items-center justify-center rounded-xl', TINTS[tint].ground)}>
      <Icon icon={icon} tone={TINTS[tint].tone} />
    </View>
  );
}

function RowContent({ label, detail, icon, leading, trailing, children }: RowContentProps) {
  return (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View className="flex-1">
        <ControlLabel className="font-semibold">{label}</ControlLabel>
        {detail ? <Text variant="muted">{detail}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );
}

/** Rows in one card, with lines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="gap-0 py-0">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, place) => (
          <View key={row.key} className={cx('border-border', place > 0 && 'border-t')}>
            {row}
          </View>
        ))}
    </Card>
  );
}

/** With `onPress` it is a button, busy while that is at work. */
export function Row({ onPress, ...content }: RowContentProps & { onPress?: OnPress }) {
  const { press, busy } = usePress(onPress);
  const { primary } = usePalette();
  if (!onPress) {
    return (
      <View className={ROW}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable role="button" aria-busy={busy} onPress={press} className={cx(ROW, 'active:opacity-60')}>
      <RowContent {...content} />
      {busy ? (
        <ActivityIndicator aria-hidden color={primary} />
      ) : (
        <View className="-ml-2">
          <Icon icon={ChevronRight} tone="muted-foreground" />
        </View>
      )}
    </Pressable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  chosen: boolean;
  /** Several can be chosen. */
  multiple?: boolean;
  onPress(): void;
}

export function ChoiceRow({ chosen, multiple, onPress, ...content }: ChoiceRowProps) {
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      className={cx(ROW, 'border-b border-border active:opacity-60')}
    >
      <RowContent {...content} />
      {chosen && <Icon icon={multiple ? SquareCheck : Check} tone="primary" size={24} />}
      {!chosen && multiple && <Icon icon={Square} tone="input" size={24} />}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): unknown;
}

export function SwitchRow({ on, disabled, onChange, ...content }: SwitchRowProps) {
  const { press, busy } = usePress(() => onChange(!on));
  const { primary, input } = usePalette();
  return (
    <View className={ROW}>
      <RowContent {...content} />
      {busy && <ActivityIndicator aria-hidden color={primary} />}
      <Switch
        accessibilityLabel={content.label}
        value={on}
        disabled={disabled}
        onValueChange={press}
        hitSlop={12}
        thumbColor="#ffffff"
        trackColor={{ true: primary, false: input }}
      />
    </View>
  );
}
