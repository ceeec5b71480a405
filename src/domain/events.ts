import {
  addDays,
  getLocalTime,
  getWeekday,
  type CalendarDate,
  type LocalTime,
} from './calendar';
import { findById, groupBy, memoizeByIdentity } from './collections';
import type { Property, PropertyEvent } from './content';
import { formatMonth } from './dateText';

/** An event with its property, and its times in that property's zone. */
export interface EventListing {
  event: PropertyEvent;
  property: Property;
  start: LocalTime;
  end: LocalTime;
  /** The date of the last minute: an event that ends at midnight is one day. */
  lastDate: CalendarDate;
}

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export interface EventFilters {
  dateRange: DateRange | null;
  regionIds: readonly string[];
}

const SUNDAY = 0;
const SATURDAY = 6;

function createListing(event: PropertyEvent, property: Property): EventListing {
  const start = getLocalTime(new Date(event.start), property.timeZone);
  const end = getLocalTime(new Date(event.end), property.timeZone);
  const isEndAtMidnight = end.minuteOfDay === 0 && end.date > start.date;
  const lastDate = isEndAtMidnight ? addDays(end.date, -1) : end.date;
  return { event, property, start, end, lastDate };
}

const getListingFactory = memoizeByIdentity((event: PropertyEvent) =>
  memoizeByIdentity((property: Property) => createListing(event, property)),
);

/** Returns the listings by start time, without those of unknown properties. */
export function listEvents(
  events: readonly PropertyEvent[],
  properties: readonly Property[],
): EventListing[] {
  return events
    .map(event => ({ event, startMs: Date.parse(event.start) }))
    .sort((first, second) => first.startMs - second.startMs)
    .flatMap(({ event }) => {
      const property = findById(properties, event.propertyId);
      return property ? [getListingFactory(event)(property)] : [];
    });
}

export function hasEventEnded(event: PropertyEvent, now: Date): boolean {
  return Date.parse(event.end) < now.getTime();
}

/** Of the spotlight events that have not ended, returns the first to start. */
export function findSpotlight(
  events: readonly PropertyEvent[],
  properties: readonly Property[],
  now: Date,
): EventListing | undefined {
  const candidates = events.filter(
    event => event.isSpotlight && !hasEventEnded(event, now),
  );
  return listEvents(candidates, properties)[0];
}

export function filterEvents(
  listings: readonly EventListing[],
  { dateRange, regionIds }: EventFilters,
): EventListing[] {
  return listings.filter(
    ({ property, start, lastDate }) =>
      (regionIds.length === 0 || regionIds.includes(property.regionId)) &&
      (!dateRange ||
        (start.date <= dateRange.to && lastDate >= dateRange.from)),
  );
}

/** The coming Saturday and Sunday, or what is left of the current weekend. */
export function getWeekendRange(today: CalendarDate): DateRange {
  const weekday = getWeekday(today);
  if (weekday === SUNDAY) {
    return { from: today, to: today };
  }
  const saturday = addDays(today, SATURDAY - weekday);
  return { from: saturday, to: addDays(saturday, 1) };
}

function getSectionTitle(
  date: CalendarDate,
  today: CalendarDate,
  weekend: DateRange,
): string {
  if (date <= today) {
    return 'Today';
  }
  if (date <= weekend.to) {
    return date < weekend.from ? 'This week' : 'This weekend';
  }
  const month = formatMonth(date, 'long');
  if (date.slice(0, 7) === today.slice(0, 7)) {
    return `Later in ${month}`;
  }
  const year = date.slice(0, 4);
  return year === today.slice(0, 4) ? month : `${month} ${year}`;
}

export function groupEventsByPeriod(
  listings: readonly EventListing[],
  today: CalendarDate,
): { title: string; data: EventListing[] }[] {
  const weekend = getWeekendRange(today);
  const groups = groupBy(listings, ({ start }) =>
    getSectionTitle(start.date, today, weekend),
  );
  return [...groups].map(([title, data]) => ({ title, data }));
}
