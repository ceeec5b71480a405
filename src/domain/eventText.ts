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

/** "Sat, Jun 19", or "Jun 19 – 21" for several days. */
export function formatEventDates(listing: EventListing): string {
  return isMultiDay(listing)
    ? formatDateRange(listing.start.date, listing.lastDate)
    : formatWeekdayDate(listing.start.date);
}

/** "10 AM – noon", or "Starts Sat, Jun 19 at 8 PM, ends …" for several days. */
export function formatEventTimes(listing: EventListing): string {
  const startTime = formatTime(listing.start.minuteOfDay);
  const endTime = formatTime(listing.end.minuteOfDay);
  if (!isMultiDay(listing)) {
    return `${startTime} – ${endTime}`;
  }
  const startDate = formatWeekdayDate(listing.start.date);
  const endDate = formatWeekdayDate(listing.lastDate);
  return `Starts ${startDate} at ${startTime}, ends ${endDate} at ${endTime}`;
}

/** The short form beside a date tile: "Sat · 10 AM", or "Jun 19 – 21". */
export function formatEventStart(listing: EventListing): string {
  const { date, minuteOfDay } = listing.start;
  return isMultiDay(listing)
    ? formatEventDates(listing)
    : `${formatWeekday(date, 'short')} · ${formatTime(minuteOfDay)}`;
}
