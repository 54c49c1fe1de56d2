import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/hooks/use-wording';

import { Button, IconButton, type ButtonProps } from './button';
import { CappedText } from './capped-text';
import { cx } from './cx';
import { openSheet, useDismiss } from './sheet-stack';
import { Text } from './text';
import { useBackButton } from './use-back-button';

const RISE_MS = 140;
/** The second half of a double press lands on the backdrop, and must not close what the first opened. */
const DOUBLE_PRESS_MS = 400;
const ROOM_FOR_TOAST = 64;

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves padding and scrolling to the content, such as a `List`. */
  fill?: boolean;
  /** Asks before closing. */
  hasChanges?: boolean;
  /** Cannot be closed by the user. */
  locked?: boolean;
}

export function Sheet({ title, children, footer, fill, hasChanges, locked }: SheetProps) {
  const { t } = useWording();
  const dismiss = useDismiss();
  const insets = useSafeAreaInsets();
  const isSettled = useRef(false);
  const drop = useSharedValue(48);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => {
    drop.set(withTiming(0, { duration: RISE_MS }));
    const timer = setTimeout(() => (isSettled.current = true), DOUBLE_PRESS_MS);
    return () => clearTimeout(timer);
  }, [drop]);

  async function leave() {
    if (locked) return;
    const question = {
      title: t('common.discard.title'),
      body: [t('common.discard.body')],
      answers: [{ value: true, label: t('common.discard.agree'), variant: 'destructive' as const }],
      cancel: t('common.discard.keep'),
    };
    if (!hasChanges || (await ask(question))) dismiss();
  }
  useBackButton(leave);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <View className="flex-1 justify-end" style={{ paddingTop: insets.top + ROOM_FOR_TOAST }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-black/60"
          onPress={() => isSettled.current && leave()}
        />
        <Animated.View
          style={[
            {
              flexShrink: 1,
              flexGrow: fill ? 1 : 0,
              paddingLeft: insets.left,
              paddingRight: insets.right,
              pointerEvents: 'box-none',
            },
            rising,
          ]}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={leave}
            className={cx('w-full max-w-page shrink self-center rounded-t-3xl bg-card', fill && 'flex-1')}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="min-h-16 flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
              <CappedText variant="heading" fontSize={20} maxScale={1.4} className="flex-1">
                {title}
              </CappedText>
              {!locked && <IconButton icon={X} label={t('common.close')} onPress={() => void leave()} />}
            </View>
            {fill ? (
              children
            ) : (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
              </ScrollView>
            )}
            {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
          </View>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

interface Ask<Answer> {
  title: string;
  body: string[];
  answers: { value: Answer; label: string; variant?: ButtonProps['variant'] }[];
  cancel?: string;
}

function AskSheet<Answer>({
  title,
  body,
  answers,
  cancel,
  onAnswer,
}: Ask<Answer> & { onAnswer(answer?: Answer): void }) {
  const { t } = useWording();
  return (
    <Sheet title={title}>
      {body.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      <View className="gap-2 pt-2">
        {answers.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onAnswer(value)} />
        ))}
        <Button variant="secondary" label={cancel ?? t('common.cancel')} onPress={() => onAnswer()} />
      </View>
    </Sheet>
  );
}

/** Resolves to the chosen answer, or to nothing if the user cancels. */
export const ask = <Answer,>(question: Ask<Answer>) =>
  openSheet<Answer>((close) => <AskSheet {...question} onAnswer={close} />);
