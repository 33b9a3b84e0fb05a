import { useCalendar } from '@marceloterreiro/flash-calendar';
import type { CalendarDate } from '@quadlet/core/dates';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { FontScaleLimit, Text } from '../Text';
import { maxFontScales, sizes, spacing } from '../theme';
import { CalendarDay } from './CalendarDay';

const MAX_WEEK_COUNT = 6;

export interface CalendarProps {
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate) => void;
  /** Without a `value`, the calendar opens on this month. */
  minDate?: CalendarDate;
}

export function Calendar({ value, onChange, minDate }: CalendarProps) {
  const [month, setMonth] = useState(() => dayjs(value ?? minDate).startOf('month'));
  const { weeksList, weekDaysList, calendarRowMonth } = useCalendar({
    calendarMonthId: month.format('YYYY-MM-DD'),
    calendarMinDateId: minDate,
    // The default formats construct an `Intl.DateTimeFormat` for each cell.
    getCalendarMonthFormat: (date) => dayjs(date).format('MMM YYYY'),
    getCalendarWeekDayFormat: (date) => dayjs(date).format('dd'),
    getCalendarDayFormat: (date) => dayjs(date).format('D'),
  });
  const addMonths = (monthCount: number) => setMonth(month.add(monthCount, 'month'));

  return (
    <FontScaleLimit max={maxFontScales.grid}>
      <Column gap="sm" style={styles.calendar}>
        <Row gap="none">
          <IconButton icon={ChevronsLeft} label="Previous year" onPress={() => addMonths(-12)} />
          <IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonths(-1)} />
          <Text aria-live="polite" isStrong isCentered style={styles.flexible}>
            {calendarRowMonth}
          </Text>
          <IconButton icon={ChevronRight} label="Next month" onPress={() => addMonths(1)} />
          <IconButton icon={ChevronsRight} label="Next year" onPress={() => addMonths(12)} />
        </Row>
        <Row gap="none" aria-hidden>
          {weekDaysList.map((name) => (
            <Text key={name} variant="caption" color="textMuted" isCentered style={styles.flexible}>
              {name}
            </Text>
          ))}
        </Row>
        <Column gap="none" style={styles.weeks}>
          {weeksList.map((week, weekIndex) => (
            <Row key={weekIndex} gap="none">
              {week.map((day) => (
                <CalendarDay
                  key={day.id}
                  day={day}
                  isSelected={day.id === value}
                  onPress={() => onChange(day.id)}
                />
              ))}
            </Row>
          ))}
        </Column>
      </Column>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point days need part of the sheet's padding on a 320-point screen.
  calendar: { marginHorizontal: -spacing.md },
  flexible: { flex: 1 },
  // A constant height keeps the arrows still from one month to the next.
  weeks: { minHeight: MAX_WEEK_COUNT * sizes.touchTarget },
});
