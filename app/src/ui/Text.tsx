import type { ColorName } from '@quadlet/core/palette';
import { createContext, use, type PropsWithChildren } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { maxFontScales, typography, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
}

const MaxFontScaleContext = createContext(Infinity);

/** Limits the font scale of the text inside, for an area that can neither scroll nor grow. */
export function FontScaleLimit({ max, children }: PropsWithChildren<{ max: number }>) {
  return <MaxFontScaleContext value={max}>{children}</MaxFontScaleContext>;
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
  const maxFontScale = Math.min(maxFontScales[variant], use(MaxFontScaleContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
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
