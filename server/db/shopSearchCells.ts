import { MIN_CELL_LENGTH } from '../../domain/cells';

/** The geohashes from `start` up to, but not including, `end`. */
export interface GeohashRange {
  start: string;
  end: string;
}

// Sorts after every geohash character in the "C" collation.
const END_OF_CELL = '~';

function getAncestorCells(cell: string): string[] {
  const ancestors: string[] = [];
  for (let length = MIN_CELL_LENGTH; length < cell.length; length++) {
    ancestors.push(cell.slice(0, length));
  }
  return ancestors;
}

/** Removes repeated cells and those that lie inside another. */
export function getOutermostCells(cells: string[]): string[] {
  const uniqueCells = new Set(cells);
  return [...uniqueCells].filter(
    (cell) => !getAncestorCells(cell).some((ancestor) => uniqueCells.has(ancestor)),
  );
}

/** Disjoint ranges in the order of `cells`: each cell, less whatever earlier cells cover. */
export function getDisjointRanges(cells: string[]): GeohashRange[] {
  const ranges: GeohashRange[] = [];
  const earlierCells = new Set<string>();
  const earlierAncestors = new Set<string>();
  for (const cell of cells) {
    const ancestors = getAncestorCells(cell);
    if ([cell, ...ancestors].some((container) => earlierCells.has(container))) continue;

    const nestedCells = earlierAncestors.has(cell)
      ? getOutermostCells([...earlierCells].filter((earlier) => earlier.startsWith(cell))).sort()
      : [];
    let start = cell;
    for (const nestedCell of nestedCells) {
      ranges.push({ start, end: nestedCell });
      start = nestedCell + END_OF_CELL;
    }
    ranges.push({ start, end: cell + END_OF_CELL });

    earlierCells.add(cell);
    for (const ancestor of ancestors) earlierAncestors.add(ancestor);
  }
  return ranges;
}
