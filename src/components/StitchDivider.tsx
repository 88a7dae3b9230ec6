import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../utils/theme';

const THICKNESS = 1.5;

interface StitchDividerProps {
  /** A vertical stitch grows to fill its parent column. */
  vertical?: boolean;
  tone?: ColorName;
}

/** The running stitch. It is an SVG line because iOS cannot dash a single border. */
export function StitchDivider({
  vertical = false,
  tone = 'hairline',
}: StitchDividerProps): ReactElement {
  const { colors } = useTheme();
  const endpoints = vertical
    ? { x1: '50%', y1: 0, x2: '50%', y2: '100%' }
    : { x1: 0, y1: '50%', x2: '100%', y2: '50%' };
  return (
    <View aria-hidden style={vertical ? { width: THICKNESS, flexGrow: 1 } : { height: THICKNESS }}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line {...endpoints} stroke={colors[tone]} strokeWidth={THICKNESS} strokeDasharray="5 4" />
      </Svg>
    </View>
  );
}
