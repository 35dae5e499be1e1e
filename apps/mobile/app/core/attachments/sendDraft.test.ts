import fs from "node:fs"
import { fileURLToPath } from "node:url"

import type { ExternalFile } from "@dev/fakes/FakeSystem"
import {
  GIF_FILE,
  PHOTO_FILE,
  pickDraft,
  VIDEO_FILE,
} from "@test/support/attachments/draftFixtures"
import { buildGif, buildGifExtension, LOCATION } from "@test/support/attachments/mediaFiles"
import { createChatPair, waitUntilSettled } from "@test/support/chat/createChatPair"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

import { sendDraft, type SendDraftOptions } from "./sendDraft"
import { AbortError } from "../async/abort"
import { MEBIBYTE } from "../units"

/** The fake renderer keeps only a file's first bytes, as the real one keeps only its pixels. */
const LOCATED_PHOTO = { ...PHOTO_FILE, bytes: Buffer.from("pixels".repeat(100) + LOCATION) }
const LOCATED_GIF = { ...GIF_FILE, bytes: buildGif(buildGifExtension(0xfe, LOCATION)) }

async function createDraftFixture(file: ExternalFile) {
  const pair = await createChatPair()
  const { vault, services, contactId } = pair.alice
  const draft = await pickDraft({ vault, services }, file)
  const submitDraft = (options: Partial<SendDraftOptions> = {}) =>
    sendDraft(vault, draft, { contactId, ...options })
  return { ...pair, services, draft, submitDraft }
}

async function deliverFile(file: ExternalFile, options?: Partial<SendDraftOptions>) {
  const fixture = await createDraftFixture(file)
  const result = await fixture.submitDraft(options)
  if (result.status !== "queued") throw new Error(`sendDraft returned status=${result.status}`)
  await waitUntilSettled(fixture)
  return { ...fixture, id: result.message.id }
}

describe("sendDraft", () => {
  it.each([LOCATED_PHOTO, VIDEO_FILE, LOCATED_GIF])(
    "delivers $fileName without its location",
    async (file) => {
      const { bob, id } = await deliverFile(file)

      expect((await bob.readAttachment(id)).includes(LOCATION)).toBe(false)
    },
  )

  it.each([PHOTO_FILE, VIDEO_FILE, GIF_FILE])(
    "leaves no temporary copy of $fileName",
    async (file) => {
      const { services } = await deliverFile(file)

      expect(listTemporaryFiles(services)).toEqual([])
    },
  )

  it("delivers every frame of a GIF", async () => {
    const { bob, id } = await deliverFile(GIF_FILE)

    expect(await bob.readAttachment(id)).toEqual(GIF_FILE.bytes)
  })

  it("delivers what a video's bubble shows", async () => {
    const { bob, id } = await deliverFile(VIDEO_FILE, { caption: " At the lake " })

    expect(await bob.getMessage(id)).toMatchObject({
      type: "video",
      body: "At the lake",
      attachment: { durationSec: 24, width: 1600, height: 1200, thumbnailUri: expect.any(String) },
    })
  })

  it.each([PHOTO_FILE, VIDEO_FILE])("sends no thumbnail of a view-once $fileName", async (file) => {
    const { bob, id } = await deliverFile(file, { viewOnce: true })

    expect(await bob.getMessage(id)).toMatchObject({
      viewOnce: true,
      attachment: { thumbnailUri: null },
    })
  })

  it("does not fall back to the original when compression fails", async () => {
    const { services, submitDraft } = await createDraftFixture(VIDEO_FILE)
    services.videoCompressor.isDecodingFailing = true

    expect(await submitDraft()).toEqual({ status: "unreadable" })
  })

  it("refuses a video that is still over 100 MB after compression", async () => {
    const { services, draft, submitDraft } = await createDraftFixture(VIDEO_FILE)
    fs.truncateSync(fileURLToPath(draft.uri), 101 * MEBIBYTE)

    expect(await submitDraft()).toEqual({ status: "tooLarge" })
    expect(listTemporaryFiles(services)).toEqual([fileURLToPath(draft.uri)])
  })

  it.each([PHOTO_FILE, VIDEO_FILE])("sends $fileName once space has been freed", async (file) => {
    const { services, submitDraft } = await createDraftFixture(file)
    jest.spyOn(services.fileSystem, "getAvailableBytes").mockResolvedValueOnce(0)

    const results = [await submitDraft(), await submitDraft()]

    expect(results).toMatchObject([{ status: "noSpace" }, { status: "queued" }])
  })

  it("queues nothing when compression is cancelled", async () => {
    const { alice, services, submitDraft } = await createDraftFixture(VIDEO_FILE)
    services.videoCompressor.isStalled = true
    const controller = new AbortController()

    const sending = submitDraft({ signal: controller.signal, onProgress: () => controller.abort() })

    await expect(sending).rejects.toThrow(AbortError)
    expect(await alice.listMessages()).toEqual([])
  })

  it("leaves no plaintext when the vault locks during compression", async () => {
    const { alice, services, submitDraft } = await createDraftFixture(VIDEO_FILE)
    services.videoCompressor.isStalled = true

    await expect(submitDraft({ onProgress: () => alice.lockVault() })).rejects.toThrow(AbortError)

    await waitUntil(() => expect(listTemporaryFiles(services)).toEqual([]))
  })
})
