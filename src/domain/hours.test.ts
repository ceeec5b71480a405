import {
  createAlert,
  createHoursRule,
  createProperty,
} from '../../test/support/factories';
import type { Alert, Property } from './content';
import { getOpenStatus } from './hours';
import { describeOpenStatus, summarizeOpenStatus } from './hoursText';

const ALBANY = { lat: 42.65, lng: -73.76 };
const FRIDAY = 5;
const SATURDAY = 6;

function getState(
  fields: Partial<Property>,
  instant: string,
  alerts: Alert[] = [],
) {
  return getOpenStatus(createProperty(fields), alerts, new Date(instant)).state;
}

function getDescription(
  fields: Partial<Property>,
  instant: string,
  alerts: Alert[] = [],
) {
  const property = createProperty(fields);
  return describeOpenStatus(
    property,
    getOpenStatus(property, alerts, new Date(instant)),
  );
}

function getSummary(fields: Partial<Property>, instant: string) {
  const status = getOpenStatus(createProperty(fields), [], new Date(instant));
  const { label, detail } = summarizeOpenStatus(status);
  return `${label} ${detail}`;
}

describe('rules', () => {
  const daily = { hours: [createHoursRule({ open: '09:00', close: '17:00' })] };

  test('a property with no rules has no posted hours', () => {
    expect(getState({}, '2027-07-03T12:00-04:00')).toBe('not_posted');
  });

  test('the opening time is inclusive', () => {
    expect(getState(daily, '2027-07-03T09:00-04:00')).toBe('open');
  });

  test('the closing time is exclusive', () => {
    expect(getState(daily, '2027-07-03T17:00-04:00')).toBe('closed');
  });

  test.each([
    ['America/New_York', 'closed'],
    ['America/Los_Angeles', 'open'],
  ])("hours use the property's zone: in %s it is %s", (timeZone, expected) => {
    const hours = [createHoursRule({ open: '08:00', close: '18:00' })];
    expect(getState({ hours, timeZone }, '2027-07-03T22:30Z')).toBe(expected);
  });

  test('hours follow the clocks on the day that daylight saving starts', () => {
    expect(getState(daily, '2027-03-14T13:00Z')).toBe('open');
  });

  test.each([
    ['2027-11-07T13:59Z', 'closed'],
    ['2027-11-07T14:00Z', 'open'],
  ])('on the day that daylight saving ends, %s is %s', (instant, expected) => {
    expect(getState(daily, instant)).toBe(expected);
  });

  test.each([
    ['2028-02-29', 'open'],
    ['2027-02-28', 'open'],
    ['2027-03-01', 'closed'],
  ])('a season through February 29: %s is %s', (date, expected) => {
    const hours = [
      createHoursRule({ seasonStart: '11-01', seasonEnd: '02-29' }),
    ];
    expect(getState({ hours }, `${date}T17:00Z`)).toBe(expected);
  });

  test('an overnight interval belongs to its opening day', () => {
    const hours = [
      createHoursRule({ daysOfWeek: [FRIDAY], open: '20:00', close: '02:00' }),
    ];
    expect(getState({ hours }, '2027-07-03T01:00-04:00')).toBe('open');
  });

  test('an overnight interval does not open early on its own day', () => {
    const hours = [
      createHoursRule({ daysOfWeek: [FRIDAY], open: '20:00', close: '02:00' }),
    ];
    expect(getState({ hours }, '2027-07-02T01:00-04:00')).toBe('closed');
  });

  test("an overnight interval belongs to its opening day's season", () => {
    const hours = [
      createHoursRule({
        open: '20:00',
        close: '02:00',
        seasonStart: '06-01',
        seasonEnd: '07-02',
      }),
    ];
    expect(getState({ hours }, '2027-07-03T01:00-04:00')).toBe('open');
  });

  test.each([
    ['2027-01-15', 'open'],
    ['2027-11-01', 'open'],
    ['2027-03-31', 'open'],
    ['2027-04-01', 'closed'],
    ['2027-10-31', 'closed'],
  ])('a season from November through March: %s is %s', (date, expected) => {
    const hours = [
      createHoursRule({ seasonStart: '11-01', seasonEnd: '03-31' }),
    ];
    expect(getState({ hours }, `${date}T17:00Z`)).toBe(expected);
  });

  test('between two intervals it says when the second opens', () => {
    const hours = [
      createHoursRule({ open: '13:00', close: '16:00' }),
      createHoursRule({ open: '09:00', close: '12:00' }),
    ];
    expect(getDescription({ hours }, '2027-07-03T12:30-04:00')).toMatchObject({
      label: 'Closed',
      headline: 'Opens at 1 PM',
    });
  });

  test("out of season it shows the rule's closedNote", () => {
    const closedNote = 'Closed for the winter';
    const hours = [
      createHoursRule({ seasonStart: '05-01', seasonEnd: '10-31', closedNote }),
    ];
    expect(getDescription({ hours }, '2027-01-15T17:00Z').notes).toContain(
      closedNote,
    );
  });

  test("after midnight it shows when yesterday's interval ends", () => {
    const hours = [
      createHoursRule({ daysOfWeek: [FRIDAY], open: '20:00', close: '02:00' }),
    ];
    expect(getDescription({ hours }, '2027-07-03T01:00-04:00').headline).toBe(
      'until 2 AM',
    );
  });
});

