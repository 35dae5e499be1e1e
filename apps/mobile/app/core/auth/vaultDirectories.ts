import type { FileSystem } from "@/services/fileSystem"
import type { Services } from "@/services/services"

import type { SlotList, VaultKeys } from "./keySlots"
import { readSlotList } from "./slotStorage"
import { generateId } from "../crypto/primitives"
import { getFilesDirectory, getVaultDirectory } from "../storage/paths"

/** Tells an interrupted onboarding or restore apart from a vault whose keys were lost. */
const STAGED_VAULT_STORAGE_KEY = "stagedVaultId"

export function isVaultReferenced(list: SlotList | null, vaultId: string): boolean {
  return list !== null && list.slots.some((slot) => slot.vaultId === vaultId)
}

/** Deletes each vault directory whose key is in no slot of `list`. */
export async function deleteUnreferencedVaults(
  fileSystem: FileSystem,
  list: SlotList | null,
): Promise<void> {
  for (const vaultId of await fileSystem.listDirectory(fileSystem.storageDirectory)) {
    if (!isVaultReferenced(list, vaultId))
      await fileSystem.deleteEntry(getVaultDirectory(fileSystem, vaultId))
  }
}

/**
 * Creates a vault directory for `populateVault` to fill; it returns the content's master key.
 * The directory is deleted on failure, or at the next launch unless a slot refers to it by then.
 */
export async function stageVault(
  services: Services,
  populateVault: (vaultId: string) => Promise<Uint8Array>,
): Promise<VaultKeys> {
  const { fileSystem, keyValueStorage, secureStorage, sodium } = services
  await deleteStagedVault(services, await readSlotList(secureStorage))
  const vaultId = generateId(sodium)
  keyValueStorage.setItem(STAGED_VAULT_STORAGE_KEY, vaultId)
  try {
    await fileSystem.createDirectory(getFilesDirectory(fileSystem, vaultId))
    return { vaultId, masterKey: await populateVault(vaultId) }
  } catch (error) {
    await fileSystem.deleteEntry(getVaultDirectory(fileSystem, vaultId))
    throw error
  }
}

/** Call once a slot refers to the staged vault, so that missing keys never get it deleted. */
export function commitStagedVault({ crashReporter, keyValueStorage }: Services): void {
  try {
    keyValueStorage.deleteItem(STAGED_VAULT_STORAGE_KEY)
  } catch (error) {
    // The slot is already written, so the caller must go on. The next launch deletes the marker.
    crashReporter.reportError(error)
  }
}

export async function deleteStagedVault(
  { fileSystem, keyValueStorage }: Services,
  list: SlotList | null,
): Promise<void> {
  const vaultId = keyValueStorage.getItem(STAGED_VAULT_STORAGE_KEY)
  if (vaultId === null) return
  if (!isVaultReferenced(list, vaultId))
    await fileSystem.deleteEntry(getVaultDirectory(fileSystem, vaultId))
  keyValueStorage.deleteItem(STAGED_VAULT_STORAGE_KEY)
}
