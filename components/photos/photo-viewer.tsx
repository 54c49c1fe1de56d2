import { StatusBar } from 'expo-status-bar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { useEdit } from '@/components/editing/use-edit';
import { ButtonRow } from '@/components/ui/button';
import { showSheet, useDismiss } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useBackButton } from '@/components/ui/use-back-button';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { deletePhoto } from '@/lib/photos/actions';
import { formatAgeInPhoto, listBirdPhotos } from '@/lib/photos/bird-photos';
import type { Bird, Photo } from '@/lib/records';

import { PhotoDateForm } from './photo-date-form';
import { PhotoGallery } from './photo-gallery';
import { ViewerButton } from './viewer-button';

function PhotoCaption({ bird, photo }: { bird: Bird; photo: Photo }) {
  const wording = useWording();
  const age = formatAgeInPhoto(bird, photo, wording);
  return (
    <View accessible aria-live="polite" className="min-h-14 flex-1 justify-center">
      {age ? <Text className="text-center font-bold text-lg text-white">{age}</Text> : null}
      <Text className="text-center text-sm text-white/80">{wording.day(photo.takenAt)}</Text>
    </View>
  );
}

/** Close is here, not in the header: it is in reach of a thumb, and toasts cover the header. */
function PhotoActions({ photo }: { photo: Photo }) {
  const { t } = useWording();
  const { commit, openForm } = useEdit();
  const dismiss = useDismiss();
  return (
    <ButtonRow>
      <ViewerButton
        icon={CalendarDays}
        label={t('common.date')}
        onPress={() => openForm(<PhotoDateForm photo={photo} />)}
      />
      <ViewerButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() => commit(deletePhoto(photo.id), { done: t('photos.deleted') })}
      />
      <ViewerButton icon={X} label={t('common.close')} onPress={dismiss} />
    </ButtonRow>
  );
}

function PhotoViewer({ birdId, initialPhotoId }: { birdId: string; initialPhotoId?: string }) {
  const { t } = useWording();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const dismiss = useDismiss();
  const loft = useLoft();
  const bird = loft.get('bird', birdId);
  // The order is fixed on opening, so that a corrected date does not move the photo out of view.
  const [photoIds] = useState(() => listBirdPhotos(loft, birdId).map(({ id }) => id));
  const photos = photoIds.flatMap((id) => loft.get('photo', id) ?? []);
  const gallery = useRef<GalleryRefType>(null);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId),
  );
  const index = Math.max(0, Math.min(selectedIndex, photos.length - 1));
  const photo = photos[index];
  const isEmpty = !bird || !photo;

  useBackButton(dismiss);
  useEffect(() => {
    if (isEmpty) dismiss();
  }, [isEmpty, dismiss]);
  if (isEmpty) return null;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('photos.title')}
      onAccessibilityEscape={dismiss}
      className="flex-1 bg-black"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <StatusBar style="light" />
      <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2">
        <Text variant="heading" tabular className="max-w-full text-white">
          {bird.ringNumber}
        </Text>
        <Text tabular className="text-white/80">
          {t('photos.position', { position: index + 1, total: photos.length })}
        </Text>
      </View>
      {/* The gallery keeps its own index, so it is remounted when a photo is deleted or restored. */}
      <PhotoGallery
        key={photos.map(({ id }) => id).join()}
        ref={gallery}
        photos={photos}
        activeIndex={index}
        onIndexChange={setSelectedIndex}
      />
      <View className="w-full max-w-page gap-2 self-center px-4 pb-3 pt-2">
        <View className="flex-row items-center gap-2">
          <ViewerButton
            iconOnly
            icon={ChevronLeft}
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <PhotoCaption bird={bird} photo={photo} />
          <ViewerButton
            iconOnly
            icon={ChevronRight}
            label={t('photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </View>
        <PhotoActions photo={photo} />
      </View>
    </View>
  );
}

/** Opens at the photo with `initialPhotoId`, or else at the bird's newest photo. */
export function openPhotoViewer(birdId: string, initialPhotoId?: string): void {
  showSheet(<PhotoViewer birdId={birdId} initialPhotoId={initialPhotoId} />);
}
