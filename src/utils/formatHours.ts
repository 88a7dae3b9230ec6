import { parseMinuteOfDay, type DayHours, type OpenState } from '../../domain/hours';
import { WEEKDAY_LABELS } from './labels';

function formatMinuteOfDay(minuteOfDay: number): string {
  if (minuteOfDay === 0) return 'midnight';
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const minuteText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${hour % 12 || 12}${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Formats "14:30" as "2:30 pm". */
export function formatClockTime(time: string): string {
  return formatMinuteOfDay(parseMinuteOfDay(time));
}

export function formatTimeRange(from: string, to: string): string {
  return `${formatClockTime(from)} – ${formatClockTime(to)}`;
}

export function formatDayHours(day: DayHours | null): string {
  if (!day) return 'Closed';
  return day.open === day.close ? 'Open all day' : formatTimeRange(day.open, day.close);
}

/** What follows "Open" or "Closed": "until 2 am", "opens 2:30 pm", "opens Monday 10 am". */
export function formatNextChange({ isOpen, nextChange }: OpenState): string {
  if (!nextChange) return isOpen ? '24 hours' : 'no hours listed';
  const time = formatMinuteOfDay(nextChange.minuteOfDay);
  const weekday = WEEKDAY_LABELS[nextChange.weekday];
  if (isOpen) {
    if (nextChange.minutesAhead <= 24 * 60) return `until ${time}`;
    return 'all day';
  }
  if (nextChange.daysAhead === 0) return `opens ${time}`;
  return `opens ${nextChange.daysAhead === 1 ? 'tomorrow' : weekday} ${time}`;
}
