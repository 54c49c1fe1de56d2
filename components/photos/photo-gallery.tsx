import { useState, type Ref } from 'react';
import { View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { ImageSize } from '@/lib/photos/image';
import type { Photo } from '@/lib/records';

import { PhotoImage } from './photo-image';

/** Takes the size of the fitted photo, because the gallery limits panning to the size of its child. */
function GalleryPage({ photo, containerSize }: { photo: Photo; containerSize: ImageSize }) {
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <View style={aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize}>
      <PhotoImage
        photo={photo}
        variant="fullScreen"
        onLoad={({ width, height }) => setAspectRatio(width / height)}
      />
    </View>
  );
}

interface PhotoGalleryProps {
  photos: Photo[];
  /** Sets the first page shown. Later changes of page go through `ref`. */
  activeIndex: number;
  onIndexChange(index: number): void;
  ref: Ref<GalleryRefType>;
}

/** Swipe to change the photo; pinch or double-tap to zoom. */
export function PhotoGallery({ photos, activeIndex, onIndexChange, ref }: PhotoGalleryProps) {
  const [containerSize, setContainerSize] = useState<ImageSize>();
  return (
    <View
      testID="photo-gallery"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      {containerSize && (
        <Gallery
          ref={ref}
          data={photos}
          keyExtractor={({ id }) => id}
          renderItem={(photo, index) => (
            <View aria-hidden={index !== activeIndex}>
              <GalleryPage photo={photo} containerSize={containerSize} />
            </View>
          )}
          initialIndex={activeIndex}
          onIndexChange={onIndexChange}
          windowSize={3}
          gap={16}
          maxScale={4}
          tapOnEdgeToItem={false}
        />
      )}
    </View>
  );
}
