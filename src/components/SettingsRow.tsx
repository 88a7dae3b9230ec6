import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles, type Tone } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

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
  disabled?: boolean;
}

const createStyles = defineStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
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

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...labelProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors, spacing } = useTheme();
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={spacing.md}
        trackColor={{ false: colors.outline, true: colors.brand }}
        thumbColor={colors.surface}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
