import { getMessageActions } from "./messageActions"
import { DELETE_WINDOW_MS, EDIT_WINDOW_MS } from "../limits"
import type { Attachment, MessagePreview } from "../types"

const OWN_TEXT: MessagePreview = {
  contactId: "contact",
  id: "message",
  sequence: 1,
  direction: "out",
  type: "text",
  body: "text",
  systemEvent: null,
  attachment: null,
  viewOnce: false,
  viewedAt: null,
  editedAt: null,
  deletedForAll: false,
  state: "delivered",
  sentAt: 0,
}
const STORED = { state: "stored", file: { fileId: "file" } } as Attachment
const RECEIVED_PHOTO = { direction: "in", type: "photo", body: null, attachment: STORED } as const
const CONNECTED = { disconnected: false }

describe("getMessageActions", () => {
  it.each([
    [EDIT_WINDOW_MS, "reply react edit copy deleteForEveryone deleteForMe"],
    [EDIT_WINDOW_MS + 1, "reply react copy deleteForEveryone deleteForMe"],
    [DELETE_WINDOW_MS, "reply react copy deleteForEveryone deleteForMe"],
    [DELETE_WINDOW_MS + 1, "reply react copy deleteForMe"],
  ])("offers for the user's text after %d ms: %s", (nowMs, expectedActions) => {
    expect(getMessageActions(OWN_TEXT, CONNECTED, nowMs).join(" ")).toBe(expectedActions)
  })

  it.each<[string, Partial<MessagePreview>, string]>([
    ["a received text", { direction: "in" }, "reply react copy deleteForMe"],
    ["a received photo", RECEIVED_PHOTO, "reply react save deleteForMe"],
    ["a received voice note", { ...RECEIVED_PHOTO, type: "voice" }, "reply react deleteForMe"],
    [
      "a view-once photo",
      { ...RECEIVED_PHOTO, viewOnce: true, attachment: { ...STORED, file: null } },
      "reply react deleteForMe",
    ],
    ["a failed text", { state: "failed" }, "retry copy deleteForMe"],
    ["a deleted message", { deletedForAll: true, body: null }, "deleteForMe"],
  ])("offers the allowed actions for %s", (_name, changes, expectedActions) => {
    expect(getMessageActions({ ...OWN_TEXT, ...changes }, CONNECTED, 0).join(" ")).toBe(
      expectedActions,
    )
  })

  it("offers only local actions in a disconnected chat", () => {
    expect(getMessageActions(OWN_TEXT, { disconnected: true }, 0)).toEqual(["copy", "deleteForMe"])
  })
})
