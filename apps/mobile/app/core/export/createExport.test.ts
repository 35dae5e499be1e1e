import { randomBytes } from "node:crypto"
import fs from "node:fs"
import { fileURLToPath } from "node:url"

import { addHiddenContact, PHOTO_BYTES } from "@test/support/contacts/contactFixtures"
import { exportAndReadBack, parseVCards, runExport } from "@test/support/contacts/exportFixtures"
import { corruptFile } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"
import { addAlbumWithItems, listTemporaryFiles } from "@test/support/vault/mediaFixtures"

import { isAbortError } from "../async/abort"
import type { ByteProgress } from "../async/job"
import { CHUNK_BYTES } from "../crypto/encryptedStream"

const VIDEO_BYTES = randomBytes(2 * CHUNK_BYTES + 1)

async function createTripFixture() {
  const fixture = await createVaultFixture()
  const assets = [{ fileName: "clip.mp4", bytes: VIDEO_BYTES }, { fileName: "a.jpg" }]
  return { ...fixture, ...(await addAlbumWithItems(fixture, "Trip", assets)) }
}

describe("the archive", () => {
  it("holds an item's original bytes", async () => {
    const { contents } = await exportAndReadBack((await createTripFixture()).vault)

    expect(contents.get("Albums/Trip/clip.mp4")?.equals(VIDEO_BYTES)).toBe(true)
  })

  it("holds only what was selected", async () => {
    const fixture = await createTripFixture()
    await addAlbumWithItems(fixture, "Private", 1)
    await addHiddenContact(fixture)

    const { paths } = await exportAndReadBack(fixture.vault, {
      albumIds: [fixture.albumId],
      hasContacts: false,
    })

    expect(paths.sort()).toEqual(["Albums/Trip/a.jpg", "Albums/Trip/clip.mp4"])
  })

  it("gives conflicting names distinct paths inside the output directory", async () => {
    const fixture = await createVaultFixture()
    const assets = ["海.jpg", "Ёлка.jpg", "A.JPG", "a.jpg", "a.jpg"].map((fileName) => ({
      fileName,
    }))
    for (const name of ["..", "2024/25"]) await addAlbumWithItems(fixture, name, assets)

    const { paths } = await exportAndReadBack(fixture.vault, { hasContacts: false })

    const expectedNames = ["a.jpg", "a (2).jpg", "A (3).JPG", "Ёлка.jpg", "海.jpg"]
    expect(paths).toEqual(
      ["2024_25", "_"].flatMap((album) => expectedNames.map((name) => `Albums/${album}/${name}`)),
    )
  })

  it.each([1970, 2150])("holds a photo dated %i", async (year) => {
    const fixture = await createVaultFixture()
    await addAlbumWithItems(fixture, "Scans", [{ fileName: "a.jpg", takenAt: Date.UTC(year, 5) }])

    expect((await exportAndReadBack(fixture.vault)).paths).toContain("Albums/Scans/a.jpg")
  })

  it("holds each contact with its photo", async () => {
    const fixture = await createVaultFixture()
    await addHiddenContact(fixture, { givenName: "Ida", photo: PHOTO_BYTES })
    await addHiddenContact(fixture, { givenName: "Sam" })

    const { contents } = await exportAndReadBack(fixture.vault)

    const cards = parseVCards(contents.get("Contacts.vcf"))
    expect(cards.map((card) => card.getFirstPropertyValue("fn"))).toEqual(["Ida", "Sam"])
    expect(String(cards[0]?.getFirstPropertyValue("photo"))).toBe(
      Buffer.from(PHOTO_BYTES).toString("base64"),
    )
  })
})

describe("a damaged file", () => {
  it.each([
    ["altered", corruptFile],
    ["missing", (uri: string) => fs.rmSync(fileURLToPath(uri))],
    ["emptied", (uri: string) => fs.truncateSync(fileURLToPath(uri))],
  ])("that is %s is reported in place of being exported", async (_description, damageFile) => {
    const { vault, items } = await createTripFixture()
    damageFile(vault.files.getFileUri(String(items[0]?.fileId)))

    expect(await exportAndReadBack(vault, { hasContacts: false })).toMatchObject({
      paths: ["Albums/Trip/a.jpg"],
      damagedPaths: ["Albums/Trip/clip.mp4"],
    })
  })

  it("does not keep the rest of its contact out", async () => {
    const fixture = await createVaultFixture()
    const contact = await addHiddenContact(fixture, { givenName: "Ida", photo: PHOTO_BYTES })
    corruptFile(fixture.vault.files.getFileUri(String(contact.photoFileId)))

    const { contents, damagedPaths } = await exportAndReadBack(fixture.vault)

    expect(parseVCards(contents.get("Contacts.vcf"))).toHaveLength(1)
    expect(damagedPaths).toEqual(["Contacts.vcf/Ida.jpg"])
  })
})

describe("createExport", () => {
  it("refuses before it writes when space is short", async () => {
    const { vault, services } = await createTripFixture()
    services.fileSystem.availableBytes = VIDEO_BYTES.length
    const openWriter = jest.spyOn(services.fileSystem, "openWriter")

    expect(await runExport(vault)).toMatchObject({ status: "noSpace" })
    expect(openWriter).not.toHaveBeenCalled()
  })

  it("reports progress up to its estimate", async () => {
    const { vault } = await createTripFixture()
    const reports: ByteProgress[] = []

    await runExport(vault, {}, { onProgress: (progress) => reports.push(progress) })

    expect(Number(reports.at(-1)?.completedBytes) / Number(reports[0]?.totalBytes)).toBeCloseTo(1)
  })

  it("leaves no file when it is cancelled", async () => {
    const { vault, services } = await createTripFixture()
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    expect(await runExport(vault, {}, options).catch(isAbortError)).toBe(true)
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("leaves no file when the vault locks", async () => {
    const { device, vault, services } = await createTripFixture()
    const options = { onProgress: () => device.session.lockVault() }

    expect(await runExport(vault, {}, options).catch(isAbortError)).toBe(true)
    expect(listTemporaryFiles(services)).toEqual([])
  })
})
