import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, type ColorName } from '../utils/theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DISC_SIZE = 40;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain' | 'outlined' | 'solid';
  tone?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const createStyles = defineStyles(({ colors, radii, shadows, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  solid: { width: '100%', height: '100%', backgroundColor: colors.brand },
  outlined: {
    width: '100%',
    height: '100%',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  tone = variant === 'solid' ? 'onSolid' : 'ink',
  badgeCount = 0,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.disc, styles[variant]]}>
        <Icon name={icon} size={variant === 'plain' ? 22 : 20} tone={tone} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}
