import { createContext, use } from 'react';

import type { Schemas } from '../api/client';

export type User = Schemas['SignedInUser'];

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser requires a RequireLogin ancestor.');
  }
  return user;
}