describe('February 29', () => {
  const LEAP_DAY = '2028-02-29T12:00-05:00';
  const winter = createHoursRule({
    close: '16:00',
    seasonStart: '11-01',
    seasonEnd: '02-28',
  });
  const summer = createHoursRule({
    close: '20:00',
    seasonStart: '03-01',
    seasonEnd: '10-31',
  });

  test('between two adjoining seasons has the hours of the earlier one', () => {
    expect(getSummary({ hours: [winter, summer] }, LEAP_DAY)).toBe(
      'Open until 4 PM',
    );
  });

  test('belongs to a season that starts on it', () => {
    const hours = [winter, { ...summer, seasonStart: '02-29', open: '13:00' }];
    expect(getSummary({ hours }, LEAP_DAY)).toBe('Closed until 1 PM');
  });

  test('after the only season is closed', () => {
    expect(getState({ hours: [winter] }, LEAP_DAY)).toBe('closed');
  });
});

describe('sunrise and sunset', () => {
  const daylight = {
    ...ALBANY,
    hours: [createHoursRule({ open: 'sunrise', close: 'sunset' })],
  };
  const utqiagvik = {
    ...daylight,
    lat: 71.29,
    lng: -156.79,
    timeZone: 'America/Anchorage',
  };

  test('open at 5 PM in June', () => {
    expect(getState(daylight, '2027-06-21T17:00-04:00')).toBe('open');
  });

  test('closed at 5 PM in December', () => {
    expect(getState(daylight, '2027-12-21T17:00-05:00')).toBe('closed');
  });

  test.each([
    ['2027-06-21T17:00-04:00', 'Sunset today 8:36 PM'],
    ['2027-12-21T17:00-05:00', 'Sunset today 4:24 PM'],
  ])('on %s it says "%s"', (instant, expected) => {
    expect(getDescription(daylight, instant).notes).toContain(expected);
  });

  test('an interval that opens after sunset is empty, not overnight', () => {
    const hours = [createHoursRule({ open: '17:00', close: 'sunset' })];
    expect(getState({ ...ALBANY, hours }, '2027-12-21T18:00-05:00')).toBe(
      'closed',
    );
  });

  test('sunset to sunrise runs overnight', () => {
    const hours = [createHoursRule({ open: 'sunset', close: 'sunrise' })];
    expect(getState({ ...ALBANY, hours }, '2027-06-21T02:00-04:00')).toBe(
      'open',
    );
  });

  test('open all night under the midnight sun', () => {
    expect(getState(utqiagvik, '2027-06-21T02:00-08:00')).toBe('open');
  });

  test('closed at noon in the polar night', () => {
    expect(getState(utqiagvik, '2027-12-21T12:00-09:00')).toBe('closed');
  });
});

