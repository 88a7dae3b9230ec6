import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../domain/dates';
import { createWeeklyHours, getOpenState, weeklyHoursSchema } from '../../domain/hours';
import { formatNextChange } from '../../src/utils/formatHours';

const DATE_BY_DAY = { Friday: '2027-03-05', Saturday: '2027-03-06', Sunday: '2027-03-07' };

function describeLahoreShop(hours, day, time) {
  const shop = { hours: weeklyHoursSchema.parse(hours), utcOffsetMinutes: 300 };
  const state = getOpenState(shop, new Date(`${DATE_BY_DAY[day]}T${time}+05:00`));
  return `${state.isOpen ? 'Open' : 'Closed,'} ${formatNextChange(state)}`;
}

test.each([
  ['Saturday', '13:00', 'Closed, opens 2 pm'],
  ['Saturday', '14:00', 'Open until 2 am'],
  ['Sunday', '01:00', 'Open until 2 am'],
  ['Sunday', '02:00', 'Closed, opens Saturday 2 pm'],
  ['Friday', '20:00', 'Closed, opens tomorrow 2 pm'],
])('a Saturday 14:00–02:00 shift on %s at %s is "%s"', (day, time, expected) => {
  expect(describeLahoreShop({ 6: { open: '14:00', close: '02:00' } }, day, time)).toBe(expected);
});

test.each([
  ['12:00', 'Open until 1 pm'],
  ['13:00', 'Closed, opens 2:30 pm'],
  ['14:30', 'Open until midnight'],
])('a Friday with a prayer break at %s is "%s"', (time, expected) => {
  const friday = { open: '10:00', close: '24:00', break: { from: '13:00', to: '14:30' } };
  expect(describeLahoreShop({ 5: friday }, 'Friday', time)).toBe(expected);
});

test('equal times on every day mean always open', () => {
  const hours = createWeeklyHours({ open: '09:00', close: '09:00' });
  expect(describeLahoreShop(hours, 'Sunday', '03:00')).toBe('Open 24 hours');
});

test('a Lahore shop open 10:00–20:00 is closed at 16:00 UTC', () => {
  const shop = {
    hours: createWeeklyHours({ open: '10:00', close: '20:00' }),
    utcOffsetMinutes: 300,
  };
  expect(getOpenState(shop, new Date('2027-03-05T16:00Z')).isOpen).toBe(false);
});

test.each([
  ['09:00', '11:00'],
  ['19:00', '21:00'],
  ['15:00', '14:00'],
  ['13:00', '13:00'],
])('a break from %s to %s is rejected in a 10:00–20:00 shift', (from, to) => {
  const { error } = weeklyHoursSchema.safeParse({
    1: { open: '10:00', close: '20:00', break: { from, to } },
  });
  expect(error.issues[0].path).toEqual(['1', 'break']);
});

describe('for any hours and time', () => {
  const timeArbitrary = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const dayArbitrary = fc.option(fc.record({ open: timeArbitrary, close: timeArbitrary }));
  const shopArbitrary = fc.record({
    hours: fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }),
    utcOffsetMinutes: fc.constantFrom(-480, 0, 300, 330),
  });

  test('the state holds until the announced change, and flips there', () => {
    fc.assert(
      fc.property(shopArbitrary, fc.nat(20_000), fc.nat(), (shop, minute, sample) => {
        const getStateAfter = (minutes) =>
          getOpenState(shop, new Date((minute + minutes) * MINUTE_MS));
        const { isOpen, nextChange } = getStateAfter(0);
        fc.pre(nextChange !== null);
        expect(getStateAfter(sample % nextChange.minutesAhead).isOpen).toBe(isOpen);
        expect(getStateAfter(nextChange.minutesAhead).isOpen).toBe(!isOpen);
      }),
      { numRuns: 2000 },
    );
  });
});
