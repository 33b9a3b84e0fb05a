import {
  MAX_PHOTO_SIDE_PIXELS,
  MAX_PHOTOS,
  PHOTO_JPEG_QUALITY,
  PHOTO_LIMIT_MESSAGE,
} from '@quadlet/core/photos/limits';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { PickPhotosOptions } from '../../ports';
import { usePorts } from '../../services';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';
import { useShowError } from '../../ui/ToastProvider';
import { Touchable } from '../../ui/Touchable';

const sourceButtons = [
  { source: 'library', label: 'Add photos', icon: ImagePlus },
  { source: 'camera', label: 'Take a photo', icon: Camera },
] as const;

interface PhotoPickerButtonsProps {
  photoCount: number;
  onPick: (uris: string[]) => void;
}

export function PhotoPickerButtons({ photoCount, onPick }: PhotoPickerButtonsProps) {
  const styles = useStyles();
  const { photoPicker, permissions } = usePorts();
  const maxCount = MAX_PHOTOS - photoCount;

  const picker = useMutation({
    mutationFn: (source: PickPhotosOptions['source']) =>
      photoPicker.pickPhotos({
        source,
        maxCount,
        maxSidePixels: MAX_PHOTO_SIDE_PIXELS,
        jpegQuality: PHOTO_JPEG_QUALITY,
      }),
    async onSuccess(result) {
      if (result.status !== 'picked') return;
      onPick(result.uris.slice(0, maxCount));
      for (const excessUri of result.uris.slice(maxCount)) await photoPicker.deletePhoto(excessUri);
    },
    onError: useShowError(),
  });

  return (
    <>
      <Row>
        {sourceButtons.map(({ source, label, icon }) => (
          <Touchable
            key={source}
            disabled={maxCount <= 0 || picker.isPending}
            onPress={() => picker.mutate(source)}
            style={styles.button}
          >
            <Icon icon={icon} color="accent" size={sizes.iconLarge} />
            <Text variant="small" color="accent" isStrong isCentered>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      {maxCount <= 0 && <Banner message={`${PHOTO_LIMIT_MESSAGE}. Remove one to add another.`} />}
      {picker.data?.status === 'failed' && <Banner tone="danger" message={picker.data.message} />}
      {picker.data?.status === 'denied' && (
        <Banner
          tone="warning"
          message={`${picker.variables === 'camera' ? 'Camera' : 'Photo'} access is off.`}
          action={{ label: 'Open Settings', onPress: () => void permissions.openSettings() }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
