import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface FiltersButtonProps {
  activeFilterCount: number;
  onPress: () => void;
}

export function FiltersButton({ activeFilterCount, onPress }: FiltersButtonProps) {
  const styles = useStyles();
  const isActive = activeFilterCount > 0;
  return (
    <Touchable
      aria-label="Filters"
      accessibilityHint={isActive ? `${activeFilterCount} active` : undefined}
      onPress={onPress}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon icon={SlidersHorizontal} color={isActive ? 'accent' : 'text'} />
      {isActive && (
        <Text variant="small" color="accent" isStrong>
          {activeFilterCount}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.control,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
