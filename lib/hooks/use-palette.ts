import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '@/lib/stores/preferences';
import { DARK, LIGHT, type Palette } from '@/lib/theme/palette';

export function usePalette(): Palette {
  const system = useColorScheme();
  const theme = usePreferences((preferences) => preferences.theme);
  return (theme === 'system' ? system : theme) === 'dark' ? DARK : LIGHT;
}

/** Makes a style sheet for each theme, once, and a hook that gives the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(LIGHT));
  const dark = StyleSheet.create(describe(DARK));
  return function useThemedStyles() {
    return usePalette() === DARK ? dark : light;
  };
}
