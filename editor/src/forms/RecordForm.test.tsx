import { screen, waitFor } from '@testing-library/react';
import { expect, test } from 'vitest';

import { clickText, fillField, findField } from '../../test/interactions';
import {
  createErrorResponse,
  createPage,
  renderConsole,
} from '../../test/renderConsole';

const CATEGORY = {
  id: 'c1',
  version: 1,
  name: 'Hats',
  url: 'https://example.org/hats',
  imageId: null,
  imageUrl: null,
};
const GET_ROUTE = 'GET /admin/shop-categories/c1';
const PUT_ROUTE = 'PUT /admin/shop-categories/c1';

async function editName(putHandler) {
  const view = renderConsole('/shop-categories/c1', {
    [GET_ROUTE]: CATEGORY,
    [PUT_ROUTE]: putHandler,
    'GET /admin/shop-categories': createPage(),
  });
  await fillField('Name', 'Caps');
  return view;
}

async function causeConflict(theirChanges) {
  const view = await editName(createErrorResponse(409, 'Stale.'));
  view.handlers[GET_ROUTE] = { ...CATEGORY, version: 2, ...theirChanges };
  await clickText('Save');
  await screen.findByText(/Someone else saved this/);
  return view;
}

test('a save returns to the list without asking', async () => {
  const { router } = await editName({ ...CATEGORY, name: 'Caps', version: 2 });

  await clickText('Save');

  await waitFor(() =>
    expect(router.state.location.pathname).toBe('/shop-categories'),
  );
});

test('a field error from the server marks and focuses its field', async () => {
  await editName(
    createErrorResponse(422, 'Check the fields.', {
      url: 'Enter a full web address.',
    }),
  );

  await clickText('Save');

  await screen.findByText('Enter a full web address.');
  const field = await findField('Store link');
  await waitFor(() => expect(document.activeElement).toBe(field));
});

test.each([
  [
    'a network error',
    () => Promise.reject(new TypeError('Failed to fetch')),
    /Can’t reach the server/,
  ],
  [
    'a proxy’s HTML error page',
    new Response('<html>', { status: 502 }),
    /The server had a problem/,
  ],
  [
    'a deleted record',
    createErrorResponse(404, 'It no longer exists.'),
    /no longer exists/,
  ],
  [
    'an expired login',
    createErrorResponse(401, 'Sign in to continue.'),
    /Sign in again/,
  ],
])('%s is explained and keeps the input', async (_, putHandler, message) => {
  await editName(putHandler);

  await clickText('Save');

  await screen.findByText(message);
  expect((await findField('Name')).value).toBe('Caps');
});

test('combining a conflict saves both edits over the newer version', async () => {
  const { getRequests } = await causeConflict({
    url: 'https://example.org/new',
  });

  await clickText('Combine changes');
  await clickText('Save');

  await waitFor(() =>
    expect(getRequests(PUT_ROUTE)[1]?.body).toEqual({
      name: 'Caps',
      url: 'https://example.org/new',
      version: 2,
    }),
  );
});

test('a conflict names the fields that both editors changed', async () => {
  await causeConflict({ name: 'Beanies' });

  expect(
    screen.queryByText(/your version of Name replaces theirs/),
  ).not.toBeNull();
});

test('discarding a conflict loads the newer version', async () => {
  await causeConflict({ name: 'Beanies' });

  await clickText('Discard mine');

  expect((await findField('Name')).value).toBe('Beanies');
});

test('leaving with unsaved input waits for the editor to discard it', async () => {
  const { router } = await editName(CATEGORY);

  await clickText('Events');
  await screen.findByText('Leave without saving?');
  expect(router.state.location.pathname).toBe('/shop-categories/c1');

  await clickText('Discard');
  await waitFor(() => expect(router.state.location.pathname).toBe('/events'));
});

test('leaving does not ask once an edit is undone', async () => {
  const { router } = await editName(CATEGORY);
  await fillField('Name', 'Hats');

  await clickText('Events');

  await waitFor(() => expect(router.state.location.pathname).toBe('/events'));
});
