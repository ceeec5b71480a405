import { screen, waitFor } from '@testing-library/react';
import { expect, test } from 'vitest';

import { clickText } from '../../test/interactions';
import { createErrorResponse, renderConsole } from '../../test/renderConsole';

const AUDIENCE_ROUTE = 'POST /admin/push/audience';
const PROGRESS_ROUTE = 'GET /admin/alerts/a1/push';

const AUDIENCE = {
  configuredPlatforms: ['apns', 'webpush'],
  recipientCount: 4218,
  unreachableCount: 0,
};

const ALERT = {
  id: 'a1',
  version: 1,
  updatedAt: '2027-07-03T12:00:00.000Z',
  propertyIds: ['east'],
  propertyNames: ['East Park'],
  severity: 'warning',
  title: 'Ice',
  body: '',
  closesProperty: false,
  trailId: null,
  mapFeatureId: null,
  postedAt: '2027-07-03T12:00:00.000Z',
  expiresAt: null,
  isActive: true,
};

function createProgress(queued, sent, failed, isDelayed = false) {
  return {
    configuredPlatforms: ['apns'],
    counts: { queued, sent, failed },
    isDelayed,
  };
}

function renderNewAlert(audience) {
  return renderConsole('/alerts/new?propertyId=east', {
    [AUDIENCE_ROUTE]: audience,
  });
}

function renderPostedAlert(progress) {
  return renderConsole('/alerts/a1', {
    'GET /admin/alerts/a1': ALERT,
    [PROGRESS_ROUTE]: progress,
  });
}

async function expectCardText(label, expected) {
  await waitFor(() =>
    expect(screen.getByLabelText(label).textContent).toContain(expected),
  );
}

test('the audience counts the followers of the chosen properties', async () => {
  const { getRequests } = renderNewAlert(AUDIENCE);

  await expectCardText('Push audience', '4,218 phonesfollow this property');
  expect(getRequests(AUDIENCE_ROUTE)[0].body).toEqual({
    propertyIds: ['east'],
  });
});

test('a server without credentials says that push is not set up', async () => {
  renderNewAlert({ ...AUDIENCE, configuredPlatforms: [] });

  await expectCardText('Push audience', 'Push is not set up');
});

test('a platform without credentials is named with its followers', async () => {
  renderNewAlert({
    ...AUDIENCE,
    configuredPlatforms: ['apns'],
    unreachableCount: 1,
  });

  await expectCardText(
    'Push audience',
    'not set up for Android, so 1 phone won’t be notified',
  );
});

test('a failed count can be retried', async () => {
  const { handlers } = renderNewAlert(createErrorResponse(503, 'No database.'));
  await expectCardText('Push audience', 'No database.');
  handlers[AUDIENCE_ROUTE] = AUDIENCE;

  await clickText('Try again');

  await expectCardText('Push audience', '4,218 phones');
});

test('the delivery counts refresh while notifications are queued', async () => {
  const { handlers } = renderPostedAlert(createProgress(1200, 5, 0));
  await expectCardText('Push delivery', 'Queued1,200Sent5Failed0');

  handlers[PROGRESS_ROUTE] = createProgress(0, 1203, 2);

  await expectCardText('Push delivery', 'Queued0Sent1,203Failed2');
});

test.each([
  ['Sending is delayed', createProgress(10, 0, 0, true)],
  ['9 phones not reached', createProgress(0, 1, 9)],
  ['No push on record', { ...createProgress(0, 0, 0), counts: null }],
])('a posted alert can say "%s"', async (expected, progress) => {
  renderPostedAlert(progress);

  await expectCardText('Push delivery', expected);
});
