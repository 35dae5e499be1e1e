import type { ReactElement, ReactNode } from "react"
import Animated, { FadeInDown } from "react-native-reanimated"

import { useBottomInset } from "@/components/layout/insets"
import { useTheme } from "@/theme/context"
import { TRANSITION_MS } from "@/theme/theme"

/** Floats over a grid, where the tab bar is on a main screen. */
export function FloatingFooter({ children }: { children: ReactNode }): ReactElement {
  const { gutter } = useTheme().spacing
  const bottom = useBottomInset()

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_MS)}
      style={{ position: "absolute", left: gutter, right: gutter, bottom }}
    >
      {children}
    </Animated.View>
  )
}
