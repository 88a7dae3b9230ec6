import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getCellCenter } from '../../domain/cells';
import { encodeGeohash } from '../../domain/geo';
import { createWeeklyHours } from '../../domain/hours';
import { searchMapShops, searchNearest } from '../../src/services/search/nearestSearch';
import { searchTopRated, searchTrending } from '../../src/services/search/rankedSearch';
import { LAHORE } from '../support/factories';
import { movePosition } from '../support/geography';
import { createSearchClient, loadAllPages } from '../support/searchClient';
import { deleteAllShops, getIds, insertShops } from '../support/searchShops';
import { setUpTestServer } from '../support/setUpTestServer';

const CRITERIA = { origin: LAHORE, radiusKm: 10 };
const SMALL_PAGES = { minItemCount: 10, firstRequestLimit: 4 };
const BEARING_STEP_DEGREES = 137.5;

const server = setUpTestServer();
let api;
beforeEach(async () => {
  await deleteAllShops(server);
  api = await createSearchClient(server);
});

/** Shops in all directions from LAHORE, evenly spaced from `minKm` to `maxKm`, nearest first. */
function insertShopsBetween(
  minKm,
  maxKm,
  shopCount,
  getOverrides = (index) => ({ name: `Shop ${index}` }),
) {
  const overridesList = Array.from({ length: shopCount }, (_, index) => {
    const distanceKm = minKm + ((maxKm - minKm) * index) / shopCount;
    const position = movePosition(LAHORE, distanceKm, index * BEARING_STEP_DEGREES);
    return { ...position, ...getOverrides(index) };
  });
  return insertShops(server, overridesList);
}

describe('searchNearest', () => {
  test('lists a shop across a large cell border', async () => {
    await insertShops(server, [{ lat: 33.749, lng: 73.08 }]);
    const { items } = await searchNearest(api, {
      origin: { lat: 33.751, lng: 73.08 },
      radiusKm: 2,
    });
    expect(items.map(({ distanceKm }) => distanceKm.toFixed(1))).toEqual(['0.2']);
  });

  test('searches a small town with one request', async () => {
    const shops = await insertShopsBetween(0, 9, 60);
    const page = await searchNearest(api, CRITERIA);
    expect(getIds(page.items)).toEqual(getIds(shops));
    expect([page.nextCursor, api.queries.length]).toEqual([null, 1]);
  });

  test('lists every shop of a plaza that spans several requests', async () => {
    const shops = await insertShops(server, Array(200).fill(movePosition(LAHORE, 1, 90)));
    const pages = await loadAllPages(searchNearest, api, CRITERIA);
    expect(getIds(pages.flatMap(({ items }) => items))).toEqual(getIds(shops).sort());
  });
});

describe.each([
  ['searchNearest', searchNearest],
  ['searchTopRated', searchTopRated],
])('%s', (_name, search) => {
  test('sends the same requests from any position in a 7-character cell', async () => {
    await insertShopsBetween(0, 12, 300);
    const center = getCellCenter(encodeGeohash(LAHORE, 7));
    const otherApi = await createSearchClient(server);
    await loadAllPages(search, api, { ...CRITERIA, origin: movePosition(center, 0.06, 45) });
    await loadAllPages(search, otherApi, { ...CRITERIA, origin: movePosition(center, 0.06, 225) });
    expect(api.queries.length).toBeGreaterThan(1);
    expect(otherApi.queries).toEqual(api.queries);
  });

  test('gives the same page when it is retried after failing halfway', async () => {
    await insertShopsBetween(0, 9, 200);
    const { nextCursor: cursor } = await search(api, CRITERIA, { pageSizes: SMALL_PAGES });
    const options = { cursor, pageSizes: { ...SMALL_PAGES, minItemCount: 100 } };
    const expectedPage = await search(api, CRITERIA, structuredClone(options));
    const listShops = vi
      .fn()
      .mockImplementationOnce(api.listShops)
      .mockRejectedValue(new Error('Timeout'));

    await expect(search({ listShops }, CRITERIA, options)).rejects.toThrow('Timeout');
    expect(await search(api, CRITERIA, options)).toEqual(expectedPage);
  });

  describe.each([
    ['openNow', { hours: createWeeklyHours(null) }],
    ['takingOrders', { bookedUntil: '2099-01-01' }],
  ])('with %s and 60 shops that do not match', (filter, mismatch) => {
    const criteria = { ...CRITERIA, [filter]: true };
    beforeEach(async () => {
      await insertShopsBetween(0, 3, 60, () => ({ ...mismatch, ratingScore: 5 }));
    });

    test('pauses after three requests', async () => {
      const page = await search(api, criteria, { pageSizes: SMALL_PAGES });
      expect(api.queries.map(({ limit }) => limit)).toEqual([4, 8, 16]);
      expect(page).toMatchObject({ items: [], isPaused: true, checkedShopCount: 28 });
    });

    test('finds a later match by looking further', async () => {
      const [match] = await insertShops(server, [movePosition(LAHORE, 9, 0)]);
      const pages = await loadAllPages(search, api, criteria, { pageSizes: SMALL_PAGES });
      expect(pages.at(-1)).toMatchObject({ items: [{ id: match.id }], isPaused: false });
    });
  });
});

describe('searchMapShops', () => {
  test('gives the nearest 500 and reports that more are in range', async () => {
    const shops = await insertShopsBetween(0, 9, 501);
    const result = await searchMapShops(api, CRITERIA);
    expect([getIds(result.shops), result.hasMore]).toEqual([getIds(shops).slice(0, 500), true]);
  });

  test('reports no more with exactly 500 in range', async () => {
    await insertShopsBetween(0, 9, 500);
    await insertShopsBetween(10.01, 11, 20);
    const result = await searchMapShops(api, CRITERIA);
    expect([result.shops.length, result.hasMore]).toEqual([500, false]);
  });
});

describe('when the best shops lie just outside the circle', () => {
  const buildScores = (score) => ({ ratingCount: 5, ratingScore: score, trendingScore: score });
  let insideShops;
  beforeEach(async () => {
    insideShops = await insertShopsBetween(9.9, 9.999, 15, (index) => buildScores(4 - index / 10));
  });

  test('Trending holds the best ten inside it', async () => {
    await insertShopsBetween(10.001, 10.5, 300, () => buildScores(5));
    expect(getIds(await searchTrending(api, CRITERIA))).toEqual(getIds(insideShops).slice(0, 10));
  });

  test('Top rated holds only the shops inside it', async () => {
    await insertShopsBetween(10.001, 10.5, 300, () => buildScores(5));
    expect(getIds((await searchTopRated(api, CRITERIA)).items)).toEqual(getIds(insideShops));
  });

  test('a bazaar outside it is not downloaded in full', async () => {
    const bazaarShop = { ...movePosition(LAHORE, 11, 0), ...buildScores(5) };
    await insertShops(server, Array(500).fill(bazaarShop));
    const { checkedShopCount } = await searchTopRated(api, CRITERIA);
    expect(checkedShopCount).toBeGreaterThan(insideShops.length);
    expect(checkedShopCount).toBeLessThan(200);
  });
});
