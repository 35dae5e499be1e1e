import { act, screen } from "@testing-library/react-native"

import type { Disguise } from "@/core/settings/deviceSettings"
import { pressButton, unlockWithPin } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"
import { addAlbumWithItems, listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

async function shakeInViewer(disguise: Disguise = "none") {
  const fixture = await createVaultFixture()
  await addAlbumWithItems(fixture, "Trip", [{ fileName: "lake.jpg" }])
  fixture.vault.deviceSettings.updateValue({ disguise })
  await fixture.vault.settings.updateValue({ autoLockSec: 300 })
  await renderSession(fixture.device)
  await pressButton("Trip, 1 item")
  await pressButton(/^lake\.jpg/)
  await screen.findByRole("button", { name: "Details" })

  await act(async () => fixture.services.accelerometer.playFirmShake())
  return fixture.services
}

describe("Panic shake", () => {
  it("sends the app to the background", async () => {
    const { appLifecycle } = await shakeInViewer()

    expect(appLifecycle.getState()).toBe("background")
  })

  it("removes the Viewer at once", async () => {
    await shakeInViewer()

    expect(
      screen.queryByRole("button", { name: "Details", includeHiddenElements: true }),
    ).toBeNull()
  })

  it.each([
    ["none", "Unlock"],
    ["calculator", "Equals"],
  ] as const)("reopens with disguise=%s at the screen that has %s", async (disguise, name) => {
    const { appLifecycle } = await shakeInViewer(disguise)

    act(() => appLifecycle.setState("active"))

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen()
  })

  it("stops a playing video, leaving no temporary file", async () => {
    const { device, services, vault } = await createVaultFixture()
    await addAlbumWithItems({ services, vault }, "Trip", [{ fileName: "clip.mp4" }])
    await renderSession(device)
    await pressButton("Trip, 1 item")
    await pressButton(/^clip\.mp4/)
    await screen.findByTestId("video-surface")

    act(() => services.accelerometer.playFirmShake())

    expect(screen.queryByTestId("video-surface", { includeHiddenElements: true })).toBeNull()
    await waitUntil(() => expect(listTemporaryFiles(services)).toEqual([]))
  })

  it("loses nothing", async () => {
    const { appLifecycle } = await shakeInViewer()

    act(() => appLifecycle.setState("active"))
    await unlockWithPin()

    expect(await screen.findByRole("button", { name: "Trip, 1 item" })).toBeOnTheScreen()
  })
})
