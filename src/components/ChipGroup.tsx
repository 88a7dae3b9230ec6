import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface GroupProps<Value> {
  /** Read by screen readers only; wrap the group in `Field` for a visible label. */
  label: string;
  options: readonly Option<Value>[];
}

interface ChipGroupProps<Value> extends GroupProps<Value> {
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
  /** Extra chips after the options. */
  children?: ReactNode;
}

interface MultiChipGroupProps<Value> extends GroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
}));

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </View>
  );
}

export function MultiChipGroup<Value>({
  label,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>): ReactElement {
  const styles = useStyles(createStyles);

  // The result keeps the order of `options`, so toggling twice restores the same array.
  function toggleValue(toggled: Value): void {
    const allValues = options.map((option) => option.value);
    onChange(
      allValues.filter((value) =>
        value === toggled ? !values.includes(value) : values.includes(value),
      ),
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}
