import { View } from 'react-native';

import { pickOption } from '@/components/ui/option-sheet';
import { withProgress } from '@/components/ui/progress-sheet';
import { ask } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useCalendarLink } from '@/hooks/use-device-calendar-sync';
import { useWording } from '@/hooks/use-wording';
import type { WritableCalendar } from '@/lib/calendar/device-calendar';

const toOption = ({ id, title, accountName, color }: WritableCalendar) => ({
  value: id,
  label: title,
  detail: accountName,
  leading: <View className="h-4 w-4 rounded-full" style={{ backgroundColor: color }} />,
});

/** The dialogs that link and unlink a device calendar. */
export function useLinkCommands() {
  const { t } = useWording();
  const calendarLink = useCalendarLink();

  async function chooseCalendar() {
    const calendars = await calendarLink.requestCalendars();
    if (calendars.length === 0) return;
    const picked = await pickOption({ title: t('calendar.link.choose'), options: calendars.map(toOption) });
    const calendar = calendars.find(({ id }) => id === picked?.value);
    if (!calendar) return;
    await withProgress(t('calendar.link.writing'), (onProgress) =>
      calendarLink.linkCalendar(calendar, onProgress),
    );
    if (!calendarLink.state.getState().problem)
      showToast({ text: t('calendar.link.linked', { title: calendar.title }) });
  }

  async function confirmUnlink(title: string) {
    const answer = await ask({
      title: t('calendar.link.unlinkTitle', { title }),
      body: [t('calendar.link.unlinkBody')],
      answers: [
        {
          value: { shouldRemoveEvents: true },
          label: t('calendar.link.removeEvents'),
          variant: 'destructive',
        },
        { value: { shouldRemoveEvents: false }, label: t('calendar.link.keepEvents'), variant: 'soft' },
      ],
    });
    if (!answer) return;
    await withProgress(t('calendar.link.removing'), (onProgress) =>
      calendarLink.unlinkCalendar(answer, onProgress),
    );
    showToast({ text: t('calendar.link.unlinked') });
  }

  /** Requests the permission first, because Android revokes it from apps that are not used for months. */
  async function retryUpdate() {
    await calendarLink.requestCalendars();
    await calendarLink.refreshLink();
  }

  return { chooseCalendar, confirmUnlink, retryUpdate };
}
