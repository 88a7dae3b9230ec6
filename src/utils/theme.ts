import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';

/** One family a weight: Android does not apply `fontWeight` to fonts loaded at runtime. */
export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

/** Limits the system's text size, which reaches 3.6 on iOS. `compact` is for bars and badges. */
export const MAX_FONT_SCALE = { default: 2, compact: 1.2 };

const sharedTokens = {
  fonts,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 },
  radii: { sm: 12, md: 16, lg: 20, button: 14, sheet: 24, pill: 999 },
  sizes: { touchTarget: 44, control: 48 },
  shadows: { card: '0 2px 8px rgba(0, 0, 0, 0.06)', floating: '0 4px 16px rgba(0, 0, 0, 0.18)' },
  typography: {
    display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
    title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
    header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
    section: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
    tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
    label: {
      fontFamily: fonts.semibold,
      fontSize: 12,
      lineHeight: 16,
      letterSpacing: 0.6,
      textTransform: 'uppercase',
    },
  },
} as const;

export type Theme = typeof sharedTokens & { isDark: boolean; colors: typeof lightColors };
export type ColorName = keyof Theme['colors'];
export type TextVariant = keyof Theme['typography'];
export type FontWeight = keyof Theme['fonts'];
/** A colour that has a matching `${tone}Wash` background. */
export type Tone = 'brand' | 'clay' | 'good' | 'caution' | 'critical';

export const lightTheme: Theme = { ...sharedTokens, isDark: false, colors: lightColors };
export const darkTheme: Theme = { ...sharedTokens, isDark: true, colors: darkColors };

/** Types a theme-to-styles factory for `useStyles`, and builds its sheet once per theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (theme: Theme) => Styles {
  const sheets = new Map<Theme, Styles>();
  return (theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(factory(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
