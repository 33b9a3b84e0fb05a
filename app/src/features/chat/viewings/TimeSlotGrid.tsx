import { MAX_PROPOSED_TIMES } from '@quadlet/core/chat/viewing';
import type { CalendarDate } from '@quadlet/core/dates';
import { View } from 'react-native';
import { Field } from '../../../ui/form/Field';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useCampus } from '../../accounts/session';
import { getTimeSlots, type TimeSlot } from './viewing-times';

interface TimeSlotButtonProps {
  slot: TimeSlot;
  isSelected: boolean;
  onPress: () => void;
}

function TimeSlotButton({
  slot: { label, deviceLabel },
  isSelected,
  onPress,
}: TimeSlotButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={deviceLabel && `${deviceLabel} for you`}
      onPress={onPress}
      style={[styles.slot, isSelected && styles.selected]}
    >
      <Text variant="small" color={isSelected ? 'accent' : 'text'} isStrong>
        {label}
      </Text>
      {deviceLabel !== undefined && (
        <Text variant="caption" color={isSelected ? 'accent' : 'textMuted'}>
          {deviceLabel}
        </Text>
      )}
    </Touchable>
  );
}

interface TimeSlotGridProps {
  date: CalendarDate;
  /** The chosen times, on any day. */
  times: string[];
  onToggle: (time: string) => void;
}

export function TimeSlotGrid({ date, times, onToggle }: TimeSlotGridProps) {
  const styles = useStyles();
  const slots = getTimeSlots(date, useCampus().timeZone, new Date());
  const hasDeviceLabels = slots.some(({ deviceLabel }) => deviceLabel !== undefined);
  if (slots.length === 0) return <Text color="textMuted">No times are left on this day.</Text>;
  return (
    <>
      <Field
        label={`Offer up to ${MAX_PROPOSED_TIMES} times, on any days`}
        hint={hasDeviceLabels ? 'Campus time, with yours below it' : undefined}
      />
      <Row role="group" aria-label="Times" gap="none" isWrapping style={styles.grid}>
        {slots.map((slot) => (
          <View key={slot.time} style={styles.cell}>
            <TimeSlotButton
              slot={slot}
              isSelected={times.includes(slot.time)}
              onPress={() => onToggle(slot.time)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { margin: -spacing.xs },
  // Three columns, or fewer when large text needs the width.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: spacing.xs },
  slot: {
    alignItems: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
