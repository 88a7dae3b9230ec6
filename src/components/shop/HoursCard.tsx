import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLocalWeekday, WEEKDAYS_FROM_MONDAY, type Weekday } from '../../../domain/hours';
import type { ShopCard } from '../../../domain/shops';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../hooks/useStyles';
import { WEEKDAY_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { AppText, TextSpan } from '../AppText';
import { Card, CardHeader } from '../Card';
import { DayHoursText } from './DayHoursText';

interface HoursCardProps {
  shop: Pick<ShopCard, 'hours' | 'utcOffsetMinutes'>;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  week: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  day: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.sm,
  },
  today: { backgroundColor: colors.brandWash },
}));

export function HoursCard({ shop }: HoursCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const today = getLocalWeekday(useCurrentMinute(), shop.utcOffsetMinutes);

  function renderDay(weekday: Weekday): ReactElement {
    const isToday = weekday === today;
    const weight = isToday ? 'semibold' : 'regular';
    return (
      <View key={weekday} accessible style={[styles.day, isToday && styles.today]}>
        <AppText variant="small" weight={weight}>
          {WEEKDAY_LABELS[weekday]}
          {isToday && <TextSpan tone="brand"> · Today</TextSpan>}
        </AppText>
        <DayHoursText day={shop.hours[weekday]} weight={weight} />
      </View>
    );
  }

  return (
    <Card>
      <CardHeader icon="time-outline" title="Hours" />
      <View style={styles.week}>{WEEKDAYS_FROM_MONDAY.map(renderDay)}</View>
    </Card>
  );
}
