import { z } from 'zod';
import { LIMITS } from './limits';
import { optionalNumberInputSchema, parseDecimal } from './numbers';
import { createTextSchema, optionalNoteSchema } from './text';
import { clientIdSchema } from './wire';

export const MEASUREMENT_FIELDS = [
  'chest',
  'waist',
  'hips',
  'shoulder',
  'sleeve',
  'armhole',
  'neck',
  'shirtLength',
  'trouserLength',
  'inseam',
  'thigh',
  'bottomOpening',
] as const;
export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];
export type MeasurementValues = Record<MeasurementField, number | null>;

const MEASUREMENT_UNITS = ['cm', 'in'] as const;
export type MeasurementUnit = (typeof MEASUREMENT_UNITS)[number];

export interface MeasurementProfile extends MeasurementValues {
  id: string;
  ownerId: string;
  label: string;
  unit: MeasurementUnit;
  notes: string;
  updatedAt: string;
}

const CM_PER_INCH = 2.54;
const MAX_VALUE: Record<MeasurementUnit, number> = { cm: 300, in: 120 };
// A one-year-old's chest, waist and hips already measure about this much.
const SMALLEST_USUAL_GIRTH_CM = 46;

export function mapMeasurementFields<Value>(
  getValue: (field: MeasurementField) => Value,
): Record<MeasurementField, Value> {
  const entries = MEASUREMENT_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<MeasurementField, Value>;
}

/** Rounds to 0.1 cm or 0.01 in. */
export function convertLength(value: number, from: MeasurementUnit, to: MeasurementUnit): number {
  if (from === to) return value;
  return to === 'cm'
    ? Math.round(value * CM_PER_INCH * 10) / 10
    : Math.round((value / CM_PER_INCH) * 100) / 100;
}

/** Reads a typed length in `unit`. A typed suffix, as in `38"` or `96 cm`, is converted. */
export function parseLength(text: string, unit: MeasurementUnit): number | null {
  const suffix = /(cms?)\.?$|(in|inch|inches|انچ|["”″])\.?$/i.exec(text.trim());
  const value = parseDecimal(text.trim().slice(0, suffix?.index));
  if (value === null || !suffix) return value;
  return convertLength(value, suffix[1] ? 'cm' : 'in', unit);
}

export function looksLikeInches(
  unit: MeasurementUnit,
  values: Partial<MeasurementValues>,
): boolean {
  const girths = [values.chest, values.waist, values.hips].filter((girth) => girth != null);
  return unit === 'cm' && girths.length > 0 && Math.min(...girths) < SMALLEST_USUAL_GIRTH_CM;
}

const unitSchema = z.enum(MEASUREMENT_UNITS, 'Choose cm or inches.');

function readLength(input: string | number | null, unit: MeasurementUnit): number | null {
  return typeof input === 'string' ? parseLength(input, unit) : input;
}

export const measurementProfileSchema = z
  .object({
    label: createTextSchema('The name', { minLength: 1, maxLength: LIMITS.measurementLabelLength }),
    unit: unitSchema,
    notes: optionalNoteSchema.transform((notes) => notes ?? ''),
    ...mapMeasurementFields(() => optionalNumberInputSchema),
  })
  .superRefine(({ unit, ...inputs }, context) => {
    for (const field of MEASUREMENT_FIELDS.filter((name) => inputs[name] !== null)) {
      const value = readLength(inputs[field], unit);
      if (value !== null && value >= 1 && value <= MAX_VALUE[unit]) continue;
      const message =
        value === null
          ? 'Enter a number like 32, 32.5 or 15½.'
          : `Enter a value between 1 and ${MAX_VALUE[unit]} ${unit}.`;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  .transform((profile) => ({
    ...profile,
    ...mapMeasurementFields((field) => readLength(profile[field], profile.unit)),
  }));
export type MeasurementProfileInput = z.input<typeof measurementProfileSchema>;
export type MeasurementProfileFields = z.output<typeof measurementProfileSchema>;

/** A repeated `clientId` replaces the profile that it created, so a retry adds no second one. */
export const newMeasurementProfileSchema = measurementProfileSchema.and(
  z.object({ clientId: clientIdSchema.optional() }),
);
export type NewMeasurementProfile = z.output<typeof newMeasurementProfileSchema>;
