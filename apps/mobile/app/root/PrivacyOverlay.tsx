import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { useIsAppActive } from "@/hooks/useSession"
import { fixedColors } from "@/theme/palette"

/** Covers its parent with a plain color whenever the app is not in the foreground. */
export function PrivacyOverlay(): ReactElement | null {
  return useIsAppActive() ? null : <View testID="privacy-overlay" style={styles.overlay} />
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, backgroundColor: fixedColors.mediaBackground },
})
