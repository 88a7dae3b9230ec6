import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { countCodePoints } from '../../domain/text';
import { useStyles } from '../hooks/useStyles';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field } from './Field';
import { createInputStyles } from './inputStyles';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'maxLength'> {
  label: string;
  /** Shows a counter in code points. Longer text is kept, for the form's schema to refuse. */
  maxLength?: number;
  hint?: string;
  error?: string;
  prefix?: string;
  suffix?: string;
  style?: StyleProp<ViewStyle>;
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
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxLength === undefined ? undefined : `${countCodePoints(value)} / ${maxLength}`;
  return (
    <Field label={label} counter={counter} hint={hint} error={error} style={style}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {prefix ? <AppText tone="inkFaint">{prefix}</AppText> : null}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {suffix ? <AppText tone="inkFaint">{suffix}</AppText> : null}
      </View>
    </Field>
  );
}
