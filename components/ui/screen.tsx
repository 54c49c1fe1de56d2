import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/hooks/use-wording';

import { IconButton } from './button';
import { CappedText } from './capped-text';

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The header, over content that scrolls by itself, such as a `List`. */
export function Screen({ title, subtitle, actions, children }: ScreenProps) {
  const { t } = useWording();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((stack) => stack.routes[0]?.key === key);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="border-b border-border">
        <View className="min-h-[72px] w-full max-w-page flex-row items-center gap-1 self-center px-4 py-2">
          {!isFirst && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              className="-ml-3"
              onPress={() => navigation.isFocused() && navigation.goBack()}
            />
          )}
          <View className="flex-1">
            <CappedText variant="title" fontSize={24} maxScale={1.15}>
              {title}
            </CappedText>
            {subtitle ? (
              <CappedText variant="muted" fontSize={14} maxScale={1.4}>
                {subtitle}
              </CappedText>
            ) : null}
          </View>
          {actions}
        </View>
      </View>
      <View className="w-full max-w-page flex-1 self-center">{children}</View>
    </View>
  );
}

/** For content of a bounded length. */
export function ScrollScreen({ children, ...header }: ScreenProps) {
  return (
    <Screen {...header}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        <View className="gap-3 px-4 pb-24 pt-3">{children}</View>
      </ScrollView>
    </Screen>
  );
}
