import { StyleSheet, View } from 'react-native';
import { Chip } from '../Chip';
import { spacing } from '../theme';
import { Field, type FieldProps } from './Field';

interface ChipGroupProps<Option> extends FieldProps {
  options: readonly Option[];
  getLabel: (option: Option) => string;
}

interface SingleChoiceProps<Option> extends ChipGroupProps<Option> {
  value: Option | null | undefined;
  onChange: (value: Option) => void;
}

interface MultipleChoiceProps<Option> extends ChipGroupProps<Option> {
  values: readonly Option[];
  onChange: (values: Option[]) => void;
}

export function SingleChoice<Option>({
  options,
  getLabel,
  value,
  onChange,
  ...field
}: SingleChoiceProps<Option>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={getLabel(option)}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}

export function MultipleChoice<Option>({
  options,
  getLabel,
  values,
  onChange,
  ...field
}: MultipleChoiceProps<Option>) {
  function toggleOption(option: Option) {
    onChange(
      values.includes(option) ? values.filter((value) => value !== option) : [...values, option],
    );
  }

  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={getLabel(option)}
            role="checkbox"
            label={getLabel(option)}
            isSelected={values.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
