import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../Layout';

/** The two bounds of a range, side by side. */
export function FieldPair({ start, end }: { start: ReactNode; end: ReactNode }) {
  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>{start}</Column>
      <Column isFlexible>{end}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
