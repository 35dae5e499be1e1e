import { addEventListener, createURL, getInitialURL, openSettings, openURL } from "expo-linking"

import type { Linking } from "@/services/linking"

export const nativeLinking: Linking = {
  createAppUrl: (path) => createURL(path),
  getInitialUrl: getInitialURL,
  openSystemSettings: openSettings,

  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => listener(url))
    return () => subscription.remove()
  },

  async openUrl(url) {
    await openURL(url)
  },
}
