import { StyleSheet } from 'react-native';
import { useTheme as usePaperTheme } from 'react-native-paper';

import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

/** Builds a style sheet for each theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightTheme));
  const darkStyles = StyleSheet.create(getStyles(darkTheme));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
