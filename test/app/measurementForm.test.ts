import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyFraction,
  getMeasurementFormValues,
  switchUnit,
} from '../../src/components/measurements/measurementFormValues';

function buildValues(overrides) {
  return { ...getMeasurementFormValues(), ...overrides };
}

describe('switchUnit', () => {
  test('converts each length and keeps other text', () => {
    const { after } = switchUnit(buildValues({ unit: 'in', neck: '15½', waist: 'abc' }), null);

    expect(after).toMatchObject({ unit: 'cm', neck: '39.4', waist: 'abc', chest: '' });
  });

  test('switching back restores exactly what was typed', () => {
    const typedText = fc.oneof(
      fc.integer({ min: 1000, max: 300_000 }).map((thousandths) => String(thousandths / 1000)),
      fc.constantFrom('15 1/2', '32,5', '۳۸'),
      fc.string(),
    );
    fc.assert(
      fc.property(fc.constantFrom('cm', 'in'), typedText, (unit, waist) => {
        const values = buildValues({ unit, waist });
        const firstSwitch = switchUnit(values, null);

        expect(switchUnit(firstSwitch.after, firstSwitch).after).toEqual(values);
      }),
    );
  });

  test('switching back converts a field that was edited in between', () => {
    const firstSwitch = switchUnit(buildValues({ unit: 'in', neck: '15½', waist: '30' }), null);

    const { after } = switchUnit({ ...firstSwitch.after, waist: '101.6' }, firstSwitch);

    expect(after).toMatchObject({ unit: 'in', neck: '15½', waist: '40' });
  });
});

test.each([
  ['15', '15½'],
  ['15¼', '15½'],
  ['15.', '15½'],
  ['۱۵', '15½'],
  ['', ''],
  ['abc', 'abc'],
])('applyFraction turns %j into %j', (text, expected) => {
  expect(applyFraction(text, '½')).toBe(expected);
});
