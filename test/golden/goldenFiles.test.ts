import fs from "node:fs"
import path from "node:path"
import { fileURLToPath } from "node:url"

import { getSafetyNumber, listChatSummaries } from "@/core/chat/contacts/contactQueries"
import { listMessages } from "@/core/chat/messages/history"
import { noteRecordType } from "@/core/disguise/notes"
import { RecordStore } from "@/core/disguise/RecordStore"
import { DECOY_PIN } from "@dev/testPins"

import { GOLDEN_CONTENT, GOLDEN_DIRECTORY } from "./goldenContent"
import {
  getOpenVault,
  hashContent,
  readVaultContent,
  restoreBackup,
} from "../support/backup/backupFixtures"
import { listAllContacts, readContactPhoto } from "../support/contacts/contactFixtures"
import { createTestDevice } from "../support/TestDevice"

const { albumName, contactName, fileName, messageText, note, photo } = GOLDEN_CONTENT

describe.each(fs.readdirSync(GOLDEN_DIRECTORY))("what release %s stored", (version) => {
  const directory = path.join(GOLDEN_DIRECTORY, version)
  const state = JSON.parse(fs.readFileSync(path.join(directory, "state.json"), "utf8"))

  async function loadDevice() {
    const device = await createTestDevice()
    const { fileSystem, keyValueStorage, secureStorage } = device.services
    fs.cpSync(path.join(directory, "storage"), fileURLToPath(fileSystem.storageDirectory), {
      recursive: true,
    })
    for (const entry of Object.entries(state.keychain)) await secureStorage.setItem(...entry)
    for (const entry of Object.entries(state.keyValues)) keyValueStorage.setItem(...entry)
    await device.launchSession()
    return device
  }

  async function unlockStoredVault() {
    return (await loadDevice()).unlockVault()
  }

  async function restoreStoredArchive() {
    const device = await createTestDevice()
    const file = new Uint8Array(fs.readFileSync(path.join(directory, "backup.alcove")))
    await restoreBackup(device, { file, recoveryKey: state.recoveryKey })
    return getOpenVault(device)
  }

  describe.each([
    ["on the phone", unlockStoredVault],
    ["in a backup", restoreStoredArchive],
  ])("%s", (_location, openVault) => {
    it("has its photo, byte for byte", async () => {
      const content = await readVaultContent(await openVault())

      expect(content).toEqual({ [albumName]: [`${fileName} ${hashContent(photo)}`] })
    })

    it("has its contact", async () => {
      const vault = await openVault()

      const [contact] = await listAllContacts(vault)

      expect(contact.displayName).toBe(contactName)
      expect(await readContactPhoto(vault, contact)).toEqual(photo)
    })

    it("has its chat history", async () => {
      const vault = await openVault()
      const [{ contact }] = await listChatSummaries(vault)

      const [textMessage, photoMessage] = (await listMessages(vault, contact.id)).messages

      expect(textMessage.body).toBe(messageText)
      expect(await vault.files.decryptBytes(photoMessage.attachment.file)).toEqual(photo)
    })

    it("has its safety number", async () => {
      const vault = await openVault()
      const [{ contact }] = await listChatSummaries(vault)

      expect(await getSafetyNumber(vault, contact.id)).toEqual(state.safetyNumber)
    })

    it("has its settings", async () => {
      expect((await openVault()).settings.getValue().autoLockSec).toBe(60)
    })
  })

  it("opens its decoy with the decoy PIN", async () => {
    const device = await loadDevice()

    expect((await device.unlockVault(DECOY_PIN)).slot.isDecoy).toBe(true)
  })

  it("keeps its disguise", async () => {
    const { session } = await loadDevice()

    expect(session.device.deviceSettings.getValue().disguise).toBe("notes")
  })

  it("keeps its disguise's content", async () => {
    const { services } = await loadDevice()

    expect(new RecordStore(services, noteRecordType).store.getState()).toEqual([note])
  })
})
