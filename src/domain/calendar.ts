/** A `YYYY-MM-DD` date with no time zone. Text order is date order. */
export type CalendarDate = string;

/** A wall-clock time in some time zone. */
export interface LocalTime {
  date: CalendarDate;
  minuteOfDay: number;
}

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** Every zone changes its UTC offset on a quarter hour. */
const OFFSET_PERIOD_MS = 15 * MS_PER_MINUTE;

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetsByPeriod: Map<number, number>;
}

// `Intl` is slow on Hermes, so formatters and offsets are computed once.
const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    // Hermes on iOS splits only numeric en-US formats into reliable parts.
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    cache = { formatter, offsetsByPeriod: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

function calculateOffsetMinutes(
  formatter: Intl.DateTimeFormat,
  instantMs: number,
): number {
  const parts = formatter.formatToParts(new Date(instantMs));
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find(part => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    // With `hour12: false`, some engines format midnight as hour 24.
    getPart('hour') % 24,
    getPart('minute'),
  );
  return (wallClockMs - instantMs) / MS_PER_MINUTE;
}

/** Returns the zone's offset at `instant`, in minutes east of UTC. */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const { formatter, offsetsByPeriod } = getZoneCache(timeZone);
  const period = Math.floor(instant.getTime() / OFFSET_PERIOD_MS);
  let offset = offsetsByPeriod.get(period);
  if (offset === undefined) {
    offset = calculateOffsetMinutes(formatter, period * OFFSET_PERIOD_MS);
    offsetsByPeriod.set(period, offset);
  }
  return offset;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getZoneCache(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  const offsetMs = getUtcOffsetMinutes(instant, timeZone) * MS_PER_MINUTE;
  const wallClock = new Date(instant.getTime() + offsetMs);
  return {
    date: wallClock.toISOString().slice(0, 10),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

export function getLocalDate(instant: Date, timeZone: string): CalendarDate {
  return getLocalTime(instant, timeZone).date;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}
