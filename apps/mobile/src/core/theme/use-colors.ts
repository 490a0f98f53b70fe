import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { oncePer } from '../once-per';
import { palettes, type Colors } from './tokens';

export const ColorsContext = createContext<Colors>(palettes.light);

/** The light or dark palette, following the system. */
export function useColors(): Colors {
  return use(ColorsContext);
}

/** Makes the hook for a style sheet that depends on the palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesFor = oncePer((colors: Colors) =>
    StyleSheet.create(describe(colors)),
  );
  return function useStyles() {
    return stylesFor(useColors());
  };
}
