import { AppState, type AppStateStatus } from "react-native"

import type { AppLifecycle, LifecycleState } from "@/services/appLifecycle"

export const nativeAppLifecycle: AppLifecycle = {
  getState: () => convertStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) =>
      listener(convertStatus(status)),
    )
    return () => subscription.remove()
  },
}

function convertStatus(status: AppStateStatus): LifecycleState {
  return status === "active" || status === "background" ? status : "inactive"
}
