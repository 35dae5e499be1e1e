import { screen } from "@testing-library/react-native"

import { REAL_PIN } from "@dev/testPins"
import { enterNewPin, pressButton, typeText, unlockWithPin } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { createTestDevice } from "@test/support/TestDevice"
import { addAssets } from "@test/support/vault/mediaFixtures"
import { importWholeGallery } from "@test/support/vault/vaultInteractions"

/** Finishes onboarding and adds three photos to a new album, up to the consent sheet. */
async function addThreePhotos() {
  const device = await createTestDevice()
  await addAssets(device.services, 3)
  await launchApp(device)
  await pressButton("Create my vault")
  await enterNewPin(REAL_PIN)
  await pressButton("Not now")
  await pressButton("New album")
  await typeText("Album name", "Trip")
  await pressButton("Create")
  await screen.findByText("This album is empty")
  await importWholeGallery()
  await screen.findByText("3 items are safe in your vault")
  return device
}

async function giveConsent() {
  await pressButton("Delete originals")
  await pressButton("Done")
}

describe("fresh install", () => {
  it("shows 3 items in the album", async () => {
    await addThreePhotos()

    await giveConsent()

    expect(await screen.findByText(/^3 items · /)).toBeOnTheScreen()
    expect(screen.getAllByRole("button", { name: /^IMG_/ })).toHaveLength(3)
  })

  it("leaves the originals in the gallery until consent", async () => {
    const { services } = await addThreePhotos()

    expect(services.gallery.getAssets()).toHaveLength(3)
  })

  it("removes the originals from the gallery after consent", async () => {
    const { services } = await addThreePhotos()

    await giveConsent()

    expect(services.gallery.getAssets()).toEqual([])
  })

  it("still has the album after a relaunch", async () => {
    const device = await addThreePhotos()
    await giveConsent()

    await launchApp(device)
    await unlockWithPin()

    expect(await screen.findByRole("button", { name: "Trip, 3 items" })).toBeOnTheScreen()
  })
})
