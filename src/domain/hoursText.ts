import { addDays, MINUTES_PER_DAY, type CalendarDate } from './calendar';
import { formatMonthDay, formatTime, formatWeekday } from './dateText';
import type { OpenStatus } from './hours';
import {
  getDaySchedule,
  type Boundary,
  type DaySchedule,
  type Interval,
  type ScheduledProperty,
} from './schedule';
import { getSunTimes } from './sun';

const HOURS_NOT_POSTED = 'Hours not posted';

function formatBoundary({ minutes, sunEvent }: Boundary): string {
  return sunEvent ?? formatTime(minutes);
}

function formatInterval({ open, close }: Interval): string {
  if (open.minutes === 0 && close.minutes === MINUTES_PER_DAY) {
    return '24 hours';
  }
  const text = `${formatBoundary(open)} – ${formatBoundary(close)}`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "6 AM – 11 PM", "9 AM – noon, 1 PM – 4 PM", "24 hours" or "Closed". */
export function formatDayHours({ isPosted, intervals }: DaySchedule): string {
  if (!isPosted) {
    return 'Not posted';
  }
  return intervals.map(formatInterval).join(', ') || 'Closed';
}

/** Returns "tomorrow", a weekday or a date; null for today. */
function formatDay(boundary: Boundary, today: CalendarDate): string | null {
  const dayOffset = Math.floor(boundary.minutes / MINUTES_PER_DAY);
  if (dayOffset < 2) {
    return dayOffset === 0 ? null : 'tomorrow';
  }
  const date = addDays(today, dayOffset);
  // Further away, a weekday is more ambiguous than a date.
  return dayOffset < 5 ? formatWeekday(date, 'long') : formatMonthDay(date);
}

/** "Opens at 1 PM", "Opens May 10 at 9 AM". */
function formatNextOpening(opensAt: Boundary, today: CalendarDate): string {
  const day = formatDay(opensAt, today);
  return `Opens ${day ? `${day} ` : ''}at ${formatBoundary(opensAt)}`;
}

function formatClosing(closesAt: Boundary | null, today: CalendarDate): string {
  if (!closesAt) {
    return '24 hours';
  }
  // A midnight closing belongs to the day that it ends.
  const lastOpenMinute = { ...closesAt, minutes: closesAt.minutes - 1 };
  const day = formatDay(lastOpenMinute, today);
  return `until ${formatBoundary(closesAt)}${day ? ` ${day}` : ''}`;
}

function formatReopening(opensAt: Boundary, today: CalendarDate): string {
  const day = formatDay(opensAt, today);
  const time = formatBoundary(opensAt);
  return day === 'tomorrow' ? `until ${time} tomorrow` : `until ${day ?? time}`;
}

/** The one-line form: "Open" with "until sunset", "Closed" with "until 10 AM". */
export function summarizeOpenStatus(status: OpenStatus): {
  label: string;
  detail: string | null;
} {
  switch (status.state) {
    case 'open':
      return {
        label: 'Open',
        detail: formatClosing(status.closesAt, status.today),
      };
    case 'closed':
      return {
        label: 'Closed',
        detail: status.opensAt && formatReopening(status.opensAt, status.today),
      };
    case 'not_posted':
      return { label: HOURS_NOT_POSTED, detail: null };
  }
}

export interface OpenStatusDescription {
  /** "Open now", "Closed" or "Hours not posted". */
  label: string;
  /** Today's hours while open; the next opening while closed. */
  headline: string | null;
  /** The reason for a closure, the rest of today's hours, and today's sunset. */
  notes: string[];
}

function formatSunset(
  property: ScheduledProperty,
  today: CalendarDate,
): string | null {
  const sun = getSunTimes(property, today);
  return sun.kind === 'rises_and_sets'
    ? `Sunset today ${formatTime(sun.sunset)}`
    : null;
}

/** The long form, for Property Detail. */
export function describeOpenStatus(
  property: ScheduledProperty,
  status: OpenStatus,
): OpenStatusDescription {
  const schedule = getDaySchedule(property, status.today);
  const sunset = formatSunset(property, status.today);
  const createDescription = (
    label: string,
    headline: string | null,
    ...notes: (string | null)[]
  ) => ({
    label,
    headline,
    notes: notes.flatMap(note => note || []),
  });

  switch (status.state) {
    case 'not_posted':
      return createDescription(HOURS_NOT_POSTED, null, sunset);
    case 'open': {
      const { closesAt, today } = status;
      // Just after midnight, the hours that apply can be yesterday's.
      const isFromYesterday = schedule.intervals.every(
        ({ open }) => closesAt && open.minutes > closesAt.minutes,
      );
      const hours = isFromYesterday
        ? formatClosing(closesAt, today)
        : formatDayHours(schedule);
      return createDescription(
        'Open now',
        hours,
        schedule.exception?.note ?? null,
        sunset,
      );
    }
    case 'closed': {
      const { opensAt, today, note, isClosedByAlert } = status;
      const hasHoursToday = schedule.intervals.length > 0 && !isClosedByAlert;
      return createDescription(
        'Closed',
        opensAt && formatNextOpening(opensAt, today),
        note,
        hasHoursToday ? `Today ${formatDayHours(schedule)}` : null,
        sunset,
      );
    }
  }
}
