import type { ShopSearchQuery } from '../../domain/shopSearch';

// The planner reads and sorts a whole cell, instead of stopping early, if it expects fewer matches
// there than the limit. It cannot know that a cell is dense, so coalesce() hides the selectivity of
// the filters from it, and a subquery hides the limit.

/** Uses $1 and $2 of `getFilterParameters`. A null one matches every shop. */
export const FILTER_CONDITION = `verification = 'verified'
  AND coalesce($1 = ANY (categories) AND strpos(search_text, $2) > 0, true)`;

/** Uses $3 of `getFilterParameters`. */
export const LIMIT_CLAUSE = 'LIMIT (SELECT $3::integer)';

export function getFilterParameters({ category, q, limit }: ShopSearchQuery): unknown[] {
  return [category ?? null, q ?? null, limit + 1];
}
