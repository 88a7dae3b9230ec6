import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const styles = StyleSheet.create({ pin: { pointerEvents: 'none' } });

/** The lower half is empty, so that the tip of the pin is the centre of the view. */
export function PinMarker(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden collapsable={false} style={styles.pin}>
      <Svg width={40} height={92}>
        <Ellipse cx={20} cy={46} rx={8} ry={3} fill={colors.scrim} opacity={0.4} />
        <Path d="M20 46C14 37 3 29 3 19a17 17 0 0 1 34 0c0 10-11 18-17 27z" fill={colors.clay} />
        <Circle
          cx={20}
          cy={19}
          r={12}
          fill="none"
          stroke={colors.onSolid}
          strokeWidth={1.25}
          strokeDasharray={[3.5, 2.78]}
        />
        <Circle cx={20} cy={19} r={5.5} fill={colors.onSolid} />
      </Svg>
    </View>
  );
}
