import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { beforeAll, expect, test } from 'vitest';
import { encodeGeohash, getDistanceKm, SEARCH_RADII_KM } from '../../domain/geo';
import { createWeeklyHours } from '../../domain/hours';
import { searchNearest } from '../../src/services/search/nearestSearch';
import { searchTopRated, searchTrending } from '../../src/services/search/rankedSearch';
import { movePosition } from '../support/geography';
import { createSearchClient, loadAllPages } from '../support/searchClient';
import { compareIds, getIds, insertShops, rankByBruteForce } from '../support/searchShops';
import { setUpTestServer } from '../support/setUpTestServer';

const SHOP_COUNT = 900;
const TEST_CATEGORIES = ['bridal_formal', 'kids_uniforms'];
const ALWAYS_OPEN = createWeeklyHours({ open: '00:00', close: '00:00' });
const SITES = [
  // Four 3-character cells meet here, in Islamabad.
  { lat: 33.75, lng: 73.125 },
  { lat: 24.8608, lng: 67.0104 },
  // On the antimeridian, and far enough north for narrow cells.
  { lat: 68.9, lng: 180 },
];

function snapToCellCorner(position, cellLength) {
  const [lat, lng] = ngeohash.decode_bbox(encodeGeohash(position, cellLength));
  return { lat, lng };
}

// Dense at each site and sparse 35 km out.
const scatteredPositions = fc
  .tuple(fc.constantFrom(...SITES), fc.nat(1e6), fc.nat(359))
  .map(([site, step, bearing]) => movePosition(site, 35 * (step / 1e6) ** 2, bearing));
const borderPositions = fc
  .tuple(scatteredPositions, fc.integer({ min: 5, max: 7 }))
  .map(([position, cellLength]) => snapToCellCorner(position, cellLength));
const positions = fc.noBias(fc.oneof(scatteredPositions, borderPositions));

const shopOverrides = fc
  .record({
    id: fc.noBias(fc.uuid()),
    position: positions,
    name: fc.constantFrom('Noor Tailors', 'Gul Boutique'),
    verification: fc.constantFrom('verified', 'verified', 'verified', 'revoked'),
    categories: fc.subarray(TEST_CATEGORIES, { minLength: 1 }),
    hours: fc.constantFrom(ALWAYS_OPEN, createWeeklyHours(null)),
    bookedUntil: fc.constantFrom(null, '2099-01-01'),
    ratingCount: fc.integer({ min: 2, max: 6 }),
    ratingScore: fc.integer({ min: 20, max: 35 }).map((starSum) => starSum / 7),
    trendingScore: fc.integer({ min: -2, max: 20 }).map((halfPoints) => halfPoints / 2),
  })
  .map(({ position, ...fields }) => ({ ...position, ...fields }));

const searchCriteria = fc.record({
  origin: positions,
  radiusKm: fc.constantFrom(...SEARCH_RADII_KM),
  category: fc.constantFrom(null, ...TEST_CATEGORIES),
  q: fc.constantFrom('', 'Noor'),
  openNow: fc.boolean(),
  takingOrders: fc.boolean(),
});
const pageSizeOptions = fc.record({
  minItemCount: fc.integer({ min: 1, max: 30 }),
  firstRequestLimit: fc.integer({ min: 1, max: 20 }),
});

const server = setUpTestServer();
let shops;
let api;
beforeAll(async () => {
  shops = await insertShops(server, fc.sample(shopOverrides, SHOP_COUNT));
  api = await createSearchClient(server);
});

function findNearestByBruteForce({ origin, radiusKm, category, q = '', openNow, takingOrders }) {
  return shops
    .map((shop) => ({ ...shop, distanceKm: getDistanceKm(origin, shop) }))
    .filter((shop) => shop.verification === 'verified' && shop.distanceKm <= radiusKm)
    .filter((shop) => shop.name.includes(q) && (!category || shop.categories.includes(category)))
    .filter((shop) => !openNow || shop.hours === ALWAYS_OPEN)
    .filter((shop) => !takingOrders || shop.bookedUntil === null)
    .sort((first, second) => first.distanceKm - second.distanceKm || compareIds(first, second));
}

const getListedIds = (pages) => getIds(pages.flatMap(({ items }) => items));

test('the nearest-first list equals brute force', async () => {
  await fc.assert(
    fc.asyncProperty(searchCriteria, pageSizeOptions, async (criteria, pageSizes) => {
      const pages = await loadAllPages(searchNearest, api, criteria, { pageSizes });
      expect(getListedIds(pages)).toEqual(getIds(findNearestByBruteForce(criteria)));
    }),
    { numRuns: 150 },
  );
});

test('a page has listed every match within its searchedKm', async () => {
  await fc.assert(
    fc.asyncProperty(searchCriteria, pageSizeOptions, async (criteria, pageSizes) => {
      const { items, searchedKm } = await searchNearest(api, criteria, { pageSizes });
      const expected = findNearestByBruteForce({ ...criteria, radiusKm: searchedKm });
      expect(getIds(items)).toEqual(
        getIds(expected.filter((shop) => shop.distanceKm < searchedKm)),
      );
    }),
    { numRuns: 50 },
  );
});

test('the Top rated list equals brute force', async () => {
  await fc.assert(
    fc.asyncProperty(searchCriteria, pageSizeOptions, async (criteria, pageSizes) => {
      const pages = await loadAllPages(searchTopRated, api, criteria, { pageSizes });
      const expected = rankByBruteForce(findNearestByBruteForce(criteria), 'rating');
      expect(getListedIds(pages)).toEqual(getIds(expected));
    }),
  );
});

test('Trending equals brute force within the radius and category, whatever else is set', async () => {
  await fc.assert(
    fc.asyncProperty(searchCriteria, async (criteria) => {
      const inRange = findNearestByBruteForce({
        ...criteria,
        q: '',
        openNow: false,
        takingOrders: false,
      });
      const expected = rankByBruteForce(inRange, 'trending').slice(0, 10);
      expect(getIds(await searchTrending(api, criteria))).toEqual(getIds(expected));
    }),
  );
});
