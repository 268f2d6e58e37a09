import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const sources = {
  InterRegular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  InterSemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  InterBold: { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

/**
 * Loads the fonts and says whether text can be drawn. A browser swaps a font in when it arrives;
 * a phone does not, so it waits for its bundled files.
 */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(sources);
  return Platform.OS === 'web' || loaded || error !== null;
}
