import {
  INVITES_PATH,
  MAX_CIPHERTEXT_BYTES,
  MAX_SOCKET_MESSAGE_BYTES,
  type RelayErrorCode,
} from "@alcove/protocol"

import { createPairFixture, expectRefusal } from "./support/fixtures"
import { listMediaFiles } from "./support/partialUpload"
import { createEnvelope, createRandomText } from "./support/payloads"
import { createInMemoryStore } from "./support/stores"

describe("invalid socket events", () => {
  it.each<[string, object, RelayErrorCode]>([
    ["a missing nonce", { nonce: undefined }, "invalidRequest"],
    ["a path as msgId", { msgId: "../blob" }, "invalidRequest"],
    ["the typing kind", { kind: "typing" }, "invalidRequest"],
    ["a fractional ts", { ts: 1.5 }, "invalidRequest"],
    ["a ts beyond the integer range", { ts: 1e30 }, "invalidRequest"],
    ["a NUL in the ciphertext", { ciphertext: "AA\0A" }, "invalidRequest"],
    ["a binary ciphertext", { ciphertext: Buffer.alloc(8) }, "invalidRequest"],
    [
      "an oversized ciphertext",
      { ciphertext: createRandomText(MAX_CIPHERTEXT_BYTES + 1) },
      "tooLarge",
    ],
  ])("refuses an envelope with %s", async (_description, overrides, code) => {
    const { senderConnection, recipient } = await createPairFixture(createInMemoryStore)

    await expectRefusal(senderConnection.sendEnvelope(recipient, overrides), code)
  })

  it.each(["envelope", "ack", "presence", "typing", "signal", "error"])(
    "keeps serving after malformed %s events",
    async (event) => {
      const { senderConnection, recipient, listQueue } =
        await createPairFixture(createInMemoryStore)

      for (const args of [[], [null], [[]], ["text"], [{}, "not a callback"], [jest.fn()]]) {
        senderConnection.socket.emit(event, ...args)
      }
      const envelope = await senderConnection.sendEnvelope(recipient)

      expect(await listQueue()).toEqual([envelope])
    },
  )

  it.each([
    ["is not a packet", "not a packet"],
    ["exceeds the size limit", `2["ack","${"A".repeat(MAX_SOCKET_MESSAGE_BYTES)}"]`],
  ])("closes only the connection whose message %s", async (_description, message) => {
    const { sender, senderConnection, recipient, listQueue } =
      await createPairFixture(createInMemoryStore)
    const otherConnection = await recipient.connect()

    senderConnection.socket.io.engine.write(message)
    await senderConnection.waitForDisconnection()
    const envelope = await otherConnection.sendEnvelope(sender)

    expect(await listQueue(sender)).toEqual([envelope])
  })

  it("does not pass on unknown fields", async () => {
    const { sender, senderConnection, recipient } = await createPairFixture(createInMemoryStore)
    const connection = await recipient.connect()
    const envelope = createEnvelope(sender.id, recipient.id)

    await senderConnection.emitEvent("envelope", { ...envelope, unknownField: "value" })

    expect(await connection.waitForEnvelopes(1)).toEqual([envelope])
  })
})

describe("invalid HTTP requests", () => {
  it.each<[string, string, string, RelayErrorCode]>([
    ["truncated JSON", "application/json", "{", "invalidRequest"],
    ["an empty body", "application/json", "", "invalidRequest"],
    ["missing fields", "application/json", "{}", "invalidRequest"],
    ["another content type", "application/xml", "<invite/>", "invalidRequest"],
    ["an oversized body", "application/json", `"${"A".repeat(20_000)}"`, "tooLarge"],
  ])("refuses %s", async (_description, contentType, body, code) => {
    const { sender } = await createPairFixture(createInMemoryStore)
    const headers = { "content-type": contentType }

    await expectRefusal(sender.sendRequest("POST", INVITES_PATH, { headers, body }), code)
  })

  it.each(["/users", "/contacts", "/media", "/metrics"])("has no route GET %s", async (path) => {
    const { sender } = await createPairFixture(createInMemoryStore)

    await expectRefusal(sender.sendRequest("GET", path), "routeNotFound")
  })

  it.each(["..%2Fescaped", "..%5Cescaped", "name%00", "%E0%A4%A"])(
    "refuses the media id %s",
    async (blobId) => {
      const { relay, sender, recipient } = await createPairFixture(createInMemoryStore)

      await expectRefusal(sender.uploadBlob(recipient, "content", blobId), "invalidRequest")
      await expectRefusal(recipient.downloadBlob(blobId), "invalidRequest")
      expect(await listMediaFiles(relay.mediaDirectory)).toEqual([])
    },
  )
})
