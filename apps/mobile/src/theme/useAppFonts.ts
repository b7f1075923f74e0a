import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONT_NAMES } from './tokens';

const FONTS = {
  ...Ionicons.font,
  [FONT_NAMES.regular]: { uri: NotoSansJP_400Regular, display: FontDisplay.SWAP },
  [FONT_NAMES.bold]: { uri: NotoSansJP_700Bold, display: FontDisplay.SWAP },
};

/** True once text can be drawn. A browser draws at once and swaps the font in when it arrives. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null || Platform.OS === 'web';
}
