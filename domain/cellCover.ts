import {
  getCellCenter,
  getCellDistanceKm,
  getChildCells,
  MAX_CELL_LENGTH,
  MIN_CELL_LENGTH,
} from './cells';
import { encodeGeohash, getDistanceKm, type Position } from './geo';
import { LIMITS } from './limits';

/** The circle that covers are computed from. The server may learn all of it. */
interface SearchArea {
  center: Position;
  radiusKm: number;
}

// Half the diagonal of a 7-character cell at the equator, where cells are largest.
const ORIGIN_PADDING_KM = 0.11;

/** By cell length: a cell at most this far from the center is replaced by its children. */
const SPLIT_DISTANCE_KM = new Map([
  [3, Infinity],
  [4, 5],
  [5, 1.5],
  [6, 0.6],
]);

// The server reads a page of index entries from every cell of a ranked search.
const RANKED_CELL_COUNT = 48;

/** The same for every `origin` in one 7-character cell, and contains the circle of each. */
export function createSearchArea(origin: Position, radiusKm: number): SearchArea {
  return {
    center: getCellCenter(encodeGeohash(origin, MAX_CELL_LENGTH)),
    radiusKm: radiusKm + ORIGIN_PADDING_KM,
  };
}

function getChildCellsInArea(area: SearchArea, cell: string): string[] {
  return getChildCells(cell).filter(
    (child) => getCellDistanceKm(area.center, child) <= area.radiusKm,
  );
}

/** Skips any split that would exceed the server's limit on cell count or cell length. */
function splitCells(
  area: SearchArea,
  cells: string[],
  shouldSplit: (cell: string) => boolean,
): string[] {
  const result: string[] = [];
  cells.forEach((cell, index) => {
    const isSplit = cell.length < MAX_CELL_LENGTH && shouldSplit(cell);
    const parts = isSplit ? getChildCellsInArea(area, cell) : [cell];
    const remainingCount = cells.length - index - 1;
    if (result.length + parts.length + remainingCount > LIMITS.searchCellCount) result.push(cell);
    else result.push(...parts);
  });
  return result;
}

function getCoarsestCover(area: SearchArea): string[] {
  let cells = [''];
  for (let length = 0; length < MIN_CELL_LENGTH; length++) {
    cells = cells.flatMap((cell) => getChildCellsInArea(area, cell));
  }
  return cells;
}

function sortByNearestEdge(area: SearchArea, cells: string[]): string[] {
  return cells
    .map((cell) => ({ cell, distanceKm: getCellDistanceKm(area.center, cell) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ cell }) => cell);
}

/** Disjoint cells that cover `area`, nearest first: fine near the center and coarse far out. */
export function getNearestFirstCover(area: SearchArea): string[] {
  let cells = getCoarsestCover(area);
  for (const [length, distanceKm] of SPLIT_DISTANCE_KM) {
    cells = splitCells(
      area,
      cells,
      (cell) => cell.length === length && getCellDistanceKm(area.center, cell) <= distanceKm,
    );
  }
  return sortByNearestEdge(area, cells);
}

/**
 * What is left of a nearest-first cover after a page that ended at `lastShop`. The cell that
 * contains it is split, so that a dense one need not be read to its end.
 */
export function getUnfinishedCells(
  area: SearchArea,
  cells: string[],
  lastShop: Position,
): string[] {
  const lastGeohash = encodeGeohash(lastShop);
  const containsLastShop = (cell: string): boolean => lastGeohash.startsWith(cell);
  const remaining = cells.slice(cells.findIndex(containsLastShop));
  const [currentCell = ''] = remaining;
  // Within a cell, shops come in geohash order.
  const isUnread = (cell: string): boolean => !cell.startsWith(currentCell) || cell > lastGeohash;
  const refined = splitCells(area, remaining, containsLastShop);
  return [
    ...refined.filter(containsLastShop),
    ...sortByNearestEdge(area, refined.filter(isUnread)),
  ];
}

/** A few cells of one length that cover `area`, for a search that ranks across all of them. */
export function getRankedCover(area: SearchArea): string[] {
  let cells = getCoarsestCover(area);
  for (let length = MIN_CELL_LENGTH; length < MAX_CELL_LENGTH; length++) {
    const children: string[] = [];
    for (const cell of cells) {
      children.push(...getChildCellsInArea(area, cell));
      if (children.length > RANKED_CELL_COUNT) return cells;
    }
    cells = children;
  }
  return cells;
}

/** If most of `shops` lie outside `area`, splits their cells so that the next page wastes less. */
export function tightenCover(area: SearchArea, cells: string[], shops: Position[]): string[] {
  const outsideShops = shops.filter((shop) => getDistanceKm(area.center, shop) > area.radiusKm);
  if (outsideShops.length < shops.length / 2) return cells;
  const geohashes = outsideShops.map((shop) => encodeGeohash(shop));
  return splitCells(area, cells, (cell) => geohashes.some((geohash) => geohash.startsWith(cell)));
}
