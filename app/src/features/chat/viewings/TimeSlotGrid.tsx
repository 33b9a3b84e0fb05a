import { MAX_PROPOSED_TIMES } from '@quadlet/core/chat/viewing';
import type { CalendarDate } from '@quadlet/core/dates';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/form/Field';
import { spacing } from '../../../ui/theme';
import { useCampus } from '../../accounts/session';
import { getTimeSlots } from './viewing-times';

interface TimeSlotGridProps {
  date: CalendarDate;
  /** The chosen times, on any day. */
  times: string[];
  onToggle: (time: string) => void;
}

export function TimeSlotGrid({ date, times, onToggle }: TimeSlotGridProps) {
  const slots = getTimeSlots(date, useCampus().timeZone, new Date());
  return (
    <Field
      label={`Offer up to ${MAX_PROPOSED_TIMES} times (campus time)`}
      hint={slots.length === 0 ? 'No times are left on this day.' : undefined}
    >
      <View role="group" aria-label="Times" style={styles.grid}>
        {slots.map(({ time, label }) => (
          <View key={time} style={styles.cell}>
            <Chip
              role="checkbox"
              label={label}
              isSelected={times.includes(time)}
              onPress={() => onToggle(time)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '33.33%', paddingHorizontal: spacing.xs },
});
