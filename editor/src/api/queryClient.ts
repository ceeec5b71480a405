import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { api, hasStatus } from './client';

export const LOGIN_QUERY = api.queryOptions('get', '/admin/auth/login');

export function createQueryClient(): QueryClient {
  function handleError(error: Error) {
    if (hasStatus(error, 401)) {
      queryClient.setQueryData(LOGIN_QUERY.queryKey, { user: null });
    }
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({
      onError: handleError,
      // Writes cascade between kinds of records, so each one refreshes everything.
      onSuccess: () => {
        queryClient.invalidateQueries();
      },
    }),
    defaultOptions: {
      // By default an offline request waits silently, which would look like a save.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
