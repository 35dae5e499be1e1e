import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useTheme } from "@/theme/context"

/** The tab bar, and action bars that float in its position. */
export const FLOATING_BAR_HEIGHT = 64

/** Returns the space that keeps content clear of the home indicator or the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, useTheme().spacing.lg)
}

/** Returns the bottom padding that lets a list's last row scroll clear of a floating bar. */
export function useFloatingBarInset(): number {
  return useBottomInset() + FLOATING_BAR_HEIGHT + useTheme().spacing.gutter
}
