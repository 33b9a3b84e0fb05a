import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';

interface FactRowProps {
  icon: LucideIcon;
  text: string;
  detail?: string;
}

export function FactRow({ icon, text, detail }: FactRowProps) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon icon={icon} color="textMuted" />
      <Column gap="none" isFlexible>
        <Text>{text}</Text>
        {detail !== undefined && (
          <Text variant="small" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
