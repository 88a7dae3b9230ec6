import { EARTH_RADIUS_KM, toRadians, type Position } from '../../../domain/geo';

/** The width of the Web Mercator world at zoom 0, in points. Each zoom level doubles it. */
export const WORLD_SIZE = 256;
export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;

const MAX_LATITUDE = 85;
const FIT_PADDING = 16;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface Viewport {
  camera: MapCamera;
  size: Size;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function toWorldPoint({ lat, lng }: Position, zoom: number): Point {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    x: worldSize * (lng / 360 + 0.5),
    y: worldSize * (0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)),
  };
}

/** The position that is drawn at `offset` from the centre of the view. */
export function getPositionAt({ center, zoom }: MapCamera, offset: Point): Position {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const { x, y } = toWorldPoint(center, zoom);
  const latRadians = Math.atan(Math.sinh(2 * Math.PI * (0.5 - (y + offset.y) / worldSize)));
  return {
    lat: clampValue((latRadians * 180) / Math.PI, -MAX_LATITUDE, MAX_LATITUDE),
    lng: clampValue(360 * ((x + offset.x) / worldSize - 0.5), -180, 180),
  };
}

/** Where `position` is drawn, measured from the top left corner of the view. */
export function toScreenPoint(position: Position, { camera, size }: Viewport): Point {
  const point = toWorldPoint(position, camera.zoom);
  const center = toWorldPoint(camera.center, camera.zoom);
  return { x: point.x - center.x + size.width / 2, y: point.y - center.y + size.height / 2 };
}

export function getBounds(
  { camera, size }: Viewport,
  margin = 0,
): { southWest: Position; northEast: Position } {
  const x = size.width / 2 + margin;
  const y = size.height / 2 + margin;
  return {
    southWest: getPositionAt(camera, { x: -x, y }),
    northEast: getPositionAt(camera, { x, y: -y }),
  };
}

export function getPointsPerKm({ center, zoom }: MapCamera): number {
  const parallelKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(center.lat));
  return (WORLD_SIZE * 2 ** zoom) / parallelKm;
}

/** The camera that shows the whole circle of `radiusKm` around `center`. */
export function fitCamera(center: Position, radiusKm: number, size: Size): MapCamera {
  const screenRadius = Math.max(1, Math.min(size.width, size.height) / 2 - FIT_PADDING);
  const zoom = Math.log2(screenRadius / radiusKm / getPointsPerKm({ center, zoom: 0 }));
  return { center, zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM) };
}

export function panCamera(camera: MapCamera, translation: Point): MapCamera {
  return { ...camera, center: getPositionAt(camera, { x: -translation.x, y: -translation.y }) };
}

/** The position at `focalOffset` from the centre of the view stays where it is drawn. */
export function zoomCamera(
  camera: MapCamera,
  zoomChange: number,
  focalOffset: Point = { x: 0, y: 0 },
): MapCamera {
  const zoom = clampValue(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  return panCamera({ center: getPositionAt(camera, focalOffset), zoom }, focalOffset);
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits in `maxWidth` points. */
export function getScaleBar(
  camera: MapCamera,
  maxWidth: number,
): { distanceKm: number; width: number } {
  const pointsPerKm = getPointsPerKm(camera);
  const maxKm = maxWidth / pointsPerKm;
  const magnitude = 10 ** Math.floor(Math.log10(maxKm));
  const distanceKm = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxKm) ?? 1);
  return { distanceKm, width: distanceKm * pointsPerKm };
}
