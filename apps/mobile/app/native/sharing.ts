import { shareAsync } from "expo-sharing"
import { AppState, Platform, Share } from "react-native"

import type { Sharing } from "@/services/sharing"

export const nativeSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message })
    // Android resolves as soon as the chooser is launched, which would end the auto-lock suspension.
    if (Platform.OS === "android") await waitForFocus()
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
}

function waitForFocus(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("focus", () => {
      subscription.remove()
      resolve()
    })
  })
}
