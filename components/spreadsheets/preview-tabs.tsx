import { Pressable, View } from 'react-native';

import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import type { ImportPlan } from '@/lib/spreadsheets/plan';

const PREVIEW_TABS = ['newBirds', 'matchedBirds', 'problems'] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

interface PreviewTabsProps {
  plan: ImportPlan;
  value: PreviewTab;
  onChange(tab: PreviewTab): void;
}

/** The plan's three counts as tiles, each of which shows its list. */
export function PreviewTabs({ plan, value, onChange }: PreviewTabsProps) {
  const { t, number } = useWording();
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {PREVIEW_TABS.map((tab) => {
        const label = t(`spreadsheets.preview.tabs.${tab}`);
        const count = plan[tab].length;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-label={`${label}: ${number(count)}`}
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            className={cx(
              'min-w-[28%] max-w-full grow rounded-xl border-2 px-2.5 py-2 active:opacity-60',
              tab === value ? 'border-primary bg-primary-soft' : 'border-muted bg-muted',
            )}
          >
            <Text variant="label">{label}</Text>
            <Text
              variant="figure"
              tabular
              className={cx(tab === 'problems' && count > 0 && 'text-destructive')}
            >
              {number(count)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
