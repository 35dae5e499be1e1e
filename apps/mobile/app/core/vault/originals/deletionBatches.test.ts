import { createVaultFixture } from "@test/support/TestDevice"
import { seedItemRows } from "@test/support/vault/seedItemRows"

import { deleteOriginals } from "./deleteOriginals"
import { summarizeOriginals } from "./remainingOriginals"
import { items } from "../tables"

/** Creates 2,001 items, each with its own asset id. */
async function createLargeBatch() {
  const { vault, services } = await createVaultFixture()
  const asset = await services.gallery.addAsset()
  await seedItemRows(vault, 2001)
  await vault.database.queries.update(items).set({
    hasOriginal: true,
    isPickerCopy: true,
    assetId: items.id,
    assetModifiedAt: asset.modifiedAt,
  })
  jest.spyOn(services.gallery, "findAsset").mockResolvedValue(asset)
  const deleteAssets = jest.spyOn(services.gallery, "deleteAssets")
  const { itemIds } = await summarizeOriginals(vault, "all")
  return {
    vault,
    services,
    itemIds,
    getBatchSizes: () => deleteAssets.mock.calls.map(([assetIds]) => assetIds.length),
  }
}

describe("deleteOriginals for more assets than one request allows", () => {
  it("sends at most 2,000 ids at a time", async () => {
    const { vault, itemIds, getBatchSizes } = await createLargeBatch()

    await deleteOriginals(vault, itemIds)

    expect(getBatchSizes()).toEqual([2000, 1])
  })

  it("does not ask again after a refusal", async () => {
    const { vault, services, itemIds, getBatchSizes } = await createLargeBatch()
    services.prompts.dismissNextPrompt("deleteConsent")

    await deleteOriginals(vault, itemIds)

    expect(getBatchSizes()).toEqual([2000])
  })
})
