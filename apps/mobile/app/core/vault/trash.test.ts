import { createVaultFixture } from "@test/support/TestDevice"
import {
  addAlbumWithItems,
  listAlbumItems,
  listEncryptedFiles,
} from "@test/support/vault/mediaFixtures"

import { deleteAlbum } from "./albumCommands"
import { getMediaTotals, listAlbums } from "./albumQueries"
import { listItemIds } from "./itemQueries"
import { albums } from "./tables"
import {
  computeRemainingDays,
  purgeExpiredItems,
  purgeItems,
  restoreItems,
  trashItems,
} from "./trash"
import { DAY_MS } from "../units"

async function createItemFixture() {
  const fixture = await createVaultFixture()
  return { ...fixture, ...(await addAlbumWithItems(fixture, "Trip", 1)) }
}

async function createTrashFixture() {
  const fixture = await createItemFixture()
  await trashItems(fixture.vault, fixture.itemIds)
  return fixture
}

describe("trash", () => {
  it("takes an item out of its album", async () => {
    const { vault, albumId } = await createTrashFixture()

    expect(await listAlbumItems(vault, albumId)).toEqual([])
  })

  it("restores an item as it was", async () => {
    const { vault, albumId, itemIds, items } = await createTrashFixture()

    await restoreItems(vault, itemIds)

    expect(await listAlbumItems(vault, albumId)).toEqual(items)
  })

  it("keeps an item until 30 days have passed", async () => {
    const { vault, services, itemIds } = await createTrashFixture()
    services.clock.advanceTime(30 * DAY_MS - 1)

    await purgeExpiredItems(vault)

    expect(await listItemIds(vault, "trash")).toEqual(itemIds)
  })

  it("erases an item after 30 days", async () => {
    const { vault, services } = await createTrashFixture()
    services.clock.advanceTime(30 * DAY_MS)

    await purgeExpiredItems(vault)

    expect(await getMediaTotals(vault)).toMatchObject({ trashedCount: 0 })
    expect(listEncryptedFiles(vault)).toEqual([])
  })

  it("erases an item's files on request", async () => {
    const { vault, itemIds } = await createTrashFixture()

    await purgeItems(vault, itemIds)

    expect(listEncryptedFiles(vault)).toEqual([])
  })

  it("never erases an item that is outside the trash", async () => {
    const { vault, albumId, itemIds } = await createItemFixture()

    await purgeItems(vault, itemIds)

    expect(await listAlbumItems(vault, albumId)).toHaveLength(1)
  })

  it.each([
    [-5, 30],
    [0, 30],
    [1, 29],
    [29.5, 1],
    [31, 1],
  ])("counts %d days after deletion as %d remaining", (elapsedDays, expectedDays) => {
    expect(computeRemainingDays(0, elapsedDays * DAY_MS)).toBe(expectedDays)
  })
})

describe("deleteAlbum", () => {
  it("moves the album's items to the trash", async () => {
    const { vault, albumId, itemIds } = await createItemFixture()

    await deleteAlbum(vault, albumId)

    expect(await listAlbums(vault)).toEqual([])
    expect(await listItemIds(vault, "trash")).toEqual(itemIds)
  })

  it("is undone by restoring an item", async () => {
    const { vault, albumId, itemIds } = await createItemFixture()
    await deleteAlbum(vault, albumId)

    await restoreItems(vault, itemIds)

    expect(await listAlbums(vault)).toMatchObject([{ name: "Trip", itemCount: 1 }])
  })

  it("leaves no row once the last item is erased", async () => {
    const { vault, albumId, itemIds } = await createItemFixture()
    await deleteAlbum(vault, albumId)

    await purgeItems(vault, itemIds)

    expect(await vault.database.queries.select().from(albums)).toEqual([])
  })
})
