import path from "node:path"

/** Holds one directory per release. A released directory is never rewritten or removed. */
export const GOLDEN_DIRECTORY = path.join(__dirname, "files")

/** What every release's golden files hold. */
export const GOLDEN_CONTENT = {
  albumName: "Été 写真",
  fileName: "IMG_0001.jpg",
  photo: Uint8Array.from({ length: 300 }, (_value, index) => index),
  contactName: "Nora Lind",
  messageText: "See you at eight",
  note: { id: "note-1", title: "Groceries", body: "Lemons", updatedAt: 0 },
}
