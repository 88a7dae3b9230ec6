import { z } from 'zod';
import { getWallClock } from './dates';
import { normalizeDigits } from './numbers';

const MINUTES_PER_DAY = 24 * 60;

/** Day 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export const WEEKDAYS_FROM_MONDAY: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

/** A `close` before `open` falls on the next day. Equal times mean all day. */
export interface DayHours {
  open: string;
  close: string;
  break?: { from: string; to: string } | null;
}
export type WeeklyHours = Record<Weekday, DayHours | null>;

/** Minutes after a midnight; `end` is exclusive. */
interface Interval {
  start: number;
  end: number;
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function getOpenIntervals(day: DayHours): Interval[] {
  const isAllDay = day.open === day.close;
  const start = isAllDay ? 0 : parseMinuteOfDay(day.open);
  const getNextOccurrence = (time: string, earliest: number): number => {
    const minute = parseMinuteOfDay(time);
    return minute >= earliest ? minute : minute + MINUTES_PER_DAY;
  };
  const end = isAllDay ? MINUTES_PER_DAY : getNextOccurrence(day.close, start);
  if (!day.break) return [{ start, end }];
  return [
    { start, end: getNextOccurrence(day.break.from, start) },
    { start: getNextOccurrence(day.break.to, start + 1), end },
  ];
}

function isBreakInsideShift(day: DayHours): boolean {
  const [before, after] = getOpenIntervals(day);
  return !before || !after || (before.end < after.start && after.start <= after.end);
}

const timeSchema = z
  .string('Choose a time.')
  .overwrite((text) => normalizeDigits(text).trim().padStart(5, '0').replace('24:00', '00:00'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: 'Use a time like 14:30.', abort: true });

const dayHoursSchema = z
  .object({
    open: timeSchema,
    close: timeSchema,
    break: z.object({ from: timeSchema, to: timeSchema }).nullish(),
  })
  .refine(isBreakInsideShift, {
    path: ['break'],
    error: 'The break must start and end within the opening hours.',
  })
  .nullable()
  .default(null);

export const weeklyHoursSchema = z.strictObject(
  {
    0: dayHoursSchema,
    1: dayHoursSchema,
    2: dayHoursSchema,
    3: dayHoursSchema,
    4: dayHoursSchema,
    5: dayHoursSchema,
    6: dayHoursSchema,
  },
  'Give the hours for days 0 (Sunday) to 6.',
);

export function createWeeklyHours(day: DayHours | null): WeeklyHours {
  return { 0: day, 1: day, 2: day, 3: day, 4: day, 5: day, 6: day };
}

export function getLocalWeekday(now: Date, utcOffsetMinutes: number): Weekday {
  return getWallClock(now, utcOffsetMinutes).getUTCDay() as Weekday;
}

function addWeekdays(weekday: Weekday, dayCount: number): Weekday {
  return ((weekday + dayCount + 7) % 7) as Weekday;
}

/** Merged intervals from yesterday to the same day next week, relative to today's midnight. */
function getUpcomingIntervals(hours: WeeklyHours, today: Weekday): Interval[] {
  const merged: Interval[] = [];
  for (let daysAhead = -1; daysAhead <= 7; daysAhead++) {
    const day = hours[addWeekdays(today, daysAhead)];
    for (const interval of day ? getOpenIntervals(day) : []) {
      const start = interval.start + daysAhead * MINUTES_PER_DAY;
      const end = interval.end + daysAhead * MINUTES_PER_DAY;
      const previous = merged.at(-1);
      if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
      else if (start < end) merged.push({ start, end });
    }
  }
  return merged;
}

export interface OpenState {
  isOpen: boolean;
  /** The next closing or opening. Null when the shop is always open or never opens. */
  nextChange: {
    daysAhead: number;
    weekday: Weekday;
    minuteOfDay: number;
    minutesAhead: number;
  } | null;
}

export function getOpenState(
  shop: { hours: WeeklyHours; utcOffsetMinutes: number },
  now: Date,
): OpenState {
  const wallClock = getWallClock(now, shop.utcOffsetMinutes);
  const today = getLocalWeekday(now, shop.utcOffsetMinutes);
  const currentMinute = wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
  const interval = getUpcomingIntervals(shop.hours, today).find(({ end }) => end > currentMinute);
  if (!interval) return { isOpen: false, nextChange: null };

  const isOpen = interval.start <= currentMinute;
  const changeMinute = isOpen ? interval.end : interval.start;
  const minutesAhead = changeMinute - currentMinute;
  if (minutesAhead >= 7 * MINUTES_PER_DAY) return { isOpen, nextChange: null };

  const daysAhead = Math.floor(changeMinute / MINUTES_PER_DAY);
  const weekday = addWeekdays(today, daysAhead);
  const minuteOfDay = changeMinute % MINUTES_PER_DAY;
  return { isOpen, nextChange: { daysAhead, weekday, minuteOfDay, minutesAhead } };
}
