import type { MeasurementUnit } from '../../domain/measurements';

const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

export function formatDistance(distanceKm: number): string {
  const tenths = Math.round(distanceKm * 10);
  return tenths < 100 ? `${(tenths / 10).toFixed(1)} km` : `${Math.round(distanceKm)} km`;
}

/** `ratingAvg` arrives rounded, so this only pads it to one decimal. */
export function formatRating(ratingAvg: number): string {
  return ratingAvg.toFixed(1);
}

/** Inches show as a tape measure reads, "30½", when they are whole eighths. */
export function formatLengthValue(value: number, unit: MeasurementUnit): string {
  const glyph = unit === 'in' ? EIGHTH_GLYPHS[(value % 1) * 8] : undefined;
  return glyph === undefined ? String(Number(value.toFixed(2))) : `${Math.floor(value)}${glyph}`;
}

export function formatLength(value: number, unit: MeasurementUnit): string {
  return `${formatLengthValue(value, unit)} ${unit}`;
}

/** "1 review", "1,200 reviews". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
