import { DECOY_PIN } from "@dev/testPins"
import { createDecoyFixture } from "@test/support/unlock/unlockFixtures"

import { takeDeferredSelection } from "./deferredSelection"
import { pickGalleryMedia } from "./pickMedia"
import { MINUTE_MS } from "../../units"

async function pickPastAutoLock(pickerReturnsAssetIds: boolean) {
  const { device, services } = await createDecoyFixture()
  const asset = await services.gallery.addAsset()
  services.gallery.pickerReturnsAssetIds = pickerReturnsAssetIds
  services.prompts.answerNextPrompt("galleryPicker", () => {
    services.clock.advanceTime(2 * MINUTE_MS)
    return [asset.id]
  })
  await expect(pickGalleryMedia(await device.unlockVault(), null)).rejects.toThrow("aborted")
  return { device, asset }
}

describe("a selection that arrives after auto-lock", () => {
  it("is invisible to the decoy vault", async () => {
    const { device } = await pickPastAutoLock(true)

    expect(takeDeferredSelection(await device.unlockVault(DECOY_PIN))).toBeNull()
  })

  it("reaches the same vault as asset ids", async () => {
    const { device, asset } = await pickPastAutoLock(true)

    const selection = takeDeferredSelection(await device.unlockVault())

    expect(selection?.sources).toMatchObject([{ type: "asset", assetId: asset.id }])
  })

  it("counts an asset with no id as discarded", async () => {
    const { device } = await pickPastAutoLock(false)

    const selection = takeDeferredSelection(await device.unlockVault())

    expect(selection).toMatchObject({ sources: [], discardedCount: 1 })
  })
})
