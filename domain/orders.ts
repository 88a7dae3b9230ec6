import { z } from 'zod';
import { dateSchema, optionalDateSchema } from './dates';
import { LIMITS } from './limits';
import type { MeasurementProfile } from './measurements';
import { normalizeDigits, optionalNumberInputSchema, parseRupees } from './numbers';
import { ORDER_STATUSES, type OrderStatus } from './orderMoves';
import { formatRupees } from './orderText';
import { searchTextSchema } from './searchText';
import { categorySchema, type Category } from './shops';
import { createTextSchema, optionalNoteSchema, optionalStringSchema, reasonSchema } from './text';
import { clientIdSchema, idSchema, mediaUrlSchema, pageQuerySchema, versionSchema } from './wire';

const FABRIC_SOURCES = ['customer', 'shop'] as const;
type FabricSource = (typeof FABRIC_SOURCES)[number];

export const DELIVERY_METHODS = ['pickup', 'delivery'] as const;
export type DeliveryMethod = (typeof DELIVERY_METHODS)[number];

export interface OrderHistoryEntry {
  /** Entries of the other kinds repeat the status that the order had at the time. */
  kind: 'status' | 'due_date' | 'measurements';
  status: OrderStatus;
  at: string;
  /** Null for the operator. */
  byUserId: string | null;
  note: string | null;
  photoUrl: string | null;
  /** Set on quotes. */
  quotePkr: number | null;
  /** Set on quotes and due date changes. */
  dueDate: string | null;
}

/** A row of an order list. */
export interface OrderSummary {
  id: string;
  number: number;
  version: number;
  customerId: string;
  customerName: string;
  isCustomerDeleted: boolean;
  shopId: string;
  shopName: string;
  shopPhotoUrl: string | null;
  /** The shop's offset, which defines "today" for the order's dates. */
  utcOffsetMinutes: number;
  category: Category;
  description: string;
  status: OrderStatus;
  quotePkr: number | null;
  wantedBy: string | null;
  dueDate: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface Order extends OrderSummary {
  shopOwnerId: string;
  fabricSource: FabricSource;
  delivery: DeliveryMethod;
  deliveryNote: string | null;
  measurementSnapshot: MeasurementProfile | null;
  referencePhotoUrls: string[];
  history: OrderHistoryEntry[];
  reviewId: string | null;
}

export const bookingSchema = z.object({
  clientId: clientIdSchema,
  shopId: idSchema,
  category: categorySchema,
  description: createTextSchema('The description', {
    maxLength: LIMITS.orderDescriptionLength,
  }).default(''),
  fabricSource: z.enum(FABRIC_SOURCES, 'Choose who provides the fabric.'),
  delivery: z.enum(DELIVERY_METHODS, 'Choose pickup or delivery.'),
  /** Ignored for pickup. */
  deliveryNote: optionalNoteSchema,
  measurementProfileId: optionalStringSchema.pipe(idSchema.nullable()),
  referencePhotoUrls: z
    .array(mediaUrlSchema)
    .max(LIMITS.referencePhotoCount, `Add at most ${LIMITS.referencePhotoCount} photos.`)
    .default([]),
  wantedBy: optionalDateSchema,
});
export type BookingInput = z.input<typeof bookingSchema>;
export type Booking = z.output<typeof bookingSchema>;

const QUOTE_RANGE_MESSAGE = `The price must be between Rs 1 and ${formatRupees(LIMITS.quotePkr)}.`;

const optionalQuoteSchema = optionalNumberInputSchema
  .transform((input) => (typeof input === 'string' ? (parseRupees(input) ?? NaN) : input))
  .pipe(
    z
      .int('Enter the price in whole rupees, like 2,500.')
      .min(1, QUOTE_RANGE_MESSAGE)
      .max(LIMITS.quotePkr, QUOTE_RANGE_MESSAGE)
      .nullable(),
  );

export const statusChangeSchema = z
  .object({
    status: z.enum(ORDER_STATUSES, 'Choose a stage.'),
    version: versionSchema,
    /** `quotePkr` and `dueDate` are read only with the status `quoted`. */
    quotePkr: optionalQuoteSchema,
    dueDate: optionalDateSchema,
    /** `note` and `photoUrl` are not read on a customer's move. */
    note: optionalNoteSchema,
    photoUrl: optionalStringSchema.pipe(mediaUrlSchema.nullable()),
  })
  .refine((change) => change.status !== 'quoted' || change.quotePkr !== null, {
    path: ['quotePkr'],
    error: 'Enter a price.',
  });
export type StatusChangeInput = z.input<typeof statusChangeSchema>;
export type StatusChange = z.output<typeof statusChangeSchema>;

export const dueDateChangeSchema = z.object({
  version: versionSchema,
  dueDate: dateSchema,
  note: reasonSchema,
});
export type DueDateChange = z.output<typeof dueDateChangeSchema>;

export const measurementAdditionSchema = z.object({
  version: versionSchema,
  measurementProfileId: idSchema,
});
export type MeasurementAddition = z.output<typeof measurementAdditionSchema>;

export const WORKBOARD_FILTERS = ['to_quote', 'overdue', 'due_soon', 'ready'] as const;
export type WorkboardFilter = (typeof WORKBOARD_FILTERS)[number];
export type OrderCounts = Record<WorkboardFilter | 'active', number>;

/** A workboard tile or a single status. */
export type OrderFilter = WorkboardFilter | OrderStatus;
export type OrderGroup = 'active' | 'past';

export const ordersQuerySchema = pageQuerySchema.extend({
  group: z.enum(['active', 'past']).optional(),
  filter: z.enum([...WORKBOARD_FILTERS, ...ORDER_STATUSES]).optional(),
  /** An order number, or part of the other party's name. */
  q: searchTextSchema.optional(),
});
export type OrdersQuery = z.input<typeof ordersQuerySchema>;

/** Reads "1042" or "#1042", in any digits. */
export function parseOrderNumber(text: string): number | null {
  const digits = /^#?\s*(\d{1,9})$/.exec(normalizeDigits(text).trim())?.[1];
  return digits ? Number(digits) : null;
}
