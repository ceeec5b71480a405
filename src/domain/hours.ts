import { isAlertActive } from './alerts';
import {
  addDays,
  getLocalTime,
  MINUTES_PER_DAY,
  type CalendarDate,
} from './calendar';
import type { Alert, Property } from './content';
import {
  getDayRules,
  getDaySchedule,
  getSeasonRules,
  shiftBoundary,
  type Boundary,
  type Interval,
  type ScheduledProperty,
} from './schedule';

/** Boundaries count minutes from midnight of `today`, in the property's zone. */
export type OpenStatus = { today: CalendarDate } & (
  | {
      state: 'open';
      /** Null when it stays open for the coming week. */
      closesAt: Boundary | null;
    }
  | {
      state: 'closed';
      /** Null when no opening is known. */
      opensAt: Boundary | null;
      /** The closure alert's title, the exception's note or a `closedNote`. */
      note: string | null;
      isClosedByAlert: boolean;
    }
  | { state: 'not_posted' }
);

const CLOSING_SEARCH_DAY_COUNT = 7;
const OPENING_SEARCH_DAY_COUNT = 366;

/** Returns the intervals that open `dayOffset` days after `today`. */
function getShiftedIntervals(
  property: ScheduledProperty,
  today: CalendarDate,
  dayOffset: number,
): Interval[] {
  const { intervals } = getDaySchedule(property, addDays(today, dayOffset));
  return intervals.map(({ open, close }) => ({
    open: shiftBoundary(open, dayOffset),
    close: shiftBoundary(close, dayOffset),
  }));
}

/** Returns the interval that contains `minuteOfDay`, if any. */
function findCurrentInterval(
  property: ScheduledProperty,
  today: CalendarDate,
  minuteOfDay: number,
): Interval | undefined {
  const containsMinute = ({ open, close }: Interval) =>
    open.minutes <= minuteOfDay && minuteOfDay < close.minutes;
  return (
    getDaySchedule(property, today).intervals.find(containsMinute) ??
    // Yesterday's interval can run past midnight.
    getShiftedIntervals(property, today, -1).find(containsMinute)
  );
}

/** Returns null at a day with no posted hours, on which it may well open. */
function findOpeningTime(
  property: ScheduledProperty,
  today: CalendarDate,
  minuteOfDay: number,
): Boundary | null {
  for (let offset = 0; offset <= OPENING_SEARCH_DAY_COUNT; offset += 1) {
    const { isPosted, intervals } = getDaySchedule(
      property,
      addDays(today, offset),
    );
    if (!isPosted) {
      return null;
    }
    const opensAt = intervals
      .map(({ open }) => shiftBoundary(open, offset))
      .find(({ minutes }) => minutes > minuteOfDay);
    if (opensAt) {
      return opensAt;
    }
  }
  return null;
}

/** Extends `firstClose` through the intervals that follow it with no gap. */
function findClosingTime(
  property: ScheduledProperty,
  today: CalendarDate,
  firstClose: Boundary,
): Boundary | null {
  let closesAt = firstClose;
  for (let offset = 0; offset <= CLOSING_SEARCH_DAY_COUNT; offset += 1) {
    for (const interval of getShiftedIntervals(property, today, offset)) {
      const isContiguous = interval.open.minutes <= closesAt.minutes;
      if (isContiguous && interval.close.minutes > closesAt.minutes) {
        closesAt = interval.close;
      }
    }
    if (closesAt.minutes < (offset + 1) * MINUTES_PER_DAY) {
      return closesAt;
    }
  }
  return null;
}

/** Prefers today's rule, then this season's, then any other. */
function findClosedNote(
  { hours }: ScheduledProperty,
  today: CalendarDate,
): string | null {
  const seasonRules = getSeasonRules(hours, today);
  const candidates = [
    ...getDayRules(hours, today),
    ...(seasonRules.length > 0 ? seasonRules : hours),
  ];
  return candidates.find(rule => rule.closedNote)?.closedNote ?? null;
}

function isActiveClosure(alert: Alert, now: Date): boolean {
  return alert.closesProperty && isAlertActive(alert, now);
}

/** A whole-property closure wins, then a dated exception, then the rules. */
export function getOpenStatus(
  property: ScheduledProperty & Pick<Property, 'id'>,
  alerts: readonly Alert[],
  now: Date,
): OpenStatus {
  const { date: today, minuteOfDay } = getLocalTime(now, property.timeZone);
  const closure = alerts.find(
    alert => alert.propertyId === property.id && isActiveClosure(alert, now),
  );
  if (closure) {
    return {
      today,
      state: 'closed',
      opensAt: null,
      note: closure.title,
      isClosedByAlert: true,
    };
  }

  const interval = findCurrentInterval(property, today, minuteOfDay);
  if (interval) {
    const closesAt = findClosingTime(property, today, interval.close);
    return { today, state: 'open', closesAt };
  }

  const { isPosted, exception } = getDaySchedule(property, today);
  if (!isPosted) {
    return { today, state: 'not_posted' };
  }
  return {
    today,
    state: 'closed',
    opensAt: findOpeningTime(property, today, minuteOfDay),
    note: exception ? exception.note || null : findClosedNote(property, today),
    isClosedByAlert: false,
  };
}

function isWithinHours(property: ScheduledProperty, now: Date): boolean {
  const { date: today, minuteOfDay } = getLocalTime(now, property.timeZone);
  return findCurrentInterval(property, today, minuteOfDay) !== undefined;
}

/**
 * Returns the ids of the properties whose state is `open`. Unlike
 * `getOpenStatus`, it does not search up to a year for the next change.
 */
export function getOpenPropertyIds(
  properties: readonly Property[],
  alerts: readonly Alert[],
  now: Date,
): Set<string> {
  const closedIds = new Set(
    alerts
      .filter(alert => isActiveClosure(alert, now))
      .map(alert => alert.propertyId),
  );
  return new Set(
    properties
      .filter(
        property => !closedIds.has(property.id) && isWithinHours(property, now),
      )
      .map(property => property.id),
  );
}
