import { expect, it } from 'vitest';
import { getDeliveryStats } from '../../src/components/shop/shopStats';

it.each([
  [1, '100%'],
  [0.999, '99%'],
  [0.956, '96%'],
  [0, '0%'],
  [null, undefined],
])('shows an on-time rate of %s as %s', (onTimeRate, expected) => {
  const stats = getDeliveryStats({ onTimeRate, recentDeliveryCount: 0 });
  expect(stats.find(({ label }) => label === 'ready on time')?.value).toBe(expected);
});
