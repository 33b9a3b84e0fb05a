import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from './theme';

/** Holds the main action below the scrolling body of a screen or a sheet. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return children ? <View style={styles.footer}>{children}</View> : null;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
