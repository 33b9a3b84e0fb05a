import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { createThemedStyles, radii, sizes } from '../theme';
import { Field, type FieldProps } from './Field';

interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  ...field
}: StepperProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Row isSpread isWrapping>
        <Text>{label}</Text>
        <Row gap="none" style={styles.control}>
          <IconButton
            icon={Minus}
            label={`Decrease ${label}`}
            isDisabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <Text aria-live="polite" isStrong isCentered style={styles.value}>
            {formatValue(value)}
          </Text>
          <IconButton
            icon={Plus}
            label={`Increase ${label}`}
            isDisabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </Row>
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  value: { minWidth: sizes.control * 1.25 },
}));
