import { getMediaDownloadPath, MAX_MEDIA_BLOB_BYTES, ORPHANED_BLOB_TTL_MS } from "@alcove/protocol"
import { randomUUID } from "node:crypto"
import { writeFile } from "node:fs/promises"
import path from "node:path"

import { waitUntil } from "@test/support/waitUntil"

import { createPairFixture, expectRefusal } from "./support/fixtures"
import { listMediaFiles, startPartialUpload } from "./support/partialUpload"
import { createRandomText } from "./support/payloads"
import { createInMemoryStore, describeEachStore } from "./support/stores"

describeEachStore("media", (createStore) => {
  it("returns an uploaded blob to its recipient", async () => {
    const { sender, recipient } = await createPairFixture(createStore)
    const content = createRandomText(2_000_000)

    const blobId = await sender.uploadBlob(recipient, content)

    expect(await recipient.downloadBlob(blobId)).toBe(content)
  })

  it("keeps nothing of an acknowledged media message", async () => {
    const { relay, store, recipient, sendMedia, listQueue } = await createPairFixture(createStore)
    const { msgId } = await sendMedia()

    await (await recipient.connect()).emitEvent("ack", msgId)

    expect(await listQueue()).toEqual([])
    expect(await store.blobs.findMany([msgId])).toEqual([])
    expect(await listMediaFiles(relay.mediaDirectory)).toEqual([])
  })

  it.each([{ maxStoredBlobs: 1 }, { maxStoredBlobBytes: 15 }])(
    "refuses a blob past the quota %o",
    async (limits) => {
      const { sender, recipient } = await createPairFixture(createStore, { limits })
      await sender.uploadBlob(recipient, "ten bytes.")

      await expectRefusal(sender.uploadBlob(recipient, "ten bytes."), "mediaQuotaExceeded")
    },
  )

  it("replaces a repeated upload, even with a full quota", async () => {
    const limits = { maxStoredBlobs: 1, maxStoredBlobBytes: 6 }
    const { sender, recipient } = await createPairFixture(createStore, { limits })
    const blobId = await sender.uploadBlob(recipient, "first")

    await sender.uploadBlob(recipient, "second", blobId)

    expect(await recipient.downloadBlob(blobId)).toBe("second")
  })

  it.each([
    [1, ORPHANED_BLOB_TTL_MS],
    [0, ORPHANED_BLOB_TTL_MS + 1],
  ])("holds %d blobs with no envelope after %d ms", async (expectedCount, ageMs) => {
    const { relay, clock, sender, recipient } = await createPairFixture(createStore)
    await sender.uploadBlob(recipient)

    clock.advanceTime(ageMs)
    await relay.runMaintenance()

    expect(await relay.listBlobIds()).toHaveLength(expectedCount)
  })
})

describe("media transfers", () => {
  async function requestRange(range: string) {
    const { sender, recipient } = await createPairFixture(createInMemoryStore)
    const blobId = await sender.uploadBlob(recipient, "0123456789")
    return recipient.sendRequest("GET", getMediaDownloadPath(blobId), { headers: { range } })
  }

  it.each([
    ["bytes=9-", 206, "bytes 9-9/10", "9"],
    ["bytes=2-4", 206, "bytes 2-4/10", "234"],
    ["bytes=8-99", 206, "bytes 8-9/10", "89"],
    ["bytes=-3", 206, "bytes 7-9/10", "789"],
    ["bytes=0-1,4-5", 200, null, "0123456789"],
    ["lines=1-2", 200, null, "0123456789"],
  ])("answers Range %s with %d", async (range, status, contentRange, content) => {
    const response = await requestRange(range)

    expect(response.status).toBe(status)
    expect(response.headers.get("content-range")).toBe(contentRange)
    expect(await response.text()).toBe(content)
  })

  it("refuses a range past the end", async () => {
    await expectRefusal(requestRange("bytes=10-"), "rangeNotSatisfiable")
  })

  it("forbids caching a download", async () => {
    const response = await requestRange("bytes=0-")

    expect(response.headers.get("cache-control")).toBe("no-store")
  })

  it("refuses an oversized blob before its body arrives", async () => {
    const { sender, recipient } = await createPairFixture(createInMemoryStore)

    const { outcome } = startPartialUpload(sender, recipient, MAX_MEDIA_BLOB_BYTES + 1)

    expect(await outcome).toHaveProperty("statusCode", 413)
  })

  it("leaves no file of an aborted upload", async () => {
    const { relay, sender, recipient } = await createPairFixture(createInMemoryStore)
    const upload = startPartialUpload(sender, recipient)
    await waitUntil(async () => expect(await listMediaFiles(relay.mediaDirectory)).toHaveLength(1))

    upload.abort()

    await waitUntil(async () => expect(await listMediaFiles(relay.mediaDirectory)).toEqual([]))
  })

  it("limits the concurrent uploads of one device", async () => {
    const limits = { maxConcurrentUploads: 1 }
    const { relay, sender, recipient } = await createPairFixture(createInMemoryStore, { limits })
    startPartialUpload(sender, recipient)
    await waitUntil(async () => expect(await listMediaFiles(relay.mediaDirectory)).toHaveLength(1))

    await expectRefusal(sender.uploadBlob(recipient), "rateLimited")
  })

  it.each(["blobs/", "uploads/0-"])("deletes a file %s* left by a killed node", async (prefix) => {
    const { relay } = await createPairFixture(createInMemoryStore)
    await writeFile(path.join(relay.mediaDirectory, prefix + randomUUID()), "content")

    await relay.runMaintenance()

    expect(await listMediaFiles(relay.mediaDirectory)).toEqual([])
  })
})
