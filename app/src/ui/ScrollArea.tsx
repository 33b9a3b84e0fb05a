import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FieldScrollerContext, useFieldScroller } from './form/field-scroller';
import { spacing } from './theme';

/** The padded, scrolling body of a screen or a sheet. */
export function ScrollArea({
  submitCount = 0,
  children,
}: PropsWithChildren<{ submitCount?: number }>) {
  const { scroller, scrollViewRef, contentRef } = useFieldScroller(submitCount);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldScrollerContext value={scroller}>{children}</FieldScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
});
