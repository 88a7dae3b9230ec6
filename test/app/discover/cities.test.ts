import { expect, test } from 'vitest';
import { describePosition } from '../../../src/components/map/describePosition';
import { CITIES, searchCities } from '../../../src/utils/cities';

test.each([
  [' LAHORE ', 'Lahore'],
  ['لاہور', 'Lahore'],
  ['كراچي', 'Karachi'],
  ['اسلام اباد', 'Islamabad'],
  ['rahimyar khan', 'Rahim Yar Khan'],
  ['ghazi', 'Dera Ghazi Khan'],
])('the city search for "%s" finds %s first', (text, expected) => {
  expect(searchCities(text)[0].name).toBe(expected);
});

test('names that start with the text come before names that contain it', () => {
  expect(searchCities('pindi').map(({ name }) => name)).toEqual([
    'Pindi Bhattian',
    'Pindi Gheb',
    'Rawalpindi',
  ]);
});

test('an unknown city matches nothing', () => {
  expect(searchCities('London')).toEqual([]);
});

test('every big city is listed before the first small one', () => {
  const firstSmallIndex = CITIES.findIndex(({ major }) => !major);
  expect(CITIES.slice(0, firstSmallIndex)).toEqual(CITIES.filter(({ major }) => major));
});

test.each([
  [{ lat: 31.558, lng: 74.35071 }, 'Central Lahore'],
  [{ lat: 31.576, lng: 74.35071 }, '2.0 km north of central Lahore'],
  [{ lat: 31.54, lng: 74.33 }, '2.8 km south-west of central Lahore'],
  [{ lat: 24.8608, lng: 67.06 }, '5.0 km east of central Karachi'],
])('%o is described as "%s"', (position, expected) => {
  expect(describePosition(position)).toBe(expected);
});
