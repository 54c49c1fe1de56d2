import { showToast } from '@/components/ui/toast';
import type { Reminders } from '@/lib/breeding/reminders';
import { partition } from 'es-toolkit';

import { isGranted, requestPermission, useSimulatedPhone } from './simulated-phone';
import { openSimulatedPhone } from './simulated-phone-sheet';

const POLL_INTERVAL_MS = 15_000;

/** Shows the latest due notification as a toast, also one that became due while the page was closed. */
function deliverDueNotification(onTap: () => void) {
  const { notifications } = useSimulatedPhone.getState();
  const [due, pending] = partition(notifications, ({ triggerAt }) => triggerAt <= Date.now());
  const latest = due.at(-1);
  if (!latest) return;
  useSimulatedPhone.setState({ notifications: pending });
  if (!isGranted('notifications')) return;
  showToast({ text: `${latest.title}\n${latest.body}`, actions: [{ label: 'Open', onPress: onTap }] });
}

export const reminders: Reminders = {
  requestPermission: () => requestPermission('notifications'),
  isPermitted: async () => isGranted('notifications'),
  openSystemSettings: openSimulatedPhone,

  async replaceAll(planned) {
    const notifications = planned.map((reminder) => ({
      ...reminder,
      triggerAt: reminder.triggerAt.getTime(),
    }));
    useSimulatedPhone.setState({ notifications });
  },

  subscribeToTaps(listener) {
    deliverDueNotification(listener);
    const timer = setInterval(() => deliverDueNotification(listener), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
