import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { ColourHints } from '@/components/genetics/colour-hints';
import { DepartureSummary } from '@/components/movements/departure-summary';
import { InbreedingTile } from '@/components/pedigree/inbreeding-tile';
import { BestGradeTile } from '@/components/shows/best-grade-tile';
import { Badge } from '@/components/ui/badge';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DottedText } from '@/components/ui/dotted-text';
import { Segmented } from '@/components/ui/segmented';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { ageOn, youngTest } from '@/lib/birds/age';
import { offspringOf } from '@/lib/birds/flock';
import { colourName } from '@/lib/catalogue';
import type { Bird } from '@/lib/records';

import { sexOptions, SexSymbol } from './sex-symbol';
import { useBirdCommands } from './use-bird-commands';
import { ColourSwatch } from './wing-swatch';

/** The head of Bird detail, with a button for each gesture of the list. */
export function BirdSummary({ bird }: { bird: Bird }) {
  const wording = useWording();
  const { t, say, day, language } = wording;
  const loft = useLoft();
  const today = useToday();
  const run = useBirdCommands();
  const { id, sex, hatchDate, marked, greyed, greyedAt } = bird;
  const isYoung = youngTest(loft, today)(bird);
  const age = ageOn(hatchDate, today);
  const ageClass = t(isYoung ? 'birds.youngster' : 'birds.adult');
  const departure = greyedAt ? t('birds.leftOn', { date: day(greyedAt) }) : t('birds.leftTheFlock');

  return (
    <Card className={greyed ? 'border-dashed border-input' : 'border-solid'}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <ColourSwatch colourId={bird.colourId} size={60} />
        <View className="max-w-full grow basis-scaled-168 gap-0.5">
          <View className="flex-row items-start gap-1">
            <SexSymbol sex={sex} size={22} />
            <View className="flex-1">
              <DottedText
                variant="strong"
                parts={[
                  sex === 'unknown' ? ageClass : t(`sex.${sex}`),
                  colourName(loft, bird.colourId, language),
                ]}
              />
            </View>
          </View>
          {hatchDate && (
            <DottedText parts={[t('birds.hatchedOn', { date: day(hatchDate, 'short') }), age && say(age)]} />
          )}
          {greyed && (
            <Badge
              className="max-w-full self-start"
              label={bird.ancestorOnly ? t('birds.ancestorOnly') : departure}
            />
          )}
        </View>
      </View>
      <ColourHints bird={bird} />
      <StatTiles>
        <StatTile label={t('birds.tabs.offspring')} value={offspringOf(loft, id).length} />
        <InbreedingTile bird={bird} />
        <BestGradeTile bird={bird} />
      </StatTiles>
      {isYoung && (
        <Segmented
          label={t('birds.fields.sex')}
          options={sexOptions(wording)}
          value={sex}
          onChange={(next) => run(id, next)}
        />
      )}
      <ButtonRow>
        <Button
          variant={marked ? 'mark' : 'secondary'}
          icon={Star}
          label={t(marked ? 'birds.marked' : 'birds.mark')}
          onPress={() => run(id, 'mark')}
        />
        <Button
          variant="secondary"
          icon={greyed ? ArchiveRestore : Archive}
          label={t(
            bird.ancestorOnly ? 'birds.intoFlock' : greyed ? 'birds.backInFlock' : 'birds.leftTheFlock',
          )}
          onPress={() => run(id, 'grey')}
        />
      </ButtonRow>
      {greyed && !bird.ancestorOnly && <DepartureSummary bird={bird} />}
    </Card>
  );
}
