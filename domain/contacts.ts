import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { normalizeDigits } from './numbers';
import { removeFormatMarks } from './text';

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
const PHONE_MESSAGE = 'Enter a phone number like 0300 1234567.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite((text) => removeFormatMarks(text).trim().toLowerCase())
  .max(254, 'An e-mail address can have at most 254 characters.')
  .pipe(z.email(EMAIL_MESSAGE));

const phoneNumberSchema = z.string(PHONE_MESSAGE).transform((text, context) => {
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(text).replace(/[\s()]/g, ''), {
    defaultCountry: 'PK',
    extract: false,
  });
  if (phoneNumber?.isValid()) return phoneNumber;
  context.addIssue(PHONE_MESSAGE);
  return z.NEVER;
});

/** Outputs E.164, so that every spelling of a number is one account. */
export const phoneSchema = phoneNumberSchema.transform(({ number }): string => number);

export const displayPhoneSchema = phoneNumberSchema.transform((phoneNumber) =>
  phoneNumber.format(phoneNumber.country === 'PK' ? 'NATIONAL' : 'INTERNATIONAL'),
);
