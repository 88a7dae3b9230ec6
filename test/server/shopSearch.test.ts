import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { getCellCenter } from '../../domain/cells';
import { encodeGeohash } from '../../domain/geo';
import { createCustomer, createShopOwner, LAHORE } from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import {
  compareIds,
  deleteAllShops,
  getIds,
  insertShops,
  rankByBruteForce,
} from '../support/searchShops';
import { setUpTestServer } from '../support/setUpTestServer';

const LAHORE_CELL = encodeGeohash(LAHORE, 5);
const SORTS = ['', 'rating', 'trending'];
const TRENDING_SCORES = { ratingCount: 3, ratingScore: 4.25, trendingScore: 2 };

const server = setUpTestServer();
let customer;
beforeAll(async () => void (customer = await createCustomer(server)));
beforeEach(() => deleteAllShops(server));

const buildPath = (query) => `/shops?${new URLSearchParams({ cells: LAHORE_CELL, ...query })}`;
const listShops = (query = {}) => getAllItems(customer, buildPath(query));
const listNames = async (query) => (await listShops(query)).map(({ name }) => name);

describe('cards', () => {
  test('a card is the shop without the fields that only its profile shows', async () => {
    const photoUrls = ['/media/cover', '/media/second'];
    const name = 'درزی "Ali" \\ {Sons}';
    const [{ id }] = await insertShops(server, [{ name, photoUrls, bookedUntil: '2031-03-10' }]);
    const shop = await getBody(customer.get(`/shops/${id}`));
    const [card] = await listShops();
    expect(shop).toMatchObject(card);
    expect(
      Object.keys(shop)
        .filter((field) => !(field in card))
        .sort(),
    ).toEqual([
      'description',
      'displayPhone',
      'geohash',
      'onTimeRate',
      'ownerId',
      'photoUrls',
      'starCounts',
      'updatedAt',
    ]);
  });

  test('a card has the current UTC offset of the shop', async () => {
    await insertShops(server, [{ timeZone: 'Europe/London' }]);
    server.clock.setTime('2020-07-01T12:00:00Z');
    expect(await listShops()).toMatchObject([{ utcOffsetMinutes: 60 }]);
  });
});

describe.each(SORTS)('filters with sort=%j', (sort) => {
  test('only verified shops are listed, even with verified=false', async () => {
    for (const verification of ['pending', 'verified', 'rejected', 'revoked']) {
      await createShopOwner(server, { verification, name: verification });
    }
    await server.db.query('UPDATE shops SET rating_count = 3, trending_score = 2');
    expect(await listNames({ sort, verified: false })).toEqual(['verified']);
  });

  test('category and q must both match', async () => {
    await insertShops(server, [
      { ...TRENDING_SCORES, name: 'Noor Kids', categories: ['bridal_formal', 'kids_uniforms'] },
      { ...TRENDING_SCORES, name: 'Noor Bridal', categories: ['bridal_formal'] },
      { ...TRENDING_SCORES, name: 'Gul Kids', categories: ['kids_uniforms'] },
    ]);
    expect(await listNames({ sort, category: 'kids_uniforms', q: 'noor' })).toEqual(['Noor Kids']);
  });

  test('repeated and nested cells give each shop once', async () => {
    const shops = await insertShops(server, [
      { ...TRENDING_SCORES, ...getCellCenter('ttgzy') },
      { ...TRENDING_SCORES, ...getCellCenter('ttgzb') },
    ]);
    const cards = await listShops({ sort, cells: 'ttgzy,ttgzy,ttgz' });
    expect(getIds(cards).sort()).toEqual(getIds(shops).sort());
  });
});

test.each([
  ['100%', ['100% Cotton']],
  ['_', ['Cut_Sew']],
  ['  COTTON ', ['100% Cotton']],
  ['anarkali', ['1000 Stitches']],
  ['درزی', ['کراچی درزی']],
  ['\u0643راچ\u064a', ['کراچی درزی']],
  ["'; --", []],
])('q=%j finds %j', async (q, expectedNames) => {
  await insertShops(server, [
    { name: '100% Cotton' },
    { name: '1000 Stitches', areaLabel: 'Anarkali Bazaar' },
    { name: 'Cut_Sew' },
    { name: 'کراچی درزی' },
  ]);
  expect(await listNames({ q })).toEqual(expectedNames);
});

