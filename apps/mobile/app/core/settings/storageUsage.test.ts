import { createVaultFixture } from "@test/support/TestDevice"
import { createOpenDecoyFixture } from "@test/support/unlock/unlockFixtures"
import { addAlbumWithItems } from "@test/support/vault/mediaFixtures"

import { getStorageUsage } from "./storageUsage"
import { trashItems } from "../vault/trash"

describe("getStorageUsage", () => {
  it("counts each item in one category", async () => {
    const fixture = await createVaultFixture()
    const { itemIds } = await addAlbumWithItems(fixture, "Trip", [
      { bytes: new Uint8Array(1000) },
      { bytes: new Uint8Array(2000) },
      { bytes: new Uint8Array(4000), fileName: "clip.mp4" },
    ])
    await trashItems(fixture.vault, itemIds.slice(0, 1))

    const { categoryBytes } = await getStorageUsage(fixture.vault)

    expect(categoryBytes).toMatchObject({ trash: 1000, photos: 2000, videos: 4000 })
  })

  it("counts nothing of the real vault in a decoy", async () => {
    const { decoy } = await createOpenDecoyFixture()

    expect((await getStorageUsage(decoy)).totalBytes).toBe(0)
  })
})
