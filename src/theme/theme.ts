import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

type ThemeName = 'light' | 'dark';

export const COLORS_BY_THEME: Record<ThemeName, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_THEME[useThemeName()];
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};

  function getStyles(themeName: ThemeName): Styles {
    stylesByTheme[themeName] ??= StyleSheet.create(buildStyles(COLORS_BY_THEME[themeName]));
    return stylesByTheme[themeName];
  }

  return function useStyles(): Styles {
    return getStyles(useThemeName());
  };
}
