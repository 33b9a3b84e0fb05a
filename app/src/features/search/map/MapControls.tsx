import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Action } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** Stacks icon buttons on one surface over the map. */
export function MapButtonGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.surface}>{children}</View>;
}

export function MapPillButton({ icon, label, onPress }: Action & { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.surface, styles.pill]}>
      <Row>
        <Icon icon={icon} size={sizes.iconSmall} />
        <Text variant="small" isStrong>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function MapNotice({ message, action }: { message: string; action?: Action }) {
  const styles = useStyles();
  return (
    <Row role="status" gap="lg" style={[styles.surface, styles.pill]}>
      <Text variant="small" isStrong>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()}>
          <Text variant="small" isStrong color="accent" style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  action: { textDecorationLine: 'underline' },
}));
