import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import type { ReactElement, ReactNode } from "react"
import { useColorScheme, View } from "react-native"

import { useDeviceSettings } from "@/hooks/useSession"
import { ThemeContext } from "@/theme/context"
import { darkTheme, lightTheme } from "@/theme/theme"
import { fontAssets } from "@/theme/typography"

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const { appearance } = useDeviceSettings()
  const systemScheme = useColorScheme()
  const scheme = appearance === "system" ? systemScheme : appearance
  const theme = scheme === "light" ? lightTheme : darkTheme
  if (!areFontsLoaded && !fontError) return null

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  )
}
