import { INVITES_PATH } from "@alcove/protocol"

import { createPairFixture, expectRefusal } from "./support/fixtures"
import { createRandomText } from "./support/payloads"
import { describeEachStore } from "./support/stores"

describeEachStore("authorization", (createStore) => {
  /** `thirdDevice` is paired with the recipient, and not with the sender. */
  async function createThreeDeviceFixture() {
    const fixture = await createPairFixture(createStore)
    const thirdDevice = await fixture.recipient.addPeer()
    return { ...fixture, thirdDevice, thirdConnection: await thirdDevice.connect() }
  }

  it("refuses a connection with an unknown token", async () => {
    const { sender } = await createPairFixture(createStore)

    await expectRefusal(sender.connect({ token: createRandomText(32) }), "deviceUnknown")
  })

  it("refuses a connection with another device's relayUserId", async () => {
    const { sender, recipient } = await createPairFixture(createStore)

    await expectRefusal(sender.connect({ relayUserId: recipient.id }), "deviceUnknown")
  })

  it("does not accept the poll token in place of the token", async () => {
    const { recipient } = await createPairFixture(createStore)

    recipient.credentials.token = recipient.credentials.pollToken

    await expectRefusal(recipient.connect(), "deviceUnknown")
    await expectRefusal(recipient.sendRequest("GET", INVITES_PATH), "deviceUnknown")
    await expectRefusal(recipient.claimIdentity(), "deviceUnknown")
  })

  it("stores no secret of a device", async () => {
    const { store, sender } = await createPairFixture(createStore)

    const storedText = JSON.stringify(await store.devices.findMany([sender.id]))

    expect(storedText).toContain(sender.id)
    expect(storedText).not.toContain(sender.credentials.token)
    expect(storedText).not.toContain(sender.credentials.pollToken)
    expect(storedText).not.toContain(sender.registration.registrationSecret)
  })

  it("refuses to send as another device", async () => {
    const { sender, recipient, thirdConnection } = await createThreeDeviceFixture()

    await expectRefusal(
      thirdConnection.sendEnvelope(recipient, { from: sender.id }),
      "senderMismatch",
    )
    await expectRefusal(thirdConnection.sendTyping(recipient, sender.id), "senderMismatch")
  })

  it("refuses to reach an unpaired device", async () => {
    const { sender, thirdDevice, thirdConnection } = await createThreeDeviceFixture()

    await expectRefusal(thirdConnection.sendEnvelope(sender), "notPaired")
    await expectRefusal(thirdConnection.sendTyping(sender), "notPaired")
    await expectRefusal(thirdDevice.uploadBlob(sender), "notPaired")
  })

  it("does not reveal whether an unpaired recipient exists", async () => {
    const { sender, thirdConnection } = await createThreeDeviceFixture()

    const [existingResult, unknownResult] = await Promise.allSettled([
      thirdConnection.sendEnvelope(sender),
      thirdConnection.sendEnvelope({ id: "0".repeat(32) }),
    ])

    expect(unknownResult).toEqual(existingResult)
  })

  it("ignores an acknowledgement of another device's envelope", async () => {
    const { relay, thirdConnection, sendMedia, listQueue } = await createThreeDeviceFixture()
    const envelope = await sendMedia()

    await thirdConnection.emitEvent("ack", envelope.msgId)

    expect(await listQueue()).toEqual([envelope])
    expect(await relay.listBlobIds()).toEqual([envelope.msgId])
  })

  it("keeps a blob when an envelope with its id is acknowledged on another route", async () => {
    const { relay, recipient, thirdDevice, thirdConnection, sendMedia } =
      await createThreeDeviceFixture()
    const { msgId } = await sendMedia()
    await (await recipient.connect()).sendEnvelope(thirdDevice, { msgId })

    await thirdConnection.emitEvent("ack", msgId)

    expect(await relay.listBlobIds()).toEqual([msgId])
  })

  it("refuses to read another device's blob", async () => {
    const { sender, recipient, thirdDevice } = await createThreeDeviceFixture()
    const blobId = await sender.uploadBlob(recipient)

    await expectRefusal(thirdDevice.downloadBlob(blobId), "mediaNotFound")
  })

  it("refuses to overwrite another device's blob", async () => {
    const { sender, recipient, thirdDevice } = await createThreeDeviceFixture()
    const blobId = await sender.uploadBlob(recipient, "original")

    await expectRefusal(thirdDevice.uploadBlob(recipient, "replacement", blobId), "mediaConflict")

    expect(await recipient.downloadBlob(blobId)).toBe("original")
  })
})
