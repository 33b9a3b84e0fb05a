import { View, type DimensionValue } from 'react-native';
import { radii, typography, useColors } from './theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  /** Replaces `height`. */
  aspectRatio?: number;
  radius?: keyof typeof radii;
}

/** Holds the space of content that is loading. The default is one line of body text. */
export function Skeleton({
  width = '100%',
  height = typography.body.lineHeight,
  aspectRatio,
  radius = 'sm',
}: SkeletonProps) {
  const { surfaceMuted } = useColors();
  const size = aspectRatio ? { width, aspectRatio } : { width, height };
  return <View style={[size, { borderRadius: radii[radius], backgroundColor: surfaceMuted }]} />;
}
