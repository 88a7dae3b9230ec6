import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, MAX_FONT_SCALE } from '../utils/theme';
import { AppText } from './AppText';
import type { Option } from './ChipGroup';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers only. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its labels. Required in a row, which growing segments would fill on a phone. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const createStyles = defineStyles(({ colors, spacing, radii, sizes }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.sunken,
  },
  target: { flexShrink: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  growing: { flexGrow: 1 },
  segment: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button - spacing.xs,
  },
  selected: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
}));

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  compact = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'ink' : 'inkSoft';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !compact && styles.growing]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={15} tone={tone} />}
              <AppText
                variant="small"
                weight={isSelected ? 'semibold' : 'medium'}
                tone={tone}
                align="center"
                maxFontSizeMultiplier={compact ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.default}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
