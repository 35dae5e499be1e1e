import fs from "node:fs"
import { fileURLToPath } from "node:url"

import { setDecoyPin } from "@/core/auth/pinSettings"
import { readSlotList } from "@/core/auth/slotStorage"
import type { VaultContext } from "@/core/session/context"
import { DATABASE_FILE_NAME, getVaultDirectory, joinUri } from "@/core/storage/paths"
import { listAlbums } from "@/core/vault/albumQueries"
import { DECOY_PIN, WRONG_PIN } from "@dev/testPins"

import type { TestServices } from "../createTestServices"
import { listFilePaths } from "../storedContent"
import { createVaultFixture, type TestDevice } from "../TestDevice"
import { addAlbumWithItems } from "../vault/mediaFixtures"

export const NEW_PIN = "73051"

/** Creates a phone whose unlocked real vault holds one photo, in an album named Trip. */
export async function createRealVaultFixture() {
  const fixture = await createVaultFixture()
  const { items } = await addAlbumWithItems(fixture, "Trip", 1)
  return { ...fixture, item: items[0]!, realVaultId: fixture.vault.slot.vaultId }
}

/** The real vault has a decoy, and is still the open one. */
export async function createDecoyFixture() {
  const fixture = await createRealVaultFixture()
  await setDecoyPin(fixture.vault, DECOY_PIN)
  return fixture
}

export async function createOpenDecoyFixture() {
  const { device, services, realVaultId } = await createDecoyFixture()
  return { device, services, realVaultId, decoy: await device.unlockVault(DECOY_PIN) }
}

export function getSessionStatus(device: TestDevice) {
  return device.session.store.getState().status
}

/** Locks the open vault, if there is one, and returns the status of entering `pin` at Lock. */
export async function attemptUnlock(device: TestDevice, pin: string) {
  device.session.lockVault()
  return (await device.session.unlockWithPin(pin)).status
}

export async function submitWrongPins(device: TestDevice, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt++) await attemptUnlock(device, WRONG_PIN)
}

export async function listAlbumNames(vault: VaultContext): Promise<string[]> {
  return (await listAlbums(vault)).map(({ name }) => name)
}

export function listVaultIds({ fileSystem }: TestServices): Promise<string[]> {
  return fileSystem.listDirectory(fileSystem.storageDirectory)
}

/** Relaunches the app, and overwrites a vault's database from byte `offset` to its end. */
export async function corruptDatabase(device: TestDevice, vaultId: string, offset = 0) {
  await device.launchSession()
  const directory = getVaultDirectory(device.services.fileSystem, vaultId)
  const databasePath = fileURLToPath(joinUri(directory, DATABASE_FILE_NAME))
  fs.writeFileSync(databasePath, fs.readFileSync(databasePath).fill(0xff, offset))
}

/** Returns a locked vault's key slot and the bytes of each of its files. */
export async function readVaultSnapshot(services: TestServices, vaultId: string) {
  const list = await readSlotList(services.secureStorage)
  const filePaths = listFilePaths(getVaultDirectory(services.fileSystem, vaultId))
  return {
    slot: list?.slots.find((slot) => slot.vaultId === vaultId),
    files: Object.fromEntries(filePaths.map((path) => [path, fs.readFileSync(path, "base64")])),
  }
}
