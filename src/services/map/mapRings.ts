import { getPointsPerKm, toScreenPoint, type Point, type Viewport } from './mapGeometry';
import { createLabel, formatRoundDistance, type MapLabel } from './mapLabels';
import type { MapRing } from './mapView';

const INNER_DISTANCES_KM = [10, 5, 2, 1, 0.5, 0.2, 0.1];
const MIN_INNER_RADIUS = 40;

export interface ScreenRing {
  center: Point;
  radius: number;
  label: MapLabel;
}

/** `ring` itself, then the round distances inside it that are large enough to read. */
export function getScreenRings(ring: MapRing, viewport: Viewport): ScreenRing[] {
  const center = toScreenPoint(ring.center, viewport);
  const pointsPerKm = getPointsPerKm({ center: ring.center, zoom: viewport.camera.zoom });
  const innerDistancesKm = INNER_DISTANCES_KM.filter(
    (distanceKm) => distanceKm < ring.radiusKm && distanceKm * pointsPerKm >= MIN_INNER_RADIUS,
  );
  return [ring.radiusKm, ...innerDistancesKm].map((distanceKm) => {
    const radius = distanceKm * pointsPerKm;
    const label = createLabel(formatRoundDistance(distanceKm), {
      x: center.x,
      y: center.y - radius,
    });
    return { center, radius, label };
  });
}
