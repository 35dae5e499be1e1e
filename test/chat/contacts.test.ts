import {
  removeContact,
  renameContact,
  reportContact,
  saveDraft,
} from "@/core/chat/contacts/contactCommands"
import { listChatSummaries } from "@/core/chat/contacts/contactQueries"
import { sendText } from "@/core/chat/messages/sendMessage"
import { createChatPair, exchangeTexts, waitUntilSettled } from "@test/support/chat/createChatPair"
import { readDatabaseText } from "@test/support/chat/readDatabaseText"
import { waitUntil } from "@test/support/waitUntil"

describe("renameContact", () => {
  it.each([
    ["  Bob \n Smith ", "renamed", "Bob Smith"],
    ["\u202EBob", "renamed", "Bob"],
    ["😀".repeat(41), "renamed", "😀".repeat(40)],
    ["   ", "empty", "Bob"],
  ])("answers %j with %s", async (name, status, expectedAlias) => {
    const { alice } = await createChatPair()

    expect(await renameContact(alice.vault, alice.contactId, name)).toEqual({ status })
    expect((await alice.getContact()).alias).toBe(expectedAlias)
  })
})

describe("a draft", () => {
  it("survives a relaunch", async () => {
    const { alice } = await createChatPair()
    await saveDraft(alice.vault, alice.contactId, "See you ")

    await alice.device.relaunchAndUnlock()

    expect((await alice.getContact()).draft).toBe("See you ")
  })

  it("is cleared by sending a text", async () => {
    const { alice } = await createChatPair()
    await saveDraft(alice.vault, alice.contactId, "See you ")

    await alice.sendText("See you at eight")

    expect((await alice.getContact()).draft).toBe("")
  })
})

describe("removeContact", () => {
  it("deletes every row and file of the chat while offline", async () => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    await bob.sendAttachment()
    await exchangeTexts(pair, "one", "two")
    await alice.setOnline(false)

    await removeContact(alice.vault, alice.contactId)

    expect(await readDatabaseText(alice.vault.database.queries)).not.toContain(alice.contactId)
    expect(alice.listFilePaths()).toEqual([])
  })

  it("drops the peer's envelopes while the relay has not been told", async () => {
    const { relay, alice, bob } = await createChatPair()
    jest
      .spyOn(alice.services.network, "fetch")
      .mockRejectedValue(new TypeError("Network request failed"))
    await removeContact(alice.vault, alice.contactId)

    await bob.waitForMessage(await bob.sendText("hello"), { state: "sent" })

    await waitUntil(() => expect(relay.listQueuedEnvelopes()).toEqual([]))
    expect(await listChatSummaries(alice.vault)).toEqual([])
  })

  it("fails the peer's later messages", async () => {
    const { relay, alice, bob } = await createChatPair()
    const { relayUserId } = await alice.getContact()
    await removeContact(alice.vault, alice.contactId)
    await waitUntil(async () =>
      expect(await relay.store.pairings.listPeerIds(relayUserId)).toEqual([]),
    )

    await bob.waitForMessage(await bob.sendText("hello"), { state: "failed" })

    expect(await sendText(bob.vault, bob.contactId, "again")).toEqual({ status: "disconnected" })
  })

  it("deletes the peer's id once the relay has been told", async () => {
    const pair = await createChatPair()
    const { vault, contactId } = pair.alice
    const { relayUserId } = await pair.alice.getContact()

    await removeContact(vault, contactId)
    await waitUntilSettled(pair)

    await waitUntil(async () =>
      expect(await readDatabaseText(vault.database.queries)).not.toContain(relayUserId),
    )
  })
})

describe("reportContact", () => {
  it("sends a report made offline after a relaunch", async () => {
    const { relay, alice } = await createChatPair()
    const { relayUserId } = await alice.getContact()
    await alice.setOnline(false)
    await reportContact(alice.vault, alice.contactId, "spam")

    await alice.device.relaunchAndUnlock()
    await alice.setOnline(true)

    const expectedReports = [{ reportedId: relayUserId, reason: "spam" }]
    await waitUntil(async () =>
      expect(await relay.store.reports.listAll()).toMatchObject(expectedReports),
    )
  })
})
