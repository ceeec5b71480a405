import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { startLifecycle } from '../offline/lifecycle';
import { createStores, type Stores } from '../offline/stores';
import type { Services } from '../services';
import { createFeedback, type Feedback } from './feedback';

interface AppContextValue {
  services: Services;
  stores: Stores;
  feedback: Feedback;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const [value] = useState(() => ({
    services,
    stores: createStores(services),
    feedback: createFeedback(),
  }));
  useEffect(() => startLifecycle(value.services, value.stores), [value]);
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) {
    throw new Error('AppContext is read outside <AppProvider>');
  }
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useFeedback(): Feedback {
  return useAppContext().feedback;
}
