import { expect, test } from 'vitest';
import { codeSchema } from '../../domain/auth';
import { emailSchema, phoneSchema } from '../../domain/contacts';
import { normalizeSearchText } from '../../domain/searchText';
import { displayNameSchema } from '../../domain/users';

test.each([
  '0300-1234567',
  '+92 300 1234567',
  '00923001234567',
  '923001234567',
  '+92 (0300) 1234567',
  '۰۳۰۰۱۲۳۴۵۶۷',
  '\u202a+92 300 1234567\u202c',
])('the phone number %j is +923001234567', (text) => {
  expect(phoneSchema.parse(text)).toBe('+923001234567');
});

test.each(['0300', 'call 03001234567', '03001234567, 03007654321'])(
  '%j is not a phone number',
  (text) => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  },
);

test.each(['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', 'a@'])(
  '%j is not an e-mail address',
  (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  },
);

test.each(['۱۲۳۴۵۶', '١٢٣٤٥٦', '123 456', '123-456'])('the code %j is 123456', (text) => {
  expect(codeSchema.parse(text)).toBe('123456');
});

test('a length limit counts code points', () => {
  expect(displayNameSchema.safeParse('🧵'.repeat(60)).success).toBe(true);
  expect(displayNameSchema.safeParse('🧵'.repeat(61)).error.issues[0].message).toContain('60');
});

test.each(['a\0b', 'a\ud800b', '   ', '\u200b'])('%j is not a name', (text) => {
  expect(displayNameSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['  NEEL   Tailors ', 'neel tailors'],
  ['Men’s', "men's"],
  ['كراچي', 'کراچی'],
  ['F-۷', 'f-7'],
])('a search for %j equals one for %j', (typed, stored) => {
  expect(normalizeSearchText(typed)).toBe(normalizeSearchText(stored));
});
