import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { RowText } from './RowText';
import { spacing } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps extends Action {
  icon?: LucideIcon;
  detail?: string;
  /** Replaces the chevron. Pass null for an action that opens no screen. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

const chevron = <Icon icon={ChevronRight} color="textMuted" />;

export function ListRow({
  label,
  onPress,
  icon,
  detail,
  accessory = chevron,
  isDestructive,
  isDisabled,
}: ListRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      <Row gap="md">
        {icon && <Icon icon={icon} color={color} />}
        <RowText color={color} detail={detail}>
          {label}
        </RowText>
        {accessory}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
