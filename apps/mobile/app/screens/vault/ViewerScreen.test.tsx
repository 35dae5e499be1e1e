import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { encodeUtf8 } from "@/core/crypto/encoding"
import { pressButton } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { corruptFile, readStoredContent } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"
import { addAlbumWithItems, addAssets, listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { chooseAddSource, confirmAction, renderAlbum } from "@test/support/vault/vaultInteractions"

async function renderVideo() {
  const fixture = await renderAlbum(["clip.mp4", "b.jpg"])
  await pressButton(/^clip\.mp4/)
  await screen.findByRole("button", { name: "Pause" })
  return fixture
}

function getSurface() {
  return screen.getByTestId("video-surface")
}

function performAction(element: ReturnType<typeof getSurface>, actionName: string) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } })
}

async function findPhotoBytes(fileName: string) {
  const [{ uri }] = (await screen.findByLabelText(fileName)).props.source
  return new Uint8Array(Buffer.from(uri.split(",")[1], "base64"))
}

describe("photo viewer", () => {
  it("shows the photo from memory", async () => {
    const { vault, services, items } = await renderAlbum()

    await pressButton(/^b\.jpg/)

    expect(await findPhotoBytes("b.jpg")).toEqual(await vault.files.decryptBytes(items[1]))
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("shows the preview of a very large photo", async () => {
    const fixture = await createVaultFixture()
    fixture.services.mediaProcessor.sourceSize = { width: 8064, height: 6048 }
    const { items } = await addAlbumWithItems(fixture, "Trip", [{ fileName: "large.jpg" }])
    const previewBytes = await fixture.vault.files.decryptBytes({ fileId: items[0].previewFileId! })
    await renderSession(fixture.device)

    await pressButton(/^Trip/)
    await pressButton(/^large\.jpg/)

    expect(await findPhotoBytes("large.jpg")).toEqual(previewBytes)
  })

  it("shows an error for a damaged item alone", async () => {
    const { vault, items } = await renderAlbum()
    corruptFile(vault.files.getFileUri(items[0].fileId))
    await pressButton(/^a\.jpg/)

    performAction(await screen.findByText("This item is damaged"), "next")

    expect(await screen.findByLabelText("b.jpg")).toBeOnTheScreen()
    expect(screen.queryByText("This item is damaged")).toBeNull()
  })

  it("shows the next item after a deletion", async () => {
    await renderAlbum()
    await pressButton(/^a\.jpg/)

    await confirmAction("Delete", "Delete this item?")

    expect(await screen.findByLabelText("b.jpg")).toBeOnTheScreen()
    expect(await screen.findByText("1 of 1")).toBeOnTheScreen()
  })

  it("closes when its last item leaves the album", async () => {
    await renderAlbum(["a.jpg"])
    await pressButton(/^a\.jpg/)

    await confirmAction("Unhide", "Unhide this item?")

    expect(await screen.findByText("This album is empty")).toBeOnTheScreen()
  })

  it("shows an item's details", async () => {
    await renderAlbum()
    await pressButton(/^a\.jpg/)

    await pressButton("Details")

    expect(await screen.findByText("1600 × 1200")).toBeOnTheScreen()
    expect(screen.getByText("512 B")).toBeOnTheScreen()
  })
})

describe("video viewer", () => {
  it("plays from one temporary file", async () => {
    const { services } = await renderVideo()

    expect(getSurface().props.isPlaying).toBe(true)
    expect(listTemporaryFiles(services)).toEqual([expect.stringMatching(/clip\.mp4$/)])
  })

  it.each([
    ["closing", () => pressButton("Back")],
    ["moving to the next item", () => performAction(getSurface(), "next")],
  ])("deletes the temporary file on %s", async (_name, leaveVideo) => {
    const { services } = await renderVideo()

    await leaveVideo()

    await waitFor(() => expect(listTemporaryFiles(services)).toEqual([]))
  })

  it("leaves no player or temporary file after a lock", async () => {
    const { device, services } = await renderVideo()

    await act(async () => device.session.lockVault())

    expect(screen.queryByTestId("video-surface", { includeHiddenElements: true })).toBeNull()
    await waitFor(() => expect(listTemporaryFiles(services)).toEqual([]))
  })

  it("pauses when the app is left", async () => {
    const { services } = await renderVideo()

    await act(async () => services.appLifecycle.setState("inactive"))
    await act(async () => services.appLifecycle.setState("active"))

    expect(getSurface().props.isPlaying).toBe(false)
  })

  it("seeks with a screen reader", async () => {
    await renderVideo()
    fireEvent(getSurface(), "progress", { positionSec: 3, durationSec: 24 })

    performAction(screen.getByRole("slider"), "increment")

    expect(screen.getByRole("slider")).toHaveAccessibilityValue({ now: 8 })
  })

  it("plays from the start after the end", async () => {
    await renderVideo()
    fireEvent(getSurface(), "progress", { positionSec: 24, durationSec: 24 })
    fireEvent(getSurface(), "end")

    await pressButton("Play")

    expect(screen.getByRole("slider")).toHaveAccessibilityValue({ now: 0 })
    expect(getSurface().props.isPlaying).toBe(true)
  })

  it("explains a format that the phone cannot play", async () => {
    await renderVideo()

    fireEvent(getSurface(), "error")

    expect(await screen.findByText("Can’t play this video")).toBeOnTheScreen()
  })
})

describe("stored content", () => {
  it("holds no marker, file name or album name after importing, viewing and locking", async () => {
    const { device, services } = await createVaultFixture()
    services.gallery.pickerReturnsAssetIds = true
    const bytes = encodeUtf8("MARKER content")
    await addAssets(services, [
      { fileName: "MARKER.jpg", bytes },
      { fileName: "MARKER.mp4", bytes },
    ])
    await renderSession(device)
    await chooseAddSource("From gallery")
    await pressButton("Keep them")
    await pressButton(/^MARKER\.jpg/)
    await screen.findByLabelText("MARKER.jpg")
    await pressButton("Back")
    await pressButton(/^MARKER\.mp4/)
    await screen.findByRole("button", { name: "Pause" })

    await act(() => device.session.stop())

    expect(
      readStoredContent(services)
        .toString("latin1")
        .match(/MARKER|My photos/),
    ).toBeNull()
  })
})
