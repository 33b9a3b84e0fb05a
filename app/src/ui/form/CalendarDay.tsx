import type { CalendarDayMetadata } from '@marceloterreiro/flash-calendar';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { Text } from '../Text';
import { createThemedStyles, radii } from '../theme';
import { Touchable } from '../Touchable';

interface CalendarDayProps {
  day: CalendarDayMetadata;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({ day, isSelected, onPress }: CalendarDayProps) {
  const styles = useStyles();
  if (day.isDifferentMonth) return <View style={styles.day} />;

  const label = dayjs(day.id).format('dddd, MMMM D, YYYY');
  const unselectedColor = day.isToday ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={isSelected ? `${label}, selected` : label}
      disabled={day.isDisabled}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text
        color={isSelected ? 'onAccent' : unselectedColor}
        isStrong={isSelected || day.isToday}
        isCentered
      >
        {day.displayLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { flex: 1, borderRadius: radii.md },
  selected: { backgroundColor: colors.accent },
}));
