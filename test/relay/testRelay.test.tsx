import { startTestRelay } from "@test/support/startTestRelay"

import { createPair } from "./support/fixtures"

describe("startTestRelay under the native preset", () => {
  it("delivers a queued envelope", async () => {
    const relay = await startTestRelay()
    const { recipient, senderConnection } = await createPair(relay.url)
    const envelope = await senderConnection.sendEnvelope(recipient)

    const connection = await recipient.connect()

    expect(relay.listQueuedEnvelopes()).toEqual([envelope])
    expect(await connection.waitForEnvelopes(1)).toEqual([envelope])
  })

  it("serves an uploaded blob", async () => {
    const relay = await startTestRelay()
    const { sender, recipient } = await createPair(relay.url)

    const blobId = await sender.uploadBlob(recipient, "blob content")

    expect(await recipient.downloadBlob(blobId)).toBe("blob content")
  })

  it("records everything that clients send", async () => {
    const relay = await startTestRelay()
    const { sender, recipient, senderConnection } = await createPair(relay.url)

    const { payload } = await sender.createInvite()
    await sender.uploadBlob(recipient, "blob content")
    const { ciphertext } = await senderConnection.sendEnvelope(recipient)

    const recordedText = JSON.stringify(relay.traffic)
    expect(recordedText).toContain(payload)
    expect(recordedText).toContain("blob content")
    expect(recordedText).toContain(ciphertext)
  })
})
