import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles, type Tone } from '../utils/theme';
import type { ToastType } from '../utils/toast';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ToastCardProps extends ToastConfigParams<unknown> {
  icon: IconName;
  tone: Tone;
}

const createStyles = defineStyles(({ colors, spacing, radii, shadows }) => ({
  frame: { maxWidth: '100%', paddingHorizontal: spacing.gutter },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
}));

function ToastCard({ icon, tone, text1, text2, isVisible, onPress }: ToastCardProps): ReactNode {
  const styles = useStyles(createStyles);
  // The library only moves a hidden toast off screen, where screen readers still reach it.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.frame}>
      <Touchable onPress={onPress} style={styles.card}>
        <IconTile icon={icon} tone={tone} size={32} shape="circle" />
        <View style={styles.text}>
          <AppText variant="small" weight="semibold" tone="onSolid">
            {text1}
          </AppText>
          {text2 ? (
            <AppText variant="caption" tone="onSolid" numberOfLines={2}>
              {text2}
            </AppText>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: (params) => <ToastCard {...params} icon="checkmark" tone="good" />,
  error: (params) => <ToastCard {...params} icon="alert" tone="critical" />,
  info: (params) => <ToastCard {...params} icon="notifications" tone="clay" />,
};

/** Draws the toasts of `showToast`. Mount it once, after the navigator and the sheets. */
export function ToastHost(): ReactElement {
  const { spacing } = useTheme();
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}
