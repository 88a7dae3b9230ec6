import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  MEASUREMENT_FIELDS,
  type MeasurementField,
  type MeasurementProfileFields,
  type MeasurementUnit,
} from '../../../domain/measurements';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { applyFraction, type MeasurementFormValues } from './measurementFormValues';
import { MEASUREMENT_TEXT } from './measurementText';

const FRACTION_GLYPHS = ['¼', '½', '¾'];

interface KeypadExtrasProps {
  form: UseFormReturn<MeasurementFormValues, unknown, MeasurementProfileFields>;
  field: MeasurementField;
  unit: MeasurementUnit;
}

const createStyles = defineStyles(({ colors, radii, sizes }) => ({
  key: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.brandWash,
  },
}));

/** The keys that a phone's decimal keypad lacks: fractions of an inch, and Next. */
export function KeypadExtras({ form, field, unit }: KeypadExtrasProps): ReactElement {
  const styles = useStyles(createStyles);
  const nextField = MEASUREMENT_FIELDS[MEASUREMENT_FIELDS.indexOf(field) + 1] ?? 'notes';

  function addFraction(glyph: string): void {
    form.setValue(field, applyFraction(form.getValues(field), glyph), {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setFocus(field);
  }

  return (
    <>
      {unit === 'in' &&
        FRACTION_GLYPHS.map((glyph) => (
          <Touchable
            key={glyph}
            aria-label={`Add ${glyph} to ${MEASUREMENT_TEXT[field].label}`}
            onPress={() => addFraction(glyph)}
            style={styles.key}
          >
            <AppText variant="title" weight="semibold" tone="brand">
              {glyph}
            </AppText>
          </Touchable>
        ))}
      <Touchable
        aria-label="Next field"
        onPress={() => form.setFocus(nextField)}
        style={styles.key}
      >
        <Icon name="arrow-forward" tone="brand" />
      </Touchable>
    </>
  );
}
