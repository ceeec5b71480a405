import type { RouteObject } from 'react-router';

import { AccountPage } from './auth/AccountPage';
import { ForgotPasswordPage } from './auth/ForgotPasswordPage';
import { RequireLogin } from './auth/RequireLogin';
import { SetPasswordPage } from './auth/SetPasswordPage';
import { ImportPage } from './imports/ImportPage';
import { CrashPage, NotFoundPage } from './shell/ErrorPages';
import { Shell } from './shell/Shell';

export const ROUTES: RouteObject[] = [
  { path: 'forgot-password', Component: ForgotPasswordPage },
  { path: 'set-password', Component: SetPasswordPage },
  {
    Component: RequireLogin,
    children: [
      {
        Component: Shell,
        children: [
          {
            ErrorBoundary: CrashPage,
            children: [
              { path: 'import', Component: ImportPage },
              { path: 'account', Component: AccountPage },
              { index: true, Component: NotFoundPage },
              { path: '*', Component: NotFoundPage },
            ],
          },
        ],
      },
    ],
  },
];
