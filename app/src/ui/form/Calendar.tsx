import type { CalendarDate } from '@quadlet/core/dates';
import type { ColorName } from '@quadlet/core/palette';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DateTimePicker, { type CalendarComponents } from 'react-native-ui-datepicker';
import { Icon } from '../Icon';
import { FontScaleLimit, Text } from '../Text';
import { createThemedStyles, maxFontScales, radii, sizes } from '../theme';
import { Touchable } from '../Touchable';

export interface CalendarProps {
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate) => void;
  /** Without a `value`, the calendar opens on this month. */
  minDate?: CalendarDate;
}

interface CellState {
  isSelected: boolean;
  isDisabled?: boolean;
  isToday?: boolean;
}

function getCellColor({ isSelected, isDisabled, isToday }: CellState): ColorName {
  if (isSelected) return 'onAccent';
  if (isDisabled) return 'borderStrong';
  return isToday ? 'accent' : 'text';
}

function renderCell(text: string, state: CellState) {
  return (
    <Text color={getCellColor(state)} isStrong={state.isSelected || state.isToday}>
      {text}
    </Text>
  );
}

function renderSelector({ text, onPress }: { text: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress}>
      <Text isStrong isCentered>
        {text}
      </Text>
    </Touchable>
  );
}

const components: CalendarComponents = {
  IconPrev: <Icon icon={ChevronLeft} />,
  IconNext: <Icon icon={ChevronRight} />,
  MonthSelector: renderSelector,
  YearSelector: ({ year, yearRange, isOpen, onPress }) =>
    renderSelector({ text: isOpen ? yearRange : year, onPress }),
  Day: (day) => renderCell(day.text, day),
  Month: (month) => renderCell(month.name.short, month),
  Year: (year) => renderCell(year.text, year),
  Weekday: ({ name }) => (
    <Text variant="caption" color="textMuted">
      {name.min}
    </Text>
  ),
};

export function Calendar({ value, onChange, minDate }: CalendarProps) {
  const styles = useStyles();
  const initialMonth = dayjs(value ?? minDate);
  return (
    <FontScaleLimit max={maxFontScales.grid}>
      <DateTimePicker
        mode="single"
        date={value ?? undefined}
        minDate={minDate}
        month={initialMonth.month()}
        year={initialMonth.year()}
        onChange={({ date }) => onChange(dayjs(date).format('YYYY-MM-DD'))}
        components={components}
        styles={{
          button_prev: styles.arrow,
          button_next: styles.arrow,
          selected: styles.selected,
          selected_month: styles.selected,
          selected_year: styles.selected,
        }}
      />
    </FontScaleLimit>
  );
}

const useStyles = createThemedStyles((colors) => ({
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderRadius: radii.md, backgroundColor: colors.accent },
}));
