import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { FontScaleLimit } from './Text';
import { createThemedStyles, maxFontScales, spacing } from './theme';

/** Holds the main action below the scrolling body of a screen or a sheet. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  if (!children) return null;
  return (
    <View style={styles.footer}>
      <FontScaleLimit max={maxFontScales.bar}>{children}</FontScaleLimit>
    </View>
  );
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
