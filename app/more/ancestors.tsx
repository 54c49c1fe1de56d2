import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';

import { BirdLink } from '@/components/birds/bird-card';
import { AncestorForm } from '@/components/birds/bird-form';
import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { findBirds } from '@/lib/birds/roster';

export function AncestorsScreen() {
  const { t } = useWording();
  const [search, setSearch] = useState('');
  const ancestors = findBirds(useLoft(), (bird) => bird.ancestorOnly === true, search);
  return (
    <Screen
      title={t('ancestors.title')}
      actions={<HeaderAdd label={t('ancestors.add')} form={<AncestorForm />} />}
      toolbar={<SearchInput label={t('birds.fields.ringNumber')} value={search} onChange={setSearch} />}
    >
      <List
        items={ancestors}
        restartOn={search}
        keyOf={({ id }) => id}
        renderItem={(bird) => <BirdLink bird={bird} />}
        empty={
          <EmptyState
            icon={Network}
            title={t(search ? 'common.nothingFound' : 'ancestors.empty')}
            text={t('birds.ancestorHint')}
          >
            <AddButton label={t('ancestors.add')} form={<AncestorForm />} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
