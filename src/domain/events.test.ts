import { createEvent, createProperty } from '../../test/support/factories';
import {
  filterEvents,
  findSpotlight,
  getWeekendRange,
  groupEventsByPeriod,
  listEvents,
} from './events';
import {
  formatEventDates,
  formatEventStart,
  formatEventTimes,
} from './eventText';

const PROPERTIES = [createProperty()];
const NOW = new Date('2027-06-09T14:00:00Z');

function createListings(start: string, end: string, properties = PROPERTIES) {
  return listEvents([createEvent({ start, end })], properties);
}

test("times are in the property's zone", () => {
  const denver = [createProperty({ timeZone: 'America/Denver' })];
  const [listing] = createListings(
    '2027-06-12T16:00Z',
    '2027-06-12T18:00Z',
    denver,
  );
  expect(formatEventTimes(listing)).toBe('10 AM – noon');
});

test('an event that ends at midnight lasts one day', () => {
  const [listing] = createListings(
    '2027-06-12T20:00-04:00',
    '2027-06-13T00:00-04:00',
  );
  expect(formatEventDates(listing)).toBe('Sat, Jun 12');
});

test.each([
  ['2027-06-11', '2027-06-11', 1],
  ['2027-06-14', '2027-06-20', 1],
  ['2027-06-01', '2027-06-10', 1],
  ['2027-06-15', '2027-06-20', 0],
])(
  'an event from June 10 to 14 in the range %s to %s matches %d time(s)',
  (from, to, expected) => {
    const listings = createListings(
      '2027-06-10T10:00-04:00',
      '2027-06-14T16:00-04:00',
    );
    expect(
      filterEvents(listings, { dateRange: { from, to }, regionIds: [] }),
    ).toHaveLength(expected);
  },
);

test('of several spotlights, the earliest that has not ended is chosen', () => {
  const events = [
    createEvent({
      id: 'later',
      isSpotlight: true,
      start: '2027-07-01T00:00Z',
      end: '2027-07-02T00:00Z',
    }),
    createEvent({
      id: 'ended',
      isSpotlight: true,
      start: '2027-06-01T00:00Z',
      end: '2027-06-02T00:00Z',
    }),
    createEvent({ id: 'next', isSpotlight: true }),
  ];
  expect(findSpotlight(events, PROPERTIES, NOW)?.event.id).toBe('next');
});

test.each([
  ['2027-06-09', '2027-06-12', '2027-06-13'],
  ['2027-06-12', '2027-06-12', '2027-06-13'],
  ['2027-06-13', '2027-06-13', '2027-06-13'],
])('on %s the weekend is %s to %s', (today, from, to) => {
  expect(getWeekendRange(today)).toEqual({ from, to });
});

test.each([
  ['2027-06-09', 'Today'],
  ['2027-06-11', 'This week'],
  ['2027-06-13', 'This weekend'],
  ['2027-06-14', 'Later in June'],
  ['2027-07-04', 'July'],
  ['2028-06-20', 'June 2028'],
])('on June 9, an event on %s is under "%s"', (date, expected) => {
  const listings = createListings(`${date}T16:00Z`, `${date}T17:00Z`);
  expect(groupEventsByPeriod(listings, '2027-06-09')[0].title).toBe(expected);
});

test.each([
  ['2027-06-12T00:00-04:00', '2027-06-12T23:59-04:00', 'All day'],
  ['2027-06-12T00:00-04:00', '2027-06-13T00:00-04:00', 'All day'],
  ['2027-06-12T00:00-04:00', '2027-06-14T23:59-04:00', 'All day'],
  ['2027-06-12T00:00-04:00', '2027-06-12T02:00-04:00', 'midnight – 2 AM'],
  ['2027-06-12T10:00-04:00', '2027-06-12T10:00-04:00', '10 AM'],
])('the times of an event from %s to %s read "%s"', (start, end, expected) => {
  const [listing] = createListings(start, end);
  expect(formatEventTimes(listing)).toBe(expected);
});

test('the row of an all-day event gives no start time', () => {
  const [listing] = createListings(
    '2027-06-12T00:00-04:00',
    '2027-06-12T23:59-04:00',
  );
  expect(formatEventStart(listing)).toBe('Sat · All day');
});
