import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DayHours, Weekday } from '../../../domain/hours';
import { useStyles } from '../../hooks/useStyles';
import { WEEKDAY_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { FieldError } from '../Field';
import { Icon } from '../Icon';
import { SwitchRow } from '../SettingsRow';
import { DayHoursText } from '../shop/DayHoursText';
import { StitchDivider } from '../StitchDivider';
import { Touchable } from '../Touchable';
import { DayHoursEditor } from './DayHoursEditor';
import { DEFAULT_DAY_HOURS } from './shopFormValues';

interface DayHoursRowProps {
  weekday: Weekday;
  value: DayHours | null;
  onChange: (day: DayHours | null) => void;
  isExpanded: boolean;
  onToggle: () => void;
  error?: string;
}

const createStyles = defineStyles(({ spacing, sizes }) => ({
  summary: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  details: { gap: spacing.sm, paddingBottom: spacing.md },
}));

export function DayHoursRow({
  weekday,
  value,
  onChange,
  isExpanded,
  onToggle,
  error,
}: DayHoursRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const dayName = WEEKDAY_LABELS[weekday];
  return (
    <View>
      <StitchDivider />
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
        <AppText weight="semibold" tone={isExpanded ? 'brand' : 'ink'}>
          {dayName}
        </AppText>
        <DayHoursText day={value} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="inkFaint" />
      </Touchable>
      {(isExpanded || error) && (
        <View style={styles.details}>
          {isExpanded && (
            <SwitchRow
              label={`Open on ${dayName}`}
              value={value !== null}
              onChange={(isOpen) => onChange(isOpen ? DEFAULT_DAY_HOURS : null)}
            />
          )}
          {isExpanded && value && <DayHoursEditor value={value} onChange={onChange} />}
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
