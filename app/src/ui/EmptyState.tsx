import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Heading, Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon icon={icon} color="accent" size={sizes.iconLarge} />
      </View>
      <Heading isCentered>{title}</Heading>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  icon: { padding: spacing.lg, borderRadius: radii.round, backgroundColor: colors.accentTint },
}));
