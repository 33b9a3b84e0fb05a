import { StyleSheet } from 'react-native';
import { Column } from '../../../ui/Layout';
import { Skeleton } from '../../../ui/Skeleton';
import { spacing, typography } from '../../../ui/theme';
import { COVER_ASPECT_RATIO } from './CoverPhoto';

export function CardSkeleton() {
  return (
    <Column gap="sm" style={styles.card}>
      <Skeleton aspectRatio={COVER_ASPECT_RATIO} radius="lg" />
      <Skeleton width="30%" />
      <Skeleton width="75%" height={typography.body.fontSize} />
      <Skeleton width="55%" height={typography.small.fontSize} />
      <Skeleton width="40%" height={typography.small.fontSize} />
    </Column>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xl } });
