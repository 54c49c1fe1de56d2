import { sum, sumBy } from 'es-toolkit';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button, ButtonRow } from '@/components/ui/button';
import { Facts } from '@/components/ui/facts';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { hasRecordChanges, type ImportMode } from '@/lib/transfer/apply-import';
import { DIFFERENCES, type ImportPreview } from '@/lib/transfer/import-preview';

const COUNTED_TYPES = ['bird', 'pair', 'brood', 'photo'] as const;

function TypeCounts({ typeCounts }: Pick<ImportPreview, 'typeCounts'>) {
  const { t, number } = useWording();
  const getCount = (type: string) => typeCounts.get(type) ?? 0;
  const otherCount = sum([...typeCounts.values()]) - sumBy(COUNTED_TYPES, getCount);
  return (
    <StatTiles>
      {COUNTED_TYPES.map((type) => (
        <StatTile
          key={type}
          testID={`count-${type}`}
          label={t(`transfer.preview.counts.${type}`)}
          value={number(getCount(type))}
        />
      ))}
      <StatTile label={t('transfer.preview.counts.other')} value={number(otherCount)} />
    </StatTiles>
  );
}

function Notices({ preview }: { preview: ImportPreview }) {
  const { t } = useWording();
  const { file, duplicateRingCount, missingPhotoCount, newPhotoCount } = preview;
  const isUpToDate = !newPhotoCount && !hasRecordChanges(preview, 'restore');
  return (
    <>
      {file.incomplete && <Banner tint="danger" text={t('transfer.preview.incomplete')} />}
      {duplicateRingCount > 0 && (
        <Banner tint="danger" text={t('transfer.preview.duplicateRings', { count: duplicateRingCount })} />
      )}
      {missingPhotoCount > 0 && (
        <Banner text={t('transfer.preview.missingPhotos', { count: missingPhotoCount })} />
      )}
      {isUpToDate && <Banner tint="good" text={t('transfer.preview.upToDate')} />}
    </>
  );
}

interface ImportPreviewSheetProps {
  title: string;
  preview: ImportPreview;
  /** The first mode is the recommended one. */
  modes: readonly ImportMode[];
  onChoose(mode: ImportMode): void;
}

export function ImportPreviewSheet({ title, preview, modes, onChoose }: ImportPreviewSheetProps) {
  const { t, number, moment } = useWording();
  const { file, typeCounts, differenceCounts, newPhotoCount } = preview;
  const formatCount = (count: number | undefined) => (count ? number(count) : undefined);
  const facts = DIFFERENCES.map((difference): [string, string | undefined] => [
    t(`transfer.preview.differences.${difference}`),
    formatCount(differenceCounts.get(difference)),
  ]);
  const footer = (
    <ButtonRow>
      {modes.map((mode, index) => (
        <Button
          key={mode}
          variant={index === 0 ? 'primary' : 'soft'}
          label={t(`transfer.modes.${mode}.label`)}
          onPress={() => onChoose(mode)}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Sheet title={title} footer={footer}>
      <Notices preview={preview} />
      <Section title={t('transfer.preview.savedAt', { time: moment(file.exportedAt) })}>
        <TypeCounts typeCounts={typeCounts} />
      </Section>
      {differenceCounts.size > 0 && (
        <Section title={t('transfer.preview.comparison')}>
          <Facts facts={[...facts, [t('transfer.preview.newPhotos'), formatCount(newPhotoCount)]]} />
        </Section>
      )}
      <View className="gap-2 px-1">
        {modes.map((mode) => (
          <Text key={mode} className="text-sm">
            <Text className="font-bold text-sm">{t(`transfer.modes.${mode}.label`)}: </Text>
            {t(`transfer.modes.${mode}.detail`)}
          </Text>
        ))}
        <Text variant="muted">{t('transfer.preview.othersStay')}</Text>
      </View>
    </Sheet>
  );
}
