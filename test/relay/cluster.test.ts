import { waitUntil } from "@test/support/waitUntil"

import { createPair, expectRefusal } from "./support/fixtures"
import { describeWithBuild, startRelayProcess } from "./support/relayProcess"
import { executeSql } from "./support/scratchSchema"
import { createTestDatabase } from "./support/stores"

const ENVELOPE_COUNT = 600

/** The sender is connected to the first node, and the recipient to the second. */
async function createClusterFixture() {
  const databaseUrl = await createTestDatabase()
  const [firstNode, secondNode] = await Promise.all([
    startRelayProcess(databaseUrl),
    startRelayProcess(databaseUrl),
  ])
  const pair = await createPair(firstNode.url)
  pair.recipient.url = secondNode.url
  const recipientConnection = await pair.recipient.connect()
  return { ...pair, recipientConnection, databaseUrl, secondNode }
}

describeWithBuild("two relay nodes", () => {
  it("keep each sender's order when both append to one queue", async () => {
    const { sender, senderConnection, recipient, recipientConnection } =
      await createClusterFixture()
    const secondNodeConnection = await (await recipient.addPeer()).connect()
    recipientConnection.acknowledgeAll()

    const [firstNodeEnvelopes, secondNodeEnvelopes] = await Promise.all([
      senderConnection.sendEnvelopes(recipient, ENVELOPE_COUNT),
      secondNodeConnection.sendEnvelopes(recipient, ENVELOPE_COUNT),
    ])

    const received = await recipientConnection.waitForEnvelopes(2 * ENVELOPE_COUNT)
    expect(received.filter(({ from }) => from === sender.id)).toEqual(firstNodeEnvelopes)
    expect(received.filter(({ from }) => from !== sender.id)).toEqual(secondNodeEnvelopes)
  })

  it("keep nothing after a two-way exchange", async () => {
    const { databaseUrl, sender, senderConnection, recipient, recipientConnection } =
      await createClusterFixture()
    senderConnection.acknowledgeAll()
    recipientConnection.acknowledgeAll()

    await Promise.all([
      senderConnection.sendEnvelopes(recipient, ENVELOPE_COUNT),
      recipientConnection.sendEnvelopes(sender, ENVELOPE_COUNT),
    ])

    await waitUntil(async () =>
      expect(await executeSql(databaseUrl, "select from envelopes")).toHaveLength(0),
    )
  })

  it("serve a blob that the other node stored", async () => {
    const { sender, recipient } = await createClusterFixture()

    const blobId = await sender.uploadBlob(recipient, "content")

    expect(await recipient.downloadBlob(blobId)).toBe("content")
  })

  it("announce the devices of a stopping node as offline", async () => {
    const { senderConnection, recipient, secondNode } = await createClusterFixture()
    await senderConnection.waitForPresence("online")

    await secondNode.stop("SIGTERM")

    expect(await senderConnection.waitForPresence("offline")).toMatchObject({
      peerId: recipient.id,
    })
  })

  it("drop a device that was superseded on the other node", async () => {
    const { sender, senderConnection, secondNode } = await createClusterFixture()
    const restored = sender.restoreOnNewDevice()
    restored.url = secondNode.url

    await restored.claimIdentity()

    await senderConnection.waitForDisconnection()
    await expectRefusal(sender.connect(), "deviceSuperseded")
  })
})
