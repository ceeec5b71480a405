import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';

import { clickText, fillField, findField } from '../../test/interactions';
import { createErrorResponse, renderConsole } from '../../test/renderConsole';

const POST_ROUTE = 'POST /admin/alerts';

function renderForm(propertyId = 'east') {
  return renderConsole(`/alerts/new?propertyId=${propertyId}`, {
    'GET /properties/east/map': {
      trails: [{ id: 't1', name: 'Rim Trail' }],
      mapFeatures: [],
    },
    [POST_ROUTE]: createErrorResponse(503, 'Try again in a moment.'),
  });
}

async function postAlert() {
  await clickText('Post alert');
  await screen.findByText('Try again in a moment.');
}

test('a closure is not posted until the editor says what is closed', async () => {
  const { getRequests } = renderForm();
  await fillField('Title', 'Beach closed');

  await clickText('Post alert');

  await screen.findByText('Choose what is closed.');
  expect(getRequests(POST_ROUTE)).toEqual([]);
});

test('choosing a trail suggests a title', async () => {
  renderForm();

  await clickText('A trail');
  await clickText('Rim Trail');

  expect((await findField('Title')).value).toBe('Rim Trail closed');
});

test('a suggestion does not replace a typed title', async () => {
  renderForm();
  await fillField('Title', 'Rockfall');

  await clickText('A trail');
  await clickText('Rim Trail');

  expect((await findField('Title')).value).toBe('Rockfall');
});

test('adding a second property drops the chosen trail', async () => {
  renderForm();
  await clickText('A trail');
  await clickText('Rim Trail');

  await userEvent.click(await findField('Properties'));
  await clickText('West Park');

  expect((await findField('A trail')).checked).toBe(false);
});

test('a picked end time is in the zone of the property', async () => {
  const { getRequests } = renderForm('west');
  await clickText('Whole property');
  await clickText('Pick a time');
  await fillField('End time', '2099-07-03T18:00');

  await postAlert();

  expect(getRequests(POST_ROUTE)[0].body.expiresAt).toBe(
    '2099-07-03T23:00:00.000Z',
  );
});

test('a repeated submit sends the same id', async () => {
  const { getRequests } = renderForm();
  await clickText('Whole property');

  await postAlert();
  await postAlert();

  const [first, second] = getRequests(POST_ROUTE);
  expect(first.body.id).toMatch(/^[\w-]+$/);
  expect(second.body.id).toBe(first.body.id);
});
