import type { LucideIcon } from 'lucide-react-native';
import type { Action } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export function MapPillButton({ icon, label, onPress }: Action & { icon: LucideIcon }) {
  return (
    <Touchable onPress={onPress} style={useStyles().pill}>
      <Row>
        <Icon icon={icon} size={sizes.iconSmall} />
        <Text variant="small" isStrong>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
