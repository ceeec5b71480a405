import { addDays, MINUTES_PER_DAY, type CalendarDate } from './calendar';
import { formatMonthDay, formatTime, formatWeekday } from './dateText';
import type { OpenStatus } from './hours';
import type { Boundary, DaySchedule, Interval } from './schedule';

export const HOURS_NOT_POSTED = 'Hours not posted';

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
  // Further away, a weekday is harder to place than a date.
  return dayOffset < 5 ? formatWeekday(date, 'long') : formatMonthDay(date);
}

/** "Opens at 1 PM", "Opens May 10 at 9 AM". */
export function formatNextOpening(
  opensAt: Boundary,
  today: CalendarDate,
): string {
  const day = formatDay(opensAt, today);
  return `Opens ${day ? `${day} ` : ''}at ${formatBoundary(opensAt)}`;
}

function formatClosing(closesAt: Boundary | null, today: CalendarDate): string {
  if (!closesAt) {
    return '24 hours';
  }
  const isTonight = closesAt.minutes < MINUTES_PER_DAY * 1.5;
  // A midnight closing belongs to the day that it ends.
  const lastOpenMinute = { ...closesAt, minutes: closesAt.minutes - 1 };
  const day = isTonight ? '' : ` ${formatDay(lastOpenMinute, today)}`;
  return `until ${formatBoundary(closesAt)}${day}`;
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
