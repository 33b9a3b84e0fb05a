import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../ui/Layout';

/** Fits a date at the default text size. */
const MIN_FIELD_WIDTH = 128;

/** The two bounds of a range: side by side, or stacked when large text leaves no room. */
export function FieldPair({ start, end }: { start: ReactNode; end: ReactNode }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="md" isWrapping style={styles.row}>
      <Column style={[styles.field, { flexBasis }]}>{start}</Column>
      <Column style={[styles.field, { flexBasis }]}>{end}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
