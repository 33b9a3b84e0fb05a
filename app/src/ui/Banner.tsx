import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { getToneColors, maxFontScales, radii, spacing, useColors, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  /** Nothing renders without one, so a form can pass its optional error directly. */
  message: string | undefined;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** Spans the screen, with square corners. */
  isBar?: boolean;
}

export function Banner({ message, tone = 'neutral', icon, action, isBar }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  useAnnouncement(tone === 'danger' ? message : undefined);
  if (!message) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, !isBar && styles.rounded, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Text variant="small" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.actionTarget}>
          <Text
            variant="small"
            color={foreground}
            isStrong
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.action}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radii.md },
  message: { flex: 1, paddingVertical: spacing.md },
  actionTarget: { maxWidth: '40%' },
  action: { textAlign: 'right', textDecorationLine: 'underline' },
});
