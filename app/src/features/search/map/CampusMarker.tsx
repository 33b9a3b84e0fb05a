import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';

export function CampusMarker() {
  return (
    <View style={useStyles().marker}>
      <Icon icon={GraduationCap} color="background" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.text,
  },
}));
