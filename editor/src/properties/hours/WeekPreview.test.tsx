import { MantineProvider } from '@mantine/core';
import { render } from '@testing-library/react';
import { expect, test, vi } from 'vitest';

import { getPropertyValues } from '../propertyValues';
import { WeekPreview } from './WeekPreview';

const RULE = {
  daysOfWeek: [1, 2, 3, 4, 5],
  open: '08:00',
  close: '18:00',
  seasonStart: null,
  seasonEnd: null,
  closedNote: null,
};

function renderPreview(changes) {
  // Friday, July 2 at 5 PM in New York, and already Saturday in the browser's zone.
  vi.setSystemTime('2027-07-02T21:00:00Z');
  const values = { ...getPropertyValues(null, 'America/New_York'), ...changes };
  const { container } = render(<WeekPreview values={values} />, {
    wrapper: MantineProvider,
  });
  return {
    text: container.querySelector('section').textContent,
    days: [...container.querySelectorAll('li')].map(day => day.textContent),
  };
}

test('the week starts today in the zone of the property', () => {
  expect(renderPreview({ hours: [RULE] }).days.slice(0, 2)).toEqual([
    'Today8 AM – 6 PM',
    'Sat, Jul 3Closed',
  ]);
});

test('it says whether the property is open now', () => {
  expect(renderPreview({ hours: [RULE] }).text).toContain('Open until 6 PM');
});

test('an exception replaces its day', () => {
  const holiday = {
    startDate: '2027-07-05',
    endDate: '2027-07-05',
    open: null,
    close: null,
    note: 'Holiday',
  };

  expect(
    renderPreview({ hours: [RULE], hoursExceptions: [holiday] }).days[3],
  ).toBe('Mon, Jul 5ClosedHoliday');
});

test('a half-typed rule is left out', () => {
  expect(renderPreview({ hours: [{ ...RULE, open: '' }] }).text).toContain(
    'Hours not posted',
  );
});

test('sun times are not guessed without a position', () => {
  expect(
    renderPreview({ hours: [{ ...RULE, close: 'sunset' }] }).text,
  ).toContain('Set the position');
});
