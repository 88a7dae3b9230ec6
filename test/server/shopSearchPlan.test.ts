import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { generatePositions } from '../../bench/support/positions';
import { seedShops } from '../../bench/support/seedShops';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { connectClient, migrateDatabase } from '../../server/db/migrate';
import { listShopsByCell } from '../../server/db/shopSearchByCell';
import { listShopsByRank } from '../../server/db/shopSearchByRank';

const SHOP_COUNT = 10_000;
const LIMIT = 20;
// In Karachi and Lahore, one of each length. The first holds over 1,000 shops.
const CELLS = ['tkrt', 'ttsgk', 'ttsgs0', 'ttsgs10'];

let databaseUrl;
let client;
const db = { query: async (sql, values?) => (await client.query(sql, values)).rows };

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase('test');
  await migrateDatabase(databaseUrl);
  client = await connectClient(databaseUrl);
  await seedShops(db, generatePositions(SHOP_COUNT));
});

afterAll(async () => {
  await client.end();
  await dropDatabase(databaseUrl);
});

const flattenPlan = (node) => [node, ...(node.Plans ?? []).flatMap(flattenPlan)];

/** The scans of `shops` in the executed plan of the prepared statement behind `listShops`. */
async function explainScans(listShops, query) {
  const calls = [];
  await listShops({ query: async (...call) => (calls.push(call), []) }, query);
  const [[sql, values]] = calls;
  const literals = [];
  for (const value of values) {
    literals.push((await db.query('SELECT quote_nullable($1::text) AS text', [value]))[0].text);
  }
  await db.query(`DEALLOCATE ALL; PREPARE search AS ${sql}`);
  const [row] = await db.query(`EXPLAIN (ANALYZE, FORMAT JSON) EXECUTE search(${literals.join()})`);
  return flattenPlan(row['QUERY PLAN'][0].Plan)
    .filter((node) => node['Relation Name'] === 'shops')
    .map((node) => ({
      name: `${node['Node Type']} ${node['Index Name']}`,
      rowCount:
        (node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0)) * node['Actual Loops'],
    }));
}

const SEARCHES = [
  { order: 'cell', listShops: listShopsByCell, indexNames: ['shops_by_geohash'] },
  ...['rating', 'trending'].map((sort) => ({
    order: sort,
    listShops: (queryable, query) => listShopsByRank(queryable, sort, query),
    indexNames: [4, 5, 6].map((length) => `shops_by_${sort}_${length}`),
  })),
];

describe.each(['force_custom_plan', 'force_generic_plan'])('with %s', (planCacheMode) => {
  beforeAll(async () => void (await db.query(`SET plan_cache_mode = ${planCacheMode}`)));

  describe.each(SEARCHES)('the search by $order', ({ listShops, indexNames }) => {
    test.each([
      {},
      { limit: 500 },
      { category: 'kids_uniforms' },
      { q: 'noor' },
      { category: 'kids_uniforms', q: 'noor' },
    ])('finds its page in the indexes alone for %j', async (filters) => {
      const scans = await explainScans(listShops, { cells: CELLS, limit: LIMIT, ...filters });
      expect(scans.map(({ name }) => name)).toEqual([
        ...indexNames.map((indexName) => `Index Only Scan ${indexName}`),
        'Index Scan shops_pkey',
      ]);
    });

    test('reads about one page per scan, even 500 shops into the list', async () => {
      const { nextCursor: cursor } = await listShops(db, { cells: CELLS, limit: 500 });
      const scans = await explainScans(listShops, { cells: CELLS, limit: LIMIT, cursor });
      const maxRowCount = Math.max(...scans.map(({ rowCount }) => rowCount));
      expect(maxRowCount).toBeGreaterThan(LIMIT);
      expect(maxRowCount).toBeLessThan(2 * LIMIT);
    });
  });
});
