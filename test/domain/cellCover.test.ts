import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { describe, expect, test } from 'vitest';
import {
  createSearchArea,
  getNearestFirstCover,
  getRankedCover,
  getUnfinishedCells,
  tightenCover,
} from '../../domain/cellCover';
import { CELL_PATTERN, getCellCenter, getCellDistanceKm } from '../../domain/cells';
import { encodeGeohash, getDistanceKm, SEARCH_RADII_KM } from '../../domain/geo';
import { movePosition } from '../support/geography';

const KARACHI = { lat: 24.8608, lng: 67.0104 };

// fc.double() would favour values near zero.
const createUniformArbitrary = (min, max) =>
  fc.integer({ min: 0, max: 1e8 }).map((step) => min + ((max - min) * step) / 1e8);
const fractions = createUniformArbitrary(0, 1);
const bearings = createUniformArbitrary(0, 360);
const radii = fc.constantFrom(...SEARCH_RADII_KM);
const positions = fc.record({
  lat: fc.oneof(
    createUniformArbitrary(-90, 90),
    createUniformArbitrary(89, 90),
    createUniformArbitrary(-90, -89),
  ),
  lng: fc.oneof(
    createUniformArbitrary(-180, 180),
    createUniformArbitrary(179.8, 180),
    createUniformArbitrary(-180, -179.8),
  ),
});

function getPointInCell(cell, northFraction, eastFraction) {
  const [south, west, north, east] = ngeohash.decode_bbox(cell);
  return { lat: south + (north - south) * northFraction, lng: west + (east - west) * eastFraction };
}

describe('getCellDistanceKm', () => {
  test('never exceeds the distance to a point of the cell', () => {
    const lengths = fc.integer({ min: 1, max: 7 });
    fc.assert(
      fc.property(
        positions,
        createUniformArbitrary(0, 30),
        bearings,
        lengths,
        (origin, km, bearing, length) => {
          const point = movePosition(origin, km, bearing);
          const cellDistanceKm = getCellDistanceKm(origin, encodeGeohash(point, length));
          expect(cellDistanceKm).toBeLessThanOrEqual(getDistanceKm(origin, point) + 1e-9);
        },
      ),
      { numRuns: 2000 },
    );
  });

  test('is the distance to the nearest corner of a diagonal cell', () => {
    const cell = encodeGeohash(movePosition(KARACHI, 10, 45), 6);
    const cornerDistanceKm = getDistanceKm(KARACHI, getPointInCell(cell, 0, 0));
    expect(getCellDistanceKm(KARACHI, cell)).toBeCloseTo(cornerDistanceKm, 9);
  });
});

test('the search area is the same for every origin in a 7-character cell', () => {
  const interior = createUniformArbitrary(0.01, 0.99);
  fc.assert(
    fc.property(positions, interior, interior, radii, (origin, north, east, radiusKm) => {
      const neighbor = getPointInCell(encodeGeohash(origin, 7), north, east);
      expect(createSearchArea(neighbor, radiusKm)).toEqual(createSearchArea(origin, radiusKm));
    }),
  );
});

test('the search area contains the circle around the true origin', () => {
  fc.assert(
    fc.property(positions, radii, (origin, radiusKm) => {
      const area = createSearchArea(origin, radiusKm);
      expect(getDistanceKm(area.center, origin) + radiusKm).toBeLessThan(area.radiusKm);
    }),
    { examples: [[{ lat: 0, lng: 0 }, 2]] },
  );
});

describe.each([
  ['getNearestFirstCover', getNearestFirstCover],
  ['getRankedCover', getRankedCover],
])('%s', (_name, getCover) => {
  test('contains every point of the circle in exactly one cell', () => {
    const shares = fc.oneof(fractions, fc.constant(1));
    fc.assert(
      fc.property(positions, radii, shares, bearings, (origin, radiusKm, share, bearing) => {
        const geohash = encodeGeohash(movePosition(origin, radiusKm * share, bearing));
        const cells = getCover(createSearchArea(origin, radiusKm));
        expect(cells.filter((cell) => geohash.startsWith(cell))).toHaveLength(1);
      }),
      { numRuns: 200 },
    );
  });

  test('has at most 512 cells of 3 to 7 characters anywhere on earth', () => {
    fc.assert(
      fc.property(positions, radii, (origin, radiusKm) => {
        const cells = getCover(createSearchArea(origin, radiusKm));
        expect(cells.length).toBeLessThanOrEqual(512);
        expect(cells.filter((cell) => !CELL_PATTERN.test(cell))).toEqual([]);
      }),
      { numRuns: 200, examples: [[{ lat: 90, lng: 0 }, 25]] },
    );
  });
});

describe('getUnfinishedCells', () => {
  const area = createSearchArea(getCellCenter('tkrtk'), 25);

  test('drops what has been read and splits the cell of the last shop', () => {
    const cells = getUnfinishedCells(area, ['tkrtk', 'tkrtm', 'tkrtq'], getCellCenter('tkrtmy'));
    expect(cells.toSorted()).toEqual(['tkrtmy', 'tkrtmz', 'tkrtq']);
  });

  test('starts with the cell of the last shop, though another is nearer', () => {
    const cells = getUnfinishedCells(area, ['tkrtq', 'tkrtk'], getCellCenter('tkrtqz'));
    expect(cells).toEqual(['tkrtqz', 'tkrtk']);
  });
});

test('tightenCover stays within 512 cells when shops surround the circle', () => {
  const area = createSearchArea(KARACHI, 25);
  const shops = Array.from({ length: 360 }, (_, bearing) => movePosition(KARACHI, 25.3, bearing));
  let cells = getRankedCover(area);
  for (let pageIndex = 0; pageIndex < 4; pageIndex++) cells = tightenCover(area, cells, shops);
  expect(cells.length).toBeGreaterThan(480);
  expect(cells.length).toBeLessThanOrEqual(512);
});
