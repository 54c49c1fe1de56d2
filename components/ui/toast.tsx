import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { toast } from 'sonner-native';

import { reasonOf, say } from '@/lib/text/message';
import { i18n } from '@/locales';

import { Icon } from './icon';
import { Text } from './text';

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

function NoticeCard({ text, actions = [], alert }: Notice) {
  return (
    <View
      role={alert ? 'alert' : 'status'}
      testID="toast"
      className="min-h-14 w-[94%] max-w-page flex-row flex-wrap content-center items-center justify-end self-center rounded-2xl bg-toast px-2 py-1"
    >
      <View className="min-w-40 flex-1 flex-row items-center gap-2 p-2">
        {alert && <Icon icon={CircleAlert} tone="toast-foreground" />}
        <Text className="flex-1 text-sm text-toast-foreground">{text}</Text>
      </View>
      <View className="flex-row">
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
            <Text className="font-bold text-sm text-toast-action">{label}</Text>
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
