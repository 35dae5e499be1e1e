import { nativeApplicationVersion } from "expo-application"

import { PRODUCTION_KDF_PROFILE } from "@/config/kdf"
import type { Services } from "@/services/services"

import { nativeAccelerometer } from "./accelerometer"
import { nativeAddressBook } from "./addressBook"
import { nativeAppLifecycle } from "./appLifecycle"
import { nativeAudio } from "./audio"
import { nativeBackButton } from "./backButton"
import { createNativeBackupProvider } from "./backupProvider"
import { nativeBiometrics } from "./biometrics"
import { nativeClipboard } from "./clipboard"
import { nativeClock } from "./clock"
import { createNativeCrashReporter } from "./crashReporter"
import { nativeDatabaseDriver } from "./databaseDriver"
import { nativeDisplay } from "./display"
import { nativeDocumentPicker } from "./documentPicker"
import { createNativeFileSystem } from "./fileSystem"
import { nativeGallery } from "./gallery"
import { nativeHaptics } from "./haptics"
import { createNativeKeyValueStorage } from "./keyValueStorage"
import { nativeLauncher } from "./launcher"
import { nativeLinking } from "./linking"
import { nativeMediaProcessor } from "./mediaProcessor"
import { nativeNetwork } from "./network"
import { nativeNotifications } from "./notifications"
import { createNativePushGateway } from "./pushGateway"
import { nativeSecureStorage } from "./secureStorage"
import { nativeSharing } from "./sharing"
import { nativeSodium } from "./sodium"
import { nativeVideoCompressor } from "./videoCompressor"
import { NativeVideoSurface } from "./VideoSurface"

export function createNativeServices(): Services {
  const relayUrl = process.env.EXPO_PUBLIC_RELAY_URL?.trim().replace(/\/+$/, "") || null
  const baseServices = {
    config: { relayUrl, kdf: PRODUCTION_KDF_PROFILE },
    clock: nativeClock,
    fileSystem: createNativeFileSystem(),
    keyValueStorage: createNativeKeyValueStorage(),
    network: nativeNetwork,
  }

  return {
    ...baseServices,
    accelerometer: nativeAccelerometer,
    addressBook: nativeAddressBook,
    appLifecycle: nativeAppLifecycle,
    audio: nativeAudio,
    backButton: nativeBackButton,
    backupProvider: createNativeBackupProvider(baseServices),
    biometrics: nativeBiometrics,
    clipboard: nativeClipboard,
    crashReporter: createNativeCrashReporter({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `alcove@${nativeApplicationVersion}`,
    }),
    databaseDriver: nativeDatabaseDriver,
    display: nativeDisplay,
    documentPicker: nativeDocumentPicker,
    gallery: nativeGallery,
    haptics: nativeHaptics,
    launcher: nativeLauncher,
    linking: nativeLinking,
    mediaProcessor: nativeMediaProcessor,
    notifications: nativeNotifications,
    pushGateway: createNativePushGateway(baseServices),
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    sodium: nativeSodium,
    videoCompressor: nativeVideoCompressor,
    VideoSurface: NativeVideoSurface,
  }
}
