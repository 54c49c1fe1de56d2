import CameraIcon from 'lucide-react-native/icons/camera';
import { Pressable, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { formatAgeInPhoto, listBirdPhotos } from '@/lib/photos/bird-photos';
import type { Bird, Photo } from '@/lib/records';

import { AddPhotoButtons } from './add-photo-buttons';
import { PhotoImage } from './photo-image';
import { openPhotoViewer } from './photo-viewer';

function PhotoTile({ bird, photo }: { bird: Bird; photo: Photo }) {
  const wording = useWording();
  const age = formatAgeInPhoto(bird, photo, wording);
  return (
    <Pressable
      role="button"
      testID="photo-tile"
      onPress={() => openPhotoViewer(bird.id, photo.id)}
      className="grow overflow-hidden rounded-2xl border border-border bg-card active:opacity-60"
    >
      <View className="min-h-40 grow bg-muted">
        <PhotoImage photo={photo} variant="thumbnail" />
      </View>
      <View className="px-3 py-2">
        {age ? <Text variant="strong">{age}</Text> : null}
        <Text variant="muted">{wording.day(photo.takenAt)}</Text>
      </View>
    </Pressable>
  );
}

export function BirdPhotos({ bird }: { bird: Bird }) {
  const { t } = useWording();
  const { media } = useApp();
  const photos = listBirdPhotos(useLoft(), bird.id);
  if (!media) return <Banner text={t('common.notAvailable')} />;
  return (
    <>
      <AddPhotoButtons birdId={bird.id} media={media} />
      {photos.length ? (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((photo) => (
            <View key={photo.id} className="w-1/2 min-w-scaled-144 p-1 sm:w-1/3">
              <PhotoTile bird={bird} photo={photo} />
            </View>
          ))}
        </View>
      ) : (
        <EmptyState icon={CameraIcon} title={t('photos.empty.title')} text={t('photos.empty.text')} />
      )}
    </>
  );
}
