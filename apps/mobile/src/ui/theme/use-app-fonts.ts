import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_500Medium } from '@expo-google-fonts/source-sans-3/500Medium';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fonts } from './type';

/** True once loading has settled. A font that fails leaves the system's in its place. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.serif]: Literata_400Regular,
    [fonts.serifBold]: Literata_700Bold,
    [fonts.sans]: SourceSans3_400Regular,
    [fonts.sansMedium]: SourceSans3_500Medium,
    [fonts.sansBold]: SourceSans3_600SemiBold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
