import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { RowText } from '../../../ui/RowText';

interface FactRowProps {
  icon: LucideIcon;
  text: string;
  detail?: string;
}

export function FactRow({ icon, text, detail }: FactRowProps) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon icon={icon} color="textMuted" />
      <RowText detail={detail}>{text}</RowText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
