import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles, type ColorName } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger' | 'dangerSecondary';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'brand', foreground: 'onSolid' },
  secondary: { background: 'brandWash', foreground: 'brand' },
  plain: { foreground: 'brand' },
  danger: { background: 'critical', foreground: 'onSolid' },
  dangerSecondary: { background: 'criticalWash', foreground: 'critical' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const createStyles = defineStyles(({ spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  busy = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <Spinner aria-hidden tone={foreground} />}
      {!busy && icon && <Icon name={icon} size={18} tone={foreground} />}
      <AppText
        variant={compact ? 'small' : 'body'}
        weight="semibold"
        tone={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
