import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles, type Tone } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A square strip from edge to edge, for use under a header. */
  fullWidth?: boolean;
  action?: { label: string; onPress: () => void };
}

const createStyles = defineStyles(({ spacing, radii, sizes }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.gutter },
  rounded: { gap: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.md },
  fullWidth: { gap: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

export function Banner({
  message,
  title,
  tone = 'caution',
  icon = 'information-circle-outline',
  fullWidth = false,
  action,
}: BannerProps): ReactElement {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().colors[`${tone}Wash`];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, fullWidth ? styles.fullWidth : styles.rounded, { backgroundColor }]}
    >
      <Icon name={icon} size={title ? 22 : 18} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText weight="semibold" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" weight="medium" tone={tone}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="small" weight="bold" tone={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
