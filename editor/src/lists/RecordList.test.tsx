import { screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';

import { clickText, fillField, findField } from '../../test/interactions';
import {
  createErrorResponse,
  createPage,
  renderConsole,
} from '../../test/renderConsole';

const ROUTE = 'GET /admin/regions';
const REGION = {
  id: 'lakes',
  name: 'Lakes',
  propertyCount: 2,
  updatedAt: '2027-01-01T00:00:00Z',
};

function renderList(search = '') {
  const { getRequests } = renderConsole(`/regions${search}`, {
    [ROUTE]: createPage([REGION], 60),
  });
  return (expected: object) =>
    waitFor(() =>
      expect(getRequests(ROUTE).at(-1)?.query).toMatchObject(expected),
    );
}

test('a search returns to the first page', async () => {
  const expectQuery = renderList('?page=2');

  await fillField('Search regions', 'lak');

  await expectQuery({ search: 'lak', page: '1' });
});

test('clicking the sorted column reverses it', async () => {
  const expectQuery = renderList();

  await userEvent.click(
    await screen.findByText('Region', { selector: 'button' }),
  );

  await expectQuery({ sort: 'name', direction: 'desc' });
});

test('a page button loads that page', async () => {
  const expectQuery = renderList();

  await clickText('3');

  await expectQuery({ page: '3' });
});

test('an invalid sort or page in the URL falls back to the default', async () => {
  const expectQuery = renderList('?sort=nonsense&page=-4');

  await expectQuery({ sort: 'name', page: '1' });
});

test('an empty list says what to do first', async () => {
  renderConsole('/regions', { [ROUTE]: createPage() });

  expect(await screen.findByText('No regions yet')).toBeDefined();
});

test('a search with no match can be cleared', async () => {
  renderConsole('/regions?search=zzz', {
    [ROUTE]: ({ query }) => createPage(query.search ? [] : [REGION]),
  });

  await clickText('Clear filters');

  await screen.findByText('Lakes');
  expect((await findField('Search regions')).value).toBe('');
});

test('a failed list can be retried', async () => {
  const { handlers } = renderConsole('/regions', {
    [ROUTE]: createErrorResponse(503, 'Database down.'),
  });
  await screen.findByText('Database down.');
  handlers[ROUTE] = createPage([REGION]);

  await clickText('Try again');

  expect(await screen.findByText('Lakes')).toBeDefined();
});
