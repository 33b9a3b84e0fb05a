import { Column } from '../../ui/Layout';
import { Heading, Text } from '../../ui/Text';

export function FormIntro({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs">
      <Heading variant="display">{title}</Heading>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
