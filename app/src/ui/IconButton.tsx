import type { ColorName } from '@quadlet/core/palette';
import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { createThemedStyles, floatingShadow, radii } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is for use over a photo or a map. */
  variant?: 'plain' | 'floating' | 'filled';
  color?: ColorName;
  isIconFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isIconFilled,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={variant === 'filled' ? 'onAccent' : color} isFilled={isIconFilled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: radii.round },
  plain: {},
  floating: { backgroundColor: colors.surface, ...floatingShadow },
  filled: { backgroundColor: colors.accent },
}));
