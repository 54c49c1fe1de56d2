import { inputBox } from '@/components/ui/field';
import type { DateInputProps } from '@/context/services';
import { usePalette, useScheme } from '@/context/theme-context';
import { View } from 'react-native';

export function DateInput({ label, value, onChange, invalid }: DateInputProps) {
  const look = { color: usePalette().foreground, colorScheme: useScheme(), font: '1rem Inter_400Regular' };
  return (
    <View className={inputBox(invalid)}>
      <input
        type="date"
        aria-label={label}
        max="2200-12-31"
        value={value ?? ''}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ ...look, flex: 1, minHeight: 46, border: 0, outline: 0, background: 'none' }}
      />
    </View>
  );
}
