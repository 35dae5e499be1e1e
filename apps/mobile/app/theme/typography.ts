import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium"
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold"
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold"
import { SpaceGrotesk_500Medium } from "@expo-google-fonts/space-grotesk/500Medium"
import { SpaceGrotesk_600SemiBold } from "@expo-google-fonts/space-grotesk/600SemiBold"
import type { TextStyle } from "react-native"

export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_600SemiBold,
}

export const typography = {
  largeTitle: {
    fontFamily: "SpaceGrotesk_600SemiBold",
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: "SpaceGrotesk_600SemiBold",
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  digits: { fontFamily: "SpaceGrotesk_500Medium", fontSize: 28, lineHeight: 36 },
  code: { fontFamily: "SpaceGrotesk_500Medium", fontSize: 17, lineHeight: 24, letterSpacing: 0.6 },
  body: { fontFamily: "PlusJakartaSans_500Medium", fontSize: 15, lineHeight: 22 },
  bodyLarge: { fontFamily: "PlusJakartaSans_500Medium", fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: "PlusJakartaSans_600SemiBold", fontSize: 16, lineHeight: 22 },
  button: { fontFamily: "PlusJakartaSans_700Bold", fontSize: 16, lineHeight: 22 },
  label: { fontFamily: "PlusJakartaSans_600SemiBold", fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: "PlusJakartaSans_500Medium", fontSize: 13, lineHeight: 18 },
  small: { fontFamily: "PlusJakartaSans_600SemiBold", fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: "PlusJakartaSans_600SemiBold",
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontAssets }>

export type TextVariant = keyof typeof typography
