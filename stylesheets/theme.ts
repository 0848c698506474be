import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {darkPalette, lightPalette, type Palette} from './palettes';

/** Screens that are mostly a picture stay dark whatever the phone's setting. */
export const AlwaysDark = createContext(false);

function useIsDark(): boolean {
  const scheme = useColorScheme();
  return useContext(AlwaysDark) || scheme === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? darkPalette : lightPalette;
}

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightPalette));
  const dark = StyleSheet.create(build(darkPalette));
  return function useStyles(): Styles {
    return useIsDark() ? dark : light;
  };
}
