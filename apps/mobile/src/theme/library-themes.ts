import { DarkTheme, type Theme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palettes, type Colors } from './colors';
import { radius } from './metrics';
import { fonts } from './typography';

export function paperTheme(colors: Colors): MD3Theme {
  const base = colors === palettes.dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = colors;
  return {
    ...base,
    roundness: radius.control,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      secondaryContainer: colors.selected,
      onSecondaryContainer: colors.text,
      background: colors.canvas,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.control,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.textTertiary,
      outlineVariant: colors.divider,
      error: colors.danger,
      onError: colors.onAccent,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme(colors: Colors): Theme {
  return {
    ...DarkTheme,
    dark: colors === palettes.dark,
    colors: {
      primary: colors.accent,
      background: colors.canvas,
      card: colors.canvas,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
  };
}
