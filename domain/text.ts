import { z } from 'zod';
import { LIMITS } from './limits';

// PostgreSQL cannot store NUL or a lone surrogate. The `u` flag leaves valid pairs unmatched.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;
// Copying from a right-to-left app adds these invisible direction and zero-width marks.
const FORMAT_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function removeFormatMarks(text: string): string {
  return text.replace(FORMAT_MARKS, '');
}

export function isBlank(text: string): boolean {
  return removeFormatMarks(text).trim() === '';
}

interface TextRules {
  minLength?: number;
  maxLength: number;
  trim?: boolean;
}

/** `label` is the subject of each error message. */
export function createTextSchema(label: string, rules: TextRules): z.ZodString {
  const { minLength = 0, maxLength, trim = true } = rules;
  const requiredMessage = `${label} is required.`;
  return z
    .string(requiredMessage)
    .overwrite((text) => (trim ? text.trim() : text))
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      `${label} has a character that can’t be saved.`,
    )
    .refine(
      (text) => (isBlank(text) ? 0 : countCodePoints(text)) >= minLength,
      minLength > 1 ? `${label} needs at least ${minLength} characters.` : requiredMessage,
    )
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `${label} can have at most ${maxLength.toLocaleString('en-US')} characters.`,
    );
}

/** A form sends an untouched optional field as '', and JSON as null or not at all. */
export function convertBlankToNull<Value>(value: Value | null | undefined): Value | null {
  return typeof value === 'string' && isBlank(value) ? null : (value ?? null);
}

export const optionalStringSchema = z.string().nullish().transform(convertBlankToNull);

export const optionalNoteSchema = optionalStringSchema.pipe(
  createTextSchema('The note', { maxLength: LIMITS.noteLength }).nullable(),
);

export const reasonSchema = createTextSchema('A reason', {
  minLength: 1,
  maxLength: LIMITS.noteLength,
});
