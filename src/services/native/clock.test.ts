import { clock } from './clock';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('reads the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-07-03T22:30:00Z') });

  expect(clock.getNow().toISOString()).toBe('2027-07-03T22:30:00.000Z');
});

test('follows a change of the time zone', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'America/New_York' })
    .mockReturnValueOnce({ timeZone: 'America/Denver' });
  clock.getTimeZone();

  expect(clock.getTimeZone()).toBe('America/Denver');
});
