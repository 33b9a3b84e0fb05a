import type { ColorName } from '@quadlet/core/palette';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing, useColors } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const variantColors: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  plain: { foreground: 'accent' },
};

/** A labelled action that another component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = variantColors[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text color={foreground} isStrong isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
