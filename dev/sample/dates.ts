import {
  addDays,
  getLocalDate,
  getUtcOffsetMinutes,
  getWeekday,
  MS_PER_MINUTE,
} from '../../src/domain/calendar';

export const TIME_ZONE = 'America/New_York';

/** Returns the `YYYY-MM-DD` that is `dayCount` days after `now` in `TIME_ZONE`. */
export function getRelativeDate(now: Date, dayCount: number): string {
  return addDays(getLocalDate(now, TIME_ZONE), dayCount);
}

/** Returns the ISO instant of a daytime or evening `HH:mm` on that date. */
export function getRelativeInstant(now: Date, dayCount: number, time: string) {
  const wallClock = new Date(`${getRelativeDate(now, dayCount)}T${time}Z`);
  return addHours(wallClock, -getUtcOffsetMinutes(wallClock, TIME_ZONE) / 60);
}

export function addHours(start: Date, hourCount: number): string {
  const durationMs = hourCount * 60 * MS_PER_MINUTE;
  return new Date(start.getTime() + durationMs).toISOString();
}

/** Returns the number of days until the next `weekday` (0 is Sunday), 1 to 7. */
export function countDaysUntil(now: Date, weekday: number): number {
  return ((weekday - getWeekday(getRelativeDate(now, 0)) + 6) % 7) + 1;
}
