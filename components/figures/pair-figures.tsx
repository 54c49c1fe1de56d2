import { Section } from '@/components/ui/section';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { tallyPair } from '@/lib/figures/pair-seasons';
import type { Pair } from '@/lib/records';

import { TallyCard } from './tally-card';

/** The figures of `pair` over all its broods. Renders nothing before its first brood or offspring. */
export function PairFigures({ pair }: { pair: Pair }) {
  const { t } = useWording();
  const tally = tallyPair(useLoft(), pair, useToday());
  if (tally.broods === 0 && tally.offspring === 0) return null;
  return (
    <Section title={t('figures.ofPair')}>
      <TallyCard tally={tally} />
    </Section>
  );
}
