import type { NativeStackNavigationOptions } from "@react-navigation/native-stack"
import { createContext, useContext, useMemo } from "react"

import { type Palette, palettes } from "./palette"

export const PaletteContext = createContext(palettes.calculator.dark)

export function usePalette(): Palette {
  return useContext(PaletteContext)
}

export function usePaletteStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette()
  return useMemo(() => createStyles(palette), [createStyles, palette])
}

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: usePalette().background } }
}
