import { FakePushGateway } from "../fakePush"
import { FakeAccelerometer } from "./FakeAccelerometer"
import { FakeAddressBook } from "./FakeAddressBook"
import type { FakeAppLifecycle } from "./FakeAppLifecycle"
import { FakeAudio } from "./FakeAudio"
import { FakeBackButton } from "./FakeBackButton"
import { FakeBiometrics } from "./FakeBiometrics"
import { FakeClipboard } from "./FakeClipboard"
import { FakeCrashReporter } from "./FakeCrashReporter"
import { FakeDisplay } from "./FakeDisplay"
import { FakeDocumentPicker } from "./FakeDocumentPicker"
import { FakeHaptics } from "./FakeHaptics"
import { FakeLauncher } from "./FakeLauncher"
import { FakeLinking } from "./FakeLinking"
import { FakeNotifications } from "./FakeNotifications"
import { FakeSharing } from "./FakeSharing"
import type { FakeSystem } from "./FakeSystem"
import { FakeVideoCompressor } from "./FakeVideoCompressor"

export interface FakeServices {
  accelerometer: FakeAccelerometer
  addressBook: FakeAddressBook
  appLifecycle: FakeAppLifecycle
  audio: FakeAudio
  backButton: FakeBackButton
  biometrics: FakeBiometrics
  clipboard: FakeClipboard
  crashReporter: FakeCrashReporter
  display: FakeDisplay
  documentPicker: FakeDocumentPicker
  haptics: FakeHaptics
  launcher: FakeLauncher
  linking: FakeLinking
  notifications: FakeNotifications
  pushGateway: FakePushGateway
  sharing: FakeSharing
  videoCompressor: FakeVideoCompressor
}

/** Creates the stand-ins that are the same in the browser preview and in tests. */
export function createFakeServices(system: FakeSystem): FakeServices {
  return {
    accelerometer: new FakeAccelerometer(),
    addressBook: new FakeAddressBook(system),
    appLifecycle: system.appLifecycle,
    audio: new FakeAudio(system),
    backButton: new FakeBackButton(),
    biometrics: new FakeBiometrics(system),
    clipboard: new FakeClipboard(),
    crashReporter: new FakeCrashReporter(),
    display: new FakeDisplay(),
    documentPicker: new FakeDocumentPicker(system),
    haptics: new FakeHaptics(),
    launcher: new FakeLauncher(system),
    linking: new FakeLinking(),
    notifications: new FakeNotifications(system),
    pushGateway: new FakePushGateway(),
    sharing: new FakeSharing(system),
    videoCompressor: new FakeVideoCompressor(system),
  }
}
