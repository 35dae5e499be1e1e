import fs from "node:fs"
import { fileURLToPath } from "node:url"

import {
  GIF_FILE,
  PHOTO_FILE,
  pickDraft,
  pickDrafts,
  VIDEO_FILE,
} from "@test/support/attachments/draftFixtures"
import type { TestServices } from "@test/support/createTestServices"
import { createVaultFixture } from "@test/support/TestDevice"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

import { createDrafts, deleteFiles } from "./drafts"
import { getAssetSource, pickGallerySources } from "./draftSources"
import { AbortError } from "../async/abort"
import { MAX_THUMBNAIL_BYTES } from "../chat/limits"
import { GIBIBYTE, MEBIBYTE } from "../units"

/** Makes each rendering as large as a detailed photo's would be. */
function renderDetailedPhotos({ mediaProcessor }: TestServices) {
  const renderPhoto = mediaProcessor.renderPhoto.bind(mediaProcessor)
  jest.spyOn(mediaProcessor, "renderPhoto").mockImplementation(async (uri, maxEdge) => {
    const image = await renderPhoto(uri, maxEdge)
    fs.truncateSync(fileURLToPath(image.uri), maxEdge ** 2 / 2)
    return image
  })
}

describe("createDrafts", () => {
  it.each([
    ["photo", PHOTO_FILE],
    ["video", VIDEO_FILE],
    ["gif", GIF_FILE],
    ["gif", { ...GIF_FILE, fileName: "misnamed.jpg" }],
    ["photo", { ...PHOTO_FILE, fileName: "misnamed.gif" }],
  ])("makes a %s draft of file %#", async (type, file) => {
    expect(await pickDraft(await createVaultFixture(), file)).toMatchObject({ type })
  })

  it("keeps one temporary file for each draft", async () => {
    const fixture = await createVaultFixture()

    await pickDrafts(fixture, PHOTO_FILE, VIDEO_FILE, GIF_FILE)

    expect(listTemporaryFiles(fixture.services)).toHaveLength(3)
  })

  it("leaves no temporary file once the drafts are deleted", async () => {
    const fixture = await createVaultFixture()
    const { drafts } = await pickDrafts(fixture, PHOTO_FILE, VIDEO_FILE, GIF_FILE)

    await deleteFiles(drafts)

    expect(listTemporaryFiles(fixture.services)).toEqual([])
  })

  it("never deletes a gallery original", async () => {
    const { vault, services } = await createVaultFixture()
    const asset = await services.gallery.addAsset(GIF_FILE)

    const { drafts } = await createDrafts(vault, [await getAssetSource(vault, asset)])
    await deleteFiles(drafts)

    expect(Buffer.from(await services.gallery.readAssetBytes(asset.id))).toEqual(GIF_FILE.bytes)
  })

  it("shrinks a thumbnail until it fits in an envelope", async () => {
    const fixture = await createVaultFixture()
    renderDetailedPhotos(fixture.services)

    const { thumbnail } = await pickDraft(fixture, PHOTO_FILE)

    expect(thumbnail.length).toBeLessThanOrEqual(MAX_THUMBNAIL_BYTES)
  })

  it.each([PHOTO_FILE, VIDEO_FILE, GIF_FILE])(
    "refuses an undecodable $fileName, leaving no copy",
    async (file) => {
      const fixture = await createVaultFixture()
      fixture.services.mediaProcessor.isDecodingFailing = true

      const { refusals } = await pickDrafts(fixture, file)

      expect(refusals).toEqual([{ status: "unreadable" }])
      expect(listTemporaryFiles(fixture.services)).toEqual([])
    },
  )

  it("keeps the rest of a selection that holds an empty file", async () => {
    const emptyFile = { fileName: "empty.jpg", bytes: new Uint8Array() }

    const batch = await pickDrafts(await createVaultFixture(), PHOTO_FILE, emptyFile)

    expect(batch).toMatchObject({
      drafts: [{ type: "photo" }],
      refusals: [{ status: "unreadable" }],
    })
  })

  it.each([
    {
      name: "a GIF over 100 MB",
      file: GIF_FILE,
      sizeBytes: 101 * MEBIBYTE,
      durationSec: 0,
      refusalCount: 1,
    },
    {
      name: "20 minutes of footage",
      file: VIDEO_FILE,
      sizeBytes: GIBIBYTE,
      durationSec: 1200,
      refusalCount: 1,
    },
    {
      name: "2 minutes of 4K footage",
      file: VIDEO_FILE,
      sizeBytes: GIBIBYTE,
      durationSec: 120,
      refusalCount: 0,
    },
  ])(
    "gives $name $refusalCount tooLarge refusals",
    async ({ file, sizeBytes, durationSec, refusalCount }) => {
      const fixture = await createVaultFixture()
      jest.spyOn(fixture.services.fileSystem, "getFileSize").mockResolvedValue(sizeBytes)
      fixture.services.mediaProcessor.videoDurationSec = durationSec

      const { refusals } = await pickDrafts(fixture, file)

      expect(refusals).toEqual(Array(refusalCount).fill({ status: "tooLarge" }))
    },
  )

  it("reports a full phone as such, not as a damaged file", async () => {
    const fixture = await createVaultFixture()
    fixture.services.fileSystem.availableBytes = MEBIBYTE

    const { refusals } = await pickDrafts(fixture, PHOTO_FILE)

    expect(refusals).toMatchObject([{ status: "noSpace" }])
  })

  it("deletes every copy when it is cancelled part-way", async () => {
    const { vault, services } = await createVaultFixture()
    for (const file of [PHOTO_FILE, VIDEO_FILE, GIF_FILE]) await services.gallery.addAsset(file)
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    const creation = createDrafts(vault, await pickGallerySources(vault), options)

    await expect(creation).rejects.toThrow(AbortError)
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("deletes copies that the picker delivers after a lock", async () => {
    const fixture = await createVaultFixture()
    const { device, services } = fixture
    services.prompts.answerNextPrompt("galleryPicker", async ({ options }) => {
      await device.session.stop()
      return options.map(({ id }) => id)
    })

    await expect(pickDrafts(fixture, PHOTO_FILE, VIDEO_FILE)).rejects.toThrow(AbortError)

    await waitUntil(() => expect(listTemporaryFiles(services)).toEqual([]))
  })
})
