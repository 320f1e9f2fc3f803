import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, darkTints, lightColors, lightTints, type Tints } from './colors';
import { fontFamily } from './metrics';

export type { ColorName, TintName } from './colors';
export { fontFamily, MAX_FONT_SCALE, radius, size, spacing, type TextVariant, typography } from './metrics';

// Importing MD3LightTheme would bundle all of Paper. PaperProvider adds the remaining defaults itself.
export interface Theme extends Pick<MD3Theme, 'dark' | 'fonts'> {
  colors: Colors;
  tints: Tints;
  navigation: NavigationTheme;
}

function createTheme(isDark: boolean, colors: Colors, tints: Tints): Theme {
  return {
    dark: isDark,
    colors,
    fonts: configureFonts({ config: { fontFamily: fontFamily.regular, letterSpacing: 0 } }),
    tints,
    navigation: {
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.divider,
        notification: colors.error,
      },
    },
  };
}

export const lightTheme = createTheme(false, lightColors, lightTints);
export const darkTheme = createTheme(true, darkColors, darkTints);
