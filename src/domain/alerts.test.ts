import { createAlert, createProperty } from '../../test/support/factories';
import {
  formatAlertTime,
  getActiveAlerts,
  getClosedIds,
  groupAlertsByProperty,
} from './alerts';

const NOW = new Date('2027-06-09T18:00:00Z');

test('closures come first, then warnings, then info; newest first within each', () => {
  const alerts = [
    createAlert({
      id: 'info',
      severity: 'info',
      postedAt: '2027-06-09T17:00:00Z',
    }),
    createAlert({
      id: 'old',
      severity: 'closure',
      postedAt: '2027-06-01T00:00:00Z',
    }),
    createAlert({
      id: 'warning',
      severity: 'warning',
      postedAt: '2027-06-09T16:00:00Z',
    }),
    createAlert({
      id: 'new',
      severity: 'closure',
      postedAt: '2027-06-02T00:00:00Z',
    }),
  ];
  expect(getActiveAlerts(alerts, NOW).map(({ id }) => id)).toEqual([
    'new',
    'old',
    'warning',
    'info',
  ]);
});

test('an expired alert is not active', () => {
  expect(
    getActiveAlerts([createAlert({ expiresAt: '2027-06-09T17:59:59Z' })], NOW),
  ).toEqual([]);
});

test('a favorite comes before a property with a more severe alert', () => {
  const properties = [
    createProperty({ id: 'closed' }),
    createProperty({ id: 'favorite' }),
  ];
  const alerts = [
    createAlert({ propertyId: 'closed', severity: 'closure' }),
    createAlert({ propertyId: 'favorite' }),
  ];
  const groups = groupAlertsByProperty(
    alerts,
    properties,
    new Set(['favorite']),
  );
  expect(groups.map(({ property }) => property.id)).toEqual([
    'favorite',
    'closed',
  ]);
});

test('only a closure closes its trail', () => {
  const alerts = [
    createAlert({ severity: 'closure', trailId: 'gorge' }),
    createAlert({ severity: 'warning', trailId: 'rim' }),
  ];
  expect([...getClosedIds(alerts).trailIds]).toEqual(['gorge']);
});

test.each([
  [{ postedAt: '2027-06-09T18:00:30Z' }, 'Just now'],
  [{ postedAt: '2027-06-09T17:48:00Z' }, '12 min ago'],
  [{ postedAt: '2027-06-09T15:00:00Z' }, '3 hours ago'],
  [{ postedAt: '2027-06-08T15:00:00Z' }, 'Yesterday'],
  [{ postedAt: '2027-06-07T15:00:00Z' }, 'Monday'],
  [{ postedAt: '2027-05-20T15:00:00Z' }, 'May 20'],
  [{ expiresAt: '2027-06-10T01:00:00Z' }, 'Until 9 PM'],
  [{ expiresAt: '2027-06-10T04:00:00Z' }, 'Until midnight'],
  [{ expiresAt: '2027-06-13T20:00:00Z' }, 'Until Sunday'],
  [{ expiresAt: '2027-06-30T20:00:00Z' }, 'Until Jun 30'],
  [{ expiresAt: '2028-06-30T20:00:00Z' }, 'Until Jun 30, 2028'],
  [{ postedAt: '2026-05-20T15:00:00Z' }, 'May 20, 2026'],
])('%j reads "%s" in New York', (fields, expected) => {
  expect(formatAlertTime(createAlert(fields), NOW, 'America/New_York')).toBe(
    expected,
  );
});
