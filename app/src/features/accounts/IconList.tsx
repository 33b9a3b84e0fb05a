import type { ColorName } from '@quadlet/core/palette';
import type { LucideIcon } from 'lucide-react-native';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

interface IconListProps {
  items: { icon: LucideIcon; text: string }[];
  color: ColorName;
}

export function IconList({ items, color }: IconListProps) {
  return (
    <Column>
      {items.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <Icon icon={icon} color={color} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
