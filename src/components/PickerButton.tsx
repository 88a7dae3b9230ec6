import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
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
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder = 'Choose',
  icon,
  onPress,
  style,
}: PickerButtonProps): ReactElement {
  const styles = useStyles(createInputStyles);
  const text = value ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[styles.box, style]}
    >
      <Icon name={icon} size={18} tone="inkSoft" />
      <AppText tone={value === null ? 'inkFaint' : 'ink'} style={styles.value}>
        {text}
      </AppText>
    </Touchable>
  );
}
