import { StyleSheet, Switch } from 'react-native';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { sizes, spacing, useColors } from '../theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row gap="lg" style={styles.row}>
      <Column gap="none" isFlexible>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" color="textMuted">
            {hint}
          </Text>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={spacing.md}
        thumbColor={colors.onScrim}
        trackColor={{ false: colors.borderStrong, true: colors.accent }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
