import { createPairFixture } from "./support/fixtures"
import { describeEachStore } from "./support/stores"
import { PRESENCE_TIMEOUT_MS } from "../../apps/relay/src/services/PresenceService"

describeEachStore("presence", (createStore) => {
  /** Both devices are connected and have seen each other online. */
  async function createOnlineFixture() {
    const fixture = await createPairFixture(createStore)
    const { senderConnection: observerConnection, recipient: peer } = fixture
    const peerConnection = await peer.connect()
    await observerConnection.waitForPresence("online")
    await peerConnection.waitForPresence("online")
    return { ...fixture, observerConnection, peer, peerConnection }
  }

  it("reports the time of a disconnection as last seen", async () => {
    const { clock, observerConnection, peer, peerConnection } = await createOnlineFixture()
    clock.advanceTime(5000)

    peerConnection.socket.close()

    const expected = { peerId: peer.id, lastSeenAt: clock.getCurrentTimeMs() }
    expect(await observerConnection.waitForPresence("offline")).toMatchObject(expected)
  })

  it("hides a device as soon as it switches off", async () => {
    const { store, observerConnection, peer, peerConnection } = await createOnlineFixture()

    await peerConnection.emitEvent("presence", { sharePresence: false })

    expect(await observerConnection.waitForPresence("hidden")).toMatchObject({ lastSeenAt: null })
    expect(await store.presence.findMany([peer.id])).toEqual([])
  })

  it("applies a switch that was turned off while offline", async () => {
    const { observerConnection, peer, peerConnection } = await createOnlineFixture()
    peerConnection.socket.close()
    await observerConnection.waitForPresence("offline")

    await peer.connect({ sharePresence: false })

    expect(await observerConnection.waitForPresence("hidden")).toMatchObject({ peerId: peer.id })
  })

  it("sends nothing to a device that does not share", async () => {
    const { senderConnection, recipient } = await createPairFixture(createStore)
    const hiddenConnection = await recipient.connect({ sharePresence: false })

    await senderConnection.emitEvent("presence", { sharePresence: true })
    await hiddenConnection.flushEvents()

    expect(hiddenConnection.presences).toEqual([])
  })

  it("shows both sides as soon as a device switches on", async () => {
    const { sender, senderConnection, recipient } = await createPairFixture(createStore)
    const connection = await recipient.connect({ sharePresence: false })

    await connection.emitEvent("presence", { sharePresence: true })

    expect(await connection.waitForPresence("online")).toMatchObject({ peerId: sender.id })
    expect(await senderConnection.waitForPresence("online")).toMatchObject({ peerId: recipient.id })
  })

  it("hides a device from the peer that it removed", async () => {
    const { sender, observerConnection, peer, peerConnection } = await createOnlineFixture()

    await peer.removeContact(sender)
    await peerConnection.emitEvent("presence", { sharePresence: true })
    await observerConnection.flushEvents()

    expect(observerConnection.presences.at(-1)).toMatchObject({ status: "hidden" })
  })

  it("shows two connected devices to each other when they pair", async () => {
    const { sender, observerConnection, peer } = await createOnlineFixture()
    await peer.removeContact(sender)
    await observerConnection.waitForPresence("hidden")

    await sender.redeemInvite((await peer.createInvite()).inviteId)

    expect(await observerConnection.waitForPresence("online")).toMatchObject({ peerId: peer.id })
  })

  it("marks a device offline when its node stops renewing it", async () => {
    const { relay, clock, senderConnection, recipient } = await createPairFixture(createStore)
    const { presence } = relay.context.services
    await senderConnection.waitForPresence("hidden")
    await presence.sharePresence(recipient.id, "connection on a killed node")
    const lastSeenAt = clock.getCurrentTimeMs()
    clock.advanceTime(PRESENCE_TIMEOUT_MS + 1)

    await presence.recordHeartbeat([String(senderConnection.socket.id)])

    expect(await senderConnection.waitForPresence("offline")).toMatchObject({ lastSeenAt })
  })
})
