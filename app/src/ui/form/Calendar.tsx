import type { CalendarDate } from '@quadlet/core/dates';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DateTimePicker from 'react-native-ui-datepicker';
import { Icon } from '../Icon';
import { radii, sizes, typography, useColors } from '../theme';

export interface CalendarProps {
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate) => void;
  /** Without a `value`, the calendar opens on this month. */
  minDate?: CalendarDate;
}

const components = {
  IconPrev: <Icon icon={ChevronLeft} />,
  IconNext: <Icon icon={ChevronRight} />,
};

const arrowStyle = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export function Calendar({ value, onChange, minDate }: CalendarProps) {
  const colors = useColors();
  const initialMonth = dayjs(value ?? minDate);
  const label = { color: colors.text, fontSize: typography.body.fontSize };
  const strongLabel = { ...label, fontWeight: '600' } as const;
  const selected = { backgroundColor: colors.accent, borderRadius: radii.md };
  const selectedLabel = { ...strongLabel, color: colors.onAccent };

  return (
    <DateTimePicker
      mode="single"
      date={value ?? undefined}
      minDate={minDate}
      month={initialMonth.month()}
      year={initialMonth.year()}
      onChange={({ date }) => onChange(dayjs(date).format('YYYY-MM-DD'))}
      components={components}
      styles={{
        button_prev: arrowStyle,
        button_next: arrowStyle,
        month_selector_label: strongLabel,
        year_selector_label: strongLabel,
        weekday_label: { ...typography.caption, color: colors.textMuted },
        day_label: label,
        month_label: label,
        year_label: label,
        today_label: { ...strongLabel, color: colors.accent },
        disabled_label: { color: colors.borderStrong },
        selected,
        selected_month: selected,
        selected_year: selected,
        selected_label: selectedLabel,
        selected_month_label: selectedLabel,
        selected_year_label: selectedLabel,
      }}
    />
  );
}
