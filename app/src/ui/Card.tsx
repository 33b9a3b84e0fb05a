import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from './theme';

/** A padded surface for related content. */
export function Card({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded]}>{children}</View>;
}

/** A surface with a divider between its children, which are usually `ListRow`s. */
export function CardList({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divided} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
