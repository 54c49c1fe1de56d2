import CircleDot from 'lucide-react-native/icons/circle-dot';
import Egg from 'lucide-react-native/icons/egg';
import Feather from 'lucide-react-native/icons/feather';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DottedText } from '@/components/ui/dotted-text';
import { IconTile } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { placeOf } from '@/lib/breeding/labels';
import { hatchDayOf } from '@/lib/breeding/nest';
import { dueOn, openTasks, type Task } from '@/lib/breeding/tasks';
import { daysBetween } from '@/lib/time/day';

import { useTaskRecording } from './use-task-recording';

const ICONS = { candle: Flashlight, hatch: Egg, ring: CircleDot, wean: Feather };
const SHOWN_AT_ONCE = 6;

function TaskRow({ task, place }: { task: Task; place: string }) {
  const { t } = useWording();
  const today = useToday();
  const go = useGo();
  const record = useTaskRecording();
  const { kind, brood, count, due } = task;
  const late = daysBetween(due, today);
  const age =
    kind === 'candle' || kind === 'hatch'
      ? t('tasks.day', { day: daysBetween(brood.layDate, today) })
      : t('tasks.daysOld', { count: daysBetween(hatchDayOf(brood), today) });
  return (
    <View testID="task" className="flex-row flex-wrap items-center justify-end gap-2">
      <Pressable
        role="button"
        className="min-h-11 max-w-full grow basis-scaled-144 flex-row items-center gap-3 active:opacity-60"
        onPress={() => go('Brood', { id: brood.id })}
      >
        <IconTile icon={ICONS[kind]} />
        <View className="flex-1">
          <Text variant="strong">{t(`tasks.${kind}.title`, { count })}</Text>
          <DottedText parts={[place, age]} />
          {late > 0 && (
            <Text className="font-semibold text-sm text-destructive">{t('tasks.late', { count: late })}</Text>
          )}
        </View>
      </Pressable>
      <Button
        label={t(`tasks.${kind}.action`)}
        spoken={`${t(`tasks.${kind}.action`)}: ${place}`}
        className="min-w-scaled-88"
        onPress={() => record(task, place)}
      />
    </View>
  );
}

/** The day's round. It shows for as long as any nest has work ahead. */
export function TodayCard() {
  const wording = useWording();
  const { t, day } = wording;
  const loft = useLoft();
  const today = useToday();
  const [limit, setLimit] = useState(SHOWN_AT_ONCE);
  const open = openTasks(loft, today);
  const tasks = dueOn(open, today);
  const [nextDay] = open.map(({ due }) => due).sort();
  if (!nextDay) return null;

  return (
    <Card>
      <Text variant="label" role="heading" aria-level={2} className="text-primary">
        {t('tasks.title')}
      </Text>
      {!tasks.length && <Text variant="muted">{t('tasks.nothing', { date: day(nextDay, 'weekday') })}</Text>}
      {tasks.slice(0, limit).map((task) => (
        <TaskRow key={task.brood.id + task.kind} task={task} place={placeOf(loft, task.brood, wording)} />
      ))}
      {tasks.length > limit && (
        <Button
          variant="secondary"
          label={t('tasks.more', { count: tasks.length - limit })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Card>
  );
}
