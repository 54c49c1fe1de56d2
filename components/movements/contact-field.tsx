import { useWatch, type FieldValues } from 'react-hook-form';

import { useEdit } from '@/components/editing/use-edit';
import { SelectField, type BoundProps } from '@/components/form/fields';
import { Button } from '@/components/ui/button';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { listContacts, saveContact } from '@/lib/movements/contacts';

import { ContactForm } from './contact-form';

/** Selects a buyer or seller, or saves the typed name as a new one. */
export function ContactField<Values extends FieldValues, Parsed>(props: BoundProps<Values, Parsed>) {
  const { t } = useWording();
  const { commit, openForm } = useEdit();
  const loft = useLoft();
  const contact = loft.get('contact', useWatch({ control: props.control, name: props.name }) ?? undefined);
  const options = listContacts(loft).map(({ id, name, address }) => ({
    value: id,
    label: name,
    detail: address,
  }));

  async function addContact(name: string) {
    const saved = (await commit(saveContact(undefined, { name })))?.records[0];
    return saved && { value: saved.id, label: name };
  }

  return (
    <>
      <SelectField {...props} options={options} onAdd={addContact} optional />
      {contact && !contact.address && (
        <Button
          variant="link"
          label={t('contacts.addAddress')}
          onPress={() => openForm(<ContactForm contact={contact} />)}
        />
      )}
    </>
  );
}
