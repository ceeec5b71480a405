import { getTimes } from 'suncalc';
import {
  getUtcOffsetMinutes,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type CalendarDate,
} from './calendar';
import type { Property } from './content';

export type SunLocation = Pick<Property, 'lat' | 'lng' | 'timeZone'>;

/** Minutes after local midnight. A far-north sunset can exceed one day. */
export type SunTimes =
  | { kind: 'rises_and_sets'; sunrise: number; sunset: number }
  | { kind: 'always_up' | 'always_down' };

export function getSunTimes(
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