describe('order', () => {
  test('sort=trending omits shops with under 3 reviews or a score of 0 or less', async () => {
    await insertShops(server, [
      { name: 'Two reviews', ratingCount: 2, trendingScore: 50 },
      { name: 'Zero score', ratingCount: 9, trendingScore: 0 },
      { name: 'Negative score', ratingCount: 9, trendingScore: -2 },
      { name: 'Trending', ratingCount: 3, trendingScore: 0.5 },
    ]);
    expect(await listNames({ sort: 'trending' })).toEqual(['Trending']);
  });

  // A small alphabet makes repeated cells, nested cells and equal positions common.
  const createGeohashes = (minLength, maxLength) =>
    fc
      .string({
        unit: fc.constantFrom('0', 'z'),
        minLength: minLength - 2,
        maxLength: maxLength - 2,
      })
      .map((suffix) => `tt${suffix}`);
  const shopLists = fc.array(
    fc
      .record({
        cell: createGeohashes(7, 7),
        ratingCount: fc.integer({ min: 2, max: 4 }),
        ratingScore: fc.constantFrom(0, 4, 13 / 3),
        trendingScore: fc.constantFrom(0, 0.5, 7),
      })
      .map(({ cell, ...scores }) => ({ ...scores, ...getCellCenter(cell) })),
    { minLength: 20, maxLength: 30 },
  );
  const cellLists = fc.array(createGeohashes(3, 7), { minLength: 1, maxLength: 12 });

  function searchByBruteForce(shops, cells, sort) {
    const getCellIndex = (shop) => cells.findIndex((cell) => shop.geohash.startsWith(cell));
    const matches = shops.filter((shop) => getCellIndex(shop) >= 0);
    if (sort) return rankByBruteForce(matches, sort);
    return matches.sort(
      (a, b) =>
        getCellIndex(a) - getCellIndex(b) || a.geohash.localeCompare(b.geohash) || compareIds(a, b),
    );
  }

  test.each(SORTS)('paging with sort=%j equals brute force for any cells', async (sort) => {
    const limits = fc.integer({ min: 1, max: 12 });
    await fc.assert(
      fc.asyncProperty(shopLists, cellLists, limits, async (overrides, cells, limit) => {
        await deleteAllShops(server);
        const shops = await insertShops(server, overrides);
        const cards = await listShops({ sort, cells, limit });
        expect(getIds(cards)).toEqual(getIds(searchByBruteForce(shops, cells, sort)));
      }),
      { numRuns: 30 },
    );
  });
});

describe('requests', () => {
  test('cells are read in any case, with spaces and a trailing comma', async () => {
    await insertShops(server, [{}]);
    expect(await listShops({ cells: `ttg, ${LAHORE_CELL.toUpperCase()},` })).toHaveLength(1);
  });

  test('512 cells are accepted', async () => {
    await insertShops(server, [{}]);
    expect(await listShops({ cells: Array(512).fill(encodeGeohash(LAHORE, 7)) })).toHaveLength(1);
  });

  test.each([
    ['no cells', { cells: '' }, '3 to 7 characters'],
    ['a short cell', { cells: 'tt' }, '3 to 7 characters'],
    ['a long cell', { cells: 'ttgzyttg' }, '3 to 7 characters'],
    ['a letter outside the geohash alphabet', { cells: 'tta' }, 'geohashes'],
    ['513 cells', { cells: Array(513).fill('ttg') }, 'at most 512 cells'],
    ['a limit of 501', { limit: 501 }, 'at most 500'],
    ['an unknown sort', { sort: 'price' }, 'rating or trending'],
    ['an unknown category', { category: 'shoes' }, 'category'],
    ['a NUL in q', { q: 'a\0' }, 'character'],
    ['a malformed cursor', { cursor: 'abc' }, 'cursor'],
  ])('%s is refused with the cause', async (_name, query, expectedText) => {
    const { status, body } = await customer.get(buildPath(query));
    expect([status, body.message]).toEqual([400, expect.stringContaining(expectedText)]);
  });

  test('a cursor from the cell order is refused in a ranked search', async () => {
    await insertShops(server, [{}, {}]);
    const { nextCursor } = await getBody(customer.get(buildPath({ limit: 1 })));
    const response = await customer.get(buildPath({ sort: 'rating', cursor: nextCursor }));
    expect(response.status).toBe(400);
  });

  test('a search requires sign-in', async () => {
    expect((await server.anonymous.get(buildPath({}))).status).toBe(401);
  });

  test('the log holds neither the cells nor the search text', async () => {
    await listShops({ q: 'sherwani' });
    expect(server.logLines.at(-1)).toContain('/shops');
    expect(server.logLines.join()).not.toMatch(new RegExp(`${LAHORE_CELL}|sherwani`));
  });
});
