import { createContext, useContext } from 'react';
import { memoizeByIdentity } from '../domain/collections';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the current theme's styles, created once per theme. */
export function createThemedStyles<Styles>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity(createStyles);
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
