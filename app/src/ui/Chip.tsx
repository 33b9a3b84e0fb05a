import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Shows a cross, and is announced as "Remove <label>". */
  isRemovable?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected = false,
  isRemovable = false,
}: ChipProps) {
  const styles = useStyles();
  const isHighlighted = isSelected || isRemovable;
  const color = isHighlighted ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={isRemovable ? `Remove ${label}` : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
        <Text variant="small" color={color} isStrong>
          {label}
        </Text>
        {isRemovable && <Icon icon={X} color={color} size={sizes.iconSmall} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1, paddingVertical: spacing.xs / 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
