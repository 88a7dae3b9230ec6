import { LIMITS } from './limits';
import { normalizeDigits } from './numbers';
import { createTextSchema } from './text';

// Arabic keyboards produce other code points than Urdu ones for letters that look the same.
const URDU_LETTER_BY_ARABIC: Record<string, string> = {
  '\u064a': '\u06cc',
  '\u0649': '\u06cc',
  '\u0643': '\u06a9',
  '\u0647': '\u06c1',
};
const VOWEL_MARKS_AND_TATWEEL = /[\u064b-\u0652\u0640]/g;

/** Folds case, spacing, apostrophes, digits and keyboard variants. Apply it to both sides. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(VOWEL_MARKS_AND_TATWEEL, '')
    .replace(/[\u0643-\u064a]/g, (letter) => URDU_LETTER_BY_ARABIC[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** The line break keeps a search from matching across the two fields. */
export function getShopSearchText(shop: { name: string; areaLabel: string }): string {
  return `${normalizeSearchText(shop.name)}\n${normalizeSearchText(shop.areaLabel)}`;
}

export const searchTextSchema = createTextSchema('The search', {
  maxLength: LIMITS.searchTextLength,
}).overwrite(normalizeSearchText);
