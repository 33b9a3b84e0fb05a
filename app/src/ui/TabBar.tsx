import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, maxFontScales, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

const MAX_SHOWN_COUNT = 99;
/** iOS has no trait for the `tab` role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {children}
    </View>
  );
}

interface TabBarItemProps extends Action {
  icon: LucideIcon;
  isSelected: boolean;
  unreadCount: number;
}

export function TabBarItem({ label, icon, isSelected, unreadCount, onPress }: TabBarItemProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={styles.item}
    >
      <View collapsable={false} style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon icon={icon} color={color} />
        {unreadCount > 0 && (
          <View style={styles.count}>
            <Text variant="caption" color="onAccent" isStrong isCentered allowFontScaling={false}>
              {Math.min(unreadCount, MAX_SHOWN_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={color}
        isStrong={isSelected}
        maxFontSizeMultiplier={maxFontScales.grid}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  icon: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radii.lg },
  selectedIcon: { backgroundColor: colors.accentTint },
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: spacing.xs,
    minWidth: sizes.iconSmall,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
