import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { RouterProvider, type DataRouter } from 'react-router';

import logoUrl from '../../src/assets/logo.svg';
import { resolveCssVariables, THEME } from './theme/theme';

interface Props {
  router: DataRouter;
  queryClient: QueryClient;
}

export function App({ router, queryClient }: Props) {
  return (
    <MantineProvider
      theme={THEME}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <link rel="icon" href={logoUrl} />
      <Notifications position="top-center" autoClose={5000} limit={2} />
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </MantineProvider>
  );
}
