import { getMediaUploadPath, MEDIA_CONTENT_TYPE } from "@alcove/protocol"
import { randomUUID } from "node:crypto"
import { readdir } from "node:fs/promises"
import { type IncomingMessage, request } from "node:http"

import { registerCleanup } from "@test/support/cleanup"

import type { RelayClient } from "./RelayClient"

/** Announces `declaredBytes`, sends one byte, and leaves the request open. */
export function startPartialUpload(
  sender: RelayClient,
  recipient: RelayClient,
  declaredBytes = 100,
) {
  const upload = request(sender.url + getMediaUploadPath(randomUUID(), recipient.id), {
    method: "PUT",
    headers: {
      ...sender.authHeaders,
      "content-type": MEDIA_CONTENT_TYPE,
      "content-length": declaredBytes,
    },
  })
  const outcome = new Promise<IncomingMessage | Error>((resolve) => {
    upload.on("response", resolve).on("error", resolve)
  })
  upload.write("x")
  const abort = () => upload.destroy()
  registerCleanup(abort)
  return { outcome, abort }
}

/** Lists temporary files as well as blobs. */
export async function listMediaFiles(mediaDirectory: string) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true })
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name)
}
