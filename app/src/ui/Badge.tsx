import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { getToneColors, radii, sizes, spacing, useColors, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={sizes.iconSmall} />}
      <Text variant="caption" color={foreground} isStrong>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
