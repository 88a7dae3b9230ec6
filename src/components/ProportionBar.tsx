import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles, type ColorName } from '../utils/theme';

const BAR_HEIGHT = 6;

interface ProportionBarProps {
  count: number;
  total: number;
  tone: ColorName;
  style?: StyleProp<ViewStyle>;
}

const createStyles = defineStyles(({ colors, radii }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.sunken },
  // The minimum width keeps one in a thousand distinct from none.
  fill: { height: '100%', minWidth: BAR_HEIGHT, borderRadius: radii.pill },
}));

/** Decorative: the surrounding control or text states the count. */
export function ProportionBar({ count, total, tone, style }: ProportionBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().colors[tone];
  return (
    <View aria-hidden style={[styles.track, style]}>
      {count > 0 && (
        <View style={[styles.fill, { width: `${(100 * count) / total}%`, backgroundColor }]} />
      )}
    </View>
  );
}
