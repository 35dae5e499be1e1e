import { MAX_MEDIA_PLAINTEXT_BYTES } from "@alcove/protocol"

import { resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { MAX_TEXT_LENGTH, MAX_THUMBNAIL_BYTES, MAX_WAVEFORM_LENGTH } from "@/core/chat/limits"
import { deleteForEveryone, deleteForMe } from "@/core/chat/messages/changeMessage"
import { markChatRead } from "@/core/chat/messages/unread"
import { pauseDownload, retryDownload } from "@/core/chat/transfers/downloadCommands"
import { DAY_MS, MEBIBYTE, SECOND_MS } from "@/core/units"
import { createRandomBytes } from "@test/support/chat/ChatDevice"
import { createChatPair, waitUntilSettled } from "@test/support/chat/createChatPair"
import { clearTraffic } from "@test/support/chat/relayTraffic"
import { failDownloads, stallNextUpload } from "@test/support/chat/transferFaults"
import { FakeClock } from "@test/support/FakeClock"
import type { TestRelay } from "@test/support/startTestRelay"
import { waitUntil } from "@test/support/waitUntil"

/** Alice has sent `sizeBytes`, and Bob's download has failed at `cutAtByte`. */
async function createInterruptedDownload(sizeBytes = 2000, cutAtByte = 0) {
  const pair = await createChatPair()
  const { waitForFailure, restoreNetwork } = failDownloads(pair.bob, cutAtByte)
  const bytes = createRandomBytes(sizeBytes)
  const id = await pair.alice.sendAttachment({}, bytes)
  await waitForFailure()
  return { ...pair, pair, id, bytes, restoreNetwork }
}

function waitForBlobDeletion(relay: TestRelay) {
  return waitUntil(async () => expect(await relay.listBlobIds()).toEqual([]))
}

describe("sendAttachment", () => {
  it.each([0, 2000, MEBIBYTE + 1])("delivers a file of %d bytes unchanged", async (sizeBytes) => {
    const pair = await createChatPair()
    const bytes = createRandomBytes(sizeBytes)

    const id = await pair.alice.sendAttachment({}, bytes)
    await waitUntilSettled(pair)

    expect((await pair.bob.readAttachment(id)).equals(bytes)).toBe(true)
  })

  it.each([
    ["video", { mime: "video/mp4", width: 720, height: 1280, durationSec: 12.5 }],
    ["gif", { mime: "image/gif", width: 200, height: 100 }],
    ["voice", { mime: "audio/mp4", durationSec: 3, waveform: [0, 0.5, 1] as number[] }],
  ] as const)("delivers the metadata of a %s", async (type, metadata) => {
    const { alice, bob } = await createChatPair()

    const id = await alice.sendAttachment({ type, ...metadata })

    await bob.waitForMessage(id, { type, attachment: { state: "stored", ...metadata } })
  })

  it("fits the largest caption, thumbnail and waveform into one envelope", async () => {
    const { alice, bob } = await createChatPair()
    // JSON spends six bytes on each control character.
    const caption = "\u0001".repeat(MAX_TEXT_LENGTH)
    const thumbnail = createRandomBytes(MAX_THUMBNAIL_BYTES)
    const waveform = Array.from({ length: MAX_WAVEFORM_LENGTH }, () => 1 / 3)

    const id = await alice.sendAttachment({ caption, thumbnail, waveform })

    const thumbnailUri = `data:image/jpeg;base64,${Buffer.from(thumbnail).toString("base64")}`
    await bob.waitForMessage(id, { body: caption, attachment: { thumbnailUri } })
  })

  it("refuses a file over 100 MB", async () => {
    const { alice } = await createChatPair()
    jest
      .spyOn(alice.services.fileSystem, "getFileSize")
      .mockResolvedValue(MAX_MEDIA_PLAINTEXT_BYTES + 1)

    expect(await alice.submitAttachment({}, createRandomBytes(1))).toEqual({ status: "tooLarge" })
  })

  it("refuses when there is no space for the encrypted copy", async () => {
    const { alice } = await createChatPair()
    alice.services.fileSystem.availableBytes = 0

    expect(await alice.submitAttachment({}, createRandomBytes(1))).toMatchObject({
      status: "noSpace",
    })
  })
})

describe("an upload", () => {
  async function createStalledUpload() {
    const pair = await createChatPair()
    const stalledUpload = stallNextUpload(pair.alice, 500)
    const id = await pair.alice.sendAttachment()
    return { ...pair, id, uploadSignal: await stalledUpload }
  }

  it("reports its progress", async () => {
    const { alice, id } = await createStalledUpload()

    const { sequence } = (await alice.getMessage(id))!
    expect(alice.vault.chat.transferStore.getState()[sequence]?.completedBytes).toBe(500)
  })

  it("does not hold back a later text", async () => {
    const { alice, bob } = await createStalledUpload()

    await bob.waitForMessage(await alice.sendText("hello"), { body: "hello" })
  })

  it("is cancelled by deleting its message", async () => {
    const { alice, id, uploadSignal } = await createStalledUpload()

    await deleteForMe(alice.vault, alice.getKey(id))

    await waitUntil(() => expect(uploadSignal.aborted).toBe(true))
    expect(alice.listFilePaths()).toEqual([])
  })

  it("restarts after a lock", async () => {
    const { alice, id, uploadSignal } = await createStalledUpload()

    await alice.device.unlockVault()

    expect(uploadSignal.aborted).toBe(true)
    await alice.waitForMessage(id, { state: "delivered" })
  })

  it("is retried after a network failure", async () => {
    const { alice } = await createChatPair()
    jest.spyOn(alice.services.network, "uploadFile").mockRejectedValueOnce(new Error("Reset"))

    const id = await alice.sendAttachment()

    await waitUntil(async () => {
      alice.services.clock.advanceTime(SECOND_MS)
      expect(await alice.getMessage(id)).toMatchObject({ state: "delivered" })
    })
  })

  it("is repeated when its blob expired before the envelope was accepted", async () => {
    const clock = new FakeClock()
    const { relay, alice, bob } = await createChatPair({ clock })
    const appendSpy = jest
      .spyOn(relay.store.envelopes, "append")
      .mockRejectedValue(new Error("Down"))
    const id = await alice.sendAttachment()
    await waitUntil(() => expect(appendSpy).toHaveBeenCalled())
    await alice.device.killProcess()

    for (const each of [clock, alice.services.clock]) each.advanceTime(2 * DAY_MS)
    await relay.runMaintenance()
    appendSpy.mockRestore()
    await alice.device.relaunchAndUnlock()

    await bob.waitForMessage(id, { attachment: { state: "stored" } })
  })
})

describe("a download", () => {
  it("resumes from a cut at 90% after a relaunch", async () => {
    const download = await createInterruptedDownload(10 * MEBIBYTE, 9 * MEBIBYTE)
    const { pair, relay, bob, id, bytes } = download
    clearTraffic(relay)

    download.restoreNetwork()
    await bob.device.relaunchAndUnlock()
    await waitUntilSettled(pair)

    expect((await bob.readAttachment(id)).equals(bytes)).toBe(true)
    expect(relay.traffic.requests[0]?.headers).toMatchObject({
      range: `bytes=${9 * MEBIBYTE}-${10 * MEBIBYTE - 1}`,
    })
  })

  it("leaves the blob on the relay until the file is stored", async () => {
    const { relay, alice, bob, restoreNetwork } = await createInterruptedDownload()
    await bob.device.relaunchAndUnlock()
    await alice.waitForMessage(await alice.sendText("later"), { state: "delivered" })
    expect(await relay.listBlobIds()).toHaveLength(1)

    restoreNetwork()
    await bob.device.unlockVault()

    await waitForBlobDeletion(relay)
  })

  it("holds back every receipt until the file is stored", async () => {
    const { alice, bob, id, restoreNetwork } = await createInterruptedDownload()
    await markChatRead(bob.vault, bob.contactId)
    await alice.waitForMessage(await bob.sendText("later"))
    expect(await alice.getMessage(id)).toMatchObject({ state: "sent" })

    restoreNetwork()
    await bob.device.unlockVault()

    await alice.waitForMessage(id, { state: "read" })
  })

  it("stays paused until retryDownload", async () => {
    const { alice, bob, id, restoreNetwork } = await createInterruptedDownload()
    await pauseDownload(bob.vault, bob.getKey(id))
    await bob.device.unlockVault()
    restoreNetwork()
    await alice.waitForMessage(await alice.sendAttachment(), { state: "delivered" })
    expect(await bob.getMessage(id)).toMatchObject({ attachment: { state: "paused", file: null } })

    await retryDownload(bob.vault, bob.getKey(id))

    await bob.waitForMessage(id, { attachment: { state: "stored" } })
  })

  it("can be retried after a lack of space", async () => {
    const { alice, bob } = await createChatPair()
    const { availableBytes } = bob.services.fileSystem
    bob.services.fileSystem.availableBytes = 0
    const id = await alice.sendAttachment()
    await bob.waitForMessage(id, { attachment: { state: "noSpace" } })

    bob.services.fileSystem.availableBytes = availableBytes
    await retryDownload(bob.vault, bob.getKey(id))

    await bob.waitForMessage(id, { attachment: { state: "stored" } })
  })

  it("keeps nothing of a blob that does not authenticate", async () => {
    const { alice, bob } = await createChatPair()
    jest.spyOn(bob.services.network, "fetch").mockImplementationOnce(async (url, init) => {
      const blob = await (await fetch(url, init)).arrayBuffer()
      return new Response(new Uint8Array(blob).fill(0, 100, 132))
    })

    const id = await alice.sendAttachment()

    await bob.waitForMessage(id, { attachment: { state: "failed", file: null } })
    await waitUntil(() => expect(bob.listFilePaths()).toEqual([]))
  })

  it("releases the blob when the sender deletes the message", async () => {
    const { pair, relay, alice, bob, id } = await createInterruptedDownload()

    await deleteForEveryone(alice.vault, alice.getKey(id))
    await waitUntilSettled(pair)

    await waitForBlobDeletion(relay)
    await waitUntil(() => expect(bob.listFilePaths()).toEqual([]))
  })

  it("continues from the blob of a retransmission", async () => {
    const download = await createInterruptedDownload(2 * MEBIBYTE, MEBIBYTE)
    const { pair, relay, bob, id, bytes } = download
    await resetChatKeys(bob.vault)
    await waitUntil(() =>
      expect(relay.traffic.requests.filter(({ method }) => method === "PUT").length).toBe(2),
    )

    download.restoreNetwork()
    await bob.device.unlockVault()
    await waitUntilSettled(pair)

    expect((await bob.readAttachment(id)).equals(bytes)).toBe(true)
  })
})
