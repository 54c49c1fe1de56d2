import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { showSheet, useDismiss } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useBackButton } from '@/components/ui/use-back-button';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { formatAgeInPhoto, listBirdPhotos } from '@/lib/photos/bird-photos';
import type { Bird, Photo } from '@/lib/records';

import { PhotoGallery } from './photo-gallery';
import { ViewerToolbar } from './viewer-toolbar';

function PhotoCaption({ bird, photo }: { bird: Bird; photo: Photo }) {
  const wording = useWording();
  const age = formatAgeInPhoto(bird, photo, wording);
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row flex-wrap items-baseline justify-between gap-x-3 sm:flex-1 sm:justify-start"
    >
      {age ? <Text className="font-bold text-lg text-white">{age}</Text> : null}
      <Text className="text-white/80">{wording.day(photo.takenAt)}</Text>
    </View>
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
      <View className="gap-3 px-4 py-3 sm:flex-row sm:items-center">
        <PhotoCaption bird={bird} photo={photo} />
        <ViewerToolbar
          photo={photo}
          index={index}
          photoCount={photos.length}
          onSelectIndex={(nextIndex) => gallery.current?.setIndex(nextIndex)}
        />
      </View>
    </View>
  );
}

/** Opens at the photo with `initialPhotoId`, or else at the bird's newest photo. */
export function openPhotoViewer(birdId: string, initialPhotoId?: string): void {
  showSheet(<PhotoViewer birdId={birdId} initialPhotoId={initialPhotoId} />);
}
