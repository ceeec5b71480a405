import { fireEvent, screen, waitFor } from '@testing-library/react';
import { expect, test } from 'vitest';

import { clickText } from '../../test/interactions';
import { createPage, renderConsole } from '../../test/renderConsole';

const ALERT = {
  id: 'a1',
  version: 1,
  title: 'Beach closed',
  severity: 'closure',
  propertyIds: ['east'],
  propertyNames: ['East Park'],
  postedAt: '2027-01-01T00:00:00Z',
  expiresAt: '2099-01-01T00:00:00Z',
  isActive: true,
};

function renderAlerts() {
  return renderConsole('/alerts', {
    'GET /admin/alerts': createPage([
      ALERT,
      { ...ALERT, id: 'a2', title: 'Pier closed' },
    ]),
    'POST /admin/alerts/a1/end': {
      ...ALERT,
      version: 2,
      expiresAt: '2027-01-02T00:00:00Z',
    },
    'PUT /admin/alerts/a1': ALERT,
  });
}

test('Undo restores the end time that the alert had', async () => {
  const { getRequests } = renderAlerts();
  fireEvent.click(await screen.findByLabelText('Reopen: Beach closed'));

  await clickText('Undo');

  await waitFor(() =>
    expect(getRequests('PUT /admin/alerts/a1')[0]?.body).toMatchObject({
      version: 2,
      expiresAt: ALERT.expiresAt,
    }),
  );
});

test('the second click of a double-click does not end the next alert', async () => {
  const { getRequests } = renderAlerts();

  fireEvent.click(await screen.findByLabelText('Reopen: Beach closed'), {
    detail: 1,
  });
  fireEvent.click(screen.getByLabelText('Reopen: Pier closed'), { detail: 2 });

  await screen.findByText('Reopened: Beach closed');
  expect(getRequests('POST /admin/alerts/a2/end')).toEqual([]);
});
