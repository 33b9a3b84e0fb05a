import { formatDollars } from '@quadlet/core/listings/format';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import {
  createThemedStyles,
  floatingShadow,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../../../ui/theme';

const CLUSTER_SIZE = sizes.touchTarget - spacing.sm;

interface PinMarkerProps {
  count: number;
  minPrice: number;
  isSelected: boolean;
}

/** A price pill for one listing, and a counted circle for several. */
export const PinMarker = memo(function PinMarker({ count, minPrice, isSelected }: PinMarkerProps) {
  const styles = useStyles();
  const isCluster = count > 1;
  const unselectedColor = isCluster ? 'accent' : 'text';
  return (
    <View style={styles.target}>
      <View style={[styles.pill, isCluster && styles.cluster, isSelected && styles.selected]}>
        <Text
          variant="small"
          color={isSelected ? 'onAccent' : unselectedColor}
          isStrong
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.grid}
        >
          {isCluster ? count.toLocaleString('en-US') : formatDollars(minPrice)}
        </Text>
      </View>
    </View>
  );
});

export function OwnLocationMarker() {
  return <View style={useStyles().ownLocation} />;
}

const useStyles = createThemedStyles((colors) => ({
  // The padding makes a 44-point target, and keeps the shadow inside Android's marker bitmap.
  target: { padding: spacing.sm },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  cluster: {
    minWidth: CLUSTER_SIZE,
    minHeight: CLUSTER_SIZE,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  ownLocation: {
    width: sizes.icon,
    height: sizes.icon,
    borderWidth: 3,
    borderColor: colors.onScrim,
    borderRadius: radii.round,
    backgroundColor: colors.rental,
  },
}));
