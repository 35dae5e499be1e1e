import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { pickGalleryFiles, renderChatPair } from "@test/support/attachments/attachmentScreens"
import { GIF_FILE, PHOTO_FILE, VIDEO_FILE } from "@test/support/attachments/draftFixtures"
import type { ChatDevice } from "@test/support/chat/ChatDevice"
import { chooseMessageAction } from "@test/support/chat/chatScreens"
import { pressButton, pressControl, typeText } from "@test/support/interactions"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

function waitForMessages(device: ChatDevice, expectedMessages: object[]) {
  return waitUntil(async () => expect(await device.listMessages()).toMatchObject(expectedMessages))
}

async function openGifPicker() {
  await pressButton("Attach")
  await pressButton(/^GIF/)
}

describe("The send preview", () => {
  it("sends several items in order, each with its own caption", async () => {
    const { alice, bob } = await renderChatPair()
    await pickGalleryFiles(bob, PHOTO_FILE, VIDEO_FILE)
    await typeText("Caption", "The view")
    await pressControl("tab", "Video 2 of 2")
    await typeText("Caption", "The climb")

    await pressButton("Send")

    await waitForMessages(alice, [
      { type: "photo", body: "The view" },
      { type: "video", body: "The climb" },
    ])
  })

  it("sends once on a double tap", async () => {
    const { bob } = await renderChatPair()
    await pickGalleryFiles(bob, PHOTO_FILE)
    const sendButton = await screen.findByRole("button", { name: "Send" })

    await act(async () => {
      fireEvent.press(sendButton)
      fireEvent.press(sendButton)
    })
    await screen.findAllByRole("group", { name: /^You: Photo, .*, Delivered$/ })

    expect(await bob.listMessages()).toHaveLength(1)
  })

  it("applies view-once to every item", async () => {
    const { alice, bob } = await renderChatPair()
    await pickGalleryFiles(bob, PHOTO_FILE, VIDEO_FILE)

    await pressControl("switch", "View once")
    await pressButton("Send")

    await waitForMessages(alice, [{ viewOnce: true }, { viewOnce: true }])
  })

  it("disables view-once while a GIF is selected", async () => {
    const { bob } = await renderChatPair()

    await pickGalleryFiles(bob, PHOTO_FILE, GIF_FILE)

    expect(await screen.findByRole("switch", { name: "View once" })).toBeDisabled()
  })

  it("does not send a removed item", async () => {
    const { alice, bob } = await renderChatPair()
    await pickGalleryFiles(bob, PHOTO_FILE, GIF_FILE)

    await pressButton("Remove from selection")
    await pressButton("Send")

    await waitForMessages(alice, [{ type: "gif" }])
  })

  it("sends a photo as the reply that is being written", async () => {
    const { alice, bob } = await renderChatPair()
    const id = await alice.sendText("Where are you?")
    await chooseMessageAction(/^Alice: Where/, "Reply")

    await pickGalleryFiles(bob, PHOTO_FILE)
    await pressButton("Send")

    await waitForMessages(alice, [{ id }, { type: "photo", replyToId: id }])
  })

  it("deletes its copies when it is closed", async () => {
    const { bob } = await renderChatPair()
    await pickGalleryFiles(bob, PHOTO_FILE, VIDEO_FILE)
    await screen.findByText("1 of 2")

    await pressButton("Close")

    await waitUntil(() => expect(listTemporaryFiles(bob.services)).toEqual([]))
  })

  it("asks before discarding a caption", async () => {
    const { bob } = await renderChatPair()
    await pickGalleryFiles(bob, PHOTO_FILE)
    await typeText("Caption", "The view")

    await pressButton("Close")
    await pressButton("Keep editing")

    expect(await screen.findByLabelText("Caption")).toHaveDisplayValue("The view")
  })

  it("sends each item once when a cancelled compression is tried again", async () => {
    const { bob } = await renderChatPair()
    bob.services.videoCompressor.isStalled = true
    await pickGalleryFiles(bob, PHOTO_FILE, VIDEO_FILE)
    await pressButton("Send")
    await waitForMessages(bob, [{ type: "photo" }])

    await pressButton("Cancel")
    bob.services.videoCompressor.isStalled = false
    await pressButton("Send")

    await waitForMessages(bob, [{ type: "photo" }, { type: "video" }])
  })

  it("keeps the caption when there is no space to send", async () => {
    const { bob } = await renderChatPair()
    await pickGalleryFiles(bob, PHOTO_FILE)
    await typeText("Caption", "The view")
    bob.services.fileSystem.availableBytes = 0

    await pressButton("Send")

    await screen.findByText(/^Not enough space\. Free up 200 MB/)
    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("The view")
  })

  it("names the limit for a video that is too large", async () => {
    const { bob } = await renderChatPair()
    jest.spyOn(bob.services.fileSystem, "getFileSize").mockResolvedValue(2 ** 30)
    bob.services.mediaProcessor.videoDurationSec = 1200

    await pickGalleryFiles(bob, VIDEO_FILE)

    expect(await screen.findByText(/too large to send\. The limit is 100 MB/)).toBeOnTheScreen()
  })

  it("says how many items of a selection were left out", async () => {
    const { bob } = await renderChatPair()

    await pickGalleryFiles(bob, PHOTO_FILE, { fileName: "empty.jpg", bytes: new Uint8Array() })

    expect(await screen.findByText(/^1 item was left out\. That file is damaged/)).toBeOnTheScreen()
  })
})

describe("The GIF picker", () => {
  it("lists only the gallery's GIFs", async () => {
    const { bob } = await renderChatPair()
    for (const file of [GIF_FILE, PHOTO_FILE]) await bob.services.gallery.addAsset(file)

    await openGifPicker()

    expect(await screen.findByRole("button", { name: /\.(gif|jpg)$/ })).toHaveAccessibleName(
      "wave.gif",
    )
  })

  it("sends a GIF from the gallery", async () => {
    const { alice, bob } = await renderChatPair()
    await bob.services.gallery.addAsset(GIF_FILE)

    await openGifPicker()
    await pressButton("wave.gif")
    await pressButton("Send")

    await waitForMessages(alice, [{ type: "gif" }])
  })

  it("sends a GIF from files without gallery access", async () => {
    const { alice, bob } = await renderChatPair()
    bob.services.system.deniedPermissions.add("gallery")
    bob.services.prompts.externalFiles = [GIF_FILE]

    await openGifPicker()
    await pressButton("Files")
    await pressButton("Send")

    await waitForMessages(alice, [{ type: "gif" }])
  })

  it("links to the settings when gallery access is denied", async () => {
    const { bob } = await renderChatPair()
    bob.services.system.deniedPermissions.add("gallery")

    await openGifPicker()
    await pressButton("Open settings")

    await waitFor(() => expect(bob.services.linking.openedUrls).toEqual(["app-settings:"]))
  })

  it("says when the gallery has no GIF", async () => {
    await renderChatPair()

    await openGifPicker()

    expect(await screen.findByText("No GIFs in your gallery")).toBeOnTheScreen()
  })
})
