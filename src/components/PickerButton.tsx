import type { ReactElement } from 'react';
import { useStyles } from '../hooks/useStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createInputStyles } from './inputStyles';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  /** Read by screen readers before the value. */
  label: string;
  value: string | null;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  isInvalid?: boolean;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder = 'Choose',
  icon,
  onPress,
  isInvalid,
}: PickerButtonProps): ReactElement {
  const styles = useStyles(createInputStyles);
  const text = value ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      <Icon name={icon} size={18} tone="inkSoft" />
      <AppText tone={value === null ? 'inkFaint' : 'ink'} style={styles.value}>
        {text}
      </AppText>
    </Touchable>
  );
}
