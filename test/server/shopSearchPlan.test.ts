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
const db = {
  query: async (text, values?, name?) => (await client.query({ text, values, name })).rows,
};

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase('test');
  await migrateDatabase(databaseUrl);
  client = await connectClient(databaseUrl);
  await seedShops(db, generatePositions(SHOP_COUNT));
  // A table with updates since its last vacuum is where the planner favours a bitmap scan most.
  await db.query(`
    ALTER TABLE shops SET (autovacuum_enabled = false);
    UPDATE shops SET version = 2;
    ANALYZE shops`);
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
  await db.query(`PREPARE search AS ${sql}`);
  const [row] = await db.query(`EXPLAIN (ANALYZE, FORMAT JSON) EXECUTE search(${literals.join()})`);
  await db.query('DEALLOCATE search');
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

test.each(SEARCHES)(
  'the search by $order is not planned again for every request',
  async ({ order, listShops }) => {
    await db.query('RESET plan_cache_mode');
    for (let callIndex = 0; callIndex < 10; callIndex++) {
      await listShops(db, { cells: ['ttsgk'], limit: LIMIT });
    }
    const [statement] = await db.query(
      'SELECT generic_plans FROM pg_prepared_statements WHERE name = $1',
      [`list_shops_by_${order}`],
    );
    expect(Number(statement.generic_plans)).toBeGreaterThan(0);
  },
);

describe.each(['force_custom_plan', 'force_generic_plan'])('with %s', (planCacheMode) => {
  beforeAll(async () => void (await db.query(`SET plan_cache_mode = ${planCacheMode}`)));

  describe.each(SEARCHES)('the search by $order', ({ listShops, indexNames }) => {
    test.each([
      {},
      { limit: 500 },
      { category: 'kids_uniforms' },
      { q: 'noor' },
      { category: 'kids_uniforms', q: 'noor' },
    ])('uses only ordered index scans for %j', async (filters) => {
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
