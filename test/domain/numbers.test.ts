import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDecimal, parseRupees } from '../../domain/numbers';
import { statusChangeSchema } from '../../domain/orders';
import { formatRupees } from '../../domain/orderText';

describe('parseDecimal', () => {
  test.each([
    ['32,5', 32.5],
    [' 32.5 ', 32.5],
    ['15½', 15.5],
    ['15 ½', 15.5],
    ['15 1/2', 15.5],
    ['15-3/4', 15.75],
    ['۳۲٫۵', 32.5],
    ['٣٢', 32],
    ['\u200f32', 32],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', 'abc', '-5', '1e2', '3 2', '1.2.3', '151/2', '15 1/0', '0/0'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('parseRupees', () => {
  test.each([
    ['2,500', 2500],
    ['Rs 2,500', 2500],
    ['rs.2500/-', 2500],
    ['PKR 2 500.00', 2500],
    ['۲۵۰۰ روپے', 2500],
    ['1,50,000', 150_000],
  ])('reads %j as %d', (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  test.each(['2.500', '2,5', '25.50', '-100', '2k', 'Rs'])('rejects %j', (text) => {
    expect(parseRupees(text)).toBeNull();
  });

  test('reads back every formatted price', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e8 }), (amount) => {
        expect(parseRupees(formatRupees(amount))).toBe(amount);
      }),
    );
  });
});

test.each([
  [undefined, 'Enter a price.'],
  [0, 'between Rs 1 and Rs 100,000,000'],
  [100_000_001, 'between Rs 1 and Rs 100,000,000'],
  [10.5, 'whole rupees'],
  ['about 500', 'whole rupees'],
])('a quote of %j is rejected with its cause', (quotePkr, expectedMessage) => {
  const { error } = statusChangeSchema.safeParse({ status: 'quoted', version: 1, quotePkr });
  expect(error.issues[0]).toMatchObject({
    path: ['quotePkr'],
    message: expect.stringContaining(expectedMessage),
  });
});
