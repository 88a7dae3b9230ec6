import { z } from 'zod';
import { getChildCells, MAX_CELL_LENGTH, MIN_CELL_LENGTH } from '../../domain/cells';
import { TRENDING_MIN_REVIEW_COUNT } from '../../domain/ranking';
import type { ShopSearchQuery, ShopSort } from '../../domain/shopSearch';
import { idSchema, type Page } from '../../domain/wire';
import type { Queryable } from './database';
import { createPage, decodeCursor } from './pagination';
import { CARD_COLUMNS, type CardRow } from './shopSearchCards';
import { getOutermostCells } from './shopSearchCells';
import { FILTER_CONDITION, getFilterParameters, LIMIT_CLAUSE } from './shopSearchFilters';

/** Must imply the predicate of the shops_by_trending indexes. */
export const TRENDING_CONDITION = `rating_count >= ${TRENDING_MIN_REVIEW_COUNT} AND trending_score > 0`;

const cursorSchema = z.tuple([z.number(), z.int32(), idSchema]);
const FIRST_PAGE_KEY = [-Infinity, null, null];

/**
 * The best shops of each cell in the array `cellsSql`, from the index on `prefixLength`. The
 * subquery hides the array's length, so that PostgreSQL reuses one plan for every search.
 */
function buildCellScan(sort: ShopSort, prefixLength: number, cellsSql: string): string {
  const sortKey = `-${sort}_score, -rating_count, id`;
  return `
    SELECT best.* FROM unnest((SELECT ${cellsSql}::text[])) cell
    CROSS JOIN LATERAL (
      SELECT ${sortKey} FROM shops
      WHERE left(geohash, ${prefixLength}) = left(cell, ${prefixLength})
        AND (length(cell) <> ${MAX_CELL_LENGTH} OR starts_with(geohash, cell))
        AND (${sortKey}) > ($4, $5, $6)
        AND ${FILTER_CONDITION} ${sort === 'trending' ? `AND ${TRENDING_CONDITION}` : ''}
      ORDER BY ${sortKey} ${LIMIT_CLAUSE}
    ) best (score_key, count_key, id)`;
}

function buildSearchSql(sort: ShopSort): string {
  return `
    SELECT ${CARD_COLUMNS}, score_key AS "scoreKey", count_key AS "countKey", page.id
    FROM (
      ${buildCellScan(sort, 4, '$7')}
      UNION ALL ${buildCellScan(sort, 5, '$8')}
      UNION ALL ${buildCellScan(sort, 6, '$9')}
      ORDER BY score_key, count_key, id ${LIMIT_CLAUSE}
    ) page
    JOIN shops USING (id)
    ORDER BY score_key, count_key, page.id`;
}

const SEARCH_SQL = { rating: buildSearchSql('rating'), trending: buildSearchSql('trending') };

/** Best first across all the cells. Ties go to the higher review count, then the lower id. */
export async function listShopsByRank(
  db: Queryable,
  sort: ShopSort,
  query: ShopSearchQuery,
): Promise<Page<CardRow>> {
  // No index has a 3-character prefix.
  const cells = getOutermostCells(query.cells).flatMap((cell) =>
    cell.length === MIN_CELL_LENGTH ? getChildCells(cell) : cell,
  );
  const rows = await db.query<CardRow & { scoreKey: number; countKey: number; id: string }>(
    SEARCH_SQL[sort],
    [
      ...getFilterParameters(query),
      ...(decodeCursor(query.cursor, cursorSchema) ?? FIRST_PAGE_KEY),
      cells.filter((cell) => cell.length === 4),
      cells.filter((cell) => cell.length === 5),
      cells.filter((cell) => cell.length >= 6),
    ],
    `list_shops_by_${sort}`,
  );
  return createPage(rows, query.limit, (row) => [row.scoreKey, row.countKey, row.id]);
}
