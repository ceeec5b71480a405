import { addDays } from '../../../../src/domain/calendar';
import type { HoursException, HoursRule } from '../../../../src/domain/content';
import {
  formatDateRange,
  formatMonthDay,
  formatWeekday,
} from '../../../../src/domain/dateText';
import { joinDetails } from '../../../../src/domain/labels';

/** A leap year, so that `02-29` is a valid season boundary. */
export const LEAP_YEAR = 2000;
const FIRST_SUNDAY = `${LEAP_YEAR}-01-02`;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** "Sun" for 0. */
export function formatDayOfWeek(day: number): string {
  return formatWeekday(addDays(FIRST_SUNDAY, day), 'short');
}

/** "Every day · 08:00–sunset · May 1 – Oct 31". */
export function describeRule({
  daysOfWeek,
  open,
  close,
  seasonStart,
  seasonEnd,
  closedNote,
}: HoursRule): string {
  return joinDetails(
    daysOfWeek.length === WEEKDAYS.length
      ? 'Every day'
      : daysOfWeek.map(formatDayOfWeek).join(', '),
    `${open}–${close}`,
    seasonStart &&
      `${formatMonthDay(`${LEAP_YEAR}-${seasonStart}`)} – ${formatMonthDay(`${LEAP_YEAR}-${seasonEnd}`)}`,
    closedNote,
  );
}

/** "May 3 – 9, 2027 · Closed · Repairs". */
export function describeException({
  startDate,
  endDate,
  open,
  close,
  note,
}: HoursException): string {
  return joinDetails(
    `${formatDateRange(startDate, endDate)}, ${endDate.slice(0, 4)}`,
    open ? `${open}–${close}` : 'Closed',
    note,
  );
}
