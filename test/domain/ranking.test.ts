import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeShopScores } from '../../domain/ranking';

function computeScores(starCounts, overrides = {}) {
  return computeShopScores({
    starCounts: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, ...starCounts },
    recentStarPoints: 0,
    recentDeliveryCount: 0,
    dueOrderCount: 0,
    onTimeOrderCount: 0,
    ...overrides,
  });
}

describe('the rating average', () => {
  it('rounds 87 stars from 20 reviews up to 4.4', () => {
    expect(computeScores({ 4: 13, 5: 7 }).ratingAvg).toBe(4.4);
  });

  it('equals half-up rounding in integer arithmetic', () => {
    fc.assert(
      fc.property(fc.nat(40), fc.nat(40), fc.integer({ min: 1, max: 40 }), (ones, fours, fives) => {
        const count = BigInt(ones + fours + fives);
        const sum = BigInt(ones + 4 * fours + 5 * fives);
        const expectedTenths = Number((20n * sum + count) / (2n * count));
        expect(computeScores({ 1: ones, 4: fours, 5: fives }).ratingAvg).toBe(expectedTenths / 10);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('the Top rated score', () => {
  it('ranks forty reviews averaging 4.7 above one review of 5', () => {
    expect(computeScores({ 4: 12, 5: 28 }).ratingScore).toBeGreaterThan(
      computeScores({ 5: 1 }).ratingScore,
    );
  });

  it('ranks an unrated shop below any rated shop', () => {
    expect(computeScores({}).ratingScore).toBeLessThan(computeScores({ 1: 10_000 }).ratingScore);
  });
});

describe('the trending score', () => {
  it('adds half a point for each recent delivery', () => {
    expect(computeScores({}, { recentStarPoints: -2, recentDeliveryCount: 7 }).trendingScore).toBe(
      1.5,
    );
  });
});

describe('the on-time rate', () => {
  it.each([
    [4, null],
    [5, 0.8],
  ])('for 4 on-time orders out of %i is %s', (dueOrderCount, expected) => {
    expect(computeScores({}, { dueOrderCount, onTimeOrderCount: 4 }).onTimeRate).toBe(expected);
  });
});
