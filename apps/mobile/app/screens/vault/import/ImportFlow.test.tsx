import { screen, waitFor } from "@testing-library/react-native"

import { pressButton, pressControl, unlockWithPin } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { addAssets } from "@test/support/vault/mediaFixtures"
import {
  chooseAddSource,
  importWholeGallery,
  renderEmptyVault,
} from "@test/support/vault/vaultInteractions"

const NOTICE_NAME = /^2 originals are still in your gallery/

describe("adding from an empty vault", () => {
  it("needs no album made first", async () => {
    await renderEmptyVault()

    await importWholeGallery()
    await pressButton("Keep them")
    await pressButton("Back")

    expect(await screen.findByRole("button", { name: "My photos, 2 items" })).toBeOnTheScreen()
  })

  it("keeps the selection across the phone's albums", async () => {
    const { services } = await renderEmptyVault()
    await addAssets(services, [{ fileName: "meme.gif" }, { fileName: "ticket.png" }])
    await chooseAddSource("From gallery")

    await pressControl("checkbox", "meme.gif")
    await pressControl("radio", "Camera")
    await pressButton("Select all")

    expect(await screen.findByRole("button", { name: "Hide 3 items" })).toBeOnTheScreen()
  })

  it("names a file that could not be added", async () => {
    const { services } = await renderEmptyVault()
    services.prompts.externalFiles = [
      { fileName: "good.jpg", bytes: Uint8Array.of(1) },
      { fileName: "empty.jpg", bytes: new Uint8Array() },
    ]

    await chooseAddSource("From files")

    expect(await screen.findByText("1 item wasn’t hidden")).toBeOnTheScreen()
    expect(screen.getByText("empty.jpg")).toBeOnTheScreen()
  })

  it("says how much space is missing", async () => {
    const { services } = await renderEmptyVault()
    services.fileSystem.availableBytes = 0

    await importWholeGallery()

    expect(await screen.findByText(/^Free up 200 MB/)).toBeOnTheScreen()
  })
})

describe("gallery access", () => {
  it("links to the settings when it is denied", async () => {
    const { services } = await renderEmptyVault()
    services.system.deniedPermissions.add("gallery")
    const openSettings = jest.spyOn(services.linking, "openSystemSettings")

    await chooseAddSource("From gallery")
    await pressButton("Open settings")

    await waitFor(() => expect(openSettings).toHaveBeenCalled())
  })

  it("uses the grid in place of the system picker when it is limited", async () => {
    const { services } = await renderEmptyVault()
    Object.assign(services.gallery, { pickerReturnsAssetIds: true, isAccessLimited: true })

    await chooseAddSource("From gallery")

    expect(await screen.findByText("Access is limited")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen()
  })
})

describe("originals", () => {
  it("warns of a Live Photo's motion before consent", async () => {
    const { services, assets } = await renderEmptyVault()
    services.gallery.livePhotoIds.add(assets[0].id)

    await importWholeGallery()

    expect(await screen.findByText(/^1 is a Live Photo/)).toBeOnTheScreen()
  })

  it("says how many remain when the phone deletes nothing", async () => {
    const { services } = await renderEmptyVault()
    services.gallery.isDeletionIgnored = true

    await importWholeGallery()
    await pressButton("Delete originals")

    expect(await screen.findByRole("heading", { name: NOTICE_NAME })).toBeOnTheScreen()
  })

  it("can be deleted from the notice after a relaunch", async () => {
    const { device, services } = await renderEmptyVault()
    await importWholeGallery()
    await pressButton("Keep them")
    await launchApp(device)
    await unlockWithPin()

    await pressButton(NOTICE_NAME)
    await pressButton("Delete originals")

    await screen.findByText("2 originals deleted")
    expect(services.gallery.getAssets()).toEqual([])
  })

  it("can be kept without the notice", async () => {
    await renderEmptyVault()
    await importWholeGallery()
    await pressButton("Keep them")

    await pressButton(NOTICE_NAME)
    await pressButton("Keep and stop reminding me")

    await screen.findByRole("heading", { name: "My photos" })
    await waitFor(() => expect(screen.queryByText(NOTICE_NAME)).toBeNull())
  })
})
