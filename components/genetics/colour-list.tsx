import { upperFirst } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PhenotypeSwatch } from '@/components/birds/wing-swatch';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import type { KnownSex } from '@/lib/genetics/genotype';
import { formatGeneNotes, formatShare } from '@/lib/genetics/labels';
import { getRemainingPercent } from '@/lib/genetics/percentages';
import { getImpairedShare, type ColourList, type ColourRow } from '@/lib/genetics/prediction';

import { SexLabel } from './sex-label';

const COMPACT_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 8;

interface ColourLineProps {
  /** Undefined for the line that stands for all other colours. */
  row?: ColourRow;
  percent: number;
  isCompact?: boolean;
  children?: ReactNode;
}

function ColourLine({ row, percent, isCompact, children }: ColourLineProps) {
  const wording = useWording();
  return (
    <View testID="colour-line" className="flex-row items-start gap-3">
      <PhenotypeSwatch phenotype={row?.phenotype} size={isCompact ? 28 : 40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant={isCompact ? 'body' : 'strong'} className="max-w-full grow basis-scaled-112">
            {row ? upperFirst(row.name[wording.language]) : wording.t('genetics.results.otherColours')}
          </Text>
          <Text tabular variant={isCompact ? 'strong' : 'figure'}>
            {wording.percent(percent)}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

function ColourDetails({ row, exclusiveSex }: { row: ColourRow; exclusiveSex: KnownSex | undefined }) {
  const wording = useWording();
  const { t } = wording;
  const notes = formatGeneNotes(row, wording);
  const impairedShare = getImpairedShare(row);
  const impairment = t(
    impairedShare === 1 ? 'genetics.results.impaired' : 'genetics.results.partlyImpaired',
    {
      percent: formatShare(impairedShare, wording),
    },
  );
  return (
    <>
      {notes !== '' && <Text variant="muted">{notes}</Text>}
      {(exclusiveSex || impairedShare > 0) && (
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          {impairedShare > 0 && <Badge tint="danger" icon={TriangleAlert} label={impairment} />}
          {exclusiveSex && <Badge tint="good" label={t(`genetics.results.onlySex.${exclusiveSex}`)} />}
        </View>
      )}
    </>
  );
}

interface ColourListProps {
  sex: KnownSex;
  colours: ColourList;
}

function OtherColours({
  colours,
  rowCount,
  isCompact,
}: {
  colours: ColourList;
  rowCount: number;
  isCompact?: boolean;
}) {
  if (!colours.isTruncated && colours.rows.length <= rowCount) return null;
  return <ColourLine percent={getRemainingPercent(colours.rows.slice(0, rowCount))} isCompact={isCompact} />;
}

export function CompactColourList({ sex, colours }: ColourListProps) {
  const { t } = useWording();
  return (
    <View testID={`young-${sex}`} className="gap-1.5">
      <SexLabel sex={sex} label={t(`genetics.young.${sex}`)} />
      {colours.rows.slice(0, COMPACT_ROW_COUNT).map((row) => (
        <ColourLine key={row.name.en} row={row} percent={row.percent} isCompact />
      ))}
      <OtherColours colours={colours} rowCount={COMPACT_ROW_COUNT} isCompact />
    </View>
  );
}

export function ColourListCard({ sex, colours, hasSexBadges }: ColourListProps & { hasSexBadges: boolean }) {
  const { t } = useWording();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <Card testID={`young-${sex}`}>
      <SexLabel sex={sex} label={t(`genetics.young.${sex}`)} />
      {colours.rows.slice(0, rowCount).map((row) => (
        <ColourLine key={row.name.en} row={row} percent={row.percent}>
          <ColourDetails row={row} exclusiveSex={hasSexBadges && row.revealsSex ? sex : undefined} />
        </ColourLine>
      ))}
      <OtherColours colours={colours} rowCount={rowCount} />
      {colours.rows.length > rowCount && (
        <Button
          variant="secondary"
          label={t('genetics.results.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
