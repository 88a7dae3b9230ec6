import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { countCodePoints } from '../../domain/text';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { isRightToLeft } from '../utils/textDirection';
import { MAX_FONT_SCALE } from '../utils/theme';
import { AppText } from './AppText';
import { Field } from './Field';
import { createInputStyles } from './inputStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Shows a counter in code points. Longer text is kept, for the form's schema to refuse. */
  maxLength?: number;
  hint?: string;
  error?: string;
  prefix?: string;
  suffix?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  maxLength,
  hint,
  error,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles(createInputStyles);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxLength === undefined ? undefined : `${countCodePoints(value)} / ${maxLength}`;
  return (
    <Field label={label} counter={counter} hint={hint} error={error} style={style}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {prefix ? <AppText tone="inkFaint">{prefix}</AppText> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          placeholderTextColor={colors.inkFaint}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={MAX_FONT_SCALE.default}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isRightToLeft(value) && styles.rightToLeft,
          ]}
          {...inputProps}
        />
        {suffix ? <AppText tone="inkFaint">{suffix}</AppText> : null}
      </View>
    </Field>
  );
}
