import type { ColorName } from '@quadlet/core/palette';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isStrong,
  isCentered,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        isStrong && styles.strong,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="title" {...props} />;
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
