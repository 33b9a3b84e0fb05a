import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Scrim } from './Scrim';
import { ScrollArea } from './ScrollArea';
import { FontScaleLimit, Heading } from './Text';
import { createThemedStyles, maxFontScales, radii, spacing } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** From `useForm`. Each change scrolls to the first field with an error. */
  submitCount?: number;
}

/** A bottom sheet, open while it is mounted. It covers dialogs and toasts, so close it first. */
export function Sheet({
  title,
  onClose,
  footer,
  submitCount,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { marginTop: insets.top + spacing.xl }]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row isSpread style={styles.header}>
            <Heading maxFontSizeMultiplier={maxFontScales.bar}>{title}</Heading>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {/* A sheet that a footer opens would inherit the footer's limit. */}
          <FontScaleLimit max={Infinity}>
            <ScrollArea submitCount={submitCount}>{children}</ScrollArea>
          </FontScaleLimit>
          <Footer>{footer}</Footer>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  header: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
