import { randomUUID } from "expo-crypto"
import { Image } from "expo-image"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { Platform } from "react-native"

import { waitForPaint } from "@/hooks/waitForPaint"
import type { Display } from "@/services/display"

const FULL_BLUR_INTENSITY = 1

let isBlockRequested = false

export const nativeDisplay: Display = {
  hideSplashScreen,

  async setCaptureBlocked(isBlocked) {
    isBlockRequested = isBlocked
    if (isBlocked) return blockCapture()
    // A paused Android activity mounts no views, so after a panic shake it may still show the vault.
    await waitForPaint()
    if (!isBlockRequested) await allowCapture()
  },

  async acquireWakeLock() {
    const tag = randomUUID()
    await activateKeepAwakeAsync(tag)
    return () => void deactivateKeepAwake(tag)
  },

  async clearImageCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
  },
}

/**
 * The library ignores a key that it already holds, but Android loses the flag with the activity.
 * Each block therefore uses a new key there.
 */
const captureKeys = new Set<string>()

async function blockCapture(): Promise<void> {
  const key = Platform.OS === "android" ? randomUUID() : "vault"
  captureKeys.add(key)
  await preventScreenCaptureAsync(key)
  if (Platform.OS === "ios") await enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
}

async function allowCapture(): Promise<void> {
  const keys = [...captureKeys]
  captureKeys.clear()
  await Promise.all(keys.map((key) => allowScreenCaptureAsync(key)))
  if (Platform.OS === "ios") await disableAppSwitcherProtectionAsync()
}
