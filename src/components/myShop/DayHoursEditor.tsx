import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DayHours } from '../../../domain/hours';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { SwitchRow } from '../SettingsRow';
import { TimeField } from '../TimeField';

const DEFAULT_BREAK = { from: '13:00', to: '14:30' };

interface DayHoursEditorProps {
  value: DayHours;
  onChange: (day: DayHours) => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  editor: { gap: spacing.sm },
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
}));

function describeShift({ open, close }: DayHours): string | null {
  if (open === close) return 'Open all day.';
  return close < open && close !== '00:00' ? 'Closes after midnight, on the next day.' : null;
}

export function DayHoursEditor({ value, onChange }: DayHoursEditorProps): ReactElement {
  const styles = useStyles(createStyles);
  const { break: dayBreak, ...shift } = value;
  const shiftNote = describeShift(shift);
  return (
    <View style={styles.editor}>
      <View style={styles.times}>
        <TimeField
          label="Opens"
          value={value.open}
          onChange={(open) => onChange({ ...value, open })}
          style={styles.time}
        />
        <TimeField
          label="Closes"
          value={value.close}
          onChange={(close) => onChange({ ...value, close })}
          style={styles.time}
        />
      </View>
      {shiftNote && (
        <AppText variant="caption" tone="inkFaint">
          {shiftNote}
        </AppText>
      )}
      <SwitchRow
        label="Take a break"
        hint="For lunch or prayers"
        value={Boolean(dayBreak)}
        onChange={(hasBreak) => onChange(hasBreak ? { ...shift, break: DEFAULT_BREAK } : shift)}
      />
      {dayBreak && (
        <View style={styles.times}>
          <TimeField
            label="Break starts"
            value={dayBreak.from}
            onChange={(from) => onChange({ ...shift, break: { ...dayBreak, from } })}
            style={styles.time}
          />
          <TimeField
            label="Break ends"
            value={dayBreak.to}
            onChange={(to) => onChange({ ...shift, break: { ...dayBreak, to } })}
            style={styles.time}
          />
        </View>
      )}
    </View>
  );
}
