import { View } from 'react-native';

import { GestureFigure, GESTURES } from '@/components/guide/gesture-figure';
import { Card } from '@/components/ui/card';
import { GoneScreen } from '@/components/ui/gone-screen';
import { RowGroup } from '@/components/ui/rows';
import { ScrollScreen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';
import { findGuidePage } from '@/lib/guide/search';

export function GuidePageScreen({ route }: ScreenProps<'GuidePage'>) {
  const { t, language } = useWording();
  const page = findGuidePage(language, route.params.id);
  if (!page) return <GoneScreen />;

  return (
    <ScrollScreen title={page.title}>
      <Text>{page.intro}</Text>
      {page.showsGestures && (
        <Card>
          {GESTURES.map((gesture) => (
            <GestureFigure key={gesture} gesture={gesture} />
          ))}
        </Card>
      )}
      {page.steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-start gap-3">
          <View className="min-w-7 items-center rounded-full bg-primary-soft px-1.5 py-0.5">
            <Text variant="strong" className="text-primary">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{step}</Text>
        </View>
      ))}
      {page.notes.length > 0 && (
        <Section title={t('guide.notes')}>
          <RowGroup>
            {page.notes.map((note) => (
              <Text key={note} className="py-3">
                {note}
              </Text>
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
