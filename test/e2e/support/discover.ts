import { expect, type Page } from '@playwright/test';
import { createShopOwner, LAHORE } from '../../support/factories';
import { moveNorth } from '../../support/geography';
import { insertShops } from '../../support/searchShops';

/** The owner of a verified shop `distanceKm` north of central Lahore. */
export function createShopAt(server, name: string, distanceKm: number, profile = {}) {
  return createShopOwner(server, { name, ...moveNorth(LAHORE, distanceKm), ...profile });
}

/** Adds "Shop 1" to "Shop N", in a line north of central Lahore. */
export async function createNumberedShops(server, shopCount: number, spacingKm: number) {
  const shops = Array.from({ length: shopCount }, (_, index) => ({
    name: `Shop ${index + 1}`,
    ...moveNorth(LAHORE, (index + 1) * spacingKm),
  }));
  await insertShops(server, shops);
  return shops.map(({ name }) => name);
}

export function getShopCard(page: Page, name: string) {
  return page.getByTestId('shop-card').filter({ has: page.getByText(name, { exact: true }) });
}

/** The rendered cards' names from top to bottom. The list recycles rows, so DOM order differs. */
export function readShopNames(page: Page): Promise<string[]> {
  return page
    .getByTestId('shop-card')
    .evaluateAll((cards: HTMLElement[]) =>
      cards
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((card) => card.innerText.trim().split('\n')[0]),
    );
}

export async function expectShopNames(page: Page, expectedNames: string[]) {
  await expect.poll(() => readShopNames(page)).toEqual(expectedNames);
}

/** Holds the requests that `isHeld` selects (shop searches by default) until the returned function is called. */
export async function holdRequests(
  page: Page,
  isHeld = (url: URL) => url.searchParams.has('cells'),
) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(isHeld, (route) => released.then(() => route.continue()));
  return releaseRequests;
}
