import { MINUTES_PER_DAY, type CalendarDate } from './calendar';
import {
  formatDateRange,
  formatTime,
  formatWeekday,
  formatWeekdayDate,
} from './dateText';
import type { EventListing } from './events';

function isMultiDay({ start, lastDate }: EventListing): boolean {
  return start.date !== lastDate;
}

const ALL_DAY = 'All day';

/** An imported event with no times runs from midnight to 11:59 PM. */
function isAllDay({ start, end, lastDate }: EventListing): boolean {
  const isEndAtMidnight = end.date > lastDate;
  return (
    start.minuteOfDay === 0 &&
    (isEndAtMidnight || end.minuteOfDay === MINUTES_PER_DAY - 1)
  );
}

/** "10 AM" or "All day". */
export function formatEventStartTime(listing: EventListing): string {
  return isAllDay(listing) ? ALL_DAY : formatTime(listing.start.minuteOfDay);
}

/** "Sat, Jun 19", or "Jun 19 – 21" for several days. */
export function formatEventDates(listing: EventListing): string {
  return isMultiDay(listing)
    ? formatDateRange(listing.start.date, listing.lastDate)
    : formatWeekdayDate(listing.start.date);
}

/** Adds the year to `formatEventDates`, when it is not the year of `today`. */
export function formatFullEventDates(
  listing: EventListing,
  today: CalendarDate,
): string {
  const year = listing.lastDate.slice(0, 4);
  return (
    formatEventDates(listing) + (today.startsWith(year) ? '' : `, ${year}`)
  );
}

/** "10 AM – noon", or "Starts Sat, Jun 19 at 8 PM, ends …" for several days. */
export function formatEventTimes(listing: EventListing): string {
  if (isAllDay(listing)) {
    return ALL_DAY;
  }
  const startTime = formatTime(listing.start.minuteOfDay);
  const endTime = formatTime(listing.end.minuteOfDay);
  if (!isMultiDay(listing)) {
    // An imported event with no end time ends when it starts.
    return startTime === endTime ? startTime : `${startTime} – ${endTime}`;
  }
  const startDate = formatWeekdayDate(listing.start.date);
  const endDate = formatWeekdayDate(listing.lastDate);
  return `Starts ${startDate} at ${startTime}, ends ${endDate} at ${endTime}`;
}

/** The short form beside a date tile: "Sat · 10 AM", or "Jun 19 – 21". */
export function formatEventStart(listing: EventListing): string {
  const weekday = formatWeekday(listing.start.date, 'short');
  return isMultiDay(listing)
    ? formatEventDates(listing)
    : `${weekday} · ${formatEventStartTime(listing)}`;
}
