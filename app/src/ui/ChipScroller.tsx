import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Row } from './Layout';
import { spacing } from './theme';

/** One line of chips that scrolls sideways. */
export function ChipScroller({ style, ...props }: ViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
    >
      <Row {...props} style={styles.chips} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.lg },
});
