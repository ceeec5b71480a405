import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import type { components, paths } from '../../../src/api/schema';

export type Schemas = components['schemas'];

const NETWORK_MESSAGE =
  'Can’t reach the server. Check your connection and try again.';
const SERVER_MESSAGE = 'The server had a problem. Try again in a moment.';

/** Every failed request rejects with this. `status` is 0 if nothing arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

async function readError(response: Response): Promise<ApiError> {
  // A proxy's error page is not JSON.
  const body: Partial<Schemas['ErrorResponse']> = await response
    .json()
    .catch(() => ({}));
  return new ApiError(
    response.status,
    body.message ?? SERVER_MESSAGE,
    body.fieldErrors,
  );
}

async function sendRequest(request: Request): Promise<Response> {
  const response = await fetch(request).catch(() => {
    throw new ApiError(0, NETWORK_MESSAGE);
  });
  if (!response.ok) {
    throw await readError(response);
  }
  return response;
}

export const fetchClient = createFetchClient<paths>({
  baseUrl: window.location.origin,
  fetch: sendRequest,
});

/** Typed TanStack Query hooks: `api.useQuery('get', '/admin/overview')`. */
export const api = createQueryHooks(fetchClient);
