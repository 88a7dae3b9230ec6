import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { isRightToLeft } from '../utils/textDirection';
import { MAX_FONT_SCALE } from '../utils/theme';
import { createInputStyles } from './inputStyles';

export interface AppTextInputProps extends TextInputProps {
  value: string;
  ref?: Ref<TextInput>;
}

/** A themed input that follows the direction of `value`. Its parent draws the box. */
export function AppTextInput({ value, style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles(createInputStyles);
  const { colors } = useTheme();
  return (
    <TextInput
      value={value}
      placeholderTextColor={colors.inkFaint}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      style={[styles.input, style, isRightToLeft(value) && styles.rightToLeft]}
      {...inputProps}
    />
  );
}
