import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import Animated, { FadeIn } from "react-native-reanimated"

import { useBottomInset } from "@/components/layout/insets"
import { SECOND_MS } from "@/core/units"
import { useServices } from "@/hooks/useSession"

import { FLOATING_SHADOW, type Palette } from "../palette"
import { usePaletteStyles } from "../usePalette"
import { SystemButton } from "./SystemButton"
import { SystemText } from "./SystemText"

const VISIBLE_MS = 6 * SECOND_MS
/** Keeps the snackbar above a screen's main button. */
const BOTTOM_OFFSET = 76

interface Snackbar {
  message: string
  onUndo?: () => void
}

const SnackbarContext = createContext<((snackbar: Snackbar) => void) | null>(null)

export function useSnackbar(): (snackbar: Snackbar) => void {
  const showSnackbar = useContext(SnackbarContext)
  if (!showSnackbar) throw new Error("useSnackbar was called outside SnackbarProvider")
  return showSnackbar
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const { t } = useTranslation()
  const { clock } = useServices()
  const bottom = useBottomInset() + BOTTOM_OFFSET
  const [snackbar, setSnackbar] = useState<Snackbar | null>(null)

  useEffect(() => {
    if (!snackbar) return
    AccessibilityInfo.announceForAccessibility(snackbar.message)
    return clock.scheduleTimeout(() => setSnackbar(null), VISIBLE_MS)
  }, [clock, snackbar])

  function undoAction(): void {
    setSnackbar(null)
    snackbar?.onUndo?.()
  }

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <KeyboardStickyView style={[styles.anchor, { bottom }]}>
          <Animated.View entering={FadeIn} style={styles.snackbar}>
            <SystemText variant="subhead" color="background" style={styles.message}>
              {snackbar.message}
            </SystemText>
            {snackbar.onUndo && (
              <SystemButton label={t("common.undo")} color="background" onPress={undoAction} />
            )}
          </Animated.View>
        </KeyboardStickyView>
      )}
    </SnackbarContext>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    anchor: { position: "absolute", left: 20, right: 20 },
    snackbar: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 16,
      paddingRight: 6,
      borderRadius: 12,
      backgroundColor: palette.primaryText,
      boxShadow: FLOATING_SHADOW,
    },
    message: { flex: 1, paddingVertical: 14 },
  })
