const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_LETTER = /[\p{L}\u200E]/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter sets a paragraph's direction, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '');
}

/** For an English sentence that may start with an Urdu name. */
export function forceLeftToRight(text: string): string {
  return isRightToLeft(text) ? LEFT_TO_RIGHT_MARK + text : text;
}
