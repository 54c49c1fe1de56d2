import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/context/theme-context';
import { useWording } from '@/hooks/use-wording';
import { MAX_LINE } from '@/lib/records/fields';

import { IconButton } from './button';
import { Icon } from './icon';
import { useIsLargeText } from './use-layout';

interface SearchInputProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  const { t } = useWording();
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-xl bg-muted pl-3">
      <Icon icon={Search} tone="muted-foreground" />
      <TextInput
        role="searchbox"
        aria-label={label}
        // A placeholder cannot wrap.
        placeholder={useIsLargeText() ? t('common.search') : label}
        placeholderTextColor={usePalette()['muted-foreground']}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_LINE}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 font-normal text-[1rem] text-foreground placeholder-shown:text-foreground web:outline-none"
      />
      {value !== '' && <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
}
