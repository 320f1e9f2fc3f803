import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, darkTints, lightColors, lightTints, type Tints } from './colors';
import { fontFamily } from './metrics';

export type { ColorName, TintName } from './colors';
export { fontFamily, radius, size, spacing, type TextVariant, typography } from './metrics';

export type Theme = MD3Theme & { colors: Colors; tints: Tints; navigation: NavigationTheme };

function createTheme(paperTheme: MD3Theme, colors: Colors, tints: Tints): Theme {
  return {
    ...paperTheme,
    colors: { ...paperTheme.colors, ...colors },
    fonts: configureFonts({ config: { fontFamily: fontFamily.regular, letterSpacing: 0 } }),
    tints,
    navigation: {
      dark: paperTheme.dark,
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

export const lightTheme = createTheme(MD3LightTheme, lightColors, lightTints);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, darkTints);
