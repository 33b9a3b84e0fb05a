import { StyleSheet, Switch } from 'react-native';
import { Row } from '../Layout';
import { RowText } from '../RowText';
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
      <RowText detail={hint}>{label}</RowText>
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
