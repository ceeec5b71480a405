import type { Schemas } from './types';

type HoursRule = Schemas['HoursRule'];

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [0, 6];
const EXCEPT_MONDAY = [0, 2, 3, 4, 5, 6];

const SUMMER = { seasonStart: '05-01', seasonEnd: '10-31' };
const WINTER = { seasonStart: '11-01', seasonEnd: '04-30' };

function createRule(
  open: string,
  close: string,
  overrides: Partial<HoursRule> = {},
): HoursRule {
  return {
    daysOfWeek: EVERY_DAY,
    open,
    close,
    seasonStart: null,
    seasonEnd: null,
    closedNote: null,
    ...overrides,
  };
}

// A closedNote is displayed whenever the property is closed, so each is true at any hour.
export const SCHEDULES = {
  notPosted: [],
  always: [createRule('00:00', '24:00')],
  daylight: [createRule('sunrise', 'sunset')],
  untilSunset: [createRule('07:00', 'sunset')],
  longDay: [createRule('06:00', '23:00')],
  seasonal: [
    createRule('06:00', '22:00', SUMMER),
    createRule('07:00', '18:00', WINTER),
  ],
  lateWeekends: [
    createRule('08:00', '20:00', { daysOfWeek: WEEKDAYS }),
    createRule('07:00', '22:00', { daysOfWeek: WEEKEND }),
  ],
  nightFishing: [
    createRule('05:00', '01:00', {
      closedNote: 'Overnight parking needs a permit from the office.',
    }),
  ],
  museum: [
    createRule('10:00', '17:00', {
      daysOfWeek: EXCEPT_MONDAY,
      closedNote: 'Group tours can be arranged by phone.',
    }),
  ],
  museumWithLunchBreak: [
    createRule('09:00', '12:00'),
    createRule('13:00', '16:30'),
  ],
  museumSeasonal: [
    createRule('09:00', '18:00', SUMMER),
    createRule('10:00', '16:00', WINTER),
  ],
  golfSeason: [
    createRule('06:30', 'sunset', {
      seasonStart: '04-01',
      seasonEnd: '11-30',
      closedNote: 'The golf season runs from April through November.',
    }),
  ],
  campSeason: [
    createRule('00:00', '24:00', {
      seasonStart: '05-15',
      seasonEnd: '10-15',
      closedNote: 'Camping runs from May 15 to October 15.',
    }),
  ],
  campGate: [
    createRule('07:00', '22:00', {
      closedNote: 'Registered campers can use their gate code at any hour.',
    }),
  ],
} satisfies Record<string, HoursRule[]>;

export type ScheduleName = keyof typeof SCHEDULES;
