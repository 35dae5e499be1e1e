import fs from "node:fs"
import { fileURLToPath } from "node:url"

import { stageVault } from "@/core/auth/vaultDirectories"
import { prepareChatSnapshot } from "@/core/chat/identity/snapshot"
import { getVaultDirectory } from "@/core/storage/paths"
import { openDatabase } from "@/core/storage/VaultDatabase"
import { REAL_PIN } from "@dev/testPins"

import { createTestDevice } from "../TestDevice"
import { ChatDevice } from "./ChatDevice"
import { readDatabaseText } from "./readDatabaseText"

/** Copies `source`'s vault to a new phone as a backup would. `restoreDevice` first unlocks it there. */
export async function createChatSnapshot(relay: { url: string }, source: ChatDevice) {
  const device = await createTestDevice({ relayUrl: relay.url })
  const { services } = device
  const { slot, database: sourceDatabase } = source.vault
  const sourcePath = fileURLToPath(getVaultDirectory(source.services.fileSystem, slot.vaultId))
  let databaseText = ""

  const vaultKeys = await stageVault(services, async (vaultId) => {
    const directory = getVaultDirectory(services.fileSystem, vaultId)
    await sourceDatabase.runTransaction(async () =>
      fs.cpSync(sourcePath, fileURLToPath(directory), { recursive: true }),
    )
    const database = await openDatabase(services, directory, slot.masterKey)
    await database.runTransaction(prepareChatSnapshot)
    databaseText = await readDatabaseText(database.queries)
    await database.close()
    return slot.masterKey.slice()
  })

  async function restoreDevice(): Promise<ChatDevice> {
    await device.session.createVault(REAL_PIN, vaultKeys)
    return Object.assign(new ChatDevice(device), { contactId: source.contactId })
  }
  return { databaseText, services, restoreDevice }
}
