import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { ThemeContext, THEMES } from '../styles/theme';
import { useServices, useStores } from './AppContext';

/** Renders nothing until the settings are read, so the theme never flashes. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const { store } = useStores().settings;
  const isLoading = useStore(store, state => state.status === 'loading');
  const appearance = useStore(store, state => state.value.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => system.setAppearance(appearance), [system, appearance]);

  if (isLoading) {
    return null;
  }
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
