import { expect, test } from 'vitest';
import { formatAge, formatDate } from '../../src/utils/formatDate';
import { formatDistance } from '../../src/utils/formatNumber';

const NOW = new Date('2027-03-10T12:00');

test.each([
  [0.222, '0.2 km'],
  [4, '4.0 km'],
  [9.94, '9.9 km'],
  [9.96, '10 km'],
  [12.5, '13 km'],
])('%d km shows as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test.each([
  ['2027-03-10T11:48', '12 min ago'],
  ['2027-03-10T09:30', '2 h ago'],
  ['2027-03-09T23:00', 'Yesterday'],
  ['2027-03-08T10:00', 'Monday'],
  ['2027-02-18T10:00', '18 Feb'],
])('at noon on 10 March, %s shows as %s', (timestamp, expected) => {
  expect(formatAge(timestamp, NOW)).toBe(expected);
});

test('a date shows its year only outside the current year', () => {
  expect(formatDate('2027-03-03', NOW)).toBe('3 March');
  expect(formatDate('2028-03-03', NOW)).toBe('3 March 2028');
});
