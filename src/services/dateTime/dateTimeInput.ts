import type { ReactElement } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  /** `YYYY-MM-DD`. */
  minimumDate?: string;
  onChange: (value: string) => void;
  /** Draws the field. Pressing it must call `openPicker`. */
  renderField: (openPicker: () => void) => ReactElement;
}
