import type { ComponentProps } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

interface RowTextProps extends ComponentProps<typeof Text> {
  detail?: string;
}

/** A row's main text, above an optional line of detail. It takes the row's free width. */
export function RowText({ detail, ...textProps }: RowTextProps) {
  return (
    <Column gap="none" isFlexible>
      <Text {...textProps} />
      {detail !== undefined && (
        <Text variant="small" color="textMuted">
          {detail}
        </Text>
      )}
    </Column>
  );
}
