import { StyleSheet, View } from 'react-native';
import { Column } from '../../../ui/Layout';
import { Skeleton } from '../../../ui/Skeleton';
import { sizes, spacing } from '../../../ui/theme';

export function ThreadSkeleton() {
  return (
    <Column style={styles.thread}>
      <Skeleton width="65%" height={sizes.touchTarget} radius="lg" />
      <View style={styles.own}>
        <Skeleton width="50%" height={sizes.touchTarget} radius="lg" />
      </View>
      <Skeleton width="40%" height={sizes.touchTarget} radius="lg" />
    </Column>
  );
}

const styles = StyleSheet.create({
  thread: { padding: spacing.lg },
  own: { alignItems: 'flex-end' },
});
