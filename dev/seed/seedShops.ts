import { addDays, getLocalDate } from '../../domain/dates';
import type { Verification } from '../../domain/shops';
import type { ManagedShop } from '../../domain/verification';
import { saveShop } from '../../server/db/shops';
import type { SampleShop } from './sampleShops';
import { OPENING_HOURS, SPECIALITY_PROFILES } from './sampleText';
import { seedAccount, seedClothPhoto, type SeedContext } from './seedContext';

const PHOTO_COUNT = 3;
const BOOKED_SHARE = 0.12;

interface ShopSeed {
  verification?: Verification;
  owner?: { displayName: string; email?: string };
}

export async function seedShop(
  context: SeedContext,
  [name, speciality, areaLabel, lat, lng]: SampleShop,
  { verification = 'verified', owner = { displayName: name } }: ShopSeed = {},
): Promise<ManagedShop> {
  const { db, random, getNow } = context;
  const ownerId = await seedAccount(context, 'shop', owner);
  const photoUrls: string[] = [];
  while (photoUrls.length < PHOTO_COUNT)
    photoUrls.push(await seedClothPhoto(context, ownerId, `${name}:${photoUrls.length}`));
  const isBooked = random.getFraction() < BOOKED_SHARE;
  const shop = {
    ...SPECIALITY_PROFILES[speciality],
    name,
    areaLabel,
    lat,
    lng,
    photoUrls,
    verification,
    hours: random.pickItem(OPENING_HOURS),
    bookedUntil: isBooked ? addDays(getLocalDate(getNow(), 0), 12) : null,
    // Any valid number could be a real person's.
    displayPhone: null,
    rejectReason: null,
    pendingChange: null,
  };
  return saveShop(db, ownerId, shop, getNow());
}
