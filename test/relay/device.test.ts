import { DEVICE_PATH, DEVICE_QUEUES_PATH } from "@alcove/protocol"

import { createPairFixture, expectRefusal } from "./support/fixtures"
import { describeEachStore } from "./support/stores"

describeEachStore("a device", (createStore) => {
  it("loses its older connection to a newer one", async () => {
    const { sender, senderConnection } = await createPairFixture(createStore)

    const newerConnection = await sender.connect()

    await senderConnection.waitForDisconnection()
    expect(newerConnection.socket.connected).toBe(true)
  })

  describe("claiming an identity", () => {
    it("does not happen by connecting", async () => {
      const { recipient } = await createPairFixture(createStore)

      await expectRefusal(recipient.restoreOnNewDevice().connect(), "deviceSuperseded")
    })

    it("delivers waiting envelopes to the new device", async () => {
      const { sender, senderConnection, recipient } = await createPairFixture(createStore)
      const envelope = await senderConnection.sendEnvelope(recipient)
      const restored = recipient.restoreOnNewDevice()

      await restored.claimIdentity({ peerIds: [sender.id] })

      expect(await restored.getPendingMessages()).toMatchObject({ hasPendingMessages: true })
      expect(await (await restored.connect()).waitForEnvelopes(1)).toEqual([envelope])
    })

    it("ends all access of the previous device", async () => {
      const { sender, senderConnection } = await createPairFixture(createStore)

      await sender.restoreOnNewDevice().claimIdentity()

      await senderConnection.waitForDisconnection()
      await expectRefusal(sender.connect(), "deviceSuperseded")
      await expectRefusal(sender.createInvite(), "deviceSuperseded")
      await expectRefusal(sender.sendRequest("DELETE", DEVICE_PATH), "deviceSuperseded")
      await expectRefusal(sender.getPendingMessages(), "deviceUnknown")
    })

    it("drops the pairings that the archive lacks", async () => {
      const { store, sender, recipient } = await createPairFixture(createStore)
      await recipient.addPeer()

      await recipient.restoreOnNewDevice().claimIdentity({ peerIds: [sender.id] })

      expect(await store.pairings.listPeerIds(recipient.id)).toEqual([sender.id])
    })

    it("keeps a pairing made through one of the archive's invites", async () => {
      const { store, sender, recipient } = await createPairFixture(createStore)
      const inviteIds = (await recipient.listInvites()).map(({ inviteId }) => inviteId)

      await recipient.restoreOnNewDevice().claimIdentity({ inviteIds })

      expect(await store.pairings.listPeerIds(recipient.id)).toEqual([sender.id])
    })

    it("revokes the open invites that the archive lacks", async () => {
      const { sender } = await createPairFixture(createStore)
      const { inviteId } = await sender.createInvite()
      await sender.createInvite()
      const restored = sender.restoreOnNewDevice()

      await restored.claimIdentity({ inviteIds: [inviteId] })

      expect(await restored.listInvites()).toMatchObject([{ inviteId }])
    })

    it("changes nothing when repeated", async () => {
      const { store, recipient } = await createPairFixture(createStore)
      const restored = recipient.restoreOnNewDevice()
      await restored.claimIdentity()
      const newPeer = await restored.addPeer()

      await restored.claimIdentity()

      expect(await store.pairings.listPeerIds(restored.id)).toEqual([newPeer.id])
    })
  })

  describe("deletion", () => {
    it.each([
      [DEVICE_QUEUES_PATH, "sender"],
      [DEVICE_QUEUES_PATH, "recipient"],
      [DEVICE_PATH, "sender"],
      [DEVICE_PATH, "recipient"],
    ] as const)("of %s by the %s removes a queued media message", async (path, role) => {
      const fixture = await createPairFixture(createStore)
      await fixture.sendMedia()

      await fixture[role].sendRequest("DELETE", path)

      expect(await fixture.listQueue()).toEqual([])
      expect(await fixture.relay.listBlobIds()).toEqual([])
    })

    it("of the queues keeps the pairings", async () => {
      const { senderConnection, recipient, listQueue } = await createPairFixture(createStore)
      await recipient.sendRequest("DELETE", DEVICE_QUEUES_PATH)

      const envelope = await senderConnection.sendEnvelope(recipient)

      expect(await listQueue()).toEqual([envelope])
    })

    it("of the registration ends the device's access", async () => {
      const { sender, senderConnection } = await createPairFixture(createStore)

      await sender.sendRequest("DELETE", DEVICE_PATH)

      await senderConnection.waitForDisconnection()
      await expectRefusal(sender.connect(), "deviceUnknown")
    })
  })

  describe("hasPendingMessages", () => {
    it.each([
      ["msg", true],
      ["edit", false],
      ["delete", false],
      ["react", false],
      ["receipt", false],
    ] as const)("for a queued %s is %s", async (kind, hasPendingMessages) => {
      const { senderConnection, recipient } = await createPairFixture(createStore)

      await senderConnection.sendEnvelope(recipient, { kind })

      expect(await recipient.getPendingMessages()).toMatchObject({ hasPendingMessages })
    })

    it.each([
      ["receipt", 1],
      ["msg", 2],
    ] as const)("after a further %s has latestSequence %d", async (kind, latestSequence) => {
      const { senderConnection, recipient } = await createPairFixture(createStore)
      await senderConnection.sendEnvelope(recipient)

      await senderConnection.sendEnvelope(recipient, { kind })

      expect(await recipient.getPendingMessages()).toMatchObject({ latestSequence })
    })
  })
})
