import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { defineStyles } from '../../utils/theme';
import { getScaleBar, type MapCamera } from './mapGeometry';
import { formatRoundDistance } from './mapLabels';

const MAX_WIDTH = 110;
const HEIGHT = 9;
const DIVISION_COUNT = 10;

const createStyles = defineStyles(({ colors, spacing, typography }) => ({
  scale: {
    position: 'absolute',
    left: spacing.xl,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  distance: { ...typography.tab, color: colors.inkSoft },
}));

/** The map's scale, drawn as a length of tape measure. */
export function PlainMapScale({ camera }: { camera: MapCamera }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { distanceKm, width } = getScaleBar(camera, MAX_WIDTH);
  const ticks = Array.from(
    { length: DIVISION_COUNT - 1 },
    (_, index) => `M${((index + 1) * width) / DIVISION_COUNT} 0v${index % 2 === 0 ? 3.5 : 5.5}`,
  );
  return (
    <View style={styles.scale}>
      <Svg width={width} height={HEIGHT}>
        <Rect
          x={0.5}
          y={0.5}
          width={width - 1}
          height={HEIGHT - 1}
          rx={2}
          fill={colors.cautionWash}
          stroke={colors.caution}
        />
        <Path d={ticks.join('')} stroke={colors.caution} />
      </Svg>
      <Text style={styles.distance}>{formatRoundDistance(distanceKm)}</Text>
    </View>
  );
}
