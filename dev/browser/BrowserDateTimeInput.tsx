import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../src/hooks/useTheme';
import type { DateTimeInputProps } from '../../src/services/dateTime/dateTimeInput';

/** The app draws the field. An invisible input over it supplies the browser's own picker. */
export function BrowserDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, minimumDate, onChange, renderField } = props;
  const { isDark } = useTheme();
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  return (
    <View>
      {renderField(() => input?.showPicker())}
      <input
        ref={setInput}
        type={mode}
        aria-label={label}
        tabIndex={-1}
        value={value ?? ''}
        min={minimumDate}
        required
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          pointerEvents: 'none',
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
