import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button, ButtonRow } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useCalendarLink } from '@/hooks/use-device-calendar-sync';
import { useSetting } from '@/hooks/use-setting';
import { useWording } from '@/hooks/use-wording';
import { calendarLinkSetting, type LinkProblem } from '@/lib/calendar/link';

import { useLinkCommands } from './use-link-commands';

function ProblemBanner({ problem, isLinked }: { problem: LinkProblem; isLinked: boolean }) {
  const { t } = useWording();
  const { deviceCalendar } = useApp();
  const { chooseCalendar, retryUpdate } = useLinkCommands();
  return (
    <Banner tint={isLinked ? 'danger' : 'info'} text={t(`calendar.link.problems.${problem}`)}>
      <ButtonRow>
        {problem === 'permissionDenied' && (
          <Button
            variant="banner"
            label={t('common.openSystemSettings')}
            onPress={() => deviceCalendar.openSystemSettings()}
          />
        )}
        {problem === 'calendarMissing' && (
          <Button variant="banner" label={t('calendar.link.choose')} onPress={chooseCalendar} />
        )}
        {isLinked && <Button variant="banner" label={t('common.retry')} onPress={retryUpdate} />}
      </ButtonRow>
    </Banner>
  );
}

/** The state of the link to the device calendar, with the buttons that change it. */
export function LinkPanel() {
  const { t } = useWording();
  const { problem } = useStore(useCalendarLink().state);
  const title = useSetting(calendarLinkSetting)?.calendarTitle;
  const { chooseCalendar, confirmUnlink } = useLinkCommands();
  return (
    <>
      {problem && <ProblemBanner problem={problem} isLinked={title !== undefined} />}
      {title === undefined ? (
        <Button
          variant="secondary"

          label={t('calendar.link.action')}
          onPress={chooseCalendar}
        />
      ) : (
        <View className="flex-row flex-wrap items-center justify-end rounded-xl bg-muted pl-3">
          <View className="max-w-full grow basis-scaled-144 flex-row items-center gap-2 py-2">
            <Icon icon={CalendarCheck} tone="primary" />
            <Text className="flex-1 text-sm">{t('calendar.link.linked', { title })}</Text>
          </View>
          <Button variant="link" label={t('calendar.link.unlink')} onPress={() => confirmUnlink(title)} />
        </View>
      )}
    </>
  );
}
