import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { ContactForm } from '@/components/movements/contact-form';
import { ContactSheet } from '@/components/movements/contact-sheet';
import { HeaderPrint } from '@/components/reports/header-print';
import { Card, CardHead } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { Screen } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { showSheet } from '@/components/ui/sheet-stack';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { listContacts } from '@/lib/movements/contacts';
import { formatHandoverCounts } from '@/lib/movements/labels';
import type { Contact } from '@/lib/records';

function ContactCard({ contact }: { contact: Contact }) {
  const counts = formatHandoverCounts(useLoft(), contact.id, useWording());
  return (
    <Card className="gap-1" onPress={() => showSheet(<ContactSheet initialContact={contact} />)}>
      <CardHead title={contact.name} detail={dotted(contact.address, contact.phone)} />
      {counts ? <Text className="text-sm">{counts}</Text> : null}
    </Card>
  );
}

export function ContactsScreen() {
  const { t } = useWording();
  const loft = useLoft();
  const [search, setSearch] = useState('');
  const count = loft.all('contact').length;
  const addProps = { label: t('contacts.add'), form: <ContactForm /> };
  return (
    <Screen
      title={t('movements.title')}
      subtitle={count > 0 && t('contacts.count', { count })}
      actions={
        <>
          <HeaderPrint request={{ kind: 'register' }} />
          <HeaderAdd {...addProps} />
        </>
      }
      toolbar={count > 0 && <SearchInput label={t('common.search')} value={search} onChange={setSearch} />}
    >
      <List
        items={listContacts(loft, search)}
        restartOn={search}
        keyOf={({ id }) => id}
        renderItem={(contact) => <ContactCard contact={contact} />}
        empty={
          count > 0 ? (
            <NoMatches resetButton={{ label: t('common.clearSearch'), onPress: () => setSearch('') }} />
          ) : (
            <EmptyState icon={Users} title={t('contacts.empty.title')} text={t('contacts.empty.text')}>
              <AddButton {...addProps} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
