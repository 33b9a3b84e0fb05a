import type { ReactElement, Ref } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

export interface DisplayPhoto {
  url: string;
  cardUrl?: string;
  blurhash: string;
}

interface PhotoPagerProps {
  ref?: Ref<FlatList<DisplayPhoto>>;
  photos: DisplayPhoto[];
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: DisplayPhoto, index: number) => ReactElement;
}

/** One screen-wide page for each photo. Only the pages near the current one are loaded. */
export function PhotoPager({
  ref,
  photos,
  initialIndex,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      ref={ref}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      // Keyed by index, so that the cover stays mounted when the full listing replaces its card.
      keyExtractor={(_photo, index) => String(index)}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={3}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
      onScroll={({ nativeEvent }) => {
        const index = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(Math.max(0, Math.min(index, photos.length - 1)));
      }}
      renderItem={({ item, index }) => <View style={{ width }}>{renderPhoto(item, index)}</View>}
    />
  );
}
