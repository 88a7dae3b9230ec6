import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles, MAX_FONT_SCALE, type Tone } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  count: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.clay,
  },
}));

export function Badge({ label, tone = 'brand', icon, style }: BadgeProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Wash`] }, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="footnote" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

export function VerifiedBadge(): ReactElement {
  return <Badge label="Verified" tone="good" icon="checkmark-circle" />;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles(createStyles);
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <AppText
        variant="tab"
        weight="bold"
        tone="onSolid"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
