import type { AppConfig } from "@/config/appConfig"

import type { Accelerometer } from "./accelerometer"
import type { AddressBook } from "./addressBook"
import type { AppLifecycle } from "./appLifecycle"
import type { Audio } from "./audio"
import type { BackButton } from "./backButton"
import type { BackupProvider } from "./backupProvider"
import type { Biometrics } from "./biometrics"
import type { Clipboard } from "./clipboard"
import type { Clock } from "./clock"
import type { CrashReporter } from "./crashReporter"
import type { DatabaseDriver } from "./databaseDriver"
import type { Display } from "./display"
import type { DocumentPicker } from "./documentPicker"
import type { FileSystem } from "./fileSystem"
import type { Gallery } from "./gallery"
import type { Haptics } from "./haptics"
import type { KeyValueStorage } from "./keyValueStorage"
import type { Launcher } from "./launcher"
import type { Linking } from "./linking"
import type { MediaProcessor } from "./mediaProcessor"
import type { Network } from "./network"
import type { Notifications } from "./notifications"
import type { PushGateway } from "./pushGateway"
import type { SecureStorage } from "./secureStorage"
import type { Sharing } from "./sharing"
import type { Sodium } from "./sodium"
import type { VideoCompressor } from "./videoCompressor"
import type { VideoSurface } from "./videoSurface"

/** Every device capability that the app uses. An entry point hands one of these to `App`. */
export interface Services {
  config: AppConfig

  accelerometer: Accelerometer
  addressBook: AddressBook
  appLifecycle: AppLifecycle
  audio: Audio
  backButton: BackButton
  backupProvider: BackupProvider
  biometrics: Biometrics
  clipboard: Clipboard
  clock: Clock
  crashReporter: CrashReporter
  databaseDriver: DatabaseDriver
  display: Display
  documentPicker: DocumentPicker
  fileSystem: FileSystem
  gallery: Gallery
  haptics: Haptics
  keyValueStorage: KeyValueStorage
  launcher: Launcher
  linking: Linking
  mediaProcessor: MediaProcessor
  network: Network
  notifications: Notifications
  pushGateway: PushGateway
  secureStorage: SecureStorage
  sharing: Sharing
  sodium: Sodium
  videoCompressor: VideoCompressor
  VideoSurface: VideoSurface
}
