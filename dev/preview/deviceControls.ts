import { GIBIBYTE, MEBIBYTE } from "@/core/units"

import type { PermissionName } from "../fakes/FakeSystem"
import { addSampleMedia } from "../samples/addSampleMedia"
import { createSampleVault } from "../samples/createSampleVault"
import { DECOY_PIN, REAL_PIN } from "../testPins"
import type { PreviewDevice } from "./createPreviewDevice"

export interface DeviceControls {
  device: PreviewDevice
  launchedAtMs: number
  /** What the panel's buttons do, by label. */
  actions: Record<string, () => unknown>
  /** What the panel's checkboxes do, by label. All start unchecked. */
  switches: Record<string, (isOn: boolean) => unknown>
}

declare global {
  interface Window {
    previewControls?: DeviceControls
  }
}

/** Call it in the phone's own frame: libsodium rejects another frame's byte arrays. */
export function createDeviceControls(device: PreviewDevice): DeviceControls {
  return {
    device,
    launchedAtMs: Date.now(),
    actions: createDeviceActions(device),
    switches: createDeviceSwitches(device),
  }
}

function relaunchApp(): void {
  location.reload()
}

function createDeviceActions(device: PreviewDevice): DeviceControls["actions"] {
  const { services, promptHandler } = device

  async function addOwnFiles(): Promise<void> {
    const files = await promptHandler.chooseFiles({ mimeTypes: [], isMultiple: true })
    for (const file of files) await services.gallery.addAsset(file)
  }

  /** As on iOS, the keychain survives. */
  async function uninstallApp(): Promise<void> {
    services.appLifecycle.setState("background")
    await services.fileSystem.deleteEntry(services.fileSystem.storageDirectory)
    for (const key of services.keyValueStorage.listKeys()) services.keyValueStorage.deleteItem(key)
  }

  async function loadSampleVault(): Promise<void> {
    await uninstallApp()
    // Covers the running app, without locking the vault that is being filled.
    services.appLifecycle.setState("inactive")
    await createSampleVault(services)
  }

  return {
    Shake: () => services.accelerometer.playFirmShake(),
    "Enroll a new finger": () => services.biometrics.changeEnrollment(),
    "Background wake": () => services.pushGateway.emitWake(),
    "Add my files to the gallery": addOwnFiles,
    "Add samples to the gallery": () => addSampleMedia(services.gallery),
    Relaunch: relaunchApp,
    Reinstall: () => uninstallApp().then(relaunchApp),
    [`Reinstall with a sample vault (PIN ${REAL_PIN}, decoy ${DECOY_PIN})`]: () =>
      loadSampleVault().then(relaunchApp),
  }
}

function createDeviceSwitches({ services, system }: PreviewDevice): DeviceControls["switches"] {
  const denyPermission = (name: PermissionName) => (isDenied: boolean) =>
    isDenied ? system.deniedPermissions.add(name) : system.deniedPermissions.delete(name)

  return {
    "In the background": (isOn) => services.appLifecycle.setState(isOn ? "background" : "active"),
    Offline: (isOn) => services.network.setOnline(!isOn),
    "Low storage": (isOn) => (services.fileSystem.availableBytes = isOn ? MEBIBYTE : 64 * GIBIBYTE),
    "Slow storage": (isOn) => (services.fileSystem.writeDelayMs = isOn ? 500 : 0),
    "Keychain reads fail": (isOn) => (services.secureStorage.isReadFailing = isOn),
    "iOS-style photo picker": (isOn) => (services.gallery.pickerReturnsAssetIds = isOn),
    "Gallery access limited": (isOn) => (services.gallery.isAccessLimited = isOn),
    "Gallery denied": denyPermission("gallery"),
    "Contacts denied": denyPermission("contacts"),
    "Microphone denied": denyPermission("microphone"),
    "Notifications denied": denyPermission("notifications"),
  }
}
