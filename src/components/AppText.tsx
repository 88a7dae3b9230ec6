import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { isRightToLeft } from '../utils/textDirection';
import { MAX_FONT_SCALE, type ColorName, type FontWeight, type TextVariant } from '../utils/theme';

/** Urdu glyphs are taller than Latin ones and would be clipped at the same line height. */
const URDU_LINE_HEIGHT_RATIO = 1.65;

interface TextSpanProps extends TextProps {
  tone?: ColorName;
  weight?: FontWeight;
}

interface AppTextProps extends TextSpanProps {
  variant?: TextVariant;
  align?: TextStyle['textAlign'];
}

/** A run inside `AppText` that inherits whatever it does not set. */
export function TextSpan({ tone, weight, style, ...textProps }: TextSpanProps): ReactElement {
  const { colors, fonts } = useTheme();
  return (
    <Text
      style={[tone && { color: colors[tone] }, style, weight && { fontFamily: fonts[weight] }]}
      {...textProps}
    />
  );
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  align,
  style,
  ...spanProps
}: AppTextProps): ReactElement {
  const variantStyle = useTheme().typography[variant];
  const isUrdu = typeof spanProps.children === 'string' && isRightToLeft(spanProps.children);
  return (
    <TextSpan
      tone={tone}
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      style={[
        variantStyle,
        isUrdu && {
          writingDirection: 'rtl',
          textAlign: 'right',
          lineHeight: Math.round(variantStyle.fontSize * URDU_LINE_HEIGHT_RATIO),
        },
        align && { textAlign: align },
        style,
      ]}
      {...spanProps}
    />
  );
}
