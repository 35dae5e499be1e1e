import { REPORTS_PATH } from "@alcove/protocol"

import { createPairFixture, expectRefusal } from "./support/fixtures"
import { describeEachStore } from "./support/stores"

describeEachStore("removing and reporting", (createStore) => {
  it("drops what the removed peer had queued", async () => {
    const { relay, sender, recipient, sendMedia, listQueue } = await createPairFixture(createStore)
    await sendMedia()

    await recipient.removeContact(sender)

    expect(await listQueue()).toEqual([])
    expect(await relay.listBlobIds()).toEqual([])
  })

  it("drops the envelopes of a peer that is sending during the removal", async () => {
    const { sender, senderConnection, recipient, listQueue } = await createPairFixture(createStore)
    const sending = senderConnection.sendUntilFailure(recipient)

    await recipient.removeContact(sender)

    expect((await sending).failure).toMatchObject({ code: "notPaired" })
    expect(await listQueue()).toEqual([])
  })

  it("keeps what the remover had already sent", async () => {
    const { sender, senderConnection, recipient, listQueue } = await createPairFixture(createStore)
    const envelope = await senderConnection.sendEnvelope(recipient)

    await sender.removeContact(recipient)

    expect(await listQueue()).toEqual([envelope])
  })

  it("keeps the envelopes of other contacts", async () => {
    const { senderConnection, recipient, listQueue } = await createPairFixture(createStore)
    const envelope = await senderConnection.sendEnvelope(recipient)

    await recipient.removeContact(await recipient.addPeer())

    expect(await listQueue()).toEqual([envelope])
  })

  it("removes a reported contact", async () => {
    const { sender, senderConnection, recipient } = await createPairFixture(createStore)

    await recipient.postJson(REPORTS_PATH, { peerId: sender.id, reason: "spam" })

    await expectRefusal(senderConnection.sendEnvelope(recipient), "notPaired")
  })

  it("stores one row of ids and reason for a repeated report", async () => {
    const { store, clock, sender, recipient } = await createPairFixture(createStore)
    const report = { peerId: sender.id, reason: "spam", comment: "not part of the protocol" }

    await recipient.postJson(REPORTS_PATH, report)
    await recipient.postJson(REPORTS_PATH, report)

    const createdAt = clock.getCurrentTimeMs()
    expect(await store.reports.listAll()).toEqual([
      { reporterId: recipient.id, reportedId: sender.id, reason: "spam", createdAt },
    ])
  })

  it("accepts a report after the peer removed the reporter", async () => {
    const { store, sender, recipient } = await createPairFixture(createStore)
    await sender.removeContact(recipient)

    await recipient.postJson(REPORTS_PATH, { peerId: sender.id, reason: "harassment" })

    expect(await store.reports.listAll()).toHaveLength(1)
  })
})
