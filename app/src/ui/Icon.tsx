import type { ColorName } from '@quadlet/core/palette';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { sizes, useColors } from './theme';

interface IconProps {
  /** Import each icon singly, from `lucide-react-native/icons/<name>`: Metro does not tree-shake. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, color = 'text', size = sizes.icon, isFilled }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
