import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { Asset } from 'expo-asset';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FONT_FILES = {
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
};

/** A browser fetches a font when text needs it. expo-font would also lay out test text to watch it. */
export function declareBrowserFonts(): void {
  if (Platform.OS !== 'web') return;
  for (const [family, file] of Object.entries(FONT_FILES)) {
    document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`));
  }
}

function useNativeFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}

/** Whether text can be laid out yet. Only a browser lays it out again when its font arrives. */
export const useFontsReady = Platform.OS === 'web' ? (): boolean => true : useNativeFonts;
