import type { CalendarDate } from '@quadlet/core/dates';
import dayjs from 'dayjs';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Calendar, type CalendarProps } from './Calendar';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './input-styles';

interface DateFieldProps extends FieldProps, CalendarProps {
  placeholder?: string;
  onChange: (date: CalendarDate | null) => void;
}

export function DateField({
  value,
  onChange,
  minDate,
  placeholder = 'Choose',
  ...field
}: DateFieldProps) {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? dayjs(value).format('MMM D, YYYY') : placeholder;

  function openCalendar() {
    // iOS would otherwise reopen the keyboard when the calendar closes.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseDate(date: CalendarDate | null) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={openCalendar}
        style={[inputStyles.box, field.error !== undefined && inputStyles.invalid]}
      >
        <Row isSpread>
          <Text color={value ? 'text' : 'textMuted'}>{text}</Text>
          {!value && <Icon icon={CalendarIcon} color="textMuted" />}
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <Calendar value={value} minDate={minDate} onChange={chooseDate} />
          {value ? (
            <Button label="Clear date" variant="plain" onPress={() => chooseDate(null)} />
          ) : null}
        </Sheet>
      )}
    </Field>
  );
}