describe('exceptions', () => {
  const exception = {
    startDate: '2027-05-03',
    endDate: '2027-05-09',
    open: null,
    close: null,
    note: 'Paving',
  };
  const hours = [createHoursRule()];

  test('a closed exception says when the property opens again', () => {
    expect(
      getDescription(
        { hours, hoursExceptions: [exception] },
        '2027-05-04T12:00-04:00',
      ),
    ).toMatchObject({
      label: 'Closed',
      headline: 'Opens May 10 at 9 AM',
    });
  });

  test('an exception with hours replaces the rules', () => {
    const hoursExceptions = [{ ...exception, open: '18:00', close: '22:00' }];
    expect(getState({ hours, hoursExceptions }, '2027-05-04T19:00-04:00')).toBe(
      'open',
    );
  });

  test('an exception applies to a property with no rules', () => {
    expect(
      getState({ hoursExceptions: [exception] }, '2027-05-04T12:00-04:00'),
    ).toBe('closed');
  });

  test("with no rules, an overnight exception is open after its last day's midnight", () => {
    const hoursExceptions = [{ ...exception, open: '20:00', close: '02:00' }];
    expect(getState({ hoursExceptions }, '2027-05-10T01:00-04:00')).toBe(
      'open',
    );
  });

  test('with no rules, no opening is promised beyond a day with no posted hours', () => {
    const july = { startDate: '2027-07-04', endDate: '2027-07-04' };
    const hoursExceptions = [
      exception,
      { ...exception, ...july, open: '09:00', close: '17:00' },
    ];
    expect(
      getDescription({ hoursExceptions }, '2027-05-04T12:00-04:00').headline,
    ).toBeNull();
  });
});

describe('alerts', () => {
  const open = { hours: [createHoursRule()] };
  const NOON = '2027-07-03T12:00-04:00';
  const closure = createAlert({
    severity: 'closure',
    closesProperty: true,
    title: 'Storm damage',
  });

  test("a whole-property closure closes it, with the alert's title", () => {
    expect(getDescription(open, NOON, [closure])).toMatchObject({
      label: 'Closed',
      notes: expect.arrayContaining(['Storm damage']),
    });
  });

  test('a whole-property closure applies with no posted hours', () => {
    expect(getState({}, NOON, [closure])).toBe('closed');
  });

  test('a trail closure leaves the property open', () => {
    const alert = createAlert({ severity: 'closure', trailId: 'gorge-trail' });
    expect(getState(open, NOON, [alert])).toBe('open');
  });

  test('an expired closure has no effect', () => {
    expect(
      getState(open, NOON, [{ ...closure, expiresAt: '2027-07-03T15:00:00Z' }]),
    ).toBe('open');
  });

  test("another property's closure has no effect", () => {
    expect(getState(open, NOON, [{ ...closure, propertyId: 'other' }])).toBe(
      'open',
    );
  });
});

describe('the one-line summary', () => {
  test.each([
    [{ close: '22:00' }, '2027-07-03T12:00-04:00', 'Open until 10 PM'],
    [{ close: 'sunset' }, '2027-07-03T12:00-04:00', 'Open until sunset'],
    [{ close: '24:00' }, '2027-07-03T12:00-04:00', 'Open until midnight'],
    [
      { open: '00:00', close: '24:00' },
      '2027-07-03T12:00-04:00',
      'Open 24 hours',
    ],
    [
      { open: '00:00', close: '24:00', daysOfWeek: [5, 6, 0] },
      '2027-07-02T12:00-04:00',
      'Open until midnight Sunday',
    ],
    [
      { open: '06:00', close: '02:00' },
      '2027-07-03T12:00-04:00',
      'Open until 2 AM tomorrow',
    ],
    [{ open: '10:00' }, '2027-07-03T08:00-04:00', 'Closed until 10 AM'],
    [
      { open: '10:00' },
      '2027-07-03T20:00-04:00',
      'Closed until 10 AM tomorrow',
    ],
    [{ daysOfWeek: [2] }, '2027-07-03T12:00-04:00', 'Closed until Tuesday'],
    [
      { seasonStart: '05-15', seasonEnd: '10-15' },
      '2027-01-15T17:00Z',
      'Closed until May 15',
    ],
  ])('%j at %s reads "%s"', (rule, instant, expected) => {
    expect(getSummary({ hours: [createHoursRule(rule)] }, instant)).toBe(
      expected,
    );
  });
});

test('a closing time that follows a 24-hour day names its day', () => {
  const hours = [
    createHoursRule({ daysOfWeek: [FRIDAY], open: '00:00', close: '24:00' }),
    createHoursRule({ daysOfWeek: [SATURDAY], open: '00:00', close: '10:00' }),
  ];
  expect(getSummary({ hours }, '2027-07-02T08:00-04:00')).toBe(
    'Open until 10 AM tomorrow',
  );
});
