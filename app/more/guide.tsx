import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Row, RowGroup } from '@/components/ui/rows';
import { ScrollScreen } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { Section } from '@/components/ui/section';
import { EmptyState } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';
import { searchGuide } from '@/lib/guide/search';

export function GuideScreen() {
  const { t, language } = useWording();
  const go = useGo();
  const [query, setQuery] = useState('');
  const chapters = searchGuide(language, query);
  return (
    <ScrollScreen title={t('guide.title')}>
      <SearchInput label={t('guide.search')} value={query} onChange={setQuery} />
      {chapters.map((chapter) => (
        <Section key={chapter.id} title={t(`guide.chapters.${chapter.id}`)}>
          <RowGroup>
            {chapter.pages.map(({ id, title }) => (
              <Row key={id} label={title} onPress={() => go('GuidePage', { id })} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {chapters.length === 0 && (
        <EmptyState icon={SearchX} title={t('common.nothingFound')} text={t('guide.noMatch')} />
      )}
    </ScrollScreen>
  );
}
