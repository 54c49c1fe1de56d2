import { BirdLink } from '@/components/birds/bird-card';
import { Button } from '@/components/ui/button';
import { Card, CardHead } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useWording } from '@/hooks/use-wording';
import { getCoupleIds, removeConstraint } from '@/lib/planning/draft';
import { formatCouple, getCoupleKey, type Couple } from '@/lib/planning/pairing';
import type { PlannedPair, SeasonPlan } from '@/lib/planning/season-plan';
import type { Bird } from '@/lib/records';

import { PlannedPairCard } from './planned-pair-card';
import { usePlanDraft } from './use-season-plan';

type SectionName = 'unpaired' | 'forbidden';

type PlanItem = { key: string } & (
  | { kind: 'pair'; pair: PlannedPair; plan: SeasonPlan }
  | { kind: 'heading'; section: SectionName }
  | { kind: 'unpaired'; bird: Bird }
  | { kind: 'forbidden'; couple: Couple }
);

const prependHeading = (section: SectionName, items: PlanItem[]): PlanItem[] =>
  items.length ? [{ key: section, kind: 'heading', section }, ...items] : [];

/** The pairs, then the birds without a partner, then the forbidden couples. */
export const listPlanItems = (plan: SeasonPlan): PlanItem[] => [
  ...plan.pairs.map((pair): PlanItem => ({ key: pair.cock.id, kind: 'pair', pair, plan })),
  ...prependHeading(
    'unpaired',
    plan.unpairedBirds.map((bird) => ({ key: `unpaired ${bird.id}`, kind: 'unpaired', bird })),
  ),
  ...prependHeading(
    'forbidden',
    plan.forbidden.map((couple) => ({ key: getCoupleKey(couple), kind: 'forbidden', couple })),
  ),
];

function ForbiddenCouple({ couple }: { couple: Couple }) {
  const { t } = useWording();
  const { draft, saveDraft } = usePlanDraft();
  return (
    <Card>
      <CardHead title={formatCouple(couple)}>
        <Button
          variant="secondary"
          label={t('planning.allow')}
          spoken={`${t('planning.allow')}: ${formatCouple(couple)}`}
          onPress={() => saveDraft(removeConstraint(draft, getCoupleIds(couple)))}
        />
      </CardHead>
    </Card>
  );
}

export function PlanRow({ item }: { item: PlanItem }) {
  const { t } = useWording();
  switch (item.kind) {
    case 'pair':
      return <PlannedPairCard pair={item.pair} plan={item.plan} />;
    case 'unpaired':
      return <BirdLink bird={item.bird} />;
    case 'forbidden':
      return <ForbiddenCouple couple={item.couple} />;
    case 'heading':
      return (
        <Section
          title={t(`planning.sections.${item.section}`)}
          note={t(`planning.sectionNotes.${item.section}`)}
        >
          {null}
        </Section>
      );
  }
}
