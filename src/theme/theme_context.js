import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {PALETTES} from './colors';

export const ColorSchemeContext = createContext('light');

/** Returns 'light' or 'dark'. */
export function useThemeName() {
  return useContext(ColorSchemeContext);
}

export function useColors() {
  return PALETTES[useThemeName()];
}

/** Turns `buildStyles(colors)` into a hook that returns the current styles. */
export function createStyleHook(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
