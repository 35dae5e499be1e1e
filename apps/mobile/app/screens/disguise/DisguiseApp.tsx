import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { useColorScheme, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Calculator } from "./calculator/Calculator"
import type { PinEntryHandler } from "./calculator/useCalculator"
import { SnackbarProvider } from "./components/SnackbarProvider"
import type { TitleGestureProps } from "./components/TitleBar"
import { Notes } from "./notes/Notes"
import { type DisguiseName, palettes } from "./palette"
import { Reminders } from "./reminders/Reminders"
import { SketchPad } from "./sketch/SketchPad"
import { PaletteContext } from "./usePalette"

interface DisguiseAppProps extends TitleGestureProps {
  disguise: DisguiseName
  /** False when something else is shown between the disguise and the status bar. */
  isFullScreen: boolean
  onPinEntry: PinEntryHandler
}

/** One of the four utilities. Like a stock app, it follows the system's theme and not Alcove's. */
export function DisguiseApp({
  disguise,
  isFullScreen,
  onPinEntry,
  onTitleLongPress,
}: DisguiseAppProps): ReactElement {
  const isDark = useColorScheme() === "dark"
  const isFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const palette = palettes[disguise][isDark ? "dark" : "light"]
  const paddingTop = isFullScreen ? insets.top : 0

  return (
    <PaletteContext value={palette}>
      {isFullScreen && isFocused && <StatusBar style={isDark ? "light" : "dark"} />}
      <View style={{ flex: 1, paddingTop, backgroundColor: palette.background }}>
        <SnackbarProvider>
          {disguise === "calculator" && <Calculator onPinEntry={onPinEntry} />}
          {disguise === "notes" && <Notes onTitleLongPress={onTitleLongPress} />}
          {disguise === "reminders" && <Reminders onTitleLongPress={onTitleLongPress} />}
          {disguise === "sketch" && <SketchPad onTitleLongPress={onTitleLongPress} />}
        </SnackbarProvider>
      </View>
    </PaletteContext>
  )
}
