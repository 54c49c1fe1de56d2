import { View } from 'react-native';

import { useEdit } from '@/components/editing/use-edit';
import { Button } from '@/components/ui/button';
import { Card, CardHead } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { ringWithYear } from '@/lib/birds/ring';
import { removeParentLink, type ParentLink } from '@/lib/sync/ancestry-loops';

export function LoopCard({ links }: { links: readonly ParentLink[] }) {
  const { t } = useWording();
  const { commit } = useEdit();
  return (
    <Card>
      <CardHead title={t('sync.loop.title')} />
      <Text className="text-sm">{t('sync.loop.text')}</Text>
      {links.map((link) => {
        const rings = { child: ringWithYear(link.child), parent: ringWithYear(link.parent) };
        const statement = t(`sync.loop.link.${link.field}`, rings);
        const label = t(`sync.loop.remove.${link.field}`);
        return (
          <View key={link.child.id} className="gap-2 border-t border-border pt-3">
            <Text className="font-semibold">{statement}</Text>
            <Button
              variant="soft"
              label={label}
              spoken={`${label}: ${statement}`}
              onPress={() =>
                commit(removeParentLink(link), { done: t('sync.loop.done', rings), isRepair: true })
              }
            />
          </View>
        );
      })}
    </Card>
  );
}
