import { z } from 'zod';
import type { ShopSearchQuery } from '../../domain/shopSearch';
import { idSchema, type Page } from '../../domain/wire';
import type { Queryable } from './database';
import { createPage, decodeCursor } from './pagination';
import { CARD_COLUMNS, type CardRow } from './shopSearchCards';
import { getDisjointRanges, type GeohashRange } from './shopSearchCells';
import { FILTER_CONDITION, getFilterParameters, LIMIT_CLAUSE } from './shopSearchFilters';

const cursorSchema = z.tuple([z.string().regex(/^\w+$/), idSchema]);
const FIRST_PAGE_KEY = ['', '00000000-0000-0000-0000-000000000000'] as const;

const SEARCH_SQL = `
  SELECT ${CARD_COLUMNS}, page.geohash, page.id
  FROM (
    SELECT ranges.ordinal, matches.geohash, matches.id
    FROM unnest(string_to_array($4, ','), string_to_array($5, ','))
      WITH ORDINALITY ranges (range_start, range_end, ordinal)
    CROSS JOIN LATERAL (
      SELECT geohash, id FROM shops
      WHERE geohash >= range_start AND geohash < range_end AND (geohash <> $6 OR id > $7)
        AND ${FILTER_CONDITION}
      ORDER BY geohash, id ${LIMIT_CLAUSE}
    ) matches
    ORDER BY ranges.ordinal, matches.geohash, matches.id ${LIMIT_CLAUSE}
  ) page
  JOIN shops USING (id)
  ORDER BY page.ordinal, page.geohash, page.id`;

/** Returns all of `ranges` if none contains `geohash`. */
function resumeRangesAt(ranges: GeohashRange[], geohash: string): GeohashRange[] {
  const current = ranges.find(({ start, end }) => start <= geohash && geohash < end);
  if (!current) return ranges;
  return [{ start: geohash, end: current.end }, ...ranges.slice(ranges.indexOf(current) + 1)];
}

/** Cell by cell in the order given, and by geohash and id within a cell. */
export async function listShopsByCell(
  db: Queryable,
  query: ShopSearchQuery,
): Promise<Page<CardRow>> {
  const [lastGeohash, lastId] = decodeCursor(query.cursor, cursorSchema) ?? FIRST_PAGE_KEY;
  const ranges = resumeRangesAt(getDisjointRanges(query.cells), lastGeohash);
  const rows = await db.query<CardRow & { geohash: string; id: string }>(
    SEARCH_SQL,
    [
      ...getFilterParameters(query),
      ranges.map(({ start }) => start).join(),
      ranges.map(({ end }) => end).join(),
      lastGeohash,
      lastId,
    ],
    'list_shops_by_cell',
  );
  return createPage(rows, query.limit, (row) => [row.geohash, row.id]);
}
