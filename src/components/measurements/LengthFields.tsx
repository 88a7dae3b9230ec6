import type { ReactElement, ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import {
  looksLikeInches,
  mapMeasurementFields,
  MEASUREMENT_FIELDS,
  parseLength,
  type MeasurementField,
  type MeasurementProfileFields,
} from '../../../domain/measurements';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { Banner } from '../Banner';
import { Card, CardHeader } from '../Card';
import { FormTextField } from '../FormTextField';
import type { MeasurementFormValues } from './measurementFormValues';
import { MEASUREMENT_TEXT } from './measurementText';

/** Keeps the hint from flashing while "96" is still "9". */
const INCHES_HINT_DELAY_MS = 800;
const TROUSER_START_INDEX = MEASUREMENT_FIELDS.indexOf('trouserLength');
const SECTIONS = [
  {
    title: 'Kameez or shirt',
    icon: 'shirt-outline',
    fields: MEASUREMENT_FIELDS.slice(0, TROUSER_START_INDEX),
  },
  {
    title: 'Shalwar or trousers',
    icon: 'walk-outline',
    fields: MEASUREMENT_FIELDS.slice(TROUSER_START_INDEX),
  },
] as const;

type MeasurementControl = Control<MeasurementFormValues, unknown, MeasurementProfileFields>;

interface LengthFieldsProps {
  control: MeasurementControl;
  onFieldFocus: (field: MeasurementField) => void;
}

interface InchesHintProps {
  control: MeasurementControl;
  onUseInches: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexBasis: '40%', flexGrow: 1 },
}));

export function LengthFields({ control, onFieldFocus }: LengthFieldsProps): ReactElement[] {
  const styles = useStyles(createStyles);
  const unit = useWatch({ control, name: 'unit' });
  return SECTIONS.map(({ title, icon, fields }) => (
    <Card key={title}>
      <CardHeader title={title} icon={icon} />
      <View style={styles.grid}>
        {fields.map((field) => (
          <FormTextField
            key={field}
            control={control}
            name={field}
            {...MEASUREMENT_TEXT[field]}
            suffix={unit}
            inputMode="decimal"
            onFocus={() => onFieldFocus(field)}
            style={styles.field}
          />
        ))}
      </View>
    </Card>
  ));
}

export function InchesHint({ control, onUseInches }: InchesHintProps): ReactNode {
  const isSuspect = useWatch({
    control,
    compute: (values: MeasurementFormValues) =>
      looksLikeInches(
        values.unit,
        mapMeasurementFields((field) => parseLength(values[field], values.unit)),
      ),
  });
  const [hasStayedSuspect] = useDebounce(isSuspect, INCHES_HINT_DELAY_MS);
  if (!isSuspect || !hasStayedSuspect) return null;
  return (
    <Banner
      fullWidth
      message="These look like inches, not cm."
      action={{ label: 'Use inches', onPress: onUseInches }}
    />
  );
}
