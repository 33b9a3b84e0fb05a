import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../ui/DialogProvider';
import { FontScaleLimit, Text } from '../../ui/Text';
import { maxFontScales, spacing } from '../../ui/theme';
import { PhotoTile, type EditablePhoto } from './PhotoTile';

interface PhotoGridProps {
  photos: EditablePhoto[];
  onMove: (photoId: string, targetIndex: number) => void;
  onRemove: (photoId: string) => void;
}

export function PhotoGrid({ photos, onMove, onRemove }: PhotoGridProps) {
  const { showMenu } = useDialogs();

  function showPhotoMenu(photoId: string, index: number) {
    const isFirst = index === 0;
    const isLast = index === photos.length - 1;
    const items = [
      !isFirst && { label: 'Make cover', icon: Star, onPress: () => onMove(photoId, 0) },
      !isFirst && {
        label: 'Move earlier',
        icon: ArrowLeft,
        onPress: () => onMove(photoId, index - 1),
      },
      !isLast && {
        label: 'Move later',
        icon: ArrowRight,
        onPress: () => onMove(photoId, index + 1),
      },
      { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: () => onRemove(photoId) },
    ];
    showMenu({ title: `Photo ${index + 1}`, items: items.filter((item) => item !== false) });
  }

  if (photos.length === 0) return null;
  return (
    <>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <FontScaleLimit max={maxFontScales.grid}>
              <PhotoTile
                photo={photo}
                index={index}
                onPress={() => showPhotoMenu(photo.id, index)}
                onRemove={() => onRemove(photo.id)}
              />
            </FontScaleLimit>
          </View>
        ))}
      </View>
      {photos.map(
        ({ id, upload }, index) =>
          (upload?.status === 'failed' || upload?.status === 'rejected') && (
            <Text key={id} role="alert" variant="small" color="danger">
              Photo {index + 1}: {upload.message}
            </Text>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});
