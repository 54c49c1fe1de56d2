import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/hooks/use-wording';

import { IconButton } from './button';
import { CappedText } from './capped-text';
import { useIsLargeText, useIsNarrowScreen } from './use-layout';

/** On a narrow screen and when it is long, the title is smaller, so that it fits between the icon buttons. */
const LONG_TITLE_LENGTH = 17;

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays above the content, such as a search field. */
  toolbar?: ReactNode;
  /** Stays below the content, such as the main button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The header, over content that scrolls by itself, such as a `List`. */
export function Screen({ title, subtitle, actions, toolbar, footer, children }: ScreenProps) {
  const { t } = useWording();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((stack) => stack.routes[0]?.key === key);
  const isNarrow = useIsNarrowScreen();
  const hasFullWidthSubtitle = useIsLargeText() || (isNarrow && isFirst);
  const subtitleText = subtitle ? (
    <CappedText variant="muted" fontSize={14} maxScale={1.4}>
      {subtitle}
    </CappedText>
  ) : null;
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="border-b border-border">
        <View className="min-h-[72px] w-full max-w-page justify-center self-center px-4 py-2">
          <View className="flex-row items-center gap-1">
            {!isFirst && (
              <IconButton
                icon={ChevronLeft}
                label={t('common.back')}
                className="-ml-3"
                onPress={() => navigation.isFocused() && navigation.goBack()}
              />
            )}
            <View className="flex-1">
              <CappedText
                variant="title"
                fontSize={isNarrow || title.length > LONG_TITLE_LENGTH ? 20 : 24}
                maxScale={1.2}
              >
                {title}
              </CappedText>
              {!hasFullWidthSubtitle && subtitleText}
            </View>
            {actions}
          </View>
          {hasFullWidthSubtitle && subtitleText}
        </View>
      </View>
      <View className="w-full max-w-page flex-1 self-center">
        {toolbar ? <View className="px-4 pb-1 pt-3">{toolbar}</View> : null}
        {children}
        {footer ? <View className="border-t border-border px-4 py-3">{footer}</View> : null}
      </View>
    </View>
  );
}

/** For content of a bounded length. */
export function ScrollScreen({ children, ...header }: ScreenProps) {
  return (
    <Screen {...header}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        onScrollBeginDrag={Keyboard.dismiss}
      >
        <View className="gap-3 px-4 pb-24 pt-3">{children}</View>
      </ScrollView>
    </Screen>
  );
}
