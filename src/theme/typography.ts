import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { loadAsync } from 'expo-font';

// Android selects a custom font by family name alone, so each weight is a family and no style sets fontWeight.
const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const DISPLAY = 'SpaceGrotesk_700Bold';

export const TEXT_VARIANTS = {
  display: { fontFamily: DISPLAY, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  title: { fontFamily: DISPLAY, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  figure: { fontFamily: DISPLAY, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  heading: { fontFamily: DISPLAY, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 21 },
  small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function loadFonts(): Promise<void> {
  return loadAsync({
    [REGULAR]: Inter_400Regular,
    [SEMIBOLD]: Inter_600SemiBold,
    [DISPLAY]: SpaceGrotesk_700Bold,
    ...Ionicons.font,
  });
}
