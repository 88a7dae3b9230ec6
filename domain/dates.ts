import { z } from 'zod';
import { optionalStringSchema } from './text';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date, `YYYY-MM-DD`. Two of them compare correctly as strings. */
export const dateSchema = z.iso
  .date('Choose a valid date.')
  .refine((date) => date >= '2000' && date < '2100', 'Choose a date between 2000 and 2099.');

export const optionalDateSchema = optionalStringSchema.pipe(dateSchema.nullable());

/** Returns a Date whose UTC fields read as the wall clock at `utcOffsetMinutes`. */
export function getWallClock(now: Date, utcOffsetMinutes: number): Date {
  return new Date(now.getTime() + utcOffsetMinutes * MINUTE_MS);
}

export function getLocalDate(now: Date, utcOffsetMinutes: number): string {
  return getWallClock(now, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return getLocalDate(new Date(Date.parse(date) + dayCount * DAY_MS), 0);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
