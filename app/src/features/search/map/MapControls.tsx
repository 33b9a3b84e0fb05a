import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Action } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** Larger text would cover most of the map. */
export const MAX_OVERLAY_TEXT_SCALE = 1.4;
const labelProps = {
  variant: 'small',
  isStrong: true,
  maxFontSizeMultiplier: MAX_OVERLAY_TEXT_SCALE,
} as const;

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
        <Text {...labelProps}>{label}</Text>
      </Row>
    </Touchable>
  );
}

export function MapNotice({ message, action }: { message: string; action?: Action }) {
  const styles = useStyles();
  return (
    <Row role="status" gap="lg" style={[styles.surface, styles.pill]}>
      <Text {...labelProps}>{message}</Text>
      {action && (
        <Touchable onPress={() => action.onPress()}>
          <Text {...labelProps} color="accent" style={styles.action}>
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
