import { getTimes } from 'suncalc';
import {
  getUtcOffsetMinutes,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type CalendarDate,
} from './calendar';
import { memoizeByIdentity } from './collections';
import type { Property } from './content';

export type SunLocation = Pick<Property, 'lat' | 'lng' | 'timeZone'>;

/** Minutes after local midnight. A far-north sunset can exceed one day. */
export type SunTimes =
  | { kind: 'rises_and_sets'; sunrise: number; sunset: number }
  | { kind: 'always_up' | 'always_down' };

function calculateSunTimes(
  { lat, lng, timeZone }: SunLocation,
  date: CalendarDate,
): SunTimes {
  const midnightUtcMs = Date.parse(date);
  const noonUtcMs = midnightUtcMs + (MINUTES_PER_DAY / 2) * MS_PER_MINUTE;
  const offsetMinutes = getUtcOffsetMinutes(new Date(noonUtcMs), timeZone);
  const offsetMs = offsetMinutes * MS_PER_MINUTE;
  const localNoon = new Date(noonUtcMs - offsetMs);
  const { sunrise, sunset, alwaysUp } = getTimes(localNoon, lat, lng);
  if (!sunrise || !sunset) {
    return { kind: alwaysUp ? 'always_up' : 'always_down' };
  }
  const convertToMinutes = (instant: Date) =>
    Math.floor((instant.getTime() + offsetMs - midnightUtcMs) / MS_PER_MINUTE);
  return {
    kind: 'rises_and_sets',
    sunrise: convertToMinutes(sunrise),
    sunset: convertToMinutes(sunset),
  };
}

const getSunTimesByDate = memoizeByIdentity<
  SunLocation,
  Map<CalendarDate, SunTimes>
>(() => new Map());

/** Cached, because the open status of every property is read each minute. */
export function getSunTimes(
  location: SunLocation,
  date: CalendarDate,
): SunTimes {
  const timesByDate = getSunTimesByDate(location);
  const times = timesByDate.get(date) ?? calculateSunTimes(location, date);
  timesByDate.set(date, times);
  return times;
}
