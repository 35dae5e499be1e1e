import type { DeviceContext } from "./context"
import { deleteSupersededSlotList, readSlotList } from "../auth/slotStorage"
import {
  deleteStagedVault,
  deleteUnreferencedVaults,
  isVaultReferenced,
} from "../auth/vaultDirectories"
import { finishPendingWipe } from "../auth/wipe"
import { clearTemporaryFiles, getSharedDirectory } from "../storage/temporaryFiles"

/** `keysMissing` means that vault files exist, but no key slot that opens them. */
export type LaunchStatus = "onboarding" | "locked" | "keysMissing"

/** Finishes what a killed process left undone, and returns where the app starts. */
export async function recoverStorage(device: DeviceContext): Promise<LaunchStatus> {
  const { crashReporter, fileSystem, secureStorage } = device.services
  // A leftover that cannot be deleted must not block the unlock. Each launch tries it again.
  const reportError = (error: unknown): void => crashReporter.reportError(error)

  await finishPendingWipe(device)
  await clearTemporaryFiles(fileSystem).catch(reportError)
  await fileSystem.deleteEntry(getSharedDirectory(fileSystem)).catch(reportError)

  const list = await readSlotList(secureStorage)
  await deleteStagedVault(device.services, list).catch(reportError)
  const vaultIds = await fileSystem.listDirectory(fileSystem.storageDirectory)

  if (vaultIds.length === 0) return "onboarding"
  if (!list || !vaultIds.some((id) => isVaultReferenced(list, id))) return "keysMissing"

  await deleteSupersededSlotList(secureStorage, list.revision)
  await deleteUnreferencedVaults(fileSystem, list).catch(reportError)
  return list.vacantSlotSeed ? "onboarding" : "locked"
}
