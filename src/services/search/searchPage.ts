import { LIMITS } from '../../../domain/limits';
import type { NearbyShop, SearchCriteria } from './searchCriteria';

/** The whole state of a search. It is never mutated, so a failed page can be requested again. */
export interface SearchCursor {
  cells: string[];
  serverCursor?: string;
  /** Matches that are held back because an unfinished cell may hold a nearer shop. */
  pendingShops: NearbyShop[];
  checkedShopCount: number;
}

export interface SearchPage {
  items: NearbyShop[];
  nextCursor: SearchCursor | null;
  /** Open now or Taking orders stopped the search. Load the next page only if the user asks. */
  isPaused: boolean;
  /** Every match nearer than this has been listed. Null for a ranked search. */
  searchedKm: number | null;
  /** The shops received since the first page, matching or not. */
  checkedShopCount: number;
}

export interface PageSizes {
  /** A page has at least this many items, unless the search ends or pauses. */
  minItemCount: number;
  firstRequestLimit: number;
}

export interface SearchOptions {
  /** The previous page's `nextCursor`. */
  cursor?: SearchCursor;
  now?: Date;
  pageSizes?: PageSizes;
}

/** The outcome of one request. */
export type SearchStep = Omit<SearchPage, 'isPaused'>;

const MAX_FILTERED_REQUEST_COUNT = 3;

export function createFirstCursor(cells: string[]): SearchCursor {
  return { cells, pendingShops: [], checkedShopCount: 0 };
}

/** Doubles with each request: the first is quick, and a long search takes few round trips. */
function getRequestLimit({ firstRequestLimit }: PageSizes, cursor: SearchCursor): number {
  return Math.min(LIMITS.pageSize, firstRequestLimit + cursor.checkedShopCount);
}

/** Repeats `loadStep` from `startCursor` until the page is full, or the search ends or pauses. */
export async function fillPage(
  criteria: SearchCriteria,
  pageSizes: PageSizes,
  startCursor: SearchCursor,
  loadStep: (cursor: SearchCursor, limit: number) => Promise<SearchStep>,
): Promise<SearchPage> {
  const canPause = criteria.openNow || criteria.takingOrders;
  const items: NearbyShop[] = [];
  let cursor = startCursor;
  for (let requestCount = 1; ; requestCount++) {
    const step = await loadStep(cursor, getRequestLimit(pageSizes, cursor));
    items.push(...step.items);
    if (!step.nextCursor || items.length >= pageSizes.minItemCount) {
      return { ...step, items, isPaused: false };
    }
    if (canPause && requestCount === MAX_FILTERED_REQUEST_COUNT) {
      return { ...step, items, isPaused: true };
    }
    cursor = step.nextCursor;
  }
}
