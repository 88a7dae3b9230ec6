import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { toWorldPoint, type Viewport } from './mapGeometry';
import type { ScreenRing } from './mapRings';

const MIN_GRID_SPACING = 36;
const CROSS_SIZE = 7;
const DOT_SIZE = 1.5;
/** Dashing takes time in proportion to the whole circumference, visible or not. */
const MAX_DASHED_RADIUS = 3000;

interface PlainMapBackgroundProps {
  viewport: Viewport;
  rings: ScreenRing[];
}

interface GridMarksProps {
  viewport: Viewport;
  markSize: number;
  /** Shifts the marks by this fraction of the grid spacing. */
  phase: number;
}

/** Dashed grid lines whose dashes meet, which leaves a cross at each intersection. */
function GridMarks({ viewport: { camera, size }, markSize, phase }: GridMarksProps): ReactElement {
  const { colors } = useTheme();
  const spacing = MIN_GRID_SPACING * 2 ** (camera.zoom % 1);
  const center = toWorldPoint(camera.center, camera.zoom);
  const left = ((size.width / 2 - center.x) % spacing) - phase * spacing;
  const top = ((size.height / 2 - center.y) % spacing) - phase * spacing;

  let path = '';
  for (let x = left; x < size.width; x += spacing)
    path += `M${x} ${top - markSize / 2}V${size.height}`;
  for (let y = top; y < size.height; y += spacing)
    path += `M${left - markSize / 2} ${y}H${size.width}`;
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.outline}
      strokeOpacity={0.35}
      strokeDasharray={[markSize, spacing - markSize]}
    />
  );
}

/** A tailor's dot-and-cross pattern paper, with the distance rings in running stitch. */
export function PlainMapBackground({ viewport, rings }: PlainMapBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg {...viewport.size}>
      {rings.map(({ center, radius, label }, index) => (
        <Circle
          key={label.text}
          cx={center.x}
          cy={center.y}
          r={radius}
          strokeLinecap="round"
          strokeDasharray={radius <= MAX_DASHED_RADIUS ? [6, 6] : undefined}
          {...(index === 0
            ? { fill: colors.surface, fillOpacity: 0.8, stroke: colors.clay, strokeWidth: 2 }
            : { fill: colors.clay, fillOpacity: 0.035, stroke: colors.outline, strokeWidth: 1 })}
        />
      ))}
      <GridMarks viewport={viewport} markSize={CROSS_SIZE} phase={0} />
      <GridMarks viewport={viewport} markSize={DOT_SIZE} phase={0.5} />
    </Svg>
  );
}
