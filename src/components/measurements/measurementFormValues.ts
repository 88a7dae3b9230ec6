import {
  convertLength,
  mapMeasurementFields,
  parseLength,
  type MeasurementField,
  type MeasurementProfile,
  type MeasurementUnit,
} from '../../../domain/measurements';
import { formatLengthValue } from '../../utils/formatNumber';

export interface MeasurementFormValues extends Record<MeasurementField, string> {
  label: string;
  unit: MeasurementUnit;
  notes: string;
}

/** The form's values on both sides of a unit switch. */
export interface UnitSwitch {
  before: MeasurementFormValues;
  after: MeasurementFormValues;
}

export function getMeasurementFormValues(profile?: MeasurementProfile): MeasurementFormValues {
  // Tailors in Pakistan measure in inches.
  const unit = profile?.unit ?? 'in';
  return {
    label: profile?.label ?? '',
    unit,
    notes: profile?.notes ?? '',
    ...mapMeasurementFields((field) =>
      profile?.[field] ? formatLengthValue(profile[field], unit) : '',
    ),
  };
}

/** Conversion rounds, so a field unedited since `previous` gets its earlier text back instead. */
export function switchUnit(values: MeasurementFormValues, previous: UnitSwitch | null): UnitSwitch {
  const unit = values.unit === 'in' ? 'cm' : 'in';
  const texts = mapMeasurementFields((field) => {
    if (values[field] === previous?.after[field]) return previous.before[field];
    const length = parseLength(values[field], values.unit);
    return length === null
      ? values[field]
      : formatLengthValue(convertLength(length, values.unit, unit), unit);
  });
  return { before: values, after: { ...values, ...texts, unit } };
}

/** Replaces the fractional part of a length in inches with `glyph`. Invalid text is kept. */
export function applyFraction(text: string, glyph: string): string {
  const length = parseLength(text, 'in');
  return length === null ? text : `${Math.floor(length)}${glyph}`;
}
