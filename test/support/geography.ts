import { EARTH_RADIUS_KM, toRadians } from '../../domain/geo';

const { asin, atan2, cos, sin } = Math;

export const PAKISTAN_UTC_OFFSET_MINUTES = 300;

export function moveNorth({ lat, lng }, distanceKm) {
  return { lat: lat + ((distanceKm / EARTH_RADIUS_KM) * 180) / Math.PI, lng };
}

/** The point `distanceKm` along the great circle that leaves `origin` at `bearingDegrees`. */
export function movePosition(origin, distanceKm, bearingDegrees) {
  const lat = toRadians(origin.lat);
  const bearing = toRadians(bearingDegrees);
  const arc = distanceKm / EARTH_RADIUS_KM;
  const endLat = asin(sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing));
  const lngOffset = atan2(
    sin(bearing) * sin(arc),
    cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(bearing),
  );
  return {
    lat: endLat / toRadians(1),
    lng: ((origin.lng + lngOffset / toRadians(1) + 540) % 360) - 180,
  };
}
