import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors, useIsDarkTheme } from '../ui/theme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkTheme,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDarkTheme],
  );
}
