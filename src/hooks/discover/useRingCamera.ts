import { useMemo, useState } from 'react';
import { fitCamera, type MapCamera, type Size } from '../../services/map/mapGeometry';
import type { MapRing } from '../../services/map/mapView';

interface RingCamera {
  camera: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  resetCamera: () => void;
}

/** Fits `fitRadiusKm` around the centre of `ring` until the user moves the map. */
export function useRingCamera(ring: MapRing, fitRadiusKm: number, size: Size): RingCamera {
  const { center, radiusKm } = ring;
  const fittedCamera = useMemo(
    () => fitCamera(center, fitRadiusKm, size),
    [center, fitRadiusKm, size],
  );
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [previousRing, setPreviousRing] = useState(ring);

  const isResized = radiusKm !== previousRing.radiusKm;
  if (isResized || center !== previousRing.center) {
    setPreviousRing(ring);
    // A ring that moved to where the map already points keeps the user's zoom.
    if (isResized || center !== movedCamera?.center) setMovedCamera(null);
  }

  return {
    camera: movedCamera ?? fittedCamera,
    moveCamera: setMovedCamera,
    resetCamera: () => setMovedCamera(null),
  };
}
