import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';

interface PhotoCounterProps {
  index: number;
  count: number;
  style?: StyleProp<ViewStyle>;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));

export function PhotoCounter({ index, count, style }: PhotoCounterProps): ReactNode {
  const styles = useStyles(createStyles);
  if (count < 2) return null;
  return (
    <View style={[styles.pill, style]}>
      <AppText variant="footnote" weight="semibold">{`${index + 1} / ${count}`}</AppText>
    </View>
  );
}
