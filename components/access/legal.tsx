import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showSheet } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

const PAGES = ['privacy', 'terms'] as const;

function LegalPage({ page }: { page: (typeof PAGES)[number] }) {
  const { t } = useWording();
  return (
    <Sheet title={t(`legal.${page}.title`)}>
      {t(`legal.${page}.sections`, { returnObjects: true }).map(({ heading, text }) => (
        <View key={heading} className="gap-1">
          <Text variant="strong" role="heading" aria-level={3}>
            {heading}
          </Text>
          <Text>{text}</Text>
        </View>
      ))}
    </Sheet>
  );
}

export function LegalLinks() {
  const { t } = useWording();
  return (
    <View className="flex-row flex-wrap justify-center">
      {PAGES.map((page) => (
        <Button
          key={page}
          variant="link"
          className="max-w-full px-2"
          label={t(`legal.${page}.title`)}
          onPress={() => showSheet(<LegalPage page={page} />)}
        />
      ))}
    </View>
  );
}
