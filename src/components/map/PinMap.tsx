import { useMemo, type ReactElement } from 'react';
import type { Position } from '../../../domain/geo';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { Badge } from '../Badge';
import { describePosition } from './describePosition';
import { MapFrame } from './MapFrame';
import { PinMarker } from './PinMarker';

const ZOOM = 13.9;
const WALKING_RADIUS_KM = 0.5;

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  frame: { height: 208, borderRadius: radii.sm, pointerEvents: 'none' },
  caption: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    backgroundColor: colors.surface,
  },
}));

/** A still map of one position. Touches pass through it, so the page scrolls. */
export function PinMap({ position: { lat, lng } }: { position: Position }): ReactElement {
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const camera = useMemo(() => ({ center: { lat, lng }, zoom: ZOOM }), [lat, lng]);
  const description = describePosition(camera.center);
  return (
    <MapFrame accessible role="img" aria-label={`Map pin: ${description}`} style={styles.frame}>
      {(size) => (
        <>
          <MapView
            size={size}
            camera={camera}
            ring={{ center: camera.center, radiusKm: WALKING_RADIUS_KM }}
            markers={[{ key: 'pin', position: camera.center, view: <PinMarker /> }]}
          />
          <Badge label={description} style={styles.caption} />
        </>
      )}
    </MapFrame>
  );
}
