import { act, screen, waitFor } from "@testing-library/react-native"

import { SECOND_MS } from "@/core/units"
import { REAL_PIN } from "@dev/testPins"
import type { TestServices } from "@test/support/createTestServices"
import { enterPin, pressButton } from "@test/support/interactions"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { chooseAddSource, renderEmptyVault } from "@test/support/vault/vaultInteractions"

async function pickSlowly(durationSec: number) {
  const fixture = await renderEmptyVault()
  const { clock, gallery, prompts } = fixture.services
  gallery.pickerReturnsAssetIds = true
  const openPicker = jest.spyOn(gallery, "openPicker")
  prompts.answerNextPrompt("galleryPicker", ({ options }) => {
    clock.advanceSuspendedTime(durationSec * SECOND_MS)
    return options.map(({ id }) => id)
  })
  await chooseAddSource("From gallery")
  await waitFor(() => expect(openPicker).toHaveBeenCalled())
  await openPicker.mock.results[0].value
  return fixture
}

/** Resolves, once the second file is being decoded, to a function that lets it continue. */
function pauseSecondFile({ mediaProcessor }: TestServices) {
  const renderPhoto = mediaProcessor.renderPhoto.bind(mediaProcessor)
  return new Promise<() => void>((reportPause) => {
    jest
      .spyOn(mediaProcessor, "renderPhoto")
      .mockImplementationOnce(renderPhoto)
      .mockImplementationOnce(async (...args) => {
        await new Promise<void>(reportPause)
        return renderPhoto(...args)
      })
  })
}

async function startPausedImport(assetCount = 2) {
  const fixture = await renderEmptyVault(assetCount)
  fixture.services.gallery.pickerReturnsAssetIds = true
  const pause = pauseSecondFile(fixture.services)
  await chooseAddSource("From gallery")
  await screen.findByText("Hiding your items")
  return { ...fixture, resumeImport: await pause }
}

async function lockDuringImport() {
  const fixture = await startPausedImport()
  await act(async () => fixture.device.session.lockVault())
  await act(async () => fixture.resumeImport())
  return fixture
}

describe("time in the system picker, with auto-lock at 0", () => {
  it("still imports after 20 s", async () => {
    await pickSlowly(20)

    expect(await screen.findByText("2 items are safe in your vault")).toBeOnTheScreen()
  })

  it("leaves no copies once the vault has locked after 61 s", async () => {
    const { services } = await pickSlowly(61)

    await screen.findByRole("button", { name: "Unlock" })

    await waitFor(() => expect(listTemporaryFiles(services)).toEqual([]))
  })

  it("imports the picked assets at the next unlock", async () => {
    await pickSlowly(61)

    await enterPin(REAL_PIN, "Unlock")

    expect(await screen.findByText("2 items are safe in your vault")).toBeOnTheScreen()
  })
})

describe("Cancel during an import", () => {
  it("asks for consent for the finished items only", async () => {
    const { resumeImport } = await startPausedImport(3)

    await pressButton("Cancel")
    resumeImport()

    expect(await screen.findByText(/^(1 item is|2 items are) safe in your vault/)).toBeOnTheScreen()
  })
})

describe("a lock during an import", () => {
  it("leaves no temporary file", async () => {
    const { services } = await lockDuringImport()

    await waitFor(() => expect(listTemporaryFiles(services)).toEqual([]))
  })

  it("stops it without losing anything", async () => {
    const { services } = await lockDuringImport()

    await enterPin(REAL_PIN, "Unlock")
    await pressButton("Cancel")

    expect(await screen.findByRole("button", { name: "My photos, 1 item" })).toBeOnTheScreen()
    expect(services.gallery.getAssets()).toHaveLength(2)
  })

  it("offers to import the rest at the next unlock", async () => {
    await lockDuringImport()

    await enterPin(REAL_PIN, "Unlock")
    await pressButton("Continue")
    await pressButton("Keep it")

    expect(await screen.findByText(/^2 items · /)).toBeOnTheScreen()
  })
})
