import ngeohash from 'ngeohash';
import { getDistanceKm, toRadians, type Position } from './geo';

const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const GEOHASH_CHARACTERS = [...GEOHASH_ALPHABET];

export const MIN_CELL_LENGTH = 3;
export const MAX_CELL_LENGTH = 7;
export const CELL_PATTERN = new RegExp(
  `^[${GEOHASH_ALPHABET}]{${MIN_CELL_LENGTH},${MAX_CELL_LENGTH}}$`,
);

export function getChildCells(cell: string): string[] {
  return GEOHASH_CHARACTERS.map((character) => cell + character);
}

export function getCellCenter(cell: string): Position {
  const { latitude, longitude } = ngeohash.decode(cell);
  return { lat: latitude, lng: longitude };
}

/** Great-circle distance from `position` to the nearest point of `cell`; 0 inside it. */
export function getCellDistanceKm(position: Position, cell: string): number {
  const [south, west, north, east] = ngeohash.decode_bbox(cell);
  const centerOffset = Math.abs(position.lng - (west + east) / 2);
  const lngOffset = Math.max(0, Math.min(centerOffset, 360 - centerOffset) - (east - west) / 2);
  // Meridians converge, so the nearest point of one lies poleward of position.lat.
  const lat = toRadians(position.lat);
  const nearestLat =
    Math.atan2(Math.sin(lat), Math.cos(lat) * Math.cos(toRadians(lngOffset))) / toRadians(1);
  return getDistanceKm(position, {
    lat: Math.min(north, Math.max(south, nearestLat)),
    lng: position.lng + lngOffset,
  });
}
