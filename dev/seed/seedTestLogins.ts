import { measurementProfileSchema } from '../../domain/measurements';
import type { OrderStage } from '../../domain/orderMoves';
import type { Shop } from '../../domain/shops';
import { insertProfile } from '../../server/db/measurementProfiles';
import { TEST_LOGINS } from '../testLogins';
import { seedChat, type SampleMessage } from './seedChats';
import { seedAccount, seedClothPhoto, type SeedContext } from './seedContext';
import { seedDeliveredOrder, seedOrder, seedReview } from './seedOrders';

const OWN_MEASUREMENTS = measurementProfileSchema.parse({
  label: 'Me',
  unit: 'in',
  chest: 36,
  waist: 30.5,
  hips: 39,
  shoulder: 14.5,
  sleeve: 21,
  armhole: 17,
  shirtLength: 41,
  trouserLength: 38,
  bottomOpening: 13,
  notes: 'A little loose at the sleeves.',
});
const SON_MEASUREMENTS = measurementProfileSchema.parse({
  label: 'Son',
  unit: 'cm',
  chest: 62,
  waist: 56,
  shirtLength: 60,
});

const WORKBOARD: [
  status: OrderStage,
  bookedDaysAgo: number,
  dueInDays: number,
  chat?: SampleMessage[],
][] = [
  [
    'requested',
    0.01,
    14,
    [
      ['customer', 9, 'Salaam. Can you match the border to my shirt?'],
      ['customer', 8],
    ],
  ],
  ['requested', 0.2, 21],
  ['requested', 0.6, 10],
  ['quoted', 2, 18],
  ['accepted', 3, 16],
  ['fabric_selection', 5, 12],
  ['cutting', 7, 3],
  ['stitching', 9, 2],
  [
    'fitting',
    15,
    -1,
    [
      ['shop', 1500, 'It is ready to try on. When can you come?'],
      ['customer', 1440, 'کل شام پانچ بجے آؤں گا۔'],
      ['shop', 1430, 'ٹھیک ہے، شکریہ۔'],
    ],
  ],
  ['ready', 12, 1],
  ['ready', 14, 4],
];

/** The shop login's active orders, one customer each. */
export async function seedWorkboard(
  context: SeedContext,
  shop: Shop,
  customerIds: string[],
): Promise<void> {
  for (const [index, [status, bookedDaysAgo, dueInDays, chat]] of WORKBOARD.entries()) {
    const customerId = customerIds[index] ?? context.random.pickItem(customerIds);
    const updatedDaysAgo = bookedDaysAgo / 10;
    const order = await seedOrder(context, {
      customerId,
      shop,
      status,
      bookedDaysAgo,
      updatedDaysAgo,
      dueInDays,
    });
    if (chat) await seedChat(context, order, chat);
  }
}

/** The customer login: an order in progress, a quote to accept and an order to review. */
export async function seedTestCustomer(
  context: SeedContext,
  shop: Shop,
  otherShops: Shop[],
): Promise<string> {
  const { db, random, getNow } = context;
  const customerId = await seedAccount(context, 'customer', TEST_LOGINS.customer);
  const profile = await insertProfile(db, customerId, OWN_MEASUREMENTS, getNow());
  await insertProfile(db, customerId, SON_MEASUREMENTS, getNow());

  const inProgress = await seedOrder(context, {
    customerId,
    shop,
    status: 'stitching',
    bookedDaysAgo: 5.3,
    updatedDaysAgo: 0.1,
    dueInDays: 6,
    booking: {
      measurementProfileId: profile.id,
      referencePhotoUrls: [await seedClothPhoto(context, customerId)],
    },
    fabricPhotoUrl: await seedClothPhoto(context, shop.ownerId),
  });
  await seedChat(context, inProgress, [
    ['customer', 50, 'Could the cuffs be a little wider?'],
    ['shop', 38],
    ['shop', 37, 'جی بالکل، یہ بارڈر ٹھیک رہے گا؟'],
  ]);

  const quoted = await seedOrder(context, {
    customerId,
    shop: random.pickItem(otherShops),
    status: 'quoted',
    bookedDaysAgo: 1.2,
    updatedDaysAgo: 0.3,
    dueInDays: 9,
  });
  await seedChat(context, quoted, [
    ['customer', 1700, 'Can I drop the cloth off after work?'],
    ['shop', 1650, 'Yes, any time before we close.'],
    ['customer', 1640, 'Thank you!'],
  ]);

  await seedDeliveredOrder(context, customerId, random.pickItem(otherShops), 3);
  await seedReview(context, await seedDeliveredOrder(context, customerId, shop, 24), 5);
  return customerId;
}
