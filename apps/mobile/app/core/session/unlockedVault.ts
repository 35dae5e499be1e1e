import { AbortError } from "../async/abort"
import { Emitter } from "../async/Emitter"
import { eraseSlotKeys, type SlotContent } from "../auth/keySlots"
import { ChatClient } from "../chat/ChatClient"
import { deriveSubkey } from "../crypto/primitives"
import { PanicShake } from "../panic/PanicShake"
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
  panicShake: PanicShake
  /** Aborts the vault's work and zeroes its keys at once, then releases what it holds. */
  close: () => Promise<void>
}

/** Opens the vault that `slot` names, creating its directory and database on first use. */
export async function openVault(
  device: DeviceContext,
  slot: SlotContent,
  lockVault: () => void,
): Promise<UnlockedVault> {
  // A new database under an erased key could never be opened with the real one.
  if (slot.masterKey.every((byte) => byte === 0)) throw new AbortError()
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
    fileKey.fill(0)
    eraseSlotKeys(slot)
    const steps = [clearTemporaryFiles(fileSystem), display.clearImageCaches(), database.close()]
    // The next unlock or a wipe follows this promise, so it rejects only once every step is over.
    await Promise.allSettled(steps)
    await Promise.all(steps)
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
    const panicShake = new PanicShake(context, lockVault)
    return { ...context, chat: new ChatClient(context), panicShake, close: closeVault }
  } catch (error) {
    await closeVault()
    throw error
  }
}
