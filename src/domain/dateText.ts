import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getWeekday,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type CalendarDate,
} from './calendar';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

type NameStyle = 'long' | 'short';

function applyStyle(name: string | undefined, style: NameStyle): string {
  return (style === 'short' ? name?.slice(0, 3) : name) ?? '';
}

export function formatMonth(date: CalendarDate, style: NameStyle): string {
  return applyStyle(MONTH_NAMES[Number(date.slice(5, 7)) - 1], style);
}

export function formatWeekday(date: CalendarDate, style: NameStyle): string {
  return applyStyle(WEEKDAY_NAMES[getWeekday(date)], style);
}

export function formatDayOfMonth(date: CalendarDate): string {
  return String(Number(date.slice(8)));
}

/** "Jun 19" or "June 19". */
export function formatMonthDay(
  date: CalendarDate,
  style: NameStyle = 'short',
): string {
  return `${formatMonth(date, style)} ${formatDayOfMonth(date)}`;
}

/** "Dec 31, 2027" or "December 31, 2027". */
export function formatFullDate(date: CalendarDate, style: NameStyle): string {
  return `${formatMonthDay(date, style)}, ${date.slice(0, 4)}`;
}

/** "Jun 19", or "Jun 19, 2028" outside the year of `today`. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatMonthDay(date) : formatFullDate(date, 'short');
}

/** "Sat, Jun 19". */
export function formatWeekdayDate(date: CalendarDate): string {
  return `${formatWeekday(date, 'short')}, ${formatMonthDay(date)}`;
}

/** "Jun 12", "Jun 12 – 30" or "Jun 28 – Jul 4". */
export function formatDateRange(from: CalendarDate, to: CalendarDate): string {
  if (from === to) {
    return formatMonthDay(from);
  }
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  const end = isSameMonth ? formatDayOfMonth(to) : formatMonthDay(to);
  return `${formatMonthDay(from)} – ${end}`;
}

/** "6 AM", "8:52 PM", "noon" or "midnight". Wraps past the end of the day. */
export function formatTime(minutes: number): string {
  const minuteOfDay = minutes % MINUTES_PER_DAY;
  if (minuteOfDay === 0) {
    return 'midnight';
  }
  if (minuteOfDay === MINUTES_PER_DAY / 2) {
    return 'noon';
  }
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const minuteText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${hour % 12 || 12}${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "8:15 AM" on the day of `now`, otherwise "Jun 12, 8:15 AM". */
export function formatTimestamp(
  instant: Date,
  now: Date,
  timeZone: string,
): string {
  const { date, minuteOfDay } = getLocalTime(instant, timeZone);
  const time = formatTime(minuteOfDay);
  const today = getLocalDate(now, timeZone);
  return date === today ? time : `${formatDate(date, today)}, ${time}`;
}

/** "Just now", "12 min ago", "3 hours ago", "Yesterday", "Monday", "Jun 2". */
export function formatAge(instant: Date, now: Date, timeZone: string): string {
  const minuteCount = Math.floor(
    (now.getTime() - instant.getTime()) / MS_PER_MINUTE,
  );
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  const date = getLocalDate(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  const dayCount = countDaysBetween(date, today);
  const hourCount = Math.floor(minuteCount / 60);
  if (dayCount === 0 || hourCount < 12) {
    return hourCount === 1 ? '1 hour ago' : `${hourCount} hours ago`;
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return dayCount < 7 ? formatWeekday(date, 'long') : formatDate(date, today);
}
