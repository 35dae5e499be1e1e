import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { useBottomInset } from "@/components/layout/insets"

import { FLOATING_SHADOW, type Palette } from "../palette"
import { usePaletteStyles } from "../usePalette"
import { SystemIconButton } from "./SystemButton"

interface FloatingButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const bottom = useBottomInset() + 4
  return <SystemIconButton color="onAccent" style={[styles.button, { bottom }]} {...props} />
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      position: "absolute",
      right: 20,
      width: 60,
      height: 60,
      borderRadius: 20,
      backgroundColor: palette.accent,
      boxShadow: FLOATING_SHADOW,
    },
  })
