import { screen } from "@testing-library/react-native"

import { REAL_PIN } from "@dev/testPins"

import { enterPin, pressButton } from "../interactions"
import { renderSession } from "../renderApp"
import type { TestDevice } from "../TestDevice"
import { findHeading, openSettingsRow } from "../unlock/settingsInteractions"

export async function renderBackupScreen(device: TestDevice): Promise<void> {
  await renderSession(device)
  await openSettingsRow(/^Backup/)
}

/** Opens Restore from the Backup screen of an open vault, and from Welcome otherwise. */
export async function renderRestoreScreen(device: TestDevice): Promise<void> {
  const hasVault = device.session.store.getState().vault !== null
  await (hasVault ? renderBackupScreen(device) : renderSession(device))
  await pressButton(hasVault ? "Restore" : "Restore from a backup")
}

export async function unlockDriveArchive(pin = REAL_PIN): Promise<void> {
  await pressButton("From Google Drive")
  await enterPin(pin)
}

export async function pickArchiveFile({ services }: TestDevice, bytes: Uint8Array): Promise<void> {
  services.prompts.externalFiles = [{ fileName: "backup.alcove", bytes }]
  await pressButton("From a file")
}

export async function confirmVaultPin(pin = REAL_PIN): Promise<void> {
  await findHeading("Enter your PIN")
  await enterPin(pin)
}

/** Declines the recovery key. */
export async function startDriveBackup(): Promise<void> {
  await pressButton("Back up now")
  await confirmVaultPin()
  await pressButton("Use my PIN only")
}

/** Returns the displayed key as a screen reader spells it, with spaces and commas. */
export async function readDisplayedRecoveryKey(): Promise<string> {
  return (await screen.findByRole("img", { name: /^\w \w \w \w, / })).props["aria-label"]
}
