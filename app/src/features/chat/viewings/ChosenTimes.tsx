import { formatViewingTime } from '@quadlet/core/chat/viewing-text';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { ChipScroller } from '../../../ui/ChipScroller';
import { spacing } from '../../../ui/theme';
import { useCampus } from '../../accounts/session';

interface ChosenTimesProps {
  times: string[];
  onRemove: (time: string) => void;
}

/** One line, so that the sheet's footer leaves room for the time slots at any text size. */
export function ChosenTimes({ times, onRemove }: ChosenTimesProps) {
  const { timeZone } = useCampus();
  if (times.length === 0) return null;
  return (
    <ChipScroller style={styles.edgeToEdge}>
      {times.map((time) => (
        <Chip
          key={time}
          label={formatViewingTime(time, timeZone)}
          isRemovable
          onPress={() => onRemove(time)}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -spacing.lg } });
