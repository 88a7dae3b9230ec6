import sharp from 'sharp';
import type { Role } from '../../domain/users';
import { findOrCreateUser, updateUser } from '../../server/db/users';
import type { Services } from '../../server/services/services';
import { storeUpload } from '../../server/services/uploads';
import { drawClothPattern } from '../../src/utils/clothPattern';
import type { Random } from '../random';

export interface SeedContext extends Services {
  random: Random;
}

export async function seedAccount(
  { db, getNow }: SeedContext,
  role: Role,
  account: { displayName: string; email?: string },
): Promise<string> {
  const email = account.email ?? `${crypto.randomUUID()}@turpai.test`;
  const user = await findOrCreateUser(db, { email }, getNow());
  await updateUser(db, { ...user, role, displayName: account.displayName });
  return user.id;
}

export async function seedClothPhoto(
  context: SeedContext,
  uploaderId: string,
  patternSeed = String(context.random.getFraction()),
): Promise<string> {
  const svg = drawClothPattern(patternSeed, { width: 800, height: 600 });
  const { url } = await storeUpload(
    context,
    uploaderId,
    await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer(),
  );
  return url;
}
