import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertLength,
  looksLikeInches,
  measurementProfileSchema,
  parseLength,
} from '../../domain/measurements';
import { formatLength } from '../../src/utils/formatNumber';

test.each([
  ['cm', 1, true],
  ['cm', 300, true],
  ['cm', 0.9, false],
  ['cm', 500, false],
  ['in', 120, true],
  ['in', 120.5, false],
])('in %s, a waist of %d is valid: %s', (unit, waist, isValid) => {
  expect(measurementProfileSchema.safeParse({ label: 'Me', unit, waist }).success).toBe(isValid);
});

test('a profile reports every invalid field at once', () => {
  const { error } = measurementProfileSchema.safeParse({
    label: '',
    unit: 'cm',
    waist: 500,
    neck: 'x',
  });
  expect(error.issues.map(({ path }) => path[0])).toEqual(['label', 'waist', 'neck']);
});

test.each([
  ['38"', 'in', 38],
  ['38 inches', 'cm', 96.5],
  ['96.5 cm', 'cm', 96.5],
  ['254cm', 'in', 100],
])('%j with the unit on %s is %d', (text, unit, expected) => {
  expect(parseLength(text, unit)).toBe(expected);
});

test('a displayed length reads back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 8, max: 960 }), (eighths) => {
      expect(parseLength(formatLength(eighths / 8, 'in'), 'in')).toBe(eighths / 8);
    }),
  );
});

test('centimetres survive a conversion to inches and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 3000 }), (millimetres) => {
      const inches = convertLength(millimetres / 10, 'cm', 'in');
      expect(convertLength(inches, 'in', 'cm')).toBe(millimetres / 10);
    }),
  );
});

test.each([
  ['cm', { chest: 38, waist: 32 }, true],
  ['in', { chest: 38, waist: 32 }, false],
  ['cm', { chest: 56, waist: 52, neck: 26 }, false],
  ['cm', { neck: 38 }, false],
])('in %s, %j looks like inches: %s', (unit, values, expected) => {
  expect(looksLikeInches(unit, values)).toBe(expected);
});
