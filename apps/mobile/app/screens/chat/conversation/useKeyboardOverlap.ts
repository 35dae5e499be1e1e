import { useBottomInset } from "@/components/layout/insets"
import { useTheme } from "@/theme/context"

/** Returns how much of the padding below the composer the open keyboard may cover. */
export function useKeyboardOverlap(): number {
  return useBottomInset() - useTheme().spacing.sm
}
