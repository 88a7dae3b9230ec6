import type { ShopSearchQuery } from '../../domain/shopSearch';

/** Uses $1 and $2 of `getFilterParameters`. */
export const FILTER_CONDITION = `verification = 'verified'
  AND ($1::text IS NULL OR $1 = ANY (categories))
  AND ($2::text IS NULL OR strpos(search_text, $2) > 0)`;

/**
 * Uses $3 of `getFilterParameters`. The subquery hides the value from the planner, which would
 * otherwise expect to need a whole cell, and read and sort it instead of stopping early.
 */
export const LIMIT_CLAUSE = 'LIMIT (SELECT $3::integer)';

export function getFilterParameters({ category, q, limit }: ShopSearchQuery): unknown[] {
  return [category ?? null, q || null, limit + 1];
}
