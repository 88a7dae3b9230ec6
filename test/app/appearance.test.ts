import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawClothPattern } from '../../src/utils/clothPattern';
import { darkColors, lightColors } from '../../src/utils/colors';
import { isRightToLeft } from '../../src/utils/textDirection';

const TONES = ['brand', 'clay', 'good', 'caution', 'critical'];
const INKS = ['ink', 'inkSoft', 'inkFaint'];
const TEXT_PAIRS = [
  ...[...INKS, ...TONES].flatMap((text) =>
    ['page', 'surface', 'sunken'].map((background) => [text, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Wash`]),
  ...[...TONES, 'ink'].map((background) => ['onSolid', background]),
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour has a contrast of at least 4.5', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});

test.each([
  ['جی بالکل', true],
  ['3 سوٹ for Eid', true],
  ['👍 ٹھیک ہے', true],
  ['Eid کے لیے', false],
  ['۱۲۳', false],
  ['', false],
])('isRightToLeft(%j) is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

describe('drawClothPattern', () => {
  const size = { width: 64, height: 64, tileSize: 32 };

  test('any seed gives a valid image with more than a plain background', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (seed) => {
      const { entropy } = await sharp(Buffer.from(drawClothPattern(seed, size))).stats();
      expect(entropy).toBeGreaterThan(1);
    });
    await fc.assert(property, { numRuns: 25 });
  });

  test('ids spread over all 55 pairings of print and palette', () => {
    const drawings = fc.sample(fc.uuid(), 1000).map((id) => drawClothPattern(id, size));
    expect(new Set(drawings).size).toBe(55);
  });
});
