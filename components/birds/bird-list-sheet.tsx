import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { useEdit } from '@/components/editing/use-edit';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { useDismiss } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';
import type { Bird } from '@/lib/records';

import { BirdLink } from './bird-card';

interface BirdListSheetProps {
  title: string;
  header: ReactElement;
  birds: readonly Bird[];
  editForm: ReactElement;
  /** The text above each bird. */
  formatCaption?(bird: Bird): string;
}

/** A record's details above the birds that it concerns. Readable without Full Access. */
export function BirdListSheet({ title, header, birds, editForm, formatCaption }: BirdListSheetProps) {
  const { t } = useWording();
  const { openForm } = useEdit();
  const dismiss = useDismiss();
  const go = useGo();

  function openBird(id: string) {
    dismiss();
    go('Bird', { id });
  }

  return (
    <Sheet
      title={title}
      fill
      footer={
        <Button variant="soft" icon={Pencil} label={t('common.edit')} onPress={() => openForm(editForm)} />
      }
    >
      <List
        header={header}
        items={birds}
        keyOf={({ id }) => id}
        renderItem={(bird) => (
          <>
            {formatCaption && <Text className="p-1 font-semibold text-sm">{formatCaption(bird)}</Text>}
            <BirdLink bird={bird} onPress={() => openBird(bird.id)} />
          </>
        )}
      />
    </Sheet>
  );
}
