import type { PickedFile } from "@/services/documentPicker"
import { copyToCache } from "@dev/fakes/copyToCache"
import {
  createAlbumFixture,
  getSourceResults,
  listAlbumItems,
  listTemporaryFiles,
} from "@test/support/vault/mediaFixtures"

import { importMedia } from "./importMedia"
import { writeFileChunks } from "../../storage/fileChunks"

const BYTES = Uint8Array.of(1, 2, 3)
const DOCUMENT_URI = "content://documents/42"

async function createFileFixture() {
  const fixture = await createAlbumFixture()
  const { vault, services, albumId } = fixture
  async function importFile(fileName: string, overrides: Partial<PickedFile> = {}, bytes = BYTES) {
    const file = { ...(await copyToCache(services.system, { fileName, bytes })), ...overrides }
    return importMedia(vault, albumId, [{ type: "file", file }])
  }
  return { ...fixture, importFile }
}

describe("importMedia of a picked file", () => {
  it.each([
    ["photo", "image/png", "image/png"],
    ["photo.heic", "application/octet-stream", "image/heic"],
    ["photo.jpeg", "image/heic", "image/heic"],
  ])("stores %s, reported as %s, as %s", async (fileName, mime, expectedMime) => {
    const { vault, albumId, importFile } = await createFileFixture()

    await importFile(fileName, { mime })

    expect(await listAlbumItems(vault, albumId)).toMatchObject([{ fileName, mime: expectedMime }])
  })

  it("records no gallery original", async () => {
    const { vault, albumId, importFile } = await createFileFixture()

    await importFile("photo.jpg")

    expect(await listAlbumItems(vault, albumId)).toMatchObject([{ hasOriginal: false }])
  })

  it.each([
    ["notes.pdf", BYTES, "unsupported"],
    ["empty.jpg", new Uint8Array(), "unreadable"],
  ])("refuses %s", async (fileName, bytes, status) => {
    const { importFile } = await createFileFixture()

    expect(getSourceResults(await importFile(fileName, {}, bytes))).toEqual([{ status, fileName }])
  })

  it.each([
    ["imported", "photo.jpg", Infinity],
    ["unsupported", "notes.pdf", Infinity],
    ["too large for the disk", "photo.jpg", 0],
  ])(
    "deletes the temporary copy of a file that is %s",
    async (_outcome, fileName, availableBytes) => {
      const { services, importFile } = await createFileFixture()
      services.fileSystem.availableBytes = availableBytes

      await importFile(fileName)

      expect(listTemporaryFiles(services)).toEqual([])
    },
  )

  it("imports the user's own document without deleting it", async () => {
    const {
      services: { fileSystem },
      importFile,
    } = await createFileFixture()
    jest
      .spyOn(fileSystem, "copyFile")
      .mockImplementation((_source, uri) => writeFileChunks(fileSystem, uri, [BYTES]))
    const deleteEntry = jest.spyOn(fileSystem, "deleteEntry")

    const result = await importFile("photo.jpg", { uri: DOCUMENT_URI })

    expect(getSourceResults(result)).toMatchObject([{ status: "imported" }])
    expect(deleteEntry).not.toHaveBeenCalledWith(DOCUMENT_URI)
  })
})
