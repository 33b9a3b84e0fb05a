import { addDays, type CalendarDate } from '@quadlet/core/dates';
import dayjs from 'dayjs';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Calendar } from '../../../ui/form/Calendar';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface DayPickerProps {
  value: CalendarDate;
  minDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Steps one day at a time. A tap on the day expands a calendar. */
export function DayPicker({ value, minDate, onChange }: DayPickerProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  function chooseDate(date: CalendarDate) {
    setIsExpanded(false);
    onChange(date);
  }

  return (
    <Column>
      <Row gap="none" style={styles.control}>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          isDisabled={value <= minDate}
          onPress={() => chooseDate(addDays(value, -1))}
        />
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.day}
        >
          <Row style={styles.label}>
            <Icon icon={CalendarIcon} />
            <Text isStrong>{dayjs(value).format('ddd, MMM D')}</Text>
          </Row>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label="Next day"
          onPress={() => chooseDate(addDays(value, 1))}
        />
      </Row>
      {isExpanded && <Calendar value={value} minDate={minDate} onChange={chooseDate} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  day: { flex: 1 },
  label: { justifyContent: 'center' },
}));
