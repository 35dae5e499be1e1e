import { deliverAttachment } from "@test/support/attachments/deliverAttachment"
import { createChatPair, waitUntilSettled } from "@test/support/chat/createChatPair"
import { listAlbumItems, listTemporaryFiles } from "@test/support/vault/mediaFixtures"

import { saveToAlbum } from "./saveToAlbum"
import { AbortError } from "../async/abort"
import { deleteForEveryone } from "../chat/messages/changeMessage"
import type { PreparedAttachment } from "../chat/types"
import { createAlbum } from "../vault/albumCommands"

const CONTENT = Buffer.from("the received file")

async function createSaveFixture(overrides?: Partial<PreparedAttachment>) {
  const pair = await createChatPair()
  const { vault, services } = pair.bob
  const message = await deliverAttachment(pair, overrides, CONTENT)
  return { pair, vault, services, message, albumId: await createAlbum(vault, "Trip") }
}

describe("saveToAlbum", () => {
  it.each([
    { type: "photo", mime: "image/jpeg" },
    { type: "video", mime: "video/mp4" },
  ] as const)("adds a $type, dated as its message", async ({ type, mime }) => {
    const { vault, message, albumId } = await createSaveFixture({ type, mime })

    await saveToAlbum(vault, message, albumId)

    expect(await listAlbumItems(vault, albumId)).toMatchObject([
      { kind: type, mime, takenAt: message.sentAt },
    ])
  })

  it("keeps the copy readable after the sender deletes the message", async () => {
    const { pair, vault, message, albumId } = await createSaveFixture()
    await saveToAlbum(vault, message, albumId)

    await deleteForEveryone(pair.alice.vault, pair.alice.getKey(message.id))
    await waitUntilSettled(pair)

    const [item] = await listAlbumItems(vault, albumId)
    expect(item && Buffer.from(await vault.files.decryptBytes(item))).toEqual(CONTENT)
  })

  it("leaves no temporary file", async () => {
    const { vault, services, message, albumId } = await createSaveFixture()

    await saveToAlbum(vault, message, albumId)

    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("refuses a view-once item", async () => {
    const { vault, message, albumId } = await createSaveFixture({ viewOnce: true })

    expect(await saveToAlbum(vault, message, albumId)).toEqual({ status: "unavailable" })
  })

  it("refuses on a full phone", async () => {
    const { vault, services, message, albumId } = await createSaveFixture()
    services.fileSystem.availableBytes = 0

    expect(await saveToAlbum(vault, message, albumId)).toMatchObject({ status: "noSpace" })
  })

  it("adds nothing when it is cancelled", async () => {
    const { vault, message, albumId } = await createSaveFixture()
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    await expect(saveToAlbum(vault, message, albumId, options)).rejects.toThrow(AbortError)

    expect(await listAlbumItems(vault, albumId)).toEqual([])
  })
})
