import { z } from 'zod';
import { convertBlankToNull, removeFormatMarks } from './text';

const ARABIC_AND_URDU_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const FRACTION_GLYPHS = /[¼½¾⅐-⅞]/g;

/** Converts Arabic and Urdu digits and separators to ASCII, and drops direction marks. */
export function normalizeDigits(text: string): string {
  return (
    removeFormatMarks(text)
      // Both digit blocks start at a multiple of 16.
      .replace(ARABIC_AND_URDU_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[\u066b\u06d4]/g, '.')
      .replace(/[\u066c\u060c]/g, ',')
  );
}

/** Reads "32.5", "32,5", "15½" or "15 1/2". Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeDigits(text)
    .replace(FRACTION_GLYPHS, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace('\u2044', '/')
    .trim();
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(normalized)) return Number(normalized.replace(',', '.'));

  const fraction = /^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(\d+)$/.exec(normalized);
  if (!fraction) return null;
  const [, whole = 0, numerator, denominator] = fraction;
  const fractionalPart = Number(numerator) / Number(denominator);
  // "151/2" is more likely a mistyped 15½ than 75.5, so an improper fraction is rejected.
  return fractionalPart < 1 ? Number(whole) + fractionalPart : null;
}

/** Reads "2500", "Rs 2,500", "1,50,000" or "2500/-" as whole rupees. Returns null otherwise. */
export function parseRupees(text: string): number | null {
  const amount = normalizeDigits(text)
    .replace(/rupees?|rs\.?|pkr|₨|روپے|\/[-=]/gi, '')
    .trim()
    .replace(/\.00?$/, '');
  const isWholeNumber = /^(\d+|\d{1,3}([, ]\d{2,3})*[, ]\d{3})$/.test(amount);
  return isWholeNumber ? Number(amount.replace(/[, ]/g, '')) : null;
}

/** A number from JSON or the text of a form field. The length cap keeps parsing cheap. */
export const optionalNumberInputSchema = z
  .union([z.number(), z.string().max(40, 'That is too long for a number.')], 'Enter a number.')
  .nullish()
  .transform(convertBlankToNull);
