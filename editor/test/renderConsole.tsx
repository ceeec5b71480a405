import { render } from '@testing-library/react';
import { createMemoryRouter } from 'react-router';
import { vi } from 'vitest';

import { createQueryClient } from '../src/api/queryClient';
import { App } from '../src/App';
import { ROUTES } from '../src/routes';

export const USER = {
  id: 'u1',
  name: 'Test Editor',
  email: 'editor@example.org',
  role: 'editor',
};

export const EAST_PARK = {
  id: 'east',
  name: 'East Park',
  regionId: 'lakes',
  regionName: 'Lakes',
  lat: 42.65,
  lng: -73.76,
  timeZone: 'America/New_York',
};
export const WEST_PARK = {
  ...EAST_PARK,
  id: 'west',
  name: 'West Park',
  timeZone: 'America/Chicago',
};

export function createPage(items = [], total = items.length) {
  return { items, total };
}

export function createErrorResponse(status, message, fieldErrors = {}) {
  return Response.json({ message, fieldErrors }, { status });
}

const DEFAULT_ROUTES = {
  'GET /admin/auth/login': { user: USER },
  'GET /admin/config': {
    timeZone: 'America/New_York',
    tileUrl: null,
    tileAttribution: null,
  },
  'GET /admin/properties/options': [EAST_PARK, WEST_PARK],
};

/**
 * Renders the whole console at `path`, over a stubbed `fetch`. A route such as
 * `'GET /admin/regions'` maps to a JSON body, or to a function of the request that
 * returns a body or a `Response`. Other routes answer 404.
 */
export function renderConsole(path, routes = {}) {
  const handlers = { ...DEFAULT_ROUTES, ...routes };
  const requests = [];
  vi.stubGlobal('fetch', async request => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const details = {
      route,
      query: Object.fromEntries(url.searchParams),
      body: isJson ? await request.json() : null,
    };
    requests.push(details);
    const handler =
      handlers[route] ?? createErrorResponse(404, `No stub for ${route}.`);
    const result =
      typeof handler === 'function' ? await handler(details) : handler;
    return result instanceof Response ? result.clone() : Response.json(result);
  });
  const router = createMemoryRouter(ROUTES, { initialEntries: [path] });
  render(<App router={router} queryClient={createQueryClient()} />);
  return {
    router,
    /** Can be changed while the console runs. */
    handlers,
    getRequests: route => requests.filter(request => request.route === route),
  };
}
