import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePress, type OnPress } from '@/components/ui/use-press';

interface ViewerButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: OnPress;
  iconOnly?: boolean;
  disabled?: boolean;
}

/** A button for the viewer's background, which is black in both themes. */
export function ViewerButton({ icon, label, onPress, iconOnly, disabled }: ViewerButtonProps) {
  const { press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={cx(
        'min-h-12 min-w-12 flex-row items-center justify-center gap-2 rounded-xl bg-white/15 px-2 py-2 active:opacity-60',
        disabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} tone="toast-foreground" size={iconOnly ? 24 : 18} />
      {!iconOnly && <Text className="shrink font-semibold text-white">{label}</Text>}
    </Pressable>
  );
}
