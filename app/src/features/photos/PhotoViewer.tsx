import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Modal, ScrollView, useWindowDimensions, View, type FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePorts } from '../../services';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, spacing } from '../../ui/theme';
import { PhotoPager, type DisplayPhoto } from './PhotoPager';

const MAX_ZOOM_SCALE = 3;

interface PhotoViewerProps {
  photos: DisplayPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { Image } = usePorts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const pagerRef = useRef<FlatList<DisplayPhoto>>(null);

  return (
    <Modal
      aria-label="Photos"
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.toolbar}>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
        <Column isFlexible onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <PhotoPager
            ref={pagerRef}
            photos={photos}
            initialIndex={initialIndex}
            onIndexChange={setIndex}
            renderPhoto={({ url }, photoIndex) => (
              <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} bounces={false}>
                <Image
                  uri={url}
                  label={`Photo ${photoIndex + 1}`}
                  fit="contain"
                  style={{ width, height }}
                />
              </ScrollView>
            )}
          />
        </Column>
        <Row isSpread style={styles.toolbar}>
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => pagerRef.current?.scrollToIndex({ index: index - 1 })}
          />
          <Text aria-live="polite" isStrong>
            {index + 1} of {photos.length}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            isDisabled={index >= photos.length - 1}
            onPress={() => pagerRef.current?.scrollToIndex({ index: index + 1 })}
          />
        </Row>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  toolbar: { padding: spacing.sm },
}));
