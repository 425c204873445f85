import { DefaultTheme, type Theme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';
import { colors, fonts, textSizes } from './tokens.ts';

const face = (fontFamily: string): Theme['fonts']['regular'] => ({ fontFamily, fontWeight: 'normal' });

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.hairline,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.semibold),
    bold: face(fonts.bold),
    heavy: face(fonts.bold),
  },
};

/** For the date pickers. */
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { ...face(fonts.semibold), fontSize: textSizes.body[0], lineHeight: textSizes.body[1] },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors['tint-border'],
    onPrimaryContainer: colors.ink,
    secondaryContainer: colors.tint,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.key,
    onSurface: colors.ink,
    onSurfaceVariant: colors['muted-strong'],
    outline: colors.outline,
    outlineVariant: colors.hairline,
    elevation: mapValues(MD3LightTheme.colors.elevation, () => colors.card),
  },
};
