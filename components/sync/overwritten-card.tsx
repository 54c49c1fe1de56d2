import { useEdit } from '@/components/editing/use-edit';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, CardHead } from '@/components/ui/card';
import { showSheet } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useApp } from '@/context/app-context';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { restoreFields } from '@/lib/sync/conflicts';
import { formatGroupName, formatRecordName, formatTypeName } from '@/lib/sync/labels';
import type { OverwrittenEdit } from '@/lib/sync/problems';
import type { Message } from '@/lib/text/message';

import { ComparisonSheet } from './comparison-sheet';

export function OverwrittenCard({ conflict, current, groups, hasDependents }: OverwrittenEdit) {
  const wording = useWording();
  const { t, moment } = wording;
  const { sync } = useApp();
  const { commit } = useEdit();
  const { losingVersion } = conflict;
  const recordName = formatRecordName(useLoft(), current, wording);
  const groupNames = groups.map((fields) => formatGroupName(fields, wording));
  const explanation =
    current.deleted || losingVersion.deleted
      ? t('sync.overwritten.deletedAndEdited')
      : t('sync.overwritten.text', { fields: groupNames.join(', ') });

  async function resolveConflict(fields: string[], onRefusal: (reason: Message) => void) {
    const done = t('sync.overwritten.done');
    const needsEdit = fields.length > 0 || hasDependents;
    if (needsEdit && !(await commit(restoreFields(conflict, fields), { done, onRefusal }))) return false;
    await sync.dismissConflicts([conflict.id]);
    if (!needsEdit) showToast({ text: done });
    return true;
  }

  const openComparison = () =>
    showSheet(
      <ComparisonSheet
        title={recordName}
        intro={t('sync.overwritten.intro')}
        groups={groups}
        preselected={{
          record: current,
          label: t('sync.overwritten.current', { time: moment(current.updatedAt) }),
        }}
        alternative={{
          record: losingVersion,
          label: t('sync.overwritten.losing', { time: moment(losingVersion.updatedAt) }),
        }}
        submitLabel={t('sync.overwritten.submit')}
        onSubmit={resolveConflict}
      />,
    );

  return (
    <Card>
      <CardHead title={recordName} detail={formatTypeName(current, wording)}>
        <Badge tint="info" label={t('sync.overwritten.badge')} />
      </CardHead>
      <Text className="text-sm">{explanation}</Text>
      <Button variant="soft" label={t('sync.overwritten.compare')} onPress={openComparison} />
    </Card>
  );
}
