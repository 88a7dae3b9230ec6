import type { Position } from '../../../domain/geo';
import { toScreenPoint, type Point, type Size, type Viewport } from './mapGeometry';
import type { NamedPosition } from './mapView';

// Text is not measured. These estimates are generous for 11-point text.
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 12;
const LABEL_HEIGHT = 26;
const MAX_LABEL_WIDTH = 160;
const MARKER_SIZE = { width: 38, height: 38 };
const VERTICAL_OFFSETS = [0, 33, -33];
const MAX_LABEL_COUNT = 9;

/** `x` and `y` are the centre. */
export type Box = Point & Size;

export interface MapLabel extends Box {
  text: string;
}

export function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function isInsideView(box: Box, size: Size): boolean {
  return (
    Math.abs(box.x - size.width / 2) <= (size.width - box.width) / 2 &&
    Math.abs(box.y - size.height / 2) <= (size.height - box.height) / 2
  );
}

export function createLabel(text: string, center: Point): MapLabel {
  const width = Math.min(MAX_LABEL_WIDTH, text.length * CHARACTER_WIDTH + LABEL_PADDING);
  return { text, ...center, width, height: LABEL_HEIGHT };
}

export function getMarkerBox(position: Position, viewport: Viewport): Box {
  return { ...toScreenPoint(position, viewport), ...MARKER_SIZE };
}

/** Puts each name at or near its position, in order, and skips those that would cover something. */
export function layOutLabels(
  areas: NamedPosition[],
  obstacles: Box[],
  viewport: Viewport,
): MapLabel[] {
  const labels: MapLabel[] = [];
  const isFree = (box: Box): boolean =>
    isInsideView(box, viewport.size) &&
    ![...obstacles, ...labels].some((other) => isOverlapping(box, other));

  for (const area of areas) {
    const { x, y } = toScreenPoint(area, viewport);
    const candidates = VERTICAL_OFFSETS.map((offset) =>
      createLabel(area.name, { x, y: y + offset }),
    );
    const label = candidates.find(isFree);
    if (label) labels.push(label);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}

/** "500 m" or "2 km", for the round distances of rings and the scale. */
export function formatRoundDistance(distanceKm: number): string {
  return distanceKm < 1 ? `${Math.round(distanceKm * 1000)} m` : `${distanceKm} km`;
}
