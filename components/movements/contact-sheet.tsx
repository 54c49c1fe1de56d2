import { BirdListSheet } from '@/components/birds/bird-list-sheet';
import { Facts } from '@/components/ui/facts';
import { useDismiss } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { listContactBirds } from '@/lib/movements/contacts';
import { formatHandoverCounts, formatHandovers } from '@/lib/movements/labels';
import type { Contact } from '@/lib/records';

import { ContactForm } from './contact-form';

export function ContactSheet({ initialContact }: { initialContact: Contact }) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const dismiss = useDismiss();
  const contact = loft.get('contact', initialContact.id) ?? initialContact;
  const { id, name, address, phone } = contact;
  return (
    <BirdListSheet
      title={name}
      birds={listContactBirds(loft, id)}
      formatCaption={(bird) => formatHandovers(loft, bird, id, wording)}
      editForm={<ContactForm contact={contact} onDeleted={dismiss} />}
      header={
        <>
          {address || phone ? (
            <Facts
              facts={[
                [t('contacts.fields.address'), address],
                [t('contacts.fields.phone'), phone],
              ]}
            />
          ) : null}
          <Text variant="muted">{formatHandoverCounts(loft, id, wording) || t('contacts.noBirds')}</Text>
        </>
      }
    />
  );
}
