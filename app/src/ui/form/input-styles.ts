import { createThemedStyles, radii, sizes, spacing, typography } from '../theme';

/** The box that text and date fields share. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  text: { color: colors.text, fontSize: typography.body.fontSize },
}));
