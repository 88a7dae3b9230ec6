import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createInputStyles } from './inputStyles';

interface SearchFieldProps {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  style,
}: SearchFieldProps): ReactElement {
  const styles = useStyles(createInputStyles);
  const { spacing } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, style]}>
      <Icon name="search" size={18} tone="inkSoft" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          tone="inkFaint"
          onPress={() => onChangeText('')}
          style={{ marginRight: -spacing.md }}
        />
      )}
    </View>
  );
}
