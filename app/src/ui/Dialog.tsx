import { useEffect, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Scrim } from './Scrim';
import { Heading, Text } from './Text';
import { createThemedStyles, radii, spacing } from './theme';

export interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

type DialogProps = PropsWithChildren<DialogText & { onCancel: () => void }>;

/**
 * An overlay, not a `Modal`: iOS cannot present a picker or another modal while one is dismissed,
 * and that is what a dialog's answer often leads to.
 */
export function Dialog({
  title,
  message,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      return true;
    });
    return () => subscription.remove();
  }, [onCancel]);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Scrim onPress={onCancel} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onCancel}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Heading>{title}</Heading>
          {message !== undefined && <Text color="textMuted">{message}</Text>}
          {children}
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  dialog: {
    flexShrink: 1,
    margin: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.xl },
}));
