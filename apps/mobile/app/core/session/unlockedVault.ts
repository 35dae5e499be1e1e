import { Emitter } from "../async/Emitter"
import type { SlotContent } from "../auth/keySlots"
import { ChatClient } from "../chat/ChatClient"
import { deriveSubkey } from "../crypto/primitives"
import { loadVaultSettings } from "../settings/vaultSettings"
import { releasePendingFiles } from "../storage/fileRecords"
import { FileStore } from "../storage/FileStore"
import { getFilesDirectory, getVaultDirectory } from "../storage/paths"
import { clearTemporaryFiles } from "../storage/temporaryFiles"
import { openDatabase } from "../storage/VaultDatabase"
import { SECOND_MS } from "../units"
import { AutoLock } from "./AutoLock"
import type { ChangeKey, DeviceContext, VaultContext } from "./context"

export interface UnlockedVault extends VaultContext {
  chat: ChatClient
  /** Aborts the vault's work and zeroes its keys at once, then releases what it holds. */
  close: () => Promise<void>
}

/** Opens the vault that `slot` names, creating its directory and database on first use. */
export async function openVault(
  device: DeviceContext,
  slot: SlotContent,
  lockVault: () => void,
): Promise<UnlockedVault> {
  const { services } = device
  const { fileSystem, clock, display } = services
  const directory = getFilesDirectory(fileSystem, slot.vaultId)
  await fileSystem.createDirectory(directory)
  const database = await openDatabase(
    services,
    getVaultDirectory(fileSystem, slot.vaultId),
    slot.masterKey,
  )
  const fileKey = deriveSubkey(services.sodium, slot.masterKey, "files")
  const controller = new AbortController()
  const { signal } = controller

  async function closeVault(): Promise<void> {
    controller.abort()
    for (const key of [fileKey, slot.masterKey, slot.slotSeed]) key.fill(0)
    await Promise.all([
      clearTemporaryFiles(fileSystem),
      display.clearImageCaches(),
      database.close(),
    ])
  }

  try {
    // A full disk can refuse this write, and the owner must still get in to free space.
    await Promise.allSettled([releasePendingFiles(database.queries)])
    const settings = await loadVaultSettings(database)
    const getDelayMs = (): number => settings.getValue().autoLockSec * SECOND_MS
    const context: VaultContext = {
      ...device,
      slot,
      database,
      settings,
      signal,
      files: new FileStore({ services, database, directory, fileKey, signal }),
      autoLock: new AutoLock({ clock, getDelayMs, lockVault }),
      changes: new Emitter<ChangeKey>(),
    }
    return { ...context, chat: new ChatClient(context), close: closeVault }
  } catch (error) {
    await closeVault()
    throw error
  }
}
