import dayjs from 'dayjs';

function countDaysAgo(timestamp: string, now: Date): number {
  return dayjs(now).startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
}

function formatWithOptionalYear(date: string, pattern: string, now: Date): string {
  return dayjs(date).format(dayjs(date).isSame(now, 'year') ? pattern : `${pattern} YYYY`);
}

/** "3 March", from a calendar date or a timestamp. */
export function formatDate(date: string, now = new Date()): string {
  return formatWithOptionalYear(date, 'D MMMM', now);
}

/** "20 Sep". */
export function formatShortDate(date: string, now = new Date()): string {
  return formatWithOptionalYear(date, 'D MMM', now);
}

/** "Fri 5 March". */
export function formatWeekdayDate(date: string, now = new Date()): string {
  return formatWithOptionalYear(date, 'ddd D MMMM', now);
}

/** "11:05 am". */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('h:mm a');
}

/** "Today", "Yesterday", "Monday" or "18 Feb". */
export function formatDay(timestamp: string, now = new Date()): string {
  const daysAgo = countDaysAgo(timestamp, now);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return dayjs(timestamp).format('dddd');
  return formatShortDate(timestamp, now);
}

/** "Today, 11:05 am" or "18 Feb, 4:10 pm". */
export function formatDayAndTime(timestamp: string, now = new Date()): string {
  return `${formatDay(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** "Just now", "12 min ago", "2 h ago", then as `formatDay`. */
export function formatAge(timestamp: string, now = new Date()): string {
  const minutesAgo = dayjs(now).diff(timestamp, 'minute');
  if (minutesAgo < 1) return 'Just now';
  if (minutesAgo < 60) return `${minutesAgo} min ago`;
  if (countDaysAgo(timestamp, now) === 0) return `${Math.floor(minutesAgo / 60)} h ago`;
  return formatDay(timestamp, now);
}
