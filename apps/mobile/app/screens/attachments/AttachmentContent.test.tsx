import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { deleteForEveryone } from "@/core/chat/messages/changeMessage"
import type { PreparedAttachment } from "@/core/chat/types"
import { DAY_MS, MEBIBYTE } from "@/core/units"
import { createAlbum } from "@/core/vault/albumCommands"
import { isImageRendered, renderChatPair } from "@test/support/attachments/attachmentScreens"
import { deliverAttachment } from "@test/support/attachments/deliverAttachment"
import { GIF_FILE } from "@test/support/attachments/draftFixtures"
import { chooseMessageAction } from "@test/support/chat/chatScreens"
import { failDownloads, stallNextUpload } from "@test/support/chat/transferFaults"
import { pressButton } from "@test/support/interactions"
import { listAlbumItems, listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

const VIDEO = { type: "video", mime: "video/mp4" } as const

async function receiveAttachment(overrides?: Partial<PreparedAttachment>, bytes?: Uint8Array) {
  const pair = await renderChatPair()
  return { ...pair, message: await deliverAttachment(pair, overrides, bytes) }
}

async function stallUploadHalfway() {
  const { bob } = await renderChatPair()
  const stalledUpload = stallNextUpload(bob, MEBIBYTE)
  await bob.sendAttachment({}, new Uint8Array(2 * MEBIBYTE))
  return { bob, uploadSignal: await stalledUpload }
}

async function receiveWithNoSpace() {
  const { alice, bob } = await renderChatPair()
  bob.services.fileSystem.availableBytes = 150 * MEBIBYTE
  await alice.sendAttachment()
  await screen.findByText("Not enough space")
  return bob.services.fileSystem
}

describe("A media bubble", () => {
  it("shows a GIF itself, not a still of it", async () => {
    await receiveAttachment({ type: "gif", mime: "image/gif" }, GIF_FILE.bytes)

    await waitFor(() => expect(isImageRendered(GIF_FILE.bytes)).toBe(true))
  })

  it("opens the message menu on a long press", async () => {
    await receiveAttachment()
    const picture = await screen.findByRole("button", { name: "Open photo" })

    await act(async () => fireEvent(picture, "longPress"))

    expect(await screen.findByRole("button", { name: "Reply" })).toBeOnTheScreen()
  })

  it("saves its photo to the chosen album", async () => {
    const { bob } = await receiveAttachment()
    const albumId = await createAlbum(bob.vault, "Trip")
    await screen.findByRole("button", { name: "Open photo" })

    await chooseMessageAction(/^Alice: Photo/, "Save to album")
    await pressButton(/^Trip/)

    await screen.findByText("Saved to Trip")
    expect(await listAlbumItems(bob.vault, albumId)).toHaveLength(1)
  })
})

describe("A transfer", () => {
  it("shows how much has been uploaded", async () => {
    await stallUploadHalfway()

    expect(await screen.findByText("1 MB of 2 MB")).toBeOnTheScreen()
  })

  it("withdraws a cancelled upload", async () => {
    const { bob, uploadSignal } = await stallUploadHalfway()

    await pressButton("Cancel sending")
    await pressButton("Stop sending")

    await waitUntil(() => expect(uploadSignal.aborted).toBe(true))
    expect(await bob.listMessages()).toEqual([])
  })

  it("sends a failed upload again", async () => {
    const { alice, bob } = await renderChatPair()
    await bob.setOnline(false)
    const id = await bob.sendAttachment()
    await screen.findByText("Waiting")
    await act(async () => bob.services.clock.advanceTime(8 * DAY_MS))

    await pressButton("Send again")
    await bob.setOnline(true)

    await alice.waitForMessage(id, { attachment: { state: "stored" } })
  })

  it("resumes a paused download", async () => {
    const { alice, bob } = await renderChatPair()
    const { restoreNetwork } = failDownloads(bob)
    await alice.sendAttachment()
    await pressButton("Pause download")
    restoreNetwork()

    await pressButton("Resume download")

    expect(await screen.findByRole("button", { name: "Open photo" })).toBeOnTheScreen()
  })

  it("says how much space a download needs", async () => {
    await receiveWithNoSpace()

    await pressButton("Retry download")

    expect(await screen.findByText(/Free up 50 MB/)).toBeOnTheScreen()
  })

  it("downloads once space has been freed", async () => {
    const fileSystem = await receiveWithNoSpace()
    fileSystem.availableBytes = 500 * MEBIBYTE

    await pressButton("Retry download")

    expect(await screen.findByRole("button", { name: "Open photo" })).toBeOnTheScreen()
  })
})

describe("The attachment viewer", () => {
  it("deletes a video's plaintext when it is closed", async () => {
    const { bob } = await receiveAttachment(VIDEO)
    await pressButton("Play video")
    await screen.findByTestId("video-surface")

    await act(async () => bob.services.backButton.pressButton())

    await waitUntil(() => expect(listTemporaryFiles(bob.services)).toEqual([]))
  })

  it("closes when the sender deletes the message", async () => {
    const { alice, message } = await receiveAttachment()
    await pressButton("Open photo")
    const saveButton = await screen.findByRole("button", { name: "Save to album" })

    await deleteForEveryone(alice.vault, alice.getKey(message.id))

    await waitFor(() => expect(saveButton).not.toBeOnTheScreen())
  })
})
