import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '../utils/theme';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.brand,
      background: colors.page,
      card: colors.surface,
      text: colors.ink,
      border: colors.hairline,
      notification: colors.clay,
    },
  };
}
