import { randomUUID } from 'node:crypto';
import { encodeGeohash } from '../../domain/geo';
import { getShopSearchText } from '../../domain/searchText';
import { buildShopProfile } from './factories';

const convertToSnakeCase = (name) => name.replace(/[A-Z]/g, '_$&').toLowerCase();

function buildShop(overrides) {
  const shop = {
    id: randomUUID(),
    ownerId: randomUUID(),
    verification: 'verified',
    bookedUntil: null,
    timeZone: 'Asia/Karachi',
    ratingCount: 0,
    ratingScore: 0,
    trendingScore: 0,
    updatedAt: new Date(),
    ...buildShopProfile(overrides),
  };
  return { ...shop, geohash: encodeGeohash(shop), searchText: getShopSearchText(shop) };
}

export async function deleteAllShops(server) {
  await server.db.query('DELETE FROM shops');
}

/** Inserts verified shops in bulk, one for each of `overridesList`, with any scores. */
export async function insertShops(server, overridesList) {
  const shops = overridesList.map(buildShop);
  const rows = shops.map((shop) =>
    Object.fromEntries(
      Object.entries(shop).map(([key, value]) => [convertToSnakeCase(key), value]),
    ),
  );
  const columns = Object.keys(rows[0]).join();
  await server.db.query(
    `WITH new_shops AS (SELECT * FROM json_populate_recordset(NULL::shops, $1)),
     owners AS (
       INSERT INTO users (id, email, role, display_name, created_at)
       SELECT owner_id, owner_id || '@example.com', 'shop', 'Rafiq', now() FROM new_shops
     )
     INSERT INTO shops (${columns}) SELECT ${columns} FROM new_shops`,
    [JSON.stringify(rows)],
  );
  return shops;
}

export function getIds(shops) {
  return shops.map(({ id }) => id);
}

export function compareIds(first, second) {
  return first.id < second.id ? -1 : 1;
}

/** The expected result of `sort=rating` or `sort=trending` over all of `shops`. */
export function rankByBruteForce(shops, sort) {
  const score = `${sort}Score`;
  return shops
    .filter((shop) => sort === 'rating' || (shop.ratingCount >= 3 && shop.trendingScore > 0))
    .sort((a, b) => b[score] - a[score] || b.ratingCount - a.ratingCount || compareIds(a, b));
}
