import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from './tokens';

/** True once text can be drawn. A browser draws at once and swaps the font in when it arrives. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: NotoSansJP_400Regular,
    [fonts.bold]: NotoSansJP_700Bold,
  });
  return isLoaded || error !== null || Platform.OS === 'web';
}
