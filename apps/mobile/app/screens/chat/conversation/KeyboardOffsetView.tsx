import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"

import { useBottomInset } from "@/components/layout/insets"
import { useTheme } from "@/theme/context"

/**
 * Translates its children with the keyboard, and clips them at its top edge. `KeyboardChatScrollView`
 * is unsuitable: it has no inset when it mounts under an open keyboard, as the list does for a
 * chat's first message and after a jump.
 */
export function KeyboardOffsetView({ children }: { children: ReactNode }): ReactElement {
  const coveredPadding = useBottomInset() - useTheme().spacing.sm

  return (
    <View style={styles.clip}>
      <KeyboardStickyView offset={{ opened: coveredPadding }} style={styles.fill}>
        {children}
      </KeyboardStickyView>
    </View>
  )
}

const styles = StyleSheet.create({ clip: { flex: 1, overflow: "hidden" }, fill: { flex: 1 } })
