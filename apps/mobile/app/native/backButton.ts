import { BackHandler } from "react-native"

import type { BackButton } from "@/services/backButton"

export const nativeBackButton: BackButton = {
  interceptPresses(handler) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handler()
      return true
    })
    return () => subscription.remove()
  },
}
