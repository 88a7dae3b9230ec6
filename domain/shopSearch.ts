import { z } from 'zod';
import { CELL_PATTERN, MAX_CELL_LENGTH, MIN_CELL_LENGTH } from './cells';
import { LIMITS } from './limits';
import { searchTextSchema } from './searchText';
import { categorySchema } from './shops';
import { pageQuerySchema } from './wire';

const CELLS_MESSAGE = `cells must be geohashes of ${MIN_CELL_LENGTH} to ${MAX_CELL_LENGTH} characters, separated by commas.`;

const cellListSchema = z
  .string(CELLS_MESSAGE)
  .toLowerCase()
  .transform((text): string[] => text.match(/[^,\s]+/g) ?? [])
  .refine(
    (cells) => cells.length <= LIMITS.searchCellCount,
    `A search can have at most ${LIMITS.searchCellCount} cells.`,
  )
  .refine(
    (cells) => cells.length > 0 && cells.every((cell) => CELL_PATTERN.test(cell)),
    CELLS_MESSAGE,
  );

const shopSortSchema = z.enum(['rating', 'trending'], 'sort must be rating or trending.');
export type ShopSort = z.output<typeof shopSortSchema>;

/**
 * A cursor holds the sort key of the last shop and nothing about `cells`, so the next page may
 * name other cells. Without `sort`, it resumes in the cell of that shop, or else in the first.
 */
export const shopSearchQuerySchema = pageQuerySchema.extend({
  cells: cellListSchema,
  category: categorySchema.optional(),
  /** Has no effect: only verified shops are ever listed. */
  verified: z.unknown().optional(),
  q: searchTextSchema.optional(),
  sort: shopSortSchema.optional(),
});
export type ShopSearchQuery = z.output<typeof shopSearchQuerySchema>;
