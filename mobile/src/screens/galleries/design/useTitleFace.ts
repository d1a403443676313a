import { CormorantGaramond_500Medium } from '@expo-google-fonts/cormorant-garamond/500Medium';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { LibreCaslonText_400Regular } from '@expo-google-fonts/libre-caslon-text/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import type { GalleryTheme } from '@glassine/core/rules/galleryThemes';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

const FACES: Record<GalleryTheme['name'], number> = {
  paper: CormorantGaramond_500Medium,
  studio: SpaceGrotesk_500Medium,
  darkroom: Jost_400Regular,
  blush: DMSerifDisplay_400Regular,
  cyanotype: LibreCaslonText_400Regular,
  sage: Fraunces_400Regular,
};

/** Gives each theme's title face, once the six have loaded. Only the Design tab pays for them. */
export function useTitleFace(): (theme: GalleryTheme) => TextStyle {
  const [loaded] = useFonts(FACES);
  return ({ name }) => ({
    fontWeight: 'normal',
    letterSpacing: 0,
    ...(loaded && { fontFamily: name }),
  });
}
