import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';

import { useEdit } from '@/components/editing/use-edit';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { useDismiss } from '@/components/ui/sheet-stack';
import { usePress, type OnPress } from '@/components/ui/use-press';
import { useWording } from '@/hooks/use-wording';
import { deletePhoto } from '@/lib/photos/actions';
import type { Photo } from '@/lib/records';

import { PhotoDateForm } from './photo-date-form';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: OnPress;
  disabled?: boolean;
}

/** Not an `IconButton`, because the viewer's background is black in both themes. */
function ToolbarButton({ icon, label, onPress, disabled }: ToolbarButtonProps) {
  const { press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={cx(
        'h-14 flex-1 items-center justify-center rounded-xl bg-white/15 active:opacity-60',
        disabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} tone="toast-foreground" size={24} />
    </Pressable>
  );
}

interface ViewerToolbarProps {
  photo: Photo;
  index: number;
  photoCount: number;
  onSelectIndex(index: number): void;
}

/** Close is here and not in the header, because toasts cover the header. */
export function ViewerToolbar({ photo, index, photoCount, onSelectIndex }: ViewerToolbarProps) {
  const { t } = useWording();
  const { commit, openForm } = useEdit();
  const dismiss = useDismiss();
  return (
    <View className="flex-row gap-2 sm:w-80">
      <ToolbarButton
        icon={ChevronLeft}
        label={t('photos.previous')}
        disabled={index === 0}
        onPress={() => onSelectIndex(index - 1)}
      />
      <ToolbarButton
        icon={ChevronRight}
        label={t('photos.next')}
        disabled={index === photoCount - 1}
        onPress={() => onSelectIndex(index + 1)}
      />
      <ToolbarButton
        icon={CalendarDays}
        label={t('photos.dateTitle')}
        onPress={() => openForm(<PhotoDateForm photo={photo} />)}
      />
      <ToolbarButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() => commit(deletePhoto(photo.id), { done: t('photos.deleted') })}
      />
      <ToolbarButton icon={X} label={t('common.close')} onPress={dismiss} />
    </View>
  );
}
