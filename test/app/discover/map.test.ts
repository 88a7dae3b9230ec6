import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDistanceKm, SEARCH_RADII_KM } from '../../../domain/geo';
import { getShopAreas } from '../../../src/components/discover/shopAreas';
import { findClusters } from '../../../src/components/discover/shopClusters';
import {
  fitCamera,
  getPositionAt,
  getScaleBar,
  MIN_ZOOM,
  panCamera,
  toScreenPoint,
  zoomCamera,
} from '../../../src/services/map/mapGeometry';
import { getMarkerBox, layOutLabels } from '../../../src/services/map/mapLabels';
import { getScreenRings } from '../../../src/services/map/mapRings';

const size = { width: 360, height: 480 };
const CENTER = { lat: 31.5, lng: 74.3 };
const CITY_VIEWPORT = { camera: fitCamera(CENTER, 10, size), size };

const createDoubleArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const positions = fc.record({
  lat: createDoubleArbitrary(-60, 60),
  lng: createDoubleArbitrary(-170, 170),
});
const cameras = fc.record({ center: positions, zoom: createDoubleArbitrary(10, 19) });
const offsets = fc.record({
  x: fc.integer({ min: -180, max: 180 }),
  y: fc.integer({ min: -240, max: 240 }),
});
const cityShops = fc.array(
  fc.record({ lat: createDoubleArbitrary(31.45, 31.55), lng: createDoubleArbitrary(74.25, 74.35) }),
  { maxLength: 60, size: 'max' },
);

function expectScreenOffset(position, camera, expected) {
  const { x, y } = toScreenPoint(position, { camera, size });
  expect(x - size.width / 2).toBeCloseTo(expected.x, 2);
  expect(y - size.height / 2).toBeCloseTo(expected.y, 2);
}

test('north is up and east is to the right', () => {
  const { x, y } = toScreenPoint({ lat: 31.55, lng: 74.35 }, CITY_VIEWPORT);
  expect(x).toBeGreaterThan(size.width / 2);
  expect(y).toBeLessThan(size.height / 2);
});

test('a pan moves the map by the translation', () => {
  fc.assert(
    fc.property(cameras, offsets, (camera, translation) => {
      expectScreenOffset(camera.center, panCamera(camera, translation), translation);
    }),
  );
});

test('a pan stops at the edge of the world', () => {
  const camera = panCamera({ center: CENTER, zoom: MIN_ZOOM }, { x: -9000, y: 9000 });
  expect(camera.center).toEqual({ lat: 85, lng: 180 });
});

test('a zoom keeps the focal position where it is drawn', () => {
  fc.assert(
    fc.property(
      cameras,
      offsets,
      createDoubleArbitrary(-3, 3),
      (camera, focalOffset, zoomChange) => {
        expectScreenOffset(
          getPositionAt(camera, focalOffset),
          zoomCamera(camera, zoomChange, focalOffset),
          focalOffset,
        );
      },
    ),
  );
});

test('the scale bar fits its space and agrees with the haversine distance', () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const { distanceKm, width } = getScaleBar(camera, 110);
      const measuredKm = getDistanceKm(camera.center, getPositionAt(camera, { x: width, y: 0 }));
      expect(width).toBeLessThanOrEqual(110);
      expect(measuredKm / distanceKm).toBeCloseTo(1, 3);
    }),
  );
});

test('a fitted camera draws the radius ring just inside the view', () => {
  fc.assert(
    fc.property(positions, fc.constantFrom(...SEARCH_RADII_KM), (center, radiusKm) => {
      const [ring] = getScreenRings(
        { center, radiusKm },
        { camera: fitCamera(center, radiusKm, size), size },
      );
      expect(2 * ring.radius).toBeGreaterThan(0.8 * size.width);
      expect(2 * ring.radius).toBeLessThan(size.width);
    }),
  );
});

test('every shop in view is in exactly one cluster', () => {
  fc.assert(
    fc.property(cityShops, (shops) => {
      const clustered = findClusters(shops, CITY_VIEWPORT).flatMap((cluster) => cluster.shops);
      expect(clustered).toHaveLength(shops.length);
      expect(new Set(clustered).size).toBe(shops.length);
    }),
  );
});

test('shops one touch target apart have their own markers at any zoom', () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const shops = [camera.center, getPositionAt(camera, { x: 44, y: 0 })];
      expect(findClusters(shops, { camera, size })).toHaveLength(2);
    }),
  );
});

test('the expanded camera of a cluster separates its shops', () => {
  const shops = [CENTER, { ...CENTER, lat: 31.501 }];
  const [{ expandedCamera }] = findClusters(shops, CITY_VIEWPORT);
  expect(findClusters(shops, { camera: expandedCamera, size })).toHaveLength(2);
});

test('shops at one position form a cluster that cannot expand', () => {
  const clusters = findClusters([CENTER, CENTER], CITY_VIEWPORT);
  expect(clusters).toMatchObject([{ shops: [CENTER, CENTER], expandedCamera: null }]);
});

test('spellings of one area share a name, which a misplaced pin does not move', () => {
  const areas = getShopAreas([
    { areaLabel: 'Ichhra', lat: 31.53, lng: 74.32 },
    { areaLabel: 'Liberty Market, Lahore', ...CENTER },
    { areaLabel: 'liberty  market', ...CENTER },
    { areaLabel: 'Liberty Market', lat: 31.9, lng: 74.9 },
  ]);
  expect(areas).toEqual([
    { name: 'Liberty Market', ...CENTER },
    { name: 'Ichhra', lat: 31.53, lng: 74.32 },
  ]);
});

test.each([
  ['Shop 3, Liberty Market', 'Liberty Market'],
  ['Shop 14, Basement, Ichhra, lahore,', 'Ichhra'],
  ['انارکلی بازار، لاہور', 'انارکلی بازار'],
  ['Lahore', 'Lahore'],
])('the area "%s" is drawn as "%s"', (areaLabel, expected) => {
  expect(getShopAreas([{ areaLabel, ...CENTER }])).toMatchObject([{ name: expected }]);
});

test('names move below and above a marker, and a name with no room is skipped', () => {
  const areas = ['Gulberg', 'Ichhra', 'Anarkali'].map((name) => ({ name, ...CENTER }));
  const marker = getMarkerBox(CENTER, CITY_VIEWPORT);
  const labels = layOutLabels(areas, [marker], CITY_VIEWPORT);
  expect(labels.map(({ text, y }) => [text, Math.sign(y - marker.y)])).toEqual([
    ['Gulberg', 1],
    ['Ichhra', -1],
  ]);
});
