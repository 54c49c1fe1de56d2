import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import type { ImageSize } from '@/lib/photos/image';
import type { Photo } from '@/lib/records';

import { usePhotoUri } from './use-photo-uri';

const VARIANTS = {
  thumbnail: {
    contentFit: 'cover',
    tone: 'muted-foreground',
    textClass: 'text-center text-sm text-muted-foreground',
  },
  fullScreen: { contentFit: 'contain', tone: 'toast-foreground', textClass: 'text-center text-white' },
} as const;

interface PhotoImageProps {
  photo: Photo;
  variant: keyof typeof VARIANTS;
  onLoad?(size: ImageSize): void;
}

/** Fills its parent with the photo, or with the reason why it cannot be shown. */
export function PhotoImage({ photo, variant, onLoad }: PhotoImageProps) {
  const { t, say, day } = useWording();
  const { uri, failure } = usePhotoUri(photo.localUri);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const { contentFit, tone, textClass } = VARIANTS[variant];

  if (failure || hasDecodeError) {
    return (
      <View className="grow items-center justify-center gap-2 p-2">
        <Icon icon={ImageOff} tone={tone} size={28} />
        <Text className={textClass}>{failure ? say(failure) : t('photos.cannotShow')}</Text>
      </View>
    );
  }
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('photos.photoOf', { date: day(photo.takenAt) })}
      contentFit={contentFit}
      // Zooming needs the full resolution, and a local file needs no disk cache.
      allowDownscaling={variant === 'thumbnail'}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
      onError={() => setHasDecodeError(true)}
    />
  );
}
