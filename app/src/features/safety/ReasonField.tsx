import { reportReasonLabels, reportReasons, type ReportReason } from '@quadlet/core/safety/report';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { CardList } from '../../ui/Card';
import { Field } from '../../ui/form/Field';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const reasonHints: Record<ReportReason, string> = {
  scam: 'Fake, or asks for money or a code up front',
  wrong_info: 'Misleading or out of date',
  offensive: 'Hate, harassment or discrimination',
  other: 'Tell us in the note',
};

interface ReasonFieldProps {
  value: ReportReason | null;
  error: string | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonField({ value, error, onChange }: ReasonFieldProps) {
  const styles = useStyles();
  return (
    <Field error={error}>
      <View role="radiogroup" aria-label="Reason">
        <CardList>
          {reportReasons.map((reason) => {
            const isSelected = reason === value;
            return (
              <Touchable
                key={reason}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(reason)}
                style={[styles.option, isSelected && styles.selected]}
              >
                <Row gap="md">
                  <Column gap="none" isFlexible>
                    <Text isStrong>{reportReasonLabels[reason]}</Text>
                    <Text variant="small" color="textMuted">
                      {reasonHints[reason]}
                    </Text>
                  </Column>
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
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.accentTint },
}));
