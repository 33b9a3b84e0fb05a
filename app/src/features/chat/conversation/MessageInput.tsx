import { TextInput, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
} from '../../../ui/theme';

const BORDER_WIDTH = 1;
const MAX_EXTRA_LINES = 4;

/** Grows with its text, then scrolls. */
export function MessageInput(props: Pick<TextInputProps, 'value' | 'readOnly' | 'onChangeText'>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      {...props}
      aria-label="Message"
      placeholder="Message"
      placeholderTextColor={colors.textMuted}
      multiline
      style={styles.input}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: sizes.touchTarget + MAX_EXTRA_LINES * typography.body.lineHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2 - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.borderStrong,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    color: colors.text,
    ...typography.body,
  },
}));
