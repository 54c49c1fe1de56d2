import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { useWording } from '@/hooks/use-wording';
import { deleteContact, saveContact } from '@/lib/movements/contacts';
import { contactFormSchema } from '@/lib/movements/forms';
import type { Contact } from '@/lib/records';

interface ContactFormProps {
  contact?: Contact;
  /** Delete is offered only if this is set. */
  onDeleted?(): void;
}

export function ContactForm({ contact, onDeleted }: ContactFormProps) {
  const { t } = useWording();
  const { name = '', address = '', phone = '' } = contact ?? {};
  const form = useZodForm(contactFormSchema, { name, address, phone });
  const { control } = form;
  return (
    <FormSheet
      title={t(contact ? 'contacts.edit' : 'contacts.new')}
      form={form}
      save={(values) => saveContact(contact?.id, values)}
      remove={contact && onDeleted && { action: deleteContact(contact.id), onRemoved: onDeleted }}
    >
      <TextField
        control={control}
        name="name"
        label={t('contacts.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="address"
        label={t('contacts.fields.address')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="phone" label={t('contacts.fields.phone')} inputMode="tel" />
    </FormSheet>
  );
}
