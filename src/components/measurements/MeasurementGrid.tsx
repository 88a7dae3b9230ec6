import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MEASUREMENT_FIELDS, type MeasurementProfile } from '../../../domain/measurements';
import { useStyles } from '../../hooks/useStyles';
import { formatLength } from '../../utils/formatNumber';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { MEASUREMENT_TEXT } from './measurementText';

const createStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '33.33%' },
}));

/** The values and notes of a profile, read-only, for use inside a `Card`. */
export function MeasurementGrid({ profile }: { profile: MeasurementProfile }): ReactElement {
  const styles = useStyles(createStyles);
  const cells = MEASUREMENT_FIELDS.flatMap((field) => {
    const value = profile[field];
    return value === null
      ? []
      : { label: MEASUREMENT_TEXT[field].label, text: formatLength(value, profile.unit) };
  });
  return (
    <>
      <View style={styles.grid}>
        {cells.map(({ label, text }) => (
          <View key={label} accessible style={styles.cell}>
            <AppText variant="footnote" tone="inkFaint">
              {label}
            </AppText>
            <AppText variant="section">{text}</AppText>
          </View>
        ))}
        {cells.length === 0 && (
          <AppText variant="small" tone="inkFaint">
            Nothing measured yet.
          </AppText>
        )}
      </View>
      {profile.notes ? (
        <AppText variant="small" tone="inkSoft">
          {profile.notes}
        </AppText>
      ) : null}
    </>
  );
}
