import { Button, IconButton } from '@/components/ui/button';
import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { sortBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';

import {
  deleteCalendar,
  deleteEvent,
  PERMISSION_LABELS,
  resetPhone,
  setPermission,
  useSimulatedPhone,
} from './simulated-phone';

function SimulatedPhoneSheet() {
  const { permissions, calendars, events, notifications } = useSimulatedPhone();
  return (
    <Sheet title="Simulated phone">
      <RowGroup>
        {(['calendar', 'notifications'] as const).map((permission) => (
          <SwitchRow
            key={permission}
            label={PERMISSION_LABELS[permission]}
            on={permissions[permission] === true}
            onChange={(granted) => setPermission(permission, granted)}
          />
        ))}
      </RowGroup>
      {calendars.map(({ id, title }) => (
        <Section key={id} title={`Calendar “${title}”`}>
          {sortBy(events, ['date'])
            .filter(({ calendarId }) => calendarId === id)
            .map((event) => (
              <Row
                key={event.id}
                label={event.title}
                detail={event.date}
                trailing={
                  <IconButton
                    icon={Trash}
                    label={`Delete ${event.title}`}
                    onPress={() => deleteEvent(event.id)}
                  />
                }
              />
            ))}
          <Button
            variant="destructive"
            label={`Delete calendar ${title}`}
            onPress={() => deleteCalendar(id)}
          />
        </Section>
      ))}
      <Section title={`Pending notifications: ${notifications.length}`}>
        {notifications.map(({ id, triggerAt, body }) => (
          <Row key={id} label={new Date(triggerAt).toLocaleString()} detail={body} />
        ))}
      </Section>
      <Button variant="secondary" label="Reset the simulated phone" onPress={resetPhone} />
    </Sheet>
  );
}

/** Stands in for the system settings and the calendar app. Closing it counts as a return to the foreground. */
export async function openSimulatedPhone() {
  await openSheet(() => <SimulatedPhoneSheet />);
  document.dispatchEvent(new Event('visibilitychange'));
}
