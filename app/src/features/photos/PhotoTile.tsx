import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../services';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { PendingUpload } from './use-photo-uploads';

export interface EditablePhoto {
  id: string;
  uri: string;
  /** Undefined once the server has the photo. */
  upload?: PendingUpload;
}

interface PhotoTileProps {
  photo: EditablePhoto;
  index: number;
  onPress: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photo: { uri, upload }, index, onPress, onRemove }: PhotoTileProps) {
  const { Image } = usePorts();
  const styles = useStyles();
  const position = index + 1;
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={`Photo ${position} options`}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <Image uri={uri} style={StyleSheet.absoluteFill} />
        <View style={styles.menuIcon}>
          <Icon icon={Ellipsis} size={sizes.iconSmall} />
        </View>
        <View style={styles.coverMark}>{index === 0 && <Badge label="Cover" tone="accent" />}</View>
      </Touchable>
      {upload?.status === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading photo ${position}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={upload.percent}
          style={[styles.uploadStatus, styles.progressTrack]}
        >
          <View style={[styles.progressBar, { width: `${upload.percent}%` }]} />
        </View>
      )}
      {upload?.status === 'offline' && (
        <View style={styles.uploadStatus}>
          <Badge label="Waiting" tone="warning" />
        </View>
      )}
      {upload?.status === 'rejected' && (
        <Touchable
          aria-label={`Remove photo ${position}`}
          onPress={onRemove}
          style={styles.recoveryButton}
        >
          <Badge label="Remove" tone="danger" />
        </Touchable>
      )}
      {upload?.status === 'failed' && (
        <Touchable
          aria-label={`Retry photo ${position}`}
          onPress={upload.retry}
          style={styles.recoveryButton}
        >
          <Badge label="Retry" tone="danger" icon={RotateCw} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  coverMark: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  menuIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  uploadStatus: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  progressTrack: { borderRadius: radii.round, backgroundColor: colors.surface, overflow: 'hidden' },
  progressBar: { height: spacing.sm, backgroundColor: colors.accent },
  recoveryButton: {
    position: 'absolute',
    bottom: 0,
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
}));
