import { toRadians, type Position } from '../../../domain/geo';
import { findNearestCity } from '../../utils/cities';
import { formatDistance } from '../../utils/formatNumber';

const CITY_CENTER_RADIUS_KM = 0.1;
const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** "3.2 km south-west of central Lahore", from the nearest bundled city. */
export function describePosition(position: Position): string {
  const { city, distanceKm } = findNearestCity(position);
  if (distanceKm < CITY_CENTER_RADIUS_KM) return `Central ${city.name}`;
  const eastward = (position.lng - city.lng) * Math.cos(toRadians(city.lat));
  const bearingTurns = Math.atan2(eastward, position.lat - city.lat) / (2 * Math.PI);
  const direction = DIRECTIONS.at(Math.round(bearingTurns * DIRECTIONS.length));
  return `${formatDistance(distanceKm)} ${direction} of central ${city.name}`;
}
