import { StatusBar } from "expo-status-bar"
import { type ReactElement, type ReactNode, useMemo, useReducer } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useBackButton } from "@/hooks/useBackButton"
import { ThemeContext } from "@/theme/context"
import { fixedColors } from "@/theme/palette"
import { darkTheme, TRANSITION_MS } from "@/theme/theme"

import { ViewerContext } from "./viewerContext"
import { useBottomInset } from "../layout/insets"
import { ScreenHeader } from "../layout/ScreenHeader"

interface ViewerFrameProps {
  title: string
  subtitle?: string
  leadingAction?: "back" | "close"
  /** Icon buttons at the end of the header. */
  actions?: ReactNode
  /** Stacked over the bottom of the media. */
  footer?: ReactNode
  /** Called for the leading button, Android's back button and a swipe down. */
  onClose: () => void
  children: ReactNode
}

/** A black, full-screen frame whose header and footer hide when the media is tapped. */
export function ViewerFrame({
  footer,
  onClose,
  children,
  ...headerProps
}: ViewerFrameProps): ReactElement {
  const topInset = useSafeAreaInsets().top
  const bottomInset = useBottomInset()
  const [areBarsVisible, toggleBars] = useReducer((isVisible) => !isVisible, true)
  const isPulling = useSharedValue(false)
  const controls = useMemo(
    () => ({ isPulling, toggleBars, closeViewer: onClose }),
    [isPulling, onClose],
  )
  const barStyle = useAnimatedStyle(() => ({
    opacity: withTiming(areBarsVisible && !isPulling.get() ? 1 : 0, { duration: TRANSITION_MS }),
  }))
  // Hidden bars stay in the accessibility tree, because a screen reader cannot tap them back.
  const pointerEvents = areBarsVisible ? "box-none" : "none"
  useBackButton(onClose)

  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <View style={styles.frame}>
        <View collapsable={false} style={styles.media}>
          <ViewerContext value={controls}>{children}</ViewerContext>
        </View>
        <Animated.View
          pointerEvents={pointerEvents}
          style={[styles.header, { paddingTop: topInset }, barStyle]}
        >
          <ScreenHeader {...headerProps} onLeadingPress={onClose} />
        </Animated.View>
        <Animated.View
          pointerEvents={pointerEvents}
          style={[styles.footer, { bottom: bottomInset }, barStyle]}
        >
          {footer}
        </Animated.View>
      </View>
    </ThemeContext>
  )
}

const { spacing } = darkTheme

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  media: { flex: 1, zIndex: 0 },
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: fixedColors.mediaScrim,
  },
  footer: { position: "absolute", left: spacing.gutter, right: spacing.gutter, gap: spacing.sm },
})
