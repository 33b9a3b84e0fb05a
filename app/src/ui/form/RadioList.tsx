import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { CardList } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { RowText } from '../RowText';
import { createThemedStyles, sizes, spacing } from '../theme';
import { Touchable } from '../Touchable';

interface RadioListProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string; detail: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among options that each need a line of detail. */
export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <CardList>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Row gap="md">
                <RowText isStrong detail={option.detail}>
                  {option.label}
                </RowText>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'accent' : 'borderStrong'}
                  size={sizes.iconLarge}
                />
              </Row>
            </Touchable>
          );
        })}
      </CardList>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.accentTint },
}));
