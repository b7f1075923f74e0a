import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors } from './tokens';

export type Scheme = keyof typeof palettes;

// One subscription to the system's scheme at the root, not one per piece of text.
export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return palettes[use(SchemeContext)];
}

/** Makes a hook that gives a style sheet in the current scheme's colours. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetFor = (scheme: Scheme): Sheet => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}
