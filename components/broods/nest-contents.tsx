import { range } from 'es-toolkit';
import BirdIcon from 'lucide-react-native/icons/bird';
import Egg from 'lucide-react-native/icons/egg';
import EggOff from 'lucide-react-native/icons/egg-off';
import HeartOff from 'lucide-react-native/icons/heart-off';

import { BirdLink } from '@/components/birds/bird-card';
import { useEdit } from '@/components/editing/use-edit';
import { Row, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { sortBirds } from '@/lib/birds/roster';
import {
  recordCandling,
  recordChickDeath,
  recordEggLoss,
  recordHatch,
  withdrawEggLoss,
} from '@/lib/breeding/broods';
import { eggsInNest, unringedChicks } from '@/lib/breeding/nest';
import { youngOfBrood } from '@/lib/loft/relations';
import type { Brood } from '@/lib/records';

const LOSSES = ['clear', 'broken', 'deadInShell'] as const;

/** Every egg of a brood and what became of it. A tap records the next thing, or takes a mistake back. */
export function NestContents({ brood }: { brood: Brood }) {
  const { t } = useWording();
  const { commitOneOf } = useEdit();
  const loft = useLoft();
  const { id, candled, lostEggs = [], died = 0 } = brood;

  const items = [
    ...range(unringedChicks(loft, brood)).map(() => ({
      icon: BirdIcon,
      label: t('nest.chick'),
      choices: [{ label: t('nest.died'), action: recordChickDeath(id) }],
    })),
    ...range(Math.max(0, eggsInNest(brood))).map(() => ({
      icon: Egg,
      label: t(candled ? 'nest.fertileEgg' : 'nest.egg'),
      choices: [
        { label: t('broods.hatched'), action: recordHatch(id, 1) },
        ...(candled
          ? []
          : [
              {
                label: t('tasks.candle.fertile', { count: eggsInNest(brood) }),
                action: recordCandling(id, 0),
              },
            ]),
        ...LOSSES.map((loss) => ({ label: t(`nest.losses.${loss}`), action: recordEggLoss(id, loss) })),
      ],
    })),
    ...range(died).map(() => ({
      icon: HeartOff,
      label: t('nest.died'),
      choices: [{ label: t('nest.takeBack'), action: recordChickDeath(id, -1) }],
    })),
    ...lostEggs.map((loss, place) => ({
      icon: EggOff,
      label: t(`nest.losses.${loss}`),
      choices: [{ label: t('nest.takeBack'), action: withdrawEggLoss(id, place) }],
    })),
  ];

  return (
    <Section title={t('nest.title')}>
      {sortBirds(youngOfBrood(loft, id)).map((bird) => (
        <BirdLink key={bird.id} bird={bird} />
      ))}
      {items.length > 0 && (
        <RowGroup>
          {items.map(({ icon, label, choices }, place) => (
            <Row key={place} icon={icon} label={label} onPress={() => commitOneOf(label, choices)} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
