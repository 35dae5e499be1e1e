import { createVaultFixture } from "@test/support/TestDevice"
import {
  addAlbumWithItems,
  createAlbumFixture,
  importNewAssets,
  listAlbumItems,
} from "@test/support/vault/mediaFixtures"
import { seedItemRows } from "@test/support/vault/seedItemRows"

import { createAlbum, renameAlbum, setAlbumCover } from "./albumCommands"
import { getAlbum, getMediaTotals, listAlbums } from "./albumQueries"
import { moveItems } from "./itemCommands"
import { getItemWindow, listItemIds } from "./itemQueries"
import { trashItems } from "./trash"

async function createDatedAlbum() {
  const fixture = await createVaultFixture()
  const album = await addAlbumWithItems(fixture, "Trip", [
    { fileName: "newer.jpg", takenAt: 2000, bytes: new Uint8Array(100) },
    { fileName: "older.jpg", takenAt: 1000, bytes: new Uint8Array(30) },
  ])
  return { ...fixture, ...album, newerItem: album.items[0], olderItem: album.items[1] }
}

describe("albums", () => {
  it("lists the newest album first", async () => {
    const { vault } = await createAlbumFixture()
    await createAlbum(vault, "Later")

    expect(await listAlbums(vault)).toMatchObject([{ name: "Later" }, { name: "Trip" }])
  })

  it("stores a name with SQL syntax as text", async () => {
    const { vault, albumId } = await createAlbumFixture()

    await renameAlbum(vault, albumId, " '); DROP TABLE albums; -- ")

    expect(await getAlbum(vault, albumId)).toMatchObject({ name: "'); DROP TABLE albums; --" })
  })

  it("refuses an invalid name", async () => {
    const { vault } = await createVaultFixture()

    await expect(createAlbum(vault, "  ")).rejects.toThrow("status=empty")
  })
})

describe("album totals", () => {
  it("are zero in a new vault", async () => {
    const { vault } = await createVaultFixture()

    expect(await getMediaTotals(vault)).toMatchObject({ albumCount: 0, itemCount: 0, sizeBytes: 0 })
  })

  it("follow an item to another album", async () => {
    const { vault, olderItem } = await createDatedAlbum()

    await moveItems(vault, [olderItem.id], await createAlbum(vault, "Other"))

    expect(await listAlbums(vault)).toMatchObject([
      { name: "Other", itemCount: 1, sizeBytes: 30 },
      { name: "Trip", itemCount: 1, sizeBytes: 100 },
    ])
  })

  it("count a trashed item apart", async () => {
    const { vault, olderItem } = await createDatedAlbum()

    await trashItems(vault, [olderItem.id])

    expect(await getMediaTotals(vault)).toMatchObject({
      itemCount: 1,
      sizeBytes: 100,
      trashedCount: 1,
    })
  })
})

describe("album cover", () => {
  it("defaults to the newest item", async () => {
    const { vault, albumId, newerItem } = await createDatedAlbum()

    expect((await getAlbum(vault, albumId))?.coverFileId).toBe(newerItem.thumbnailFileId)
  })

  it("is the chosen item", async () => {
    const { vault, albumId, olderItem } = await createDatedAlbum()

    await setAlbumCover(vault, albumId, olderItem.id)

    expect((await getAlbum(vault, albumId))?.coverFileId).toBe(olderItem.thumbnailFileId)
  })

  it("never shows a trashed item", async () => {
    const { vault, albumId, newerItem, olderItem } = await createDatedAlbum()
    await setAlbumCover(vault, albumId, olderItem.id)

    await trashItems(vault, [olderItem.id])

    expect((await getAlbum(vault, albumId))?.coverFileId).toBe(newerItem.thumbnailFileId)
  })

  it("never shows an item that moved away", async () => {
    const { vault, albumId, newerItem, olderItem } = await createDatedAlbum()
    await setAlbumCover(vault, albumId, olderItem.id)

    await moveItems(vault, [olderItem.id], await createAlbum(vault, "Other"))

    expect((await getAlbum(vault, albumId))?.coverFileId).toBe(newerItem.thumbnailFileId)
  })

  it("skips an item that has no thumbnail", async () => {
    const fixture = await createDatedAlbum()
    fixture.services.mediaProcessor.isDecodingFailing = true

    await importNewAssets(fixture, fixture.albumId, [{ takenAt: 3000 }])

    const album = await getAlbum(fixture.vault, fixture.albumId)
    expect(album?.coverFileId).toBe(fixture.newerItem.thumbnailFileId)
  })
})

describe("item queries", () => {
  it.each([
    ["takenAt", ["newer.jpg", "older.jpg"]],
    ["addedAt", ["older.jpg", "newer.jpg"]],
  ] as const)("sort by %s, latest first", async (sortOrder, expectedNames) => {
    const { vault, albumId } = await createDatedAlbum()

    const { items } = await getItemWindow(vault, { albumId, sortOrder })

    expect(items.map(({ fileName }) => fileName)).toEqual(expectedNames)
  })

  it("return each item once when all dates are equal", async () => {
    const { vault } = await createVaultFixture()
    const collection = { albumId: await seedItemRows(vault, 360), sortOrder: "addedAt" } as const

    const firstWindow = await getItemWindow(vault, collection)
    const lastWindow = await getItemWindow(vault, collection, firstWindow.items.length)

    const itemIds = [...firstWindow.items, ...lastWindow.items].map(({ id }) => id)
    expect(itemIds.sort()).toEqual((await listItemIds(vault, collection)).sort())
  })

  it("return the last items for an offset past the end", async () => {
    const { vault } = await createVaultFixture()
    const albumId = await seedItemRows(vault, 200)

    const { offset, items } = await getItemWindow(vault, { albumId, sortOrder: "takenAt" }, 5000)

    expect(offset + items.length).toBe(200)
    expect(items.at(-1)?.fileName).toBe("IMG_199.jpg")
  })

  it.each([179, 180, 181, 360])("iterate over all of %i items", async (itemCount) => {
    const { vault } = await createVaultFixture()
    const albumId = await seedItemRows(vault, itemCount)

    expect(await listAlbumItems(vault, albumId)).toHaveLength(itemCount)
  })
})
