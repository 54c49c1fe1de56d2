import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { toast } from 'sonner-native';

import { reasonOf, say } from '@/lib/text/message';
import { i18n } from '@/locales';

import { CappedText } from './capped-text';
import { Icon } from './icon';

export interface ToastAction {
  label: string;
  onPress(): unknown;
}

interface Notice {
  text: string;
  actions?: ToastAction[];
  /** For failures and warnings, which stay longer. */
  alert?: boolean;
}

/** One toast at a time, so that Undo always means the last change. */
const TOAST_ID = 'notice';
/** A toast cannot scroll, and covers the screen below it. */
const MAX_FONT_SCALE = 1.5;

function NoticeCard({ text, actions = [], alert }: Notice) {
  return (
    <View
      role={alert ? 'alert' : 'status'}
      testID="toast"
      className="min-h-14 w-[94%] max-w-page flex-row flex-wrap content-center items-center justify-end self-center rounded-2xl bg-toast px-2 py-1"
    >
      <View className="min-w-40 flex-1 flex-row items-center gap-2 p-2">
        {alert && <Icon icon={CircleAlert} tone="toast-foreground" />}
        <CappedText fontSize={14} maxScale={MAX_FONT_SCALE} className="flex-1 text-toast-foreground">
          {text}
        </CappedText>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end">
        {actions.map(({ label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            className="min-h-11 justify-center px-2.5 active:opacity-60"
            onPress={() => {
              toast.dismiss(TOAST_ID);
              onPress();
            }}
          >
            <CappedText fontSize={14} maxScale={MAX_FONT_SCALE} className="font-bold text-toast-action">
              {label}
            </CappedText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function showToast(notice: Notice) {
  toast.custom(<NoticeCard {...notice} />, { id: TOAST_ID, duration: notice.alert ? 12_000 : 7000 });
  AccessibilityInfo.announceForAccessibility(notice.text);
}

export function showFailure(error: unknown): undefined {
  showToast({ text: say(i18n.t, reasonOf(error)), alert: true });
}
