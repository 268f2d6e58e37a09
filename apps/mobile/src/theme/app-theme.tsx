import Ionicons from '@expo/vector-icons/Ionicons';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { palettes } from './colors';
import { navigationTheme, paperTheme } from './library-themes';
import { MotionStyles } from './motion-styles';
import { useAppFonts } from './use-app-fonts';
import { ColorsContext } from './use-colors';

const paperSettings = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Ionicons aria-hidden name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

/** Gives the app, Paper and the navigators one theme. Paper also provides the safe area. */
export function AppTheme({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'light' ? palettes.light : palettes.dark;
  const canDrawText = useAppFonts();

  useEffect(() => {
    void setBackgroundColorAsync(colors.canvas);
  }, [colors]);

  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={paperTheme(colors)} settings={paperSettings}>
        <ThemeProvider value={navigationTheme(colors)}>
          <StatusBar style="auto" />
          <MotionStyles />
          {canDrawText && children}
        </ThemeProvider>
      </PaperProvider>
    </ColorsContext>
  );
}
