import { hasBackup } from "@/core/backup/backupState"
import { openViewOnce } from "@/core/chat/messages/viewOnce"
import { attachments, ratchets } from "@/core/chat/tables"
import {
  createSecondDevice,
  restoreBackup,
  saveBackupFile,
  uploadBackup,
} from "@test/support/backup/backupFixtures"
import { inspectArchive } from "@test/support/backup/editArchive"
import { ChatDevice } from "@test/support/chat/ChatDevice"
import { createChatPair, exchangeTexts, waitUntilSettled } from "@test/support/chat/createChatPair"
import { waitUntil } from "@test/support/waitUntil"

async function restoreOnSecondDevice({ device, contactId }: ChatDevice): Promise<ChatDevice> {
  const secondDevice = await createSecondDevice(device)
  await restoreBackup(secondDevice)
  return Object.assign(new ChatDevice(secondDevice), { contactId })
}

/** Alice backs up, and then `laterCount` more messages are exchanged. */
async function createOutdatedBackup(laterCount = 2) {
  const pair = await createChatPair()
  await exchangeTexts(pair, "earlier 1", "earlier 2")
  await uploadBackup(pair.alice.vault)
  for (let count = 0; count < laterCount; count += 2) await exchangeTexts(pair, "later", "later")
  return pair
}

/** Bob holds a view-once photo that he has not opened. */
async function createViewOnceFixture() {
  const pair = await createChatPair()
  const id = await pair.alice.sendAttachment({ viewOnce: true, caption: "secret caption" })
  await pair.bob.waitForMessage(id)
  await waitUntilSettled(pair)
  return { ...pair, id }
}

describe("chats on a restored phone", () => {
  it("work in both directions after 50 messages that the backup lacks", async () => {
    const pair = await createOutdatedBackup(50)
    const alice = await restoreOnSecondDevice(pair.alice)

    await exchangeTexts({ ...pair, alice }, "from Alice", "from Bob")

    expect(await alice.listTexts()).toEqual(["earlier 1", "earlier 2", "from Alice", "from Bob"])
  })

  it("receive the messages that were waiting", async () => {
    const { alice, bob } = await createOutdatedBackup()
    alice.lockVault()
    const id = await bob.sendText("waiting")
    await bob.waitForMessage(id, { state: "sent" })

    await (await restoreOnSecondDevice(alice)).waitForMessage(id, { body: "waiting" })
  })

  it("keep the safety number", async () => {
    const pair = await createOutdatedBackup()
    const expectedNumber = await pair.alice.getSafetyNumber()
    const alice = await restoreOnSecondDevice(pair.alice)

    await exchangeTexts({ ...pair, alice }, "from Alice", "from Bob")

    expect(await alice.getSafetyNumber()).toEqual(expectedNumber)
    expect(await pair.bob.getSafetyNumber()).toEqual(expectedNumber)
  })

  it("no longer reach the previous phone", async () => {
    const pair = await createOutdatedBackup()
    const alice = await restoreOnSecondDevice(pair.alice)

    await exchangeTexts({ ...pair, alice }, "from Alice", "from Bob")
    await pair.alice.device.relaunchAndUnlock()

    await pair.alice.waitForConnection("moved")
    expect(await pair.alice.listTexts()).not.toContain("from Bob")
  })

  it("keep their attachments", async () => {
    const pair = await createChatPair()
    const id = await pair.bob.sendAttachment()
    await waitUntilSettled(pair)
    await uploadBackup(pair.alice.vault)

    const alice = await restoreOnSecondDevice(pair.alice)

    expect(await alice.readAttachment(id)).toEqual(await pair.bob.readAttachment(id))
  })
})

describe("chats on the same phone", () => {
  it("resume after an emergency clear", async () => {
    const pair = await createOutdatedBackup()
    const { alice, relay } = pair
    const requestCount = relay.traffic.requests.length
    alice.vault.chat.requestRelayWipe({ keepRegistration: await hasBackup(alice.vault) })
    await alice.device.session.wipeVault()
    await waitUntil(() => expect(relay.traffic.requests.length).toBeGreaterThan(requestCount))

    await restoreBackup(alice.device)
    await exchangeTexts(pair, "from Alice", "from Bob")

    expect(await alice.listTexts()).toEqual(["earlier 1", "earlier 2", "from Alice", "from Bob"])
  })

  it("resume after the open vault is replaced", async () => {
    const pair = await createOutdatedBackup()

    await restoreBackup(pair.alice.device)
    await exchangeTexts(pair, "from Alice", "from Bob")

    expect(await pair.alice.listTexts()).toEqual([
      "earlier 1",
      "earlier 2",
      "from Alice",
      "from Bob",
    ])
  })
})

describe("an archive", () => {
  it("does not reopen a view-once item that was unopened when it was made", async () => {
    const { bob, id } = await createViewOnceFixture()
    await uploadBackup(bob.vault)
    expect(await openViewOnce(bob.vault, bob.getKey(id))).toMatchObject({ status: "opened" })

    await restoreBackup(bob.device)
    await bob.waitForConnection("online")

    expect(await openViewOnce(bob.vault, bob.getKey(id))).toEqual({ status: "unavailable" })
  })

  it("holds no file, key or caption of a view-once item", async () => {
    const { bob } = await createViewOnceFixture()
    const [attachment] = await bob.vault.database.queries.select().from(attachments)

    const { fileIds, databaseText } = await inspectArchive(await saveBackupFile(bob.device))

    expect(fileIds).toEqual([])
    expect(databaseText).not.toContain(Buffer.from(attachment!.fileKey!).toString("hex"))
    expect(databaseText).not.toContain("secret caption")
  })

  it("holds no ratchet state", async () => {
    const { alice } = await createOutdatedBackup(0)
    const [ratchet] = await alice.vault.database.queries.select().from(ratchets)

    const { databaseText } = await inspectArchive(await saveBackupFile(alice.device))

    expect(databaseText).not.toContain(ratchet!.state)
  })
})
