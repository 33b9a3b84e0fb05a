import { use, useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { spacing } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { FieldScrollerContext } from './field-scroller';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<Partial<FieldProps>>) {
  const invalidFields = use(FieldScrollerContext)?.invalidFields;
  const viewRef = useRef<View>(null);
  useAnnouncement(error);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return;
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label !== undefined && (
        <Text variant="small" isStrong>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
