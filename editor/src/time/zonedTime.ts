/** Converts between instants and the wall-clock text of a `datetime-local` input. */

import {
  getLocalTime,
  getUtcOffsetMinutes,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../../../src/domain/calendar';
import { formatFullDate, formatTime } from '../../../src/domain/dateText';

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

function getOffsetMs(instantMs: number, timeZone: string): number {
  return getUtcOffsetMinutes(new Date(instantMs), timeZone) * MS_PER_MINUTE;
}

/** Returns `YYYY-MM-DDTHH:mm` in `timeZone`. */
export function convertToWallClock(instant: string, timeZone: string): string {
  const instantMs = Date.parse(instant);
  return new Date(instantMs + getOffsetMs(instantMs, timeZone))
    .toISOString()
    .slice(0, 16);
}

/**
 * Returns the ISO instant of `wallClock` in `timeZone`, or '' if it is incomplete.
 * A time that occurs twice is the first; one that daylight saving skips moves forward.
 * A `stored` instant that already shows as `wallClock` is kept exactly.
 */
export function convertToInstant(
  wallClock: string,
  timeZone: string,
  stored?: string | null,
): string {
  if (stored && convertToWallClock(stored, timeZone) === wallClock) {
    return stored;
  }
  const wallClockMs = Date.parse(`${wallClock}:00Z`);
  if (
    !/^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(wallClock) ||
    Number.isNaN(wallClockMs)
  ) {
    return '';
  }
  const offsetBefore = getOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfter = getOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const offset =
    [offsetBefore, offsetAfter].find(
      candidate => getOffsetMs(wallClockMs - candidate, timeZone) === candidate,
    ) ?? offsetBefore;
  return new Date(wallClockMs - offset).toISOString();
}

/** "Jun 19, 2027, 6 PM". */
export function formatInstant(instant: string, timeZone: string): string {
  const { date, minuteOfDay } = getLocalTime(new Date(instant), timeZone);
  return `${formatFullDate(date, 'short')}, ${formatTime(minuteOfDay)}`;
}

/** "Eastern Time". */
export function formatTimeZone(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}
