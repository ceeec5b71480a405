import {
  addDays,
  getWeekday,
  MINUTES_PER_DAY,
  type CalendarDate,
} from './calendar';
import type { HoursException, HoursRule, Property } from './content';
import { getSunTimes, type SunLocation } from './sun';

export type ScheduledProperty = SunLocation &
  Pick<Property, 'hours' | 'hoursExceptions'>;

/** An opening or closing time. */
export interface Boundary {
  /** After midnight of the opening day; over 1440 when it is on the next day. */
  minutes: number;
  sunEvent: 'sunrise' | 'sunset' | null;
}

/** `open` is inclusive and `close` is exclusive. */
export interface Interval {
  open: Boundary;
  close: Boundary;
}

export interface DaySchedule {
  date: CalendarDate;
  /** False when the property has no rule, and no exception for this date. */
  isPosted: boolean;
  /** The intervals that open on this date, earliest first. */
  intervals: Interval[];
  exception: HoursException | null;
}

const NOON = '12:00';
/** A closing time before this, after a sunrise opening, is on the next day. */
const END_OF_NIGHT = '04:00';

function isInSeason(
  { seasonStart, seasonEnd }: HoursRule,
  monthDay: string,
): boolean {
  if (!seasonStart || !seasonEnd) {
    return true;
  }
  return seasonStart <= seasonEnd
    ? seasonStart <= monthDay && monthDay <= seasonEnd
    : seasonStart <= monthDay || monthDay <= seasonEnd;
}

/**
 * Seasons that change on March 1 are meant to leave no gap, so February 29 then
 * has the rules of February 28.
 */
export function getSeasonRules(
  rules: readonly HoursRule[],
  date: CalendarDate,
): HoursRule[] {
  const monthDay = date.slice(5);
  const isLeapDayGap =
    monthDay === '02-29' &&
    rules.some(rule => rule.seasonStart === '03-01') &&
    !rules.some(rule => rule.seasonStart === '02-29');
  return rules.filter(rule =>
    isInSeason(rule, isLeapDayGap ? '02-28' : monthDay),
  );
}

export function getDayRules(
  rules: readonly HoursRule[],
  date: CalendarDate,
): HoursRule[] {
  return getSeasonRules(rules, date).filter(rule =>
    rule.daysOfWeek.includes(getWeekday(date)),
  );
}

/**
 * Decided from the written times and not from the day's sun, so "17:00 to
 * sunset" is empty in December and never runs overnight.
 */
function isOvernight(open: string, close: string): boolean {
  if (close === 'sunset') {
    return false;
  }
  if (close === 'sunrise') {
    return open === 'sunset' || (open !== 'sunrise' && open >= NOON);
  }
  if (open === 'sunset') {
    return close < NOON;
  }
  return open === 'sunrise' ? close < END_OF_NIGHT : close <= open;
}

function resolveBoundary(
  time: string,
  location: SunLocation,
  date: CalendarDate,
): Boundary {
  if (time !== 'sunrise' && time !== 'sunset') {
    const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
    return { minutes, sunEvent: null };
  }
  const sun = getSunTimes(location, date);
  switch (sun.kind) {
    case 'rises_and_sets':
      return { minutes: sun[time], sunEvent: time };
    case 'always_up':
      return {
        minutes: time === 'sunrise' ? 0 : MINUTES_PER_DAY,
        sunEvent: null,
      };
    case 'always_down':
      return { minutes: MINUTES_PER_DAY / 2, sunEvent: null };
  }
}

export function shiftBoundary(boundary: Boundary, dayCount: number): Boundary {
  return {
    ...boundary,
    minutes: boundary.minutes + dayCount * MINUTES_PER_DAY,
  };
}

function resolveInterval(
  { open, close }: Pick<HoursRule, 'open' | 'close'>,
  location: SunLocation,
  date: CalendarDate,
): Interval {
  return {
    open: resolveBoundary(open, location, date),
    close: isOvernight(open, close)
      ? shiftBoundary(resolveBoundary(close, location, addDays(date, 1)), 1)
      : resolveBoundary(close, location, date),
  };
}

function getExceptionTimes({ open, close }: HoursException) {
  return open && close ? [{ open, close }] : [];
}

/** A dated exception replaces the rules for the dates that it covers. */
export function getDaySchedule(
  property: ScheduledProperty,
  date: CalendarDate,
): DaySchedule {
  const exception =
    property.hoursExceptions.find(
      ({ startDate, endDate }) => startDate <= date && date <= endDate,
    ) ?? null;
  const writtenTimes = exception
    ? getExceptionTimes(exception)
    : getDayRules(property.hours, date);
  const intervals = writtenTimes
    .map(times => resolveInterval(times, property, date))
    .filter(({ open, close }) => open.minutes < close.minutes)
    .sort((first, second) => first.open.minutes - second.open.minutes);
  const isPosted = exception !== null || property.hours.length > 0;
  return { date, isPosted, intervals, exception };
}

/** Returns seven days, starting with `firstDate`. */
export function getWeekSchedule(
  property: ScheduledProperty,
  firstDate: CalendarDate,
): DaySchedule[] {
  return Array.from({ length: 7 }, (_, dayIndex) =>
    getDaySchedule(property, addDays(firstDate, dayIndex)),
  );
}
