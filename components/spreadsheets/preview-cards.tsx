import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { SexSymbol } from '@/components/birds/sex-symbol';
import { Badge } from '@/components/ui/badge';
import { Card, CardHead } from '@/components/ui/card';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tints';
import { useWording } from '@/hooks/use-wording';
import { breedAndColour, dotted } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import type { Loft } from '@/lib/loft/loft';
import { listAddedFields, type Draft } from '@/lib/spreadsheets/drafts';
import { formatFieldNames, formatLocation } from '@/lib/spreadsheets/labels';
import { getOutcome, getProblemMessage, type Problem, type ProblemOutcome } from '@/lib/spreadsheets/problem';

const OUTCOME_TINTS: Record<ProblemOutcome, Tint> = {
  skipped: 'danger',
  valueDropped: 'info',
  assumed: 'neutral',
};

export function ProblemCard({ problem }: { problem: Problem }) {
  const wording = useWording();
  const outcome = getOutcome(problem);
  return (
    <Card accessible className="gap-1" testID="import-problem">
      <CardHead title={formatLocation(problem, wording)}>
        <Badge label={wording.t(`spreadsheets.outcomes.${outcome}`)} tint={OUTCOME_TINTS[outcome]} />
      </CardHead>
      <Text className="text-sm">{wording.say(getProblemMessage(problem))}</Text>
    </Card>
  );
}

function MatchSummary({ draft }: { draft: Draft }) {
  const wording = useWording();
  const { t } = wording;
  const added = formatFieldNames(listAddedFields(draft), wording);
  const kept = formatFieldNames(draft.conflicts, wording);
  if (!added && !kept) return <Text className="text-sm">{t('spreadsheets.preview.unchanged')}</Text>;
  return (
    <>
      {added ? (
        <Text className="font-semibold text-sm text-primary">
          {t('spreadsheets.preview.adds', { fields: added })}
        </Text>
      ) : null}
      {kept ? (
        <Text className="font-semibold text-sm text-info">
          {t('spreadsheets.preview.keeps', { fields: kept })}
        </Text>
      ) : null}
    </>
  );
}

/** A bird as it will be stored. `loftAfter` resolves its breed, colour and parents. */
export function DraftCard({ draft, loftAfter }: { draft: Draft; loftAfter: Loft }) {
  const wording = useWording();
  const { t } = wording;
  const { bird, row } = draft;
  const father = loftAfter.get('bird', bird.fatherId);
  const mother = loftAfter.get('bird', bird.motherId);
  const lines = compact([
    dotted(String(bird.ringYear), breedAndColour(loftAfter, bird, wording)),
    bird.hatchDate && t('birds.hatchedOn', { date: wording.day(bird.hatchDate) }),
    father && t('spreadsheets.preview.father', { ring: ringWithYear(father) }),
    mother && t('spreadsheets.preview.mother', { ring: ringWithYear(mother) }),
  ]);
  return (
    <Card
      accessible
      testID="import-bird"
      className={cx('gap-1', bird.greyed ? 'border-dashed border-input' : 'border-solid')}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="cardTitle" tabular className="shrink">
          {bird.ringNumber}
        </Text>
        <SexSymbol sex={bird.sex} />
        {bird.greyed && <Badge label={t(bird.ancestorOnly ? 'birds.ancestorOnly' : 'birds.left')} />}
        {row && (
          <Text variant="muted" className="ml-auto shrink">
            {formatLocation(row.source.location, wording)}
          </Text>
        )}
      </View>
      <Text variant="muted">{lines.join('\n')}</Text>
      {bird.notes ? (
        <Text numberOfLines={3} className="text-sm">
          {bird.notes}
        </Text>
      ) : null}
      {draft.existing && <MatchSummary draft={draft} />}
    </Card>
  );
}
