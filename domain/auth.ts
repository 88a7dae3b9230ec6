import { z } from 'zod';
import { emailSchema, phoneSchema } from './contacts';
import { normalizeDigits } from './numbers';
import type { User } from './users';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_SECONDS = 30;

export const codeSchema = z
  .string('Enter the code.')
  .overwrite((text) => normalizeDigits(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `The code has ${CODE_LENGTH} digits.`);

export const contactSchema = z
  .object({ email: emailSchema.optional(), phone: phoneSchema.optional() })
  .refine(
    ({ email, phone }) => (email === undefined) !== (phone === undefined),
    'Give either an e-mail address or a phone number.',
  );
export type Contact = z.output<typeof contactSchema>;

export const codeVerificationSchema = contactSchema.safeExtend({ code: codeSchema });
export type CodeVerification = z.output<typeof codeVerificationSchema>;

export interface SignInMethods {
  email: boolean;
  phone: boolean;
}

export interface SignInResult {
  accessToken: string;
  user: User;
}
