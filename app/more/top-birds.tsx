import Star from 'lucide-react-native/icons/star';

import { BirdLink } from '@/components/birds/bird-card';
import { HeaderPrint } from '@/components/reports/header-print';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { topBirds, type TopBreed } from '@/lib/birds/top-birds';
import type { Bird } from '@/lib/records';

const HEADINGS = {
  breed: { variant: 'heading', className: 'pt-4', 'aria-level': 2 },
  age: { variant: 'strong', className: 'text-primary', 'aria-level': 3 },
  sex: { variant: 'label', className: '', 'aria-level': 4 },
} as const;

type Line = { key: string } & ({ kind: keyof typeof HEADINGS; title: string } | { kind: 'bird'; bird: Bird });

const linesOf = (breed: TopBreed): Line[] => [
  { kind: 'breed', key: breed.title, title: breed.title },
  ...breed.ages.flatMap((age): Line[] => [
    { kind: 'age', key: breed.title + age.title, title: age.title },
    ...age.sexes.flatMap(({ title, birds }): Line[] => [
      { kind: 'sex', key: breed.title + age.title + title, title },
      ...birds.map((bird): Line => ({ kind: 'bird', key: bird.id, bird })),
    ]),
  ]),
];

export function TopBirdsScreen() {
  const wording = useWording();
  const { t } = wording;
  const go = useGo();
  const lines = topBirds(useLoft(), useToday(), wording).flatMap(linesOf);
  const count = lines.filter(({ kind }) => kind === 'bird').length;
  return (
    <Screen
      title={t('birds.top.title')}
      subtitle={t('birds.top.count', { count })}
      actions={<HeaderPrint request={{ kind: 'topBirds' }} />}
    >
      <List
        items={lines}
        keyOf={({ key }) => key}
        kindOf={({ kind }) => kind}
        renderItem={(line) =>
          line.kind === 'bird' ? (
            <BirdLink bird={line.bird} />
          ) : (
            <Text role="heading" {...HEADINGS[line.kind]}>
              {line.title}
            </Text>
          )
        }
        empty={
          <EmptyState icon={Star} title={t('birds.top.emptyTitle')} text={t('birds.top.emptyText')}>
            <Button label={t('birds.top.markBirds')} onPress={() => go('Birds')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
