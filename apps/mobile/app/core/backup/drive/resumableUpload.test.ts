import { randomBytes } from "node:crypto"

import { KIBIBYTE } from "@/core/units"
import { hashContent } from "@test/support/backup/backupFixtures"
import { createDriveFixture } from "@test/support/backup/createDriveFixture"
import { createErrorResponse, type DriveRequest } from "@test/support/backup/FakeDriveApi"

import { UPLOAD_PART_BYTES } from "./resumableUpload"

const UNALIGNED_CHUNK_BYTES = 300_001
const THREE_PART_BYTES = 2 * UPLOAD_PART_BYTES + 1234

function matchPart(partIndex: number) {
  return ({ headers }: DriveRequest) =>
    headers["content-range"]?.startsWith(`bytes ${partIndex * UPLOAD_PART_BYTES}-`) ?? false
}

async function createUploadFixture(sizeBytes = THREE_PART_BYTES) {
  const { server, store, backoffsMs } = await createDriveFixture()
  const content = new Uint8Array(randomBytes(sizeBytes))
  const progress = { readBytes: 0, storedBytes: [] as number[] }

  async function* generateChunks() {
    while (progress.readBytes < sizeBytes) {
      const chunk = content.subarray(progress.readBytes, progress.readBytes + UNALIGNED_CHUNK_BYTES)
      progress.readBytes += chunk.length
      yield chunk
    }
  }

  /** Resolves to the hash of what the server stored. */
  async function uploadContent(signal?: AbortSignal): Promise<string> {
    const onProgress = (storedBytes: number) => progress.storedBytes.push(storedBytes)
    const upload = { name: "archive", sizeBytes, chunks: generateChunks(), onProgress }
    return hashContent(server.drive.readFile((await store.uploadArchive(upload, signal)).id))
  }
  return { server, backoffsMs, progress, uploadContent, expectedHash: hashContent(content) }
}

describe("a resumable upload", () => {
  it.each([1, UPLOAD_PART_BYTES, THREE_PART_BYTES])(
    "stores %i bytes exactly",
    async (sizeBytes) => {
      const { uploadContent, expectedHash } = await createUploadFixture(sizeBytes)

      expect(await uploadContent()).toBe(expectedHash)
    },
  )

  it("reports the bytes that Drive has confirmed", async () => {
    const { uploadContent, progress } = await createUploadFixture()

    await uploadContent()

    expect(progress.storedBytes).toEqual([
      UPLOAD_PART_BYTES,
      2 * UPLOAD_PART_BYTES,
      THREE_PART_BYTES,
    ])
  })

  it("reads at most one part ahead of the one being sent", async () => {
    const { server, uploadContent, progress } = await createUploadFixture(4 * UPLOAD_PART_BYTES)
    server.interceptRequests(matchPart(0), () => createErrorResponse(503, "backendError"), Infinity)

    await expect(uploadContent()).rejects.toThrow("status=unavailable")
    expect(progress.readBytes).toBeLessThan(2 * UPLOAD_PART_BYTES + UNALIGNED_CHUNK_BYTES)
  })

  it("continues from the Range of a 308 that kept only some of a part", async () => {
    const { server, uploadContent, expectedHash } = await createUploadFixture()
    server.interceptRequests(matchPart(1), (request) =>
      server.drive.storePart(request, 512 * KIBIBYTE),
    )

    expect(await uploadContent()).toBe(expectedHash)
  })

  it.each([
    ["none of the first part", 0, 0],
    ["some of a part", 1, 256 * KIBIBYTE],
    ["all of a part", 1, undefined],
    ["all of the last part", 2, undefined],
  ])("resumes after a lost connection that kept %s", async (_description, partIndex, keptBytes) => {
    const { server, uploadContent, expectedHash, backoffsMs } = await createUploadFixture()
    server.interceptRequests(matchPart(partIndex), (request) => {
      server.drive.storePart(request, keptBytes)
      return "disconnect"
    })

    expect(await uploadContent()).toBe(expectedHash)
    expect(backoffsMs).toEqual([1000])
    expect(server.drive.files).toHaveLength(1)
  })

  it.each([429, 500, 503])("resumes after %i", async (status) => {
    const { server, uploadContent, expectedHash } = await createUploadFixture()
    server.interceptRequests(matchPart(1), () => createErrorResponse(status, "backendError"), 2)

    expect(await uploadContent()).toBe(expectedHash)
  })

  it("outlasts its access token", async () => {
    const { server, uploadContent, expectedHash } = await createUploadFixture()
    server.interceptRequests(matchPart(1), (request) => {
      server.expireAccessToken()
      return server.handleRequest(request)
    })

    expect(await uploadContent()).toBe(expectedHash)
  })

  it("stops when the quota is full", async () => {
    const { server, uploadContent } = await createUploadFixture()
    server.drive.quotaBytes = UPLOAD_PART_BYTES

    await expect(uploadContent()).rejects.toThrow("status=quotaExceeded")
  })

  it("stops when Drive keeps accepting nothing", async () => {
    const { server, uploadContent } = await createUploadFixture(1)
    server.interceptRequests(matchPart(0), () => ({ status: 308 }), Infinity)

    await expect(uploadContent()).rejects.toThrow("status=unavailable")
  })

  it("stops when its session has expired", async () => {
    const { server, uploadContent } = await createUploadFixture()
    server.interceptRequests(matchPart(1), () => createErrorResponse(404, "notFound"))

    await expect(uploadContent()).rejects.toThrow("status=refused")
  })

  it("leaves no archive when it is cancelled", async () => {
    const { server, uploadContent } = await createUploadFixture()
    const controller = new AbortController()
    server.interceptRequests(matchPart(1), () => {
      controller.abort()
      return "stall"
    })

    await expect(uploadContent(controller.signal)).rejects.toMatchObject({ name: "AbortError" })
    expect(server.drive.files).toEqual([])
  })
})
