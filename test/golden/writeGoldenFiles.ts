import fs from "node:fs"
import path from "node:path"
import { fileURLToPath } from "node:url"

import { setDecoyPin } from "@/core/auth/pinSettings"
import { noteRecordType } from "@/core/disguise/notes"
import { RecordStore } from "@/core/disguise/RecordStore"
import { DECOY_PIN } from "@dev/testPins"

import { GOLDEN_CONTENT, GOLDEN_DIRECTORY } from "./goldenContent"
import { version } from "../../package.json"
import { enableRecoveryKey, saveBackupFile } from "../support/backup/backupFixtures"
import { createChatPair, waitUntilSettled } from "../support/chat/createChatPair"
import { runCleanups } from "../support/cleanup"
import { addHiddenContact } from "../support/contacts/contactFixtures"
import { addAlbumWithItems } from "../support/vault/mediaFixtures"

async function createFilledDevice() {
  const { albumName, contactName, fileName, photo, messageText, note } = GOLDEN_CONTENT
  const pair = await createChatPair()
  const { alice: owner, bob: peer } = pair
  await addAlbumWithItems(owner, albumName, [{ fileName, bytes: photo }])
  await addHiddenContact(owner, { givenName: contactName, photo })
  await peer.sendText(messageText)
  await peer.sendAttachment({}, photo)
  await waitUntilSettled(pair)
  await setDecoyPin(owner.vault, DECOY_PIN)
  await owner.vault.settings.updateValue({ autoLockSec: 60 })
  owner.vault.deviceSettings.updateValue({ disguise: "notes" })
  new RecordStore(owner.services, noteRecordType).saveRecord(note)
  return owner
}

async function writeGoldenFiles(outputDirectory: string): Promise<void> {
  if (fs.existsSync(outputDirectory)) throw new Error(`outputDirectory=${outputDirectory} exists`)
  const owner = await createFilledDevice()
  const { fileSystem, keyValueStorage, secureStorage } = owner.services
  const recoveryKey = await enableRecoveryKey(owner.vault)
  const safetyNumber = await owner.getSafetyNumber()
  const archive = await saveBackupFile(owner.device)
  await owner.device.session.stop()

  const state = {
    keychain: Object.fromEntries(secureStorage.entries),
    keyValues: Object.fromEntries(keyValueStorage.entries),
    recoveryKey,
    safetyNumber,
  }
  const storagePath = path.join(outputDirectory, "storage")
  fs.cpSync(fileURLToPath(fileSystem.storageDirectory), storagePath, { recursive: true })
  fs.writeFileSync(path.join(outputDirectory, "state.json"), JSON.stringify(state, null, 2))
  fs.writeFileSync(path.join(outputDirectory, "backup.alcove"), archive)
}

void writeGoldenFiles(path.join(GOLDEN_DIRECTORY, version)).finally(runCleanups)
