import { find } from 'geo-tz';
import { MINUTE_MS } from '../../domain/dates';
import type { Position } from '../../domain/geo';

/** A database row that has the shop's time zone in place of the wire's UTC offset. */
export type ZonedRow<Item> = Omit<Item, 'utcOffsetMinutes'> & { timeZone: string };

// Intl is too slow to call for every row, and an offset only changes on a whole minute.
const cachedOffsets = new Map<string, { epochMinute: number; offsetMinutes: number }>();

export function findTimeZone({ lat, lng }: Position): string {
  return find(lat, lng)[0] ?? 'Etc/UTC';
}

export function getUtcOffsetMinutes(timeZone: string, now: Date): number {
  const epochMinute = Math.floor(now.getTime() / MINUTE_MS);
  const cached = cachedOffsets.get(timeZone);
  if (cached?.epochMinute === epochMinute) return cached.offsetMinutes;

  const text = now.toLocaleString('en-US', { timeZone, timeZoneName: 'longOffset' });
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  cachedOffsets.set(timeZone, { epochMinute, offsetMinutes });
  return offsetMinutes;
}

export function resolveTimeZone<Row extends { timeZone: string }>(
  { timeZone, ...row }: Row,
  now: Date,
): Omit<Row, 'timeZone'> & { utcOffsetMinutes: number } {
  return { ...row, utcOffsetMinutes: getUtcOffsetMinutes(timeZone, now) };
}
