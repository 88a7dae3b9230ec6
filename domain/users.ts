import { z } from 'zod';
import { LIMITS } from './limits';
import { createTextSchema } from './text';
import { mediaUrlSchema } from './wire';

export type Role = 'customer' | 'shop' | 'verifier';

/** The signed-in user's own record. Nobody else receives it. */
export interface User {
  id: string;
  /** Null until the first sign-in is completed. */
  role: Role | null;
  /** Empty until the role is chosen. */
  displayName: string;
  email: string | null;
  phone: string | null;
  photoUrl: string | null;
  city: string | null;
  pushEnabled: boolean;
  /** The shop that this user owns, once its profile has been saved. */
  shopId: string | null;
  createdAt: string;
}

export const FORMER_CUSTOMER_NAME = 'Former customer';
export const FORMER_SHOP_NAME = 'Former shop';

export const displayNameSchema = createTextSchema('Your name', {
  minLength: 1,
  maxLength: LIMITS.displayNameLength,
});

export const roleChoiceSchema = z.object({
  role: z.enum(['customer', 'shop'], 'Choose customer or shop.'),
  displayName: displayNameSchema,
});
export type RoleChoice = z.output<typeof roleChoiceSchema>;

export const userUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    photoUrl: mediaUrlSchema.nullable(),
    city: createTextSchema('The city', { minLength: 1, maxLength: 60 }).nullable(),
    pushEnabled: z.boolean(),
  })
  .partial()
  .refine((update) => Object.keys(update).length > 0, 'There is nothing to change.');
export type UserUpdate = z.output<typeof userUpdateSchema>;

export const deviceTokenSchema = createTextSchema('The device token', {
  minLength: 1,
  maxLength: 512,
});
export const deviceSchema = z.object({ platform: z.enum(['ios', 'android', 'web']) });
export type DevicePlatform = z.output<typeof deviceSchema>['platform'];
