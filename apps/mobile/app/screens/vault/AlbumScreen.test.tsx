import { act, screen, waitFor } from "@testing-library/react-native"

import { getAlbum } from "@/core/vault/albumQueries"
import { pressButton, pressControl, typeText } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"
import { seedItemRows } from "@test/support/vault/seedItemRows"
import { confirmAction, renderAlbum, selectCells } from "@test/support/vault/vaultInteractions"

async function chooseMenuItem(name: string | RegExp) {
  await pressButton("More options")
  await pressButton(name)
}

async function submitNewName(name: string) {
  await chooseMenuItem("Rename album")
  await typeText("Album name", name)
  await pressButton("Save")
}

describe("album menu", () => {
  it("renames the album", async () => {
    await renderAlbum()

    await submitNewName("  旅行 {{count}} ")

    expect(await screen.findByRole("heading", { name: "旅行 {{count}}" })).toBeOnTheScreen()
  })

  it("explains a name that is too long", async () => {
    await renderAlbum()

    await submitNewName("a".repeat(41))

    expect(await screen.findByText("Use 40 characters or fewer.")).toBeOnTheScreen()
  })

  it("sorts by date added", async () => {
    await renderAlbum()

    await chooseMenuItem(/^Sort by/)
    await pressControl("radio", "Date added")

    await waitFor(() =>
      expect(screen.getAllByRole("button", { name: /\.jpg/ })[0]).toHaveAccessibleName(/^b\.jpg/),
    )
  })

  it("changes the cover", async () => {
    const { vault, albumId, items } = await renderAlbum()

    await chooseMenuItem("Choose cover")
    await screen.findByText("Tap a photo or video")
    await pressButton(/^b\.jpg/)

    await screen.findByText("Album cover changed")
    expect((await getAlbum(vault, albumId))?.coverFileId).toBe(items[1].thumbnailFileId)
  })

  it("returns to Vault Home after deleting the album", async () => {
    await renderAlbum()

    await pressButton("More options")
    await confirmAction("Delete album", "Delete “Trip”?")

    expect(await screen.findByText("Nothing hidden yet")).toBeOnTheScreen()
  })
})

describe("album selection", () => {
  it("includes unloaded pages in Select all", async () => {
    const { device, vault } = await createVaultFixture()
    await seedItemRows(vault, 1200)
    await renderSession(device)
    await pressButton(/^1200 photos/)

    await chooseMenuItem("Select")
    await pressButton("Select all")

    expect(await screen.findByText("1,200 selected")).toBeOnTheScreen()
  })

  it("ends on Android's back button", async () => {
    const { services } = await renderAlbum()
    await selectCells(/^a\.jpg/)

    await act(async () => services.backButton.pressButton())

    expect(await screen.findByRole("heading", { name: "Trip" })).toBeOnTheScreen()
  })

  it("moves items to a new album", async () => {
    await renderAlbum()
    await selectCells(/^a\.jpg/, /^b\.jpg/)

    await pressButton("Move")
    await pressButton("New album")
    await typeText("Album name", "Best")
    await pressButton("Create")

    await pressButton("Back")
    expect(await screen.findByRole("button", { name: "Best, 2 items" })).toBeOnTheScreen()
  })

  it("exports only the selected item to the gallery", async () => {
    const { services } = await renderAlbum()
    await selectCells(/^b\.jpg/)

    await confirmAction("Unhide", "Unhide this item?")

    await screen.findByText("1 item is back in your gallery")
    expect(services.gallery.getAssets()).toMatchObject([{ fileName: "b.jpg" }])
  })

  it("says why an item could not be exported", async () => {
    const { services } = await renderAlbum()
    services.fileSystem.availableBytes = 0
    await selectCells(/^b\.jpg/)

    await confirmAction("Unhide", "Unhide this item?")

    expect(await screen.findByText("Not enough free space on this phone")).toBeOnTheScreen()
  })

  it("undoes a deletion", async () => {
    await renderAlbum(["a.jpg"])
    await selectCells(/^a\.jpg/)
    await confirmAction("Delete", "Delete this item?")
    await screen.findByText("This album is empty")

    await pressButton("Undo")

    expect(await screen.findByRole("button", { name: /^a\.jpg/ })).toBeOnTheScreen()
  })
})
