import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button, IconButton, type ButtonProps } from '@/components/ui/button';
import { useWording } from '@/hooks/use-wording';

import { useEdit } from './use-edit';

interface OpensForm {
  label: string;
  form: ReactElement;
}

/** The green plus in a screen's header. */
export function HeaderAdd({ label, form }: OpensForm) {
  const { openForm } = useEdit();
  return <IconButton variant="primary" icon={Plus} label={label} onPress={() => openForm(form)} />;
}

export function HeaderEdit({ form }: Pick<OpensForm, 'form'>) {
  const { openForm } = useEdit();
  return <IconButton icon={Pencil} label={useWording().t('common.edit')} onPress={() => openForm(form)} />;
}

export function AddButton({ form, ...button }: OpensForm & Pick<ButtonProps, 'variant' | 'className'>) {
  const { openForm } = useEdit();
  return <Button icon={Plus} {...button} onPress={() => openForm(form)} />;
}
