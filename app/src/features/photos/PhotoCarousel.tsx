import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../services';
import { Text } from '../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PhotoPager, type DisplayPhoto } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

export const CAROUSEL_ASPECT_RATIO = 6 / 5;
/** Keeps the start of a swipe from dimming the photo as a press does. */
const PRESS_DELAY_MS = 120;

export function PhotoCarousel({ photos }: { photos: DisplayPhoto[] }) {
  const { Image } = usePorts();
  const styles = useStyles();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function renderPhoto({ url, cardUrl = url, blurhash }: DisplayPhoto, index: number) {
    // The cover's card copy is cached from the list, so it shows while the full size loads.
    const previewUrl = index === 0 ? cardUrl : url;
    return (
      <Touchable
        aria-label={`Open photo ${index + 1} of ${photos.length}`}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={() => setViewerIndex(index)}
        style={styles.photo}
      >
        <Image uri={previewUrl} blurhash={blurhash} style={StyleSheet.absoluteFill} />
        {previewUrl !== url && <Image uri={url} style={StyleSheet.absoluteFill} />}
      </Touchable>
    );
  }

  return (
    <View>
      <PhotoPager photos={photos} onIndexChange={setCurrentIndex} renderPhoto={renderPhoto} />
      {photos.length > 1 && (
        <View style={styles.counter}>
          <Text variant="caption" color="onScrim" isStrong>
            {currentIndex + 1} / {photos.length}
          </Text>
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { aspectRatio: CAROUSEL_ASPECT_RATIO },
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
