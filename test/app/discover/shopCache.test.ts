import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createWeeklyHours } from '../../../domain/hours';
import { LIMITS } from '../../../domain/limits';
import { CATEGORIES } from '../../../domain/shops';
import { createShopCache, filterCachedShops } from '../../../src/services/storage/shopCache';
import { createStorageService } from '../../../src/services/storage/storageService';
import { createMemoryStore } from '../../support/memoryStorage';

const CRITERIA = { origin: { lat: 31.5, lng: 74.3 }, radiusKm: 10 };
const NOON_IN_LAHORE = new Date('2027-03-04T07:00:00Z');

function buildShopCard(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Neel Tailors',
    type: 'boutique',
    categories: [...CATEGORIES],
    areaLabel: 'Gulberg III',
    lat: 31.512345678901234,
    lng: 74.31234567890123,
    hours: createWeeklyHours({
      open: '10:00',
      close: '20:00',
      break: { from: '13:00', to: '14:00' },
    }),
    utcOffsetMinutes: 300,
    verification: 'verified',
    photoUrl: `/media/${randomUUID()}`,
    bookedUntil: '2027-01-01',
    ratingAvg: 4.5,
    ratingCount: 10_000,
    trendingScore: 1000.5,
    recentDeliveryCount: 1000,
    ...overrides,
  };
}

function filterNames(shops, sort, criteria) {
  return filterCachedShops(
    shops.map(buildShopCard),
    sort,
    { ...CRITERIA, ...criteria },
    NOON_IN_LAHORE,
  ).map(({ name }) => name);
}

test('of thousands of the largest possible cards, the first 200 are stored, in under 400 KB', async () => {
  const store = createMemoryStore();
  const cache = createShopCache(createStorageService(store), 'sana');
  const longestText = {
    name: '🧵'.repeat(LIMITS.shopNameLength),
    areaLabel: '🧵'.repeat(LIMITS.areaLabelLength),
  };
  const shops = Array.from({ length: 5000 }, () => buildShopCard(longestText));

  await cache.writeSnapshot('nearest', { shops, fetchedAt: NOON_IN_LAHORE.toISOString() });

  const [key] = await store.getAllKeys();
  expect(Buffer.byteLength(await store.getItem(key))).toBeLessThan(400_000);
  expect((await cache.readSnapshot('nearest')).shops).toEqual(shops.slice(0, 200));
});

test('one account cannot read the cached list of another', async () => {
  const storage = createStorageService(createMemoryStore());
  await createShopCache(storage, 'sana').writeSnapshot('nearest', {
    shops: [buildShopCard()],
    fetchedAt: NOON_IN_LAHORE.toISOString(),
  });
  expect(await createShopCache(storage, 'hamza').readSnapshot('nearest')).toBeNull();
});

test.each([
  ['nearest', ['Near', 'Far']],
  ['rating', ['Far', 'Near']],
])('a cached list in %s order is shown as %j', (sort, expected) => {
  expect(filterNames([{ name: 'Far', lat: 31.55 }, { name: 'Near' }], sort, {})).toEqual(expected);
});

test.each([
  [{ radiusKm: 2 }, { lat: 31.55 }],
  [{ category: 'bridal_formal' }, { categories: ['kids_uniforms'] }],
  [{ q: 'gulberg' }, { areaLabel: 'Ichhra' }],
  [{ openNow: true }, { hours: createWeeklyHours({ open: '14:00', close: '02:00' }) }],
  [{ takingOrders: true }, { bookedUntil: '2027-03-04' }],
])('the filter %o applies to cached shops', (criteria, mismatch) => {
  expect(filterNames([mismatch, { name: 'Match' }], 'nearest', criteria)).toEqual(['Match']);
});
