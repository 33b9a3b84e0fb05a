import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from './theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: ColumnProps) {
  return <View {...props} style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} />;
}

export function Row({ gap = 'sm', isWrapping, isSpread, style, ...props }: RowProps) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
