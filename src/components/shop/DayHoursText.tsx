import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayHours } from '../../../domain/hours';
import { formatDayHours, formatTimeRange } from '../../utils/formatHours';
import type { FontWeight } from '../../utils/theme';
import { AppText } from '../AppText';

interface DayHoursTextProps {
  day: DayHours | null;
  weight?: FontWeight;
}

const styles = StyleSheet.create({ times: { flex: 1 } });

/** One day's hours and break, at the end of a row. */
export function DayHoursText({ day, weight }: DayHoursTextProps): ReactElement {
  return (
    <View style={styles.times}>
      <AppText variant="small" weight={weight} tone={day ? 'ink' : 'inkFaint'} align="right">
        {formatDayHours(day)}
      </AppText>
      {day?.break && (
        <AppText variant="footnote" tone="inkSoft" align="right">
          Break {formatTimeRange(day.break.from, day.break.to)}
        </AppText>
      )}
    </View>
  );
}
