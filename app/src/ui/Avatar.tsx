import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles, radii, sizes } from './theme';

export function Avatar({ name, size = sizes.control }: { name: string; size?: number }) {
  const styles = useStyles();
  const [initial = ''] = Array.from(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant={size < sizes.control ? 'small' : 'title'}
        color="accent"
        isStrong
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
}));
