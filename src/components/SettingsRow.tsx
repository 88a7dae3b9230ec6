import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, type Tone } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 } as const;

interface RowLabelProps {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
}

interface SettingsRowProps extends RowLabelProps {
  onPress: () => void;
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

const createStyles = defineStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  track: {
    padding: spacing.xs,
    paddingRight: spacing.xs + THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.good },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));

function RowLabel({ label, hint, icon, tone }: RowLabelProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText weight="medium" tone={tone === 'critical' ? 'critical' : 'ink'} align="left">
          {label}
        </AppText>
        {hint ? (
          <AppText variant="caption" tone="inkFaint" align="left">
            {hint}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export function SettingsRow({ onPress, ...labelProps }: SettingsRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowLabel {...labelProps} />
      <Icon name="chevron-forward" size={18} tone="inkFaint" />
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            THUMB_TRANSITION,
            { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] },
          ]}
        />
      </View>
    </Touchable>
  );
}
