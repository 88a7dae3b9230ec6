import { z } from 'zod';
import { addDays, getLocalDate } from '../../domain/dates';
import { DUE_SOON_DAYS, DUE_STATUSES } from '../../domain/dueDates';
import {
  parseOrderNumber,
  WORKBOARD_FILTERS,
  type OrderCounts,
  type OrderFilter,
  type OrderGroup,
  type OrderSummary,
} from '../../domain/orders';
import type { Page } from '../../domain/wire';
import { getUtcOffsetMinutes, resolveTimeZone, type ZonedRow } from '../services/timeZones';
import { queryRow, type Queryable } from './database';
import { ORDER_SUMMARY_COLUMNS, ORDERS_WITH_PARTIES } from './orders';
import {
  createPage,
  cursorDateSchema,
  cursorTimestampSchema,
  decodeCursor,
  type PageRequest,
} from './pagination';
import { createParameterList, type ParameterList } from './parameters';
import type { Session } from './sessions';

/** Whose orders a list holds. `id` is null for an owner who has not saved a shop. */
interface OrderScope {
  column: 'o.customer_id' | 'o.shop_id';
  id: string | null;
  otherParty: 'customer' | 'shop';
  today: string;
}

interface OrderSort {
  columns: string[];
  direction: 'ASC' | 'DESC';
  cursorSchema: z.ZodType<unknown[]>;
  getSortKey(row: SummaryRow): unknown[];
}

type SummaryRow = ZonedRow<OrderSummary> & { isActive: boolean; workboardDate: string };

const WORKBOARD_SORT: OrderSort = {
  columns: ['o.workboard_date', 'o.number'],
  direction: 'ASC',
  cursorSchema: z.tuple([cursorDateSchema, z.int32()]),
  getSortKey: (row) => [row.workboardDate, row.number],
};

const LAST_UPDATE_SORT: OrderSort = {
  columns: ['o.is_active', 'o.updated_at', 'o.number'],
  direction: 'DESC',
  cursorSchema: z.tuple([z.boolean(), cursorTimestampSchema, z.int32()]),
  getSortKey: (row) => [row.isActive, row.updatedAt, row.number],
};

// A customer's list spans shops, so its date filters use Pakistan's calendar.
const DEFAULT_TIME_ZONE = 'Asia/Karachi';

async function getOrderScope(db: Queryable, viewer: Session, now: Date): Promise<OrderScope> {
  const getToday = (timeZone = DEFAULT_TIME_ZONE): string =>
    getLocalDate(now, getUtcOffsetMinutes(timeZone, now));
  if (viewer.role !== 'shop') {
    return { column: 'o.customer_id', id: viewer.userId, otherParty: 'shop', today: getToday() };
  }
  // Passing the shop's id as a value lets the planner use that shop's row estimate.
  const [shop] = await db.query<{ id: string; timeZone: string }>(
    'SELECT id, time_zone AS "timeZone" FROM shops WHERE owner_id = $1',
    [viewer.userId],
    'find_order_scope',
  );
  const today = getToday(shop?.timeZone);
  return { column: 'o.shop_id', id: shop?.id ?? null, otherParty: 'customer', today };
}

function buildFilterCondition(filter: OrderFilter, today: string, { add }: ParameterList): string {
  switch (filter) {
    case 'to_quote':
      return `o.status = 'requested'`;
    case 'overdue':
      return `o.status = ANY (${add(DUE_STATUSES)}) AND o.workboard_date < ${add(today)}`;
    case 'due_soon':
      return `o.status = ANY (${add(DUE_STATUSES)})
        AND o.workboard_date BETWEEN ${add(today)} AND ${add(addDays(today, DUE_SOON_DAYS))}`;
    default:
      return `o.status = ${add(filter)}`;
  }
}

export async function listOrders(
  db: Queryable,
  viewer: Session,
  query: PageRequest & { group?: OrderGroup; filter?: OrderFilter; q?: string },
  now: Date,
): Promise<Page<OrderSummary>> {
  const { group, filter, q, cursor, limit } = query;
  const scope = await getOrderScope(db, viewer, now);
  const sort = viewer.role === 'shop' && group === 'active' ? WORKBOARD_SORT : LAST_UPDATE_SORT;
  const parameters = createParameterList();

  const conditions = [`${scope.column} = ${parameters.add(scope.id)}`];
  if (group) conditions.push(group === 'active' ? 'o.is_active' : 'NOT o.is_active');
  if (filter) conditions.push(buildFilterCondition(filter, scope.today, parameters));
  if (q) {
    conditions.push(`(o.number = ${parameters.add(parseOrderNumber(q))}
      OR strpos(${scope.otherParty}.search_text, ${parameters.add(q)}) > 0)`);
  }
  const after = decodeCursor(cursor, sort.cursorSchema);
  if (after) {
    const operator = sort.direction === 'ASC' ? '>' : '<';
    conditions.push(`(${sort.columns.join()}) ${operator} (${after.map(parameters.add).join()})`);
  }

  const rows = await db.query<SummaryRow>(
    `SELECT ${ORDER_SUMMARY_COLUMNS}, o.is_active AS "isActive", o.workboard_date AS "workboardDate"
     FROM ${ORDERS_WITH_PARTIES} WHERE ${conditions.join(' AND ')}
     ORDER BY ${sort.columns.map((column) => `${column} ${sort.direction}`).join()}
     LIMIT ${parameters.add(limit + 1)}`,
    parameters.values,
  );
  const page = createPage(rows, limit, sort.getSortKey);
  const items = page.items.map(({ isActive, workboardDate, ...row }) => resolveTimeZone(row, now));
  return { ...page, items };
}

export async function countActiveOrders(
  db: Queryable,
  viewer: Session,
  now: Date,
): Promise<OrderCounts> {
  const scope = await getOrderScope(db, viewer, now);
  const parameters = createParameterList();
  const filterCounts = WORKBOARD_FILTERS.map(
    (filter) =>
      `count(*) FILTER (WHERE ${buildFilterCondition(filter, scope.today, parameters)}) AS ${filter}`,
  );
  return queryRow(
    db,
    `SELECT count(*) AS active, ${filterCounts.join()}
     FROM orders o WHERE ${scope.column} = ${parameters.add(scope.id)} AND o.is_active`,
    parameters.values,
  );
}
